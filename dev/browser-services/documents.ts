import type { DocumentsServices } from '@/shared/services';
import { PdfView } from './PdfView';
import { scanner } from './scanner';

export function createBrowserDocumentsServices(): DocumentsServices {
  return { scanner, PdfView };
}
