import { foldText } from '../search.ts';

const wordsOf = (text: string) => text.trim().split(/\s+/);

/** Legal forms and joining words, which one source writes and the other drops. */
const FILLER = new Set(
  wordsOf(`
    fc afc cf sc ac as ss ssc us sv fsv tsg tsv vfb vfl spvgg bsc cd ud sd rc rcd ca cs ec se cr fk sk nk if ff bk
    ogc osc aj sl gd cfc acf bc fbc fr kv krc rsc club clube calcio football futbol futebol fussball balompie
    de del della di da do dos das du la le les el al of the and und en e y`),
);

const OF = new Set(wordsOf('de del di do da of'));

/** Words that many clubs carry. They tell apart the clubs of one town, but alone they name none. */
const COMMON = new Set(
  wordsOf(`
    united city town county rovers wanderers rangers albion athletic atletico wednesday forest borough real
    deportivo racing sporting sport union olympique stade dinamo lokomotiv spartak sparta slavia cska borussia
    eintracht fortuna viktoria maccabi hapoel saint san santa north south east west`),
);

/** The exchange writes towns in English and shortens a few words the same way everywhere. */
const SPELLINGS = new Map(
  wordsOf(`
    utd:united wed:wednesday co:county st:saint sankt:saint sint:saint dynamo:dinamo atl:atletico athletico:atletico dep:deportivo
    munchen:munich muenchen:munich cologne:koln koeln:koln nuremberg:nurnberg brunswick:braunschweig wien:vienna
    praha:prague moskva:moscow kyiv:kiev lisboa:lisbon roma:rome torino:turin napoli:naples warszawa:warsaw
    bucuresti:bucharest beograd:belgrade kobenhavn:copenhagen goteborg:gothenburg athina:athens bruges:brugge
    geneve:geneva`).map((pair) => pair.split(':') as [string, string]),
);

const WOMEN =
  /\b(w$|(wfc|wsl|nwsl|womens?|ladies|girls|frauen|dames|damen|vrouwen|fem[ei]nin[aoe]?s?|femenil|femminile)\b)/;
const AGE = /\b(?:u|under|sub) ?(1[5-9]|2[0-3])s?\b/;
const JUNIOR = /\b(ii|iii|jong|res|reserves?|youth|academy|primavera|juvenil|castilla)\b/;
const JUNIOR_SUFFIX = /\s(B|C|2|\(Am?\))$/;

/** Which of a club's sides plays. */
export interface Squad {
  women: boolean;
  /** A youth or reserve side. */
  junior: boolean;
  age: string | undefined;
}

export interface TeamName extends Squad {
  /** Every word in its order, filler too, since initials may stand for any of them. */
  words: string[];
  /** The words that pick out the club. */
  own: string[];
  common: string[];
  /** The own words before "de" or "of": what follows is only the club's town, as in "Espanyol de Barcelona". */
  beforeTown: string[];
}

export function squadOf(text: string): Squad {
  const folded = foldText(text);
  const age = AGE.exec(folded)?.[1];
  return { women: WOMEN.test(folded), junior: age !== undefined || JUNIOR.test(folded), age };
}

/** As written, less the marks of a squad and of a country, such as "(W)" and "(Par)". */
function plainWords(name: string): string[] {
  const bare = name
    .trim()
    .replace(JUNIOR_SUFFIX, '')
    .replace(/\([^)]*\)|\.(?=\p{L}(\.|\s|$))/gu, '');
  return wordsOf(foldText(bare).replace(WOMEN, '').replace(AGE, '').replace(JUNIOR, '')).filter((word) => word !== '');
}

export const isFiller = (word: string): boolean => FILLER.has(word);
export const respell = (word: string): string => SPELLINGS.get(word) ?? word;
const isTelling = (word: string) => !isFiller(word) && !/^\d+$/.test(word);

export function readTeamName(name: string): TeamName {
  const words = plainWords(name).map(respell);
  const telling = words.filter(isTelling);
  const own = telling.filter((word) => !COMMON.has(word));
  const squad = squadOf(name);
  const townAt = words.findLastIndex((word) => OF.has(word));
  return {
    ...squad,
    junior: squad.junior || JUNIOR_SUFFIX.test(name.trim()),
    words,
    // "Athletic Club" and "Rangers" have nothing else to go by.
    own: own.length > 0 ? own : telling.length > 0 ? telling : words,
    common: telling.filter((word) => COMMON.has(word)),
    beforeTown: own.filter((word) => words.indexOf(word) < townAt),
  };
}

/** The words of a name worth typing into a search, as they were spelt. */
export function searchWords(name: string): string[] {
  const { own } = readTeamName(name);
  return plainWords(name).filter((word) => word.length >= 2 && own.includes(respell(word)));
}
