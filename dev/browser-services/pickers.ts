import type { Pickers, TemporaryFile } from '@/shared/services';

const MAX_PHOTO_EDGE = 2048;

type InputAttributes = { accept?: string; capture?: string; multiple?: boolean };

function chooseFiles(attributes: InputAttributes): Promise<File[]> {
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

/** A format that the browser cannot decode, such as HEIC, is left for the server to convert. */
async function resizePhoto(file: File): Promise<TemporaryFile> {
  const bitmap = await createImageBitmap(file).catch(() => null);
  if (!bitmap) {
    return describeFile(file);
  }
  const scale = Math.min(1, MAX_PHOTO_EDGE / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [Math.round(bitmap.width * scale), Math.round(bitmap.height * scale)];
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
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
