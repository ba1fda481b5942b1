import { darkTheme, lightTheme, type ColorName, type Tone } from './themes';

const MIN_TEXT_CONTRAST = 4.5;
const TONES: Tone[] = ['primary', 'success', 'warning', 'danger', 'neutral'];
const BACKGROUNDS: ColorName[] = ['pageTop', 'page', 'pageBottom', 'surface', 'input'];
const FOREGROUNDS: ColorName[] = ['text', 'textSecondary', ...TONES];

type ColorPair = [foreground: ColorName, background: ColorName];

const TEXT_COLOR_PAIRS: ColorPair[] = [
  ...FOREGROUNDS.flatMap(foreground =>
    BACKGROUNDS.map((background): ColorPair => [foreground, background]),
  ),
  ...TONES.flatMap((tone): ColorPair[] => [
    [tone, `${tone}Fill`],
    ['textSecondary', `${tone}Fill`],
    ['onSolid', tone],
  ]),
  ['onHero', 'heroStart'],
  ['heroButtonText', 'onHero'],
];

/** WCAG 2 relative luminance of a "#RRGGBB" colour. */
function calculateLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      luminance +
      weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function calculateContrast(hexColors: string[]): number {
  const luminances = hexColors.map(hexColor => calculateLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

it.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('keeps every text colour legible in the %s theme', (_name, { colors }) => {
  const illegiblePairs = TEXT_COLOR_PAIRS.filter(
    pair => calculateContrast(pair.map(name => colors[name])) < MIN_TEXT_CONTRAST,
  );

  expect(illegiblePairs).toEqual([]);
});
