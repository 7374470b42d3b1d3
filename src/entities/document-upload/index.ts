export { documentUploadModule, usePickUpload, useUploadQueue, useUploads } from './hooks';
export { UploadRows } from './UploadRows';
