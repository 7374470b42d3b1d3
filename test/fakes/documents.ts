import { createElement } from 'react';
import { View } from 'react-native';

/** The header of a JPEG, which is all that a PDF writer reads, padded to `sizeBytes`. */
export function buildJpeg(width, height, sizeBytes = 32) {
  const bytes = new Uint8Array(sizeBytes);
  bytes.set([
    0xff,
    0xd8,
    0xff,
    0xc0,
    0,
    17,
    8,
    Math.floor(height / 256),
    height,
    Math.floor(width / 256),
    width,
    3,
  ]);
  return bytes;
}

/** Drive the PDF view with `fireEvent(screen.getByTestId('pdf-view'), 'pageChange', 2, 5)`. */
export function createFakeDocumentsServices() {
  return {
    scanner: {
      capturePages: jest.fn(async () => []),
      encodeJpeg: jest.fn(async () => buildJpeg(1000, 1414)),
    },
    PdfView: props => createElement(View, { testID: 'pdf-view', ...props }),
  };
}
