export { deleteDownload, downloadFile, getFileKey, resolveFile } from './downloads';
export type { RemoteFile } from './downloads';
export { deleteLocalFile, fileModule, importFile, saveBase64File } from './local-files';
export { uploadFile } from './uploads';
export { useFileUri } from './use-file-uri';
