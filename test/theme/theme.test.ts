import { colors } from '../../src/theme/colors';
import { typography } from '../../src/theme/typography';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each([
  ['textSecondary', 'control'],
  ['textSecondary', 'panel'],
  ['textInverse', 'text'],
  ['textInverse', 'danger'],
  ['onAccent', 'accent'],
  ['danger', 'dangerSoft'],
] as const)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
  const luminances = [foreground, background].map((name) => getLuminance(colors[name]) + 0.05);

  expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
});

test.each(Object.entries(typography))('%s leaves room for stacked accents', (_, { fontSize, lineHeight }) => {
  expect(lineHeight / fontSize).toBeGreaterThanOrEqual(1.35);
});
