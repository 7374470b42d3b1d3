export { useDocumentActions } from './use-document-actions';
export { useFolderActions } from './use-folder-actions';
