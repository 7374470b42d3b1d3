import { z } from 'zod';
import { zLibraryItemName } from '@/shared/api';
import type { IconName } from '@/shared/ui';

const EXTENSION = /(?!^)\.([a-z0-9]{1,8})$/i;
const VIEWABLE_IMAGE = /^image\/(jpeg|png|gif|webp)$/;

/** The server trims a name before it checks the length. */
export const zItemName = z.object({ name: z.string().trim().pipe(zLibraryItemName.shape.name) });

/** Titles omit the extension, which would be reordered beside an Arabic name. */
export function getDocumentTitle(name: string): string {
  return name.replace(EXTENSION, '');
}

export function getFileType(name: string): string | undefined {
  return EXTENSION.exec(name)?.[1]?.toUpperCase();
}

export function isViewableImage(mime: string): boolean {
  return VIEWABLE_IMAGE.test(mime);
}

export function getDocumentIcon(mime: string): IconName {
  return mime.startsWith('image/') ? 'image' : 'file-text';
}
