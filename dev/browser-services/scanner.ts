import type { Scanner } from '@/shared/services';
import { chooseFiles, drawScaledImage } from './pickers';

/** Image files that the user chooses stand in for the pages that a phone's camera captures. */
export const scanner: Scanner = {
  async capturePages() {
    return (await chooseFiles({ accept: 'image/*', multiple: true })).map(file => URL.createObjectURL(file));
  },
  async encodeJpeg(uri, { maxEdge, quality }) {
    const canvas = drawScaledImage(await createImageBitmap(await (await fetch(uri)).blob()), maxEdge);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
    return new Uint8Array(await blob.arrayBuffer());
  },
};
