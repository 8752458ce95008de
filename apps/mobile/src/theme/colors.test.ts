import { darkColors, lightColors, tones, type ColorName } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

const SURFACES: ColorName[] = ['background', 'surface', 'surfaceVariant'];
const TEXT_COLORS: ColorName[] = ['text', 'textSecondary', 'accent', 'success', 'error'];

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...SURFACES.flatMap((surface) =>
    TEXT_COLORS.map((text): [ColorName, ColorName] => [text, surface]),
  ),
  ...Object.values(tones).map((tone): [ColorName, ColorName] => [tone.foreground, tone.background]),
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onBanner', 'banner'],
  ['onBrandSecondary', 'brand'],
  ['onBrandSecondary', 'brandContainer'],
];

/** WCAG 2 relative luminance of a "#RRGGBB" colour. */
function calculateLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function calculateContrastRatio(first: string, second: string) {
  const luminances = [first, second].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every text colour of the %s theme has a contrast of at least 4.5', (_name, colors) => {
  const lowContrastPairs = TEXT_PAIRS.filter(
    ([text, surface]) => calculateContrastRatio(colors[text], colors[surface]) < MIN_CONTRAST_RATIO,
  );

  expect(lowContrastPairs).toEqual([]);
});
