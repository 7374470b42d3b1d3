import type { JpegOptions, Scanner, Services } from '@/shared/services';
import type { ScanPage } from './scan-draft';

const MAX_PAGE_BYTES = 500_000;
const A4_LONG_EDGE_POINTS = 842;
// From 200 dpi on A4 downwards. A dense or noisy page needs the later ones.
const FIRST_ENCODING: JpegOptions = { maxEdge: 2339, quality: 70 };
const SMALLER_ENCODINGS: JpegOptions[] = [
  { maxEdge: 2000, quality: 55 },
  { maxEdge: 1654, quality: 45 },
  { maxEdge: 1200, quality: 35 },
];

async function compressPage(scanner: Scanner, uri: string): Promise<Uint8Array> {
  let jpeg = await scanner.encodeJpeg(uri, FIRST_ENCODING);
  for (const options of SMALLER_ENCODINGS) {
    if (jpeg.length > MAX_PAGE_BYTES) {
      jpeg = await scanner.encodeJpeg(uri, options);
    }
  }
  return jpeg;
}

/** Returns the PDF as base64. Each PDF page has the proportions of its image. */
export async function buildScanPdf(
  { files, scanner }: Services,
  pages: ScanPage[],
  onProgress: (progress: number) => void,
): Promise<string> {
  // pdf-lib is large, so it is evaluated on first use and not at start-up.
  const { PDFDocument, degrees } = await import('pdf-lib');
  const pdf = await PDFDocument.create();
  for (const [index, { file, rotation }] of pages.entries()) {
    const image = await pdf.embedJpg(await compressPage(scanner, await files.getUri(file.path)));
    const { width, height } = image.scaleToFit(A4_LONG_EDGE_POINTS, A4_LONG_EDGE_POINTS);
    const page = pdf.addPage([width, height]);
    page.drawImage(image, { width, height });
    page.setRotation(degrees(rotation));
    onProgress((index + 1) / pages.length);
  }
  return pdf.saveAsBase64();
}
