import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import {
  launchCamera,
  launchImageLibrary,
  type CameraOptions,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { Pickers, TemporaryFile } from '@/shared/services';

const PHOTO_OPTIONS: CameraOptions = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.9,
  // iOS converts HEIC to JPEG.
  assetRepresentationMode: 'compatible',
};

function readPhotos(response: ImagePickerResponse): TemporaryFile[] {
  if (response.errorCode) {
    throw new Error(`Image picker failed with ${response.errorCode}: ${response.errorMessage}`);
  }
  return (response.assets ?? []).flatMap(({ uri, type = 'image/jpeg', width, height }, index) => {
    // The library's own file names are UUIDs.
    const name = `IMG_${Date.now() + index}.${type.replace('image/', '')}`;
    return uri ? [{ uri, name, mime: type, width, height }] : [];
  });
}

export const pickers: Pickers = {
  takePhoto: async () => readPhotos(await launchCamera(PHOTO_OPTIONS)),
  pickPhotos: async maxCount =>
    readPhotos(await launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: maxCount })),
  async pickFiles({ allowsMultiple }) {
    try {
      const files = await pick({ mode: 'import', allowMultiSelection: allowsMultiple });
      return files.map(({ uri, name, type, size }) => ({
        uri,
        name: name ?? 'file',
        mime: type ?? 'application/octet-stream',
        sizeBytes: size ?? undefined,
      }));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw error;
    }
  },
};
