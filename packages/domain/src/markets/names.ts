/** By the exchange's event type id, for where it gives no name: in a recording, or with no signal. */
const SPORT_NAMES: Record<string, string> = {
  1: 'Soccer',
  2: 'Tennis',
  3: 'Golf',
  4: 'Cricket',
  5: 'Rugby Union',
  6: 'Boxing',
  7: 'Horse Racing',
  8: 'Motor Sport',
  10: 'Special Bets',
  11: 'Cycling',
  1477: 'Rugby League',
  3503: 'Darts',
  3988: 'Athletics',
  4339: 'Greyhound Racing',
  6422: 'Snooker',
  6423: 'American Football',
  7511: 'Baseball',
  7522: 'Basketball',
  7524: 'Ice Hockey',
  61420: 'Australian Rules',
  468328: 'Handball',
  998917: 'Volleyball',
  2152880: 'Gaelic Games',
  2378961: 'Politics',
  26420387: 'Mixed Martial Arts',
  27454571: 'Esports',
};

export function sportName(sportId: string): string {
  return Object.hasOwn(SPORT_NAMES, sportId) ? (SPORT_NAMES[sportId] as string) : `Sport ${sportId}`;
}

const SHORTENINGS = new Map([
  ['cornr', 'corners'],
  ['btts', 'both teams to score'],
  ['ou', 'over/under'],
  ['hattrick', 'hat-trick'],
  ['ht', 'half-time'],
  ['et', 'extra time'],
  ['hcap', 'handicap'],
  ['sp', 'SP'],
  ['a', 'A'],
  ['b', 'B'],
]);

/** The exchange gives only codes, such as OVER_UNDER_105_CORNR: "Over/under 10.5 corners". */
export function marketTypeName(code: string): string {
  const words = code
    .toLowerCase()
    .replace('over_under', 'ou')
    .replace(/(ou|goals|corners)_(\d+)5(?=_|$)/, '$1_$2.5')
    .replace(/^team_([ab])_(\d)$/, 'team_$1_+$2')
    .replace(/([a-z])(\d)/, '$1_$2')
    .split('_')
    .map((word, index, all) =>
      word.length > 1 || all[index - 1] === 'team' || all[index - 1] === 'player'
        ? (SHORTENINGS.get(word) ?? word)
        : word,
    )
    .join(' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** "Leeds +0.5", "Leeds -0.75", "Over 2.25". A name that already ends in its handicap is left alone. */
export function withHandicap(name: string, handicap: number): string {
  const written = `${handicap > 0 && !/^(under|over)\b/i.test(name) ? '+' : ''}${handicap}`;
  return name.endsWith(` ${written}`) ? name : `${name} ${written}`;
}
