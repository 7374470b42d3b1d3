import { voicePlaybackModule } from '@/entities/attachment';
import { fileModule } from '@/entities/file';
import { ImageViewerScreen } from '@/pages/image-viewer';
import type { Area } from './area';

export const mediaArea: Area = {
  screens: {
    ImageViewer: ImageViewerScreen,
  },
  modules: [fileModule, voicePlaybackModule],
};
