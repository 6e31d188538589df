import { foldText, matchesText } from '../search.ts';
import { isFiller, respell } from './words.ts';

const VERSUS = new Set(['v', 'vs', 'versus', 'at']);
/** "Man" stands for Manchester, but "St" would stand for too much. */
const SHORTEST_STEM = 3;

/**
 * A test of events' names against what a trader typed. As `matchesText`, and also blind to how the sides are joined, to
 * legal forms and to the usual shortenings: "Manchester United FC vs Leeds" finds "Man Utd v Leeds".
 */
export function eventSearch(query: string): (eventName: string) => boolean {
  // "F.C." is one word.
  const typed = foldText(query.replace(/\b(\p{L})\.(?=\p{L}\b)/gu, '$1')).split(' ');
  const telling = typed.filter((word) => !VERSUS.has(word) && !isFiller(word));
  const wanted = telling.length > 0 ? telling : typed;
  return (eventName) => {
    const written = foldText(eventName).split(' ');
    const words = [...written, ...written.map(respell)];
    const missing = wanted.filter(
      (word) =>
        !words.some((each) => each.startsWith(word) || each === respell(word)) &&
        !(/['’]/.test(eventName) && matchesText(eventName, word)),
    );
    const isShortened = (word: string): boolean =>
      written.some((each) => each.length >= SHORTEST_STEM && word.startsWith(each));
    // A shortening alone proves nothing: Manchester is not the Isle of Man.
    return missing.length < wanted.length && missing.every(isShortened);
  };
}
