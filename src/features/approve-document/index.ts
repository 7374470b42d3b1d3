export { useApproveDocument, zApprovalTarget } from './use-approve-document';
