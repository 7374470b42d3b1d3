export { FolderPicker } from './FolderPicker';
