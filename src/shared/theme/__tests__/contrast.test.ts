import { PALETTES } from '../tokens';

const MIN_TEXT_CONTRAST = 4.5;
const COLOR_PAIRS = [
  ...['foreground', 'textSecondary', 'danger'].flatMap(text =>
    ['background', 'fillSubtle', 'fillStrong'].map(surface => [text, surface]),
  ),
  ['background', 'foreground'],
  ['onBadge', 'badge'],
];

/** Returns the RGB channels, from 0 to 1, of `#RRGGBB` or `#RRGGBBAA` drawn over `backdrop`. */
function blendColor(hexColor, backdrop = [0, 0, 0]) {
  const [red, green, blue, alpha = 1] = hexColor.match(/\w\w/g).map(byte => parseInt(byte, 16) / 255);
  return [red, green, blue].map((channel, index) => channel * alpha + backdrop[index] * (1 - alpha));
}

/** WCAG 2 relative luminance. */
function getLuminance(channels) {
  const [red, green, blue] = channels.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s theme', (_themeName, colors) => {
  it.each(COLOR_PAIRS)('gives %s text on %s a contrast of at least 4.5', (textToken, surfaceToken) => {
    const surface = blendColor(colors[surfaceToken], blendColor(colors.background));
    const text = blendColor(colors[textToken], surface);

    expect(getContrastRatio(text, surface)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
