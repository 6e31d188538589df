/** Letters that Unicode does not split into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
};

/** Lower-case words with no accents or punctuation, one space apart: "Bodø/Glimt" is "bodo glimt", "O'Brien" is "obrien". */
export function foldText(text: string): string {
  return text
    .replace(/['’‘`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[ßæœøđðþłı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Whether each word of the query starts a word of the name, in any order. An empty query matches everything. */
export function matchesText(name: string, query: string): boolean {
  // An apostrophe is read both ways, so that "obrien" and "brien" each find O'Brien.
  const words = ` ${foldText(/['’]/.test(name) ? `${name} ${name.replace(/['’]/g, ' ')}` : name)}`;
  return foldText(query)
    .split(' ')
    .every((word) => words.includes(` ${word}`));
}
