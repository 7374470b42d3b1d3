import type { AccountServices } from '@/shared/services';

export function createNativeAccountServices(): AccountServices {
  return {};
}
