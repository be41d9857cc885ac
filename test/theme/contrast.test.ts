import { grandchildColors, palettes, tones } from '@/theme/colors';

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function computeLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textPairs = [
  ['onAccent', 'accent'],
  ...Object.values(tones).map(({ content, container }) => [content, container]),
  ...['onSurface', 'onSurfaceVariant', 'accent', 'gain', 'loss', 'warning'].flatMap((text) =>
    ['background', 'surface', 'accentContainer'].map((container) => [text, container]),
  ),
];

describe.each(['light', 'dark'])('the %s palette', (colorScheme) => {
  const palette = palettes[colorScheme];

  it.each(textPairs)('reaches 7:1 for %s on %s', (text, container) => {
    expect(computeContrast(palette[text], palette[container])).toBeGreaterThanOrEqual(7);
  });

  it.each(grandchildColors[colorScheme])(
    'reaches 7:1 for the avatar $content on $container',
    ({ content, container }) => {
      expect(computeContrast(content, container)).toBeGreaterThanOrEqual(7);
    },
  );

  it('reaches 3:1 for the outline of controls', () => {
    expect(computeContrast(palette.outline, palette.surface)).toBeGreaterThanOrEqual(3);
  });
});
