import { AvatarPalette, type ColorName, Colors, Gradients } from '@/constants/theme';

const MIN_CONTRAST = 4.5;

const TEXT_COLORS_BY_FILL: [fill: ColorName, texts: ColorName[]][] = [
  [
    'background',
    ['text', 'textSecondary', 'textMuted', 'primary', 'primaryDark', 'warningText', 'error'],
  ],
  ['inputFill', ['text', 'textSecondary', 'textMuted']],
  ['neutralFill', ['text', 'textSecondary', 'textMuted', 'primaryDark']],
  ['tintSubtle', ['text', 'textSecondary', 'textMuted', 'primary', 'primaryDark']],
  ['tint', ['text', 'textMuted', 'primaryDark']],
  ['tintStrong', ['text', 'textMuted', 'primaryDark']],
  ['primary', ['textInverse']],
  ['accent', ['onAccent']],
  ['warningFill', ['warningText']],
  ['warningFillStrong', ['warningText']],
  ['errorFill', ['text', 'error']],
  ['error', ['textInverse']],
  ['bannerFill', ['textInverse']],
  ['overlay', ['textInverse']],
  ['text', ['textInverse', 'border']],
];

/** Returns channels from 0 to 255. A translucent colour is blended with white, its worst case. */
function parseChannels(color: string): number[] {
  if (color.startsWith('#')) {
    return [1, 3, 5].map((index) => Number.parseInt(color.slice(index, index + 2), 16));
  }
  const values = color.slice('rgba('.length, -1).split(',').map(Number);
  const alpha = values.pop() ?? 1;
  return values.map((channel) => channel * alpha + 255 * (1 - alpha));
}

/** The relative luminance of WCAG 2. */
function getLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(text: string, fill: string): number {
  const luminances = [getLuminance(text), getLuminance(fill)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('black on white has the maximum contrast', () => {
  expect(getContrast('#000000', '#ffffff')).toBeCloseTo(21);
});

describe.each(TEXT_COLORS_BY_FILL)('on %s', (fill, texts) => {
  test.each(texts)('%s has the minimum contrast', (text) => {
    expect(getContrast(Colors[text], Colors[fill])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

test.each([...Gradients.brand, ...Gradients.hero])(
  'inverse text has the minimum contrast on gradient stop %s',
  (fill) => {
    expect(getContrast(Colors.textInverse, fill)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  },
);

test.each(Gradients.hero)('accent text has the minimum contrast on hero stop %s', (fill) => {
  expect(getContrast(Colors.accent, fill)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

test.each(AvatarPalette)(
  'initials have the minimum contrast on avatar fill $fill',
  ({ text, fill }) => {
    expect(getContrast(text, fill)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  },
);
