const MAX_KEPT = 1000;

/** For figures that are written again and again: a phone's number formatting is slow. */
export function remembered(write: (value: number) => string): (value: number) => string {
  const kept = new Map<number, string>();
  return (value) => {
    const known = kept.get(value);
    if (known !== undefined) return known;
    if (kept.size >= MAX_KEPT) kept.clear();
    const text = write(value);
    kept.set(value, text);
    return text;
  };
}
