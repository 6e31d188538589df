import { createContext, use } from 'react';
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { mapValues } from 'remeda';

const dark = {
  ground: '#0B1110',
  surface: '#121A18',
  /** Controls and headings that sit on a surface. */
  raised: '#1D2825',
  line: '#26332F',
  /** The edge of a field or a switch, which must stand out at 3 to 1. */
  outline: '#64776F',
  scrim: 'rgba(0, 0, 0, 0.6)',
  text: '#E7EEEA',
  muted: '#9AABA3',
  accent: '#45D496',
  onAccent: '#04150D',
  accentSoft: '#12332A',
  profit: '#45D496',
  loss: '#FF8A7D',
  lossSoft: '#3A1C19',
  danger: '#C22B21',
  onDanger: '#FFFFFF',
  warning: '#F2C05C',
  warningSoft: '#352A10',
  practice: '#5B43BE',
  onPractice: '#FFFFFF',
  /** The best price, and the confirming button. */
  back: '#7CC0F8',
  lay: '#F7A3B7',
  onSide: '#0A1218',
  /** Deeper prices and ladder columns, under `text`. */
  backSoft: '#15304A',
  laySoft: '#42202B',
  /** The side's name, written on a surface. */
  backText: '#7CC0F8',
  layText: '#F7A3B7',
};

export type Colors = typeof dark;
export type ColorName = keyof Colors;

const light: Colors = {
  ground: '#F1F3F0',
  surface: '#FFFFFF',
  raised: '#E6EAE6',
  line: '#D5DBD6',
  outline: '#7A8981',
  scrim: 'rgba(10, 18, 14, 0.45)',
  text: '#111A16',
  muted: '#505F57',
  accent: '#096B43',
  onAccent: '#FFFFFF',
  accentSoft: '#D9F0E4',
  profit: '#096B43',
  loss: '#B3261E',
  lossSoft: '#FBE4E1',
  danger: '#C22B21',
  onDanger: '#FFFFFF',
  warning: '#7A5000',
  warningSoft: '#FCEFCF',
  practice: '#5B43BE',
  onPractice: '#FFFFFF',
  back: '#A6D8FF',
  lay: '#FAC3CF',
  onSide: '#0A1218',
  backSoft: '#E1F1FE',
  laySoft: '#FDE9ED',
  backText: '#0B5CA3',
  layText: '#A8234A',
};

export interface Theme {
  name: 'dark' | 'light';
  colors: Colors;
}

export const themes: Record<Theme['name'], Theme> = {
  dark: { name: 'dark', colors: dark },
  light: { name: 'light', colors: light },
};

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const radius = { control: 4, sheet: 12 } as const;
/** The least size of anything that can be tapped. */
export const TARGET = 44;
/** Forms and sheets stop growing here on a tablet. */
export const COLUMN_WIDTH = 560;

export const ThemeContext = createContext(themes.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Declares styles from the theme's colours, and gives the hook that reads them. */
export function makeStyles<T extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => T,
): () => T {
  const sheets: Partial<Record<Theme['name'], T>> = {};
  const sheetFor = ({ name, colors }: Theme): T => (sheets[name] ??= StyleSheet.create(build(colors)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}

/** Each colour as a style. One that is made during a render must be worked out again for every view that has it. */
export const useInks = makeStyles((colors) => mapValues(colors, (color) => ({ color })));
export const useFills = makeStyles((colors) => mapValues(colors, (backgroundColor) => ({ backgroundColor })));
