const USUAL_FONT_SIZE = 16;

/** React Native's sizes are pixels, which the browser's own font size setting would not reach. */
export const textScale: number = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;
