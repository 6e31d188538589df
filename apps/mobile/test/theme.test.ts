import { themes } from '../src/ui/theme.ts';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const GROUNDS = ['ground', 'surface', 'raised', 'accentSoft', 'lossSoft', 'warningSoft', 'backSoft', 'laySoft'];
const INKS = ['text', 'muted', 'accent', 'profit', 'loss', 'warning', 'backText', 'layText'];
const PAIRS = [
  ...GROUNDS.flatMap((ground) => INKS.map((ink) => [ink, ground])),
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['onPractice', 'practice'],
  ['onSide', 'back'],
  ['onSide', 'lay'],
];

test.each(Object.values(themes))('text in the $name theme meets WCAG AA', ({ colors }) => {
  expect(PAIRS.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
  expect(contrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(3);
});
