export { AttachButtons } from './AttachButtons';
export { useAttachmentDrafts, useDraftAttachments } from './attachment-drafts';
export { AttachmentTray } from './AttachmentTray';
