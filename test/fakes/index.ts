import { createFakeAccountServices } from './account';
import { createFakeAssistantServices } from './assistant';
import { createFakeDocumentsServices } from './documents';
import { createFakeMediaServices } from './media';
import { createFakeMeetingsServices } from './meetings';
import { createFakePlatformServices } from './platform';
import { createFakeProjectsServices } from './projects';

export function createFakeServices() {
  return {
    ...createFakeAccountServices(),
    ...createFakeAssistantServices(),
    ...createFakeDocumentsServices(),
    ...createFakeMediaServices(),
    ...createFakeMeetingsServices(),
    ...createFakePlatformServices(),
    ...createFakeProjectsServices(),
  };
}
