import type { TeamName } from './words.ts';

/** Evens out the usual differences between transliterations. */
function sound(word: string): string {
  return word
    .replace(/([aou])e/g, '$1')
    .replace(/[yj]/g, 'i')
    .replace(/k/g, 'c')
    .replace(/w/g, 'v')
    .replace(/(.)\1/g, '$1');
}

function sharedStart(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}

/** Nottm for Nottingham: the same ends, with letters dropped between them. */
function contracts(short: string, long: string): boolean {
  if (short.length < 5 || short[0] !== long[0] || short.at(-1) !== long.at(-1)) return false;
  let found = 0;
  for (const letter of long) if (letter === short[found]) found++;
  return found === short.length;
}

/** From 0 for unrelated to 1 for the same word. */
function wordLikeness(a: string, b: string): number {
  const [short, long] = a.length <= b.length ? [sound(a), sound(b)] : [sound(b), sound(a)];
  if (short === long) return 1;
  const stem = sharedStart(short, long);
  if (stem === short.length && stem >= 3) return 0.8;
  if (contracts(short, long)) return 0.7;
  // Rennes and Rennais, Wolves and Wolverhampton: one stem, and the shorter has only an ending left.
  return Math.max(stem, sharedStart(a, b)) >= 4 && Math.min(a.length, b.length) >= 5 && short.length - stem <= 2
    ? 0.6
    : 0;
}

/** QPR for Queens Park Rangers, and Hanoi for Ha Noi. */
function spansWords(word: string, words: string[]): boolean {
  if (
    word.length >= 2 &&
    words
      .map((each) => each[0])
      .join('')
      .includes(word)
  )
    return true;
  return words.some((each, index) => each + (words[index + 1] ?? ' ') === word);
}

function findWord(word: string, name: TeamName): number {
  const likenesses = [...name.own, ...name.common].map((each) => wordLikeness(word, each));
  return Math.max(spansWords(word, name.words) ? 0.7 : 0, ...likenesses);
}

function allFound(words: string[], name: TeamName): boolean {
  return words.every((word) => findWord(word, name) > 0);
}

/** Manchester United is not Manchester City, though Leeds United is Leeds. */
function areRivals(a: TeamName, b: TeamName): boolean {
  return !allFound(a.common, b) && !allFound(b.common, a);
}

function shortens(short: TeamName, long: TeamName): boolean {
  const namesTheClub = long.beforeTown.length === 0 || long.beforeTown.some((word) => findWord(word, short) > 0);
  return namesTheClub && allFound([...short.own, ...short.common], long);
}

/** "CA Mineiro" is a Club Atlético, and the exchange writes that word and the state's initials: "Atletico MG". */
function spellsOutInitials(full: TeamName, short: TeamName): boolean {
  const [kind, state = ''] = short.words;
  const sameState = full.own.some((word) => state.length === 2 && word[0] === state[0]);
  return kind === 'atletico' && ['ca', 'ac'].includes(full.words[0] ?? '') && sameState;
}

export interface Likeness {
  /** One name is the other or a shortening of it, where otherwise they only share a word. */
  whole: boolean;
  /** For choosing between candidates. */
  score: number;
}

export function teamLikeness(a: TeamName, b: TeamName): Likeness | undefined {
  if (a.words.length === 0 || b.words.length === 0 || areRivals(a, b)) return undefined;
  const all = [...a.own.map((word) => findWord(word, b)), ...b.own.map((word) => findWord(word, a))];
  const sharesCommonWord = a.common.some((word) => b.common.includes(word));
  const leadsAlike = a.words[0] === b.words[0];
  const sameKindOfClub = (sharesCommonWord && leadsAlike) || spellsOutInitials(a, b) || spellsOutInitials(b, a);
  if (!all.some((likeness) => likeness > 0) && !sameKindOfClub) return undefined;
  return {
    whole: shortens(a, b) || shortens(b, a),
    score: all.reduce((sum, likeness) => sum + likeness, 0) / all.length + (sharesCommonWord ? 0.25 : 0),
  };
}
