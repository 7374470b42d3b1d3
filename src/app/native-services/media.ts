import type { MediaServices } from '@/shared/services';

export function createNativeMediaServices(): MediaServices {
  return {};
}
