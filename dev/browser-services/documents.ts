import type { DocumentsServices } from '@/shared/services';

export function createBrowserDocumentsServices(): DocumentsServices {
  return {};
}
