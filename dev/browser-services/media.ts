import type { MediaServices } from '@/shared/services';

export function createBrowserMediaServices(): MediaServices {
  return {};
}
