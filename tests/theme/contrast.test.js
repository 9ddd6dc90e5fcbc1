import { DARK_COLORS, GRADIENTS, GRADIENT_COLORS, LIGHT_COLORS } from '../../src/theme/colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_BOUNDARY_CONTRAST = 3;

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getLowestContrast(color, backgrounds) {
  const ratios = backgrounds.map((background) => {
    const luminances = [getLuminance(color) + 0.05, getLuminance(background) + 0.05];
    return Math.max(...luminances) / Math.min(...luminances);
  });
  return Math.min(...ratios);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s scheme', (_scheme, colors) => {
  const surfaces = [colors.background, colors.surface, colors.surfaceMuted];

  test.each(Object.keys(colors.tints))('%s is legible on every surface and its tint', (tone) => {
    const contrast = getLowestContrast(colors[tone], [...surfaces, colors.tints[tone]]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each([
    ['textMuted', [...surfaces, colors.tints.danger]],
    ['text', [colors.surfaceRaised]],
    ['onPrimary', [colors.primary, colors.accent, colors.danger]],
  ])('%s is legible on its backgrounds', (token, backgrounds) => {
    expect(getLowestContrast(colors[token], backgrounds)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('an input border stands out from the page and the input', () => {
    const contrast = getLowestContrast(colors.inputBorder, [colors.background, colors.surface]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_BOUNDARY_CONTRAST);
  });
});

test.each([
  ['onGradient', [...GRADIENTS.default, ...GRADIENTS.celebration]],
  ['onGradientMuted', [...GRADIENTS.default, ...GRADIENTS.celebration]],
  ['gradientHighlight', GRADIENTS.default],
])('%s is legible on its gradients', (token, backgrounds) => {
  expect(getLowestContrast(GRADIENT_COLORS[token], backgrounds)).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});
