export { createThemedStyles, FixedThemeContext, useColors, useThemeName } from './theme';
export { GUTTER, RADIUS, TEXT_STYLES, TOUCH_TARGET } from './tokens';
export type { Colors, TextVariant } from './tokens';
export { useIsLargeText } from './use-is-large-text';
