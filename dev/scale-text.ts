import { TEXT_STYLES } from '@/shared/theme';

const MAX_DISPLAY_SCALE = 1.2;

/** Stands in for the phone's text size setting, which a browser does not have. */
export function scaleText(scale: number): void {
  for (const [variant, faces] of Object.entries(TEXT_STYLES)) {
    const variantScale = variant === 'display' ? Math.min(scale, MAX_DISPLAY_SCALE) : scale;
    for (const face of Object.values(faces)) {
      face.fontSize *= variantScale;
      face.lineHeight *= variantScale;
    }
  }
}
