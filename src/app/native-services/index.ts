import type { Services } from '@/shared/services';
import { createNativeAccountServices } from './account';
import { createNativeAssistantServices } from './assistant';
import { createNativeDocumentsServices } from './documents';
import { createNativeMediaServices } from './media';
import { createNativeMeetingsServices } from './meetings';
import { createNativePlatformServices } from './platform';
import { createNativeProjectsServices } from './projects';

export function createNativeServices(): Services {
  return {
    ...createNativeAccountServices(),
    ...createNativeAssistantServices(),
    ...createNativeDocumentsServices(),
    ...createNativeMediaServices(),
    ...createNativeMeetingsServices(),
    ...createNativePlatformServices(),
    ...createNativeProjectsServices(),
  };
}
