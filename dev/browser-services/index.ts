import type { Services } from '@/shared/services';
import { createBrowserAccountServices } from './account';
import { createBrowserAssistantServices } from './assistant';
import { createBrowserDocumentsServices } from './documents';
import { createBrowserMediaServices } from './media';
import { createBrowserMeetingsServices } from './meetings';
import { createBrowserPlatformServices } from './platform';
import { createBrowserProjectsServices } from './projects';

export function createBrowserServices(): Services {
  return {
    ...createBrowserAccountServices(),
    ...createBrowserAssistantServices(),
    ...createBrowserDocumentsServices(),
    ...createBrowserMediaServices(),
    ...createBrowserMeetingsServices(),
    ...createBrowserPlatformServices(),
    ...createBrowserProjectsServices(),
  };
}
