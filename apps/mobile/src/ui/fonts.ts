import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';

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
