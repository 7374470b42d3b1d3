import type { Pickers, TemporaryFile } from '@/shared/services';

const MAX_PHOTO_EDGE = 2048;

type InputAttributes = { accept?: string; capture?: string; multiple?: boolean };

export function chooseFiles(attributes: InputAttributes): Promise<File[]> {
  const input: HTMLInputElement = Object.assign(document.createElement('input'), {
    type: 'file',
    ...attributes,
  });
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

function describeFile(file: File): TemporaryFile {
  return { uri: URL.createObjectURL(file), name: file.name, mime: file.type || 'application/octet-stream' };
}

export function drawScaledImage(bitmap: ImageBitmap, maxEdge: number): OffscreenCanvas {
  const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.round(bitmap.width * scale), Math.round(bitmap.height * scale));
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas;
}

/** A format that the browser cannot decode, such as HEIC, is left for the server to convert. */
async function resizePhoto(file: File): Promise<TemporaryFile> {
  const bitmap = await createImageBitmap(file).catch(() => null);
  if (!bitmap) {
    return describeFile(file);
  }
  const canvas = drawScaledImage(bitmap, MAX_PHOTO_EDGE);
  const { width, height } = canvas;
  const blob = await canvas.convertToBlob({ type: file.type, quality: 0.9 });
  return { ...describeFile(new File([blob], file.name, { type: blob.type })), width, height };
}

async function choosePhotos(attributes: InputAttributes, maxCount: number): Promise<TemporaryFile[]> {
  const files = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1, ...attributes });
  return Promise.all(files.slice(0, maxCount).map(resizePhoto));
}

export const pickers: Pickers = {
  takePhoto: () => choosePhotos({ capture: 'environment' }, 1),
  pickPhotos: maxCount => choosePhotos({}, maxCount),
  pickFiles: async ({ allowsMultiple }) =>
    (await chooseFiles({ multiple: allowsMultiple })).map(describeFile),
};
