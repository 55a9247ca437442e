import { COLORS, TONES } from './colors';

/** Relative luminance, as defined by WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function getLowestContrastRatio(foreground, backgrounds) {
  return Math.min(...backgrounds.map((background) => getContrastRatio(foreground, background)));
}

it('measures black on white as 21:1', () => {
  expect(getContrastRatio('#000000', '#ffffff')).toBeCloseTo(21);
});

describe.each(Object.entries(COLORS))('the %s theme has a contrast of 4.5:1', (_scheme, colors) => {
  const backgrounds = [colors.page, colors.surface, colors.control];
  const tints = TONES.map((tone) => colors[tone].tint);

  it.each(['text', 'secondaryText'])('for %s on every background and tint', (token) => {
    expect(getLowestContrastRatio(colors[token], [...backgrounds, ...tints])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(TONES)('for %s text on every background and its tint', (tone) => {
    const { text, tint } = colors[tone];
    expect(getLowestContrastRatio(text, [...backgrounds, tint])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(TONES)('for the label on the %s fill', (tone) => {
    expect(getContrastRatio(colors[tone].onFill, colors[tone].fill)).toBeGreaterThanOrEqual(4.5);
  });
});

it.each(Object.entries(COLORS))('the %s theme has a contrast of 3:1 for strip shapes', (_scheme, colors) => {
  expect(getLowestContrastRatio(colors.control, Object.values(colors.strip))).toBeGreaterThanOrEqual(3);
});
