import { darkTheme, lightTheme } from './palettes';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

function textPairs({ colors, tones }) {
  const grounds = [colors.page, colors.card, colors.fill];
  const tints = Object.values(tones).map((tone) => tone.fill);
  return [
    ...[colors.ink, colors.muted].flatMap((text) => [...grounds, ...tints].map((ground) => [text, ground])),
    ...Object.values(tones).flatMap((tone) => [...grounds, tone.fill].map((ground) => [tone.text, ground])),
    ...[colors.brand, colors.danger, colors.viewer].map((ground) => [colors.onSolid, ground]),
  ];
}

test('contrast is measured as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('every text colour of the %s theme reaches 4.5:1 on each of its grounds', (_name, theme) => {
  expect(textPairs(theme).filter(([text, ground]) => !(contrast(text, ground) >= 4.5))).toEqual([]);
});
