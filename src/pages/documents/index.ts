export { DocumentListScreen } from './DocumentListScreen';
export { DocumentsScreen } from './DocumentsScreen';
export { FolderScreen } from './FolderScreen';
export { MoveLibraryItemScreen } from './MoveLibraryItemScreen';
export { NameLibraryItemScreen } from './NameLibraryItemScreen';
