/** Colours what the browser draws: the page behind the app, and scroll bars. */
export function tellSystemOfTheme(name: 'dark' | 'light', ground: string): void {
  Object.assign(document.documentElement.style, { colorScheme: name, backgroundColor: ground });
}
