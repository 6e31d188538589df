/** How much the app itself must enlarge text. A phone does that for it. */
export const textScale: number = 1;
