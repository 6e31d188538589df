import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { textScale } from '../platform/text-scale';

/** By family name, for `useFonts`; each file also serves Skia's `useFont`. */
export const fontFiles = { PlexRegular: IBMPlexSans_400Regular, PlexSemiBold: IBMPlexSans_600SemiBold };

export const fontFamily = { regular: 'PlexRegular', strong: 'PlexSemiBold' } as const;

export const typeScale = {
  micro: { fontSize: 11, lineHeight: 14 },
  small: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 15, lineHeight: 20 },
  title: { fontSize: 17, lineHeight: 22 },
  large: { fontSize: 22, lineHeight: 28 },
} as const;

/** As on the platforms themselves, text that is large already grows less. */
export const MOST_ENLARGED = { micro: 1.5, small: 1.6, body: 1.5, title: 1.4, large: 1.15 } as const;
/** For a label inside a control or a bar, whose room is fixed. */
export const MOST_IN_CONTROL = 1.2;

/** A size as the reader has asked for it, where the platform does not see to that. */
export function enlarged(
  size: keyof typeof typeScale,
  most: number,
): { fontSize: number; lineHeight: number } | undefined {
  if (textScale <= 1) return undefined;
  const scale = Math.min(textScale, most);
  return { fontSize: typeScale[size].fontSize * scale, lineHeight: typeScale[size].lineHeight * scale };
}
