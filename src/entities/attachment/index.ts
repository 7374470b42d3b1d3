export { deleteAttachmentDownloads, getThumbnailFile, uploadPendingAttachment } from './attachment';
export type { PendingAttachment } from './attachment';
export { AttachmentView } from './AttachmentView';
export { convertToLevel, resampleLevels } from './levels';
export { Thumbnail } from './Thumbnail';
export { useFileAction } from './use-file-action';
export { getVoicePlayback, voicePlaybackModule } from './voice-playback';
export { Waveform } from './Waveform';
