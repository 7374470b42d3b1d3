import type { MediaServices } from '@/shared/services';
import { createAudioPlayer, createAudioRecorder } from './audio';
import { fileStore } from './file-store';
import { permissions } from './permissions';
import { pickers } from './pickers';

export function createNativeMediaServices(): MediaServices {
  return {
    files: fileStore,
    pickers,
    permissions,
    audioRecorder: createAudioRecorder(),
    audioPlayer: createAudioPlayer(),
  };
}
