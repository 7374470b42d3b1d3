export { SaveScanScreen } from './SaveScanScreen';
export { ScanFolderScreen } from './ScanFolderScreen';
export { ScannerScreen } from './ScannerScreen';
