export { buildScanPdf } from './build-pdf';
export { scanModule, useScanDraft, useScanEditor } from './scan-draft';
export type { ScanPage } from './scan-draft';
