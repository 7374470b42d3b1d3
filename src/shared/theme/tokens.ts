export type ThemeName = 'light' | 'dark';

export type Colors = {
  background: string;
  foreground: string;
  textSecondary: string;
  fillSubtle: string;
  fillStrong: string;
  danger: string;
  badge: string;
  onBadge: string;
  scrim: string;
  transparent: string;
};

function buildColors(background: string, foreground: string, danger: string): Colors {
  return {
    background,
    foreground,
    textSecondary: `${foreground}C2`, // 76%
    fillSubtle: `${foreground}0F`, // 6%
    fillStrong: `${foreground}1F`, // 12%
    danger,
    badge: '#C62828',
    onBadge: '#FFFFFF',
    scrim: '#00000080',
    transparent: '#00000000',
  };
}

export const PALETTES: Record<ThemeName, Colors> = {
  light: buildColors('#FAF7F0', '#0B3D2E', '#B71C1C'),
  dark: buildColors('#07140F', '#BDF0D3', '#FF7B72'),
};

export const GUTTER = 20;
export const TOUCH_TARGET = 44;
export const RADIUS = { chip: 8, control: 10, card: 12 };

/** Each name is both the file name, which Android uses, and the PostScript name, which iOS uses. */
export const FONTS = {
  pixel: 'PressStart2P-Regular',
  latin: 'JetBrainsMono-Regular',
  latinSemibold: 'JetBrainsMono-SemiBold',
  arabicDisplay: 'NotoKufiArabic-ExtraBold',
  arabic: 'IBMPlexSansArabic-Regular',
  arabicSemibold: 'IBMPlexSansArabic-SemiBold',
};

type Face = { fontFamily: string; fontSize: number; lineHeight: number };

function buildFace(fontFamily: string, fontSize: number, lineHeight: number): Face {
  return { fontFamily, fontSize, lineHeight };
}

export const TEXT_STYLES = {
  display: { latin: buildFace(FONTS.pixel, 16, 24), arabic: buildFace(FONTS.arabicDisplay, 22, 36) },
  heading: { latin: buildFace(FONTS.latinSemibold, 16, 24), arabic: buildFace(FONTS.arabicSemibold, 18, 28) },
  title: { latin: buildFace(FONTS.latinSemibold, 14, 21), arabic: buildFace(FONTS.arabicSemibold, 16, 26) },
  body: { latin: buildFace(FONTS.latin, 14, 21), arabic: buildFace(FONTS.arabic, 16, 26) },
  secondary: { latin: buildFace(FONTS.latin, 12, 17), arabic: buildFace(FONTS.arabic, 13, 21) },
  label: { latin: buildFace(FONTS.latinSemibold, 11, 16), arabic: buildFace(FONTS.arabicSemibold, 13, 20) },
  caption: { latin: buildFace(FONTS.latin, 11, 16), arabic: buildFace(FONTS.arabic, 12, 18) },
};

export type TextVariant = keyof typeof TEXT_STYLES;
