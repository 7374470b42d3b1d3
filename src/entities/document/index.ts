export { Breadcrumbs } from './Breadcrumbs';
export { DocumentRow, useDescribeFile } from './DocumentRow';
export { getDocumentIcon, getDocumentTitle, isViewableImage, zItemName } from './file-names';
export { FolderRow } from './FolderRow';
export {
  useDocument,
  useDocumentList,
  useDocumentSearch,
  useFolder,
  useFolderDocuments,
  useFolderSearch,
  useRefetchLibrary,
  useSubfolders,
  useWritableFolders,
} from './queries';
export type { DocumentListName } from './queries';
export { ROUTE_STATE_ICONS, RouteChip, useDescribeRoute } from './RouteChip';
export { openFolder } from './open-folder';
export { RouteNote } from './RouteNote';
