import DocumentScanner from 'react-native-document-scanner-plugin';
import { Images } from 'react-native-nitro-image';
import type { Scanner } from '@/shared/services';

// Only iOS applies it. Its default of 100 writes about 5 MB a page.
const CAPTURE_QUALITY = 90;

export const scanner: Scanner = {
  async capturePages() {
    const { scannedImages = [] } = await DocumentScanner.scanDocument({
      croppedImageQuality: CAPTURE_QUALITY,
    });
    return scannedImages;
  },
  async encodeJpeg(uri, { maxEdge, quality }) {
    const source = await Images.loadFromFileAsync(decodeURI(uri.replace(/^file:\/\//, '')));
    const scale = Math.min(1, maxEdge / Math.max(source.width, source.height));
    const image = await source.resizeAsync(
      Math.round(source.width * scale),
      Math.round(source.height * scale),
    );
    const { buffer } = await image.toEncodedImageDataAsync('jpg', quality);
    // The garbage collector is slow to release a decoded page, which takes about 50 MB.
    source.dispose();
    image.dispose();
    return new Uint8Array(buffer);
  },
};
