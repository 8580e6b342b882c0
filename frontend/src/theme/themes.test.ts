import { darkTheme, lightTheme, type Theme } from './themes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

type ColorPair = [foreground: string, background: string];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor: string): number {
  const readChannel = (offset: number): number => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return (
    0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5)
  );
}

function findLowContrastPairs(
  pairs: ColorPair[],
  minContrast: number,
): ColorPair[] {
  return pairs.filter((pair) => {
    const luminances = pair.map(calculateLuminance);
    return (
      (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) <
      minContrast
    );
  });
}

describe.each<[string, Theme]>([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme contrast', (_name, { colors, tones }) => {
  const toneColors = Object.values(tones);

  it('is at least 4.5 for every text colour on every surface', () => {
    const textColors = [
      colors.textPrimary,
      colors.textTitle,
      ...toneColors.map(({ text }) => text),
    ];
    const pairs = [
      colors.background,
      colors.surface,
      colors.surfaceVariant,
    ].flatMap((surface) =>
      textColors.map((text): ColorPair => [text, surface]),
    );

    expect(findLowContrastPairs(pairs, MIN_TEXT_CONTRAST)).toEqual([]);
  });

  it('is at least 4.5 for text on every tint', () => {
    const pairs = toneColors.flatMap(({ text, tint }): ColorPair[] => [
      [text, tint],
      [colors.textPrimary, tint],
    ]);

    expect(findLowContrastPairs(pairs, MIN_TEXT_CONTRAST)).toEqual([]);
  });

  it('is at least 4.5 for text on buttons, toasts and segments', () => {
    const pairs: ColorPair[] = [
      [colors.onBrand, colors.brand],
      [colors.onBrand, colors.toast],
      [colors.textSecondary, colors.track],
      [colors.brandText, colors.selectedSegment],
    ];

    expect(findLowContrastPairs(pairs, MIN_TEXT_CONTRAST)).toEqual([]);
  });

  it('is at least 3 for input borders and data bars on a card', () => {
    const graphicColors = [
      colors.inputBorder,
      tones.danger.fill,
      tones.warning.fill,
      tones.success.fill,
      tones.info.fill,
    ];
    const pairs = graphicColors.map((color): ColorPair => [
      color,
      colors.surface,
    ]);

    expect(findLowContrastPairs(pairs, MIN_GRAPHIC_CONTRAST)).toEqual([]);
  });
});
