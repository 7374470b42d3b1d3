import type { AccountServices } from '@/shared/services';

export function createBrowserAccountServices(): AccountServices {
  return {};
}
