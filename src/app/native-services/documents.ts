import type { DocumentsServices } from '@/shared/services';

export function createNativeDocumentsServices(): DocumentsServices {
  return {};
}
