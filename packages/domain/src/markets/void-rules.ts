import { type Market, SPORT } from './market.ts';

/**
 * The ordinary result that returns stakes. `absent` voids runners one by one, and the others the whole market. An
 * abandoned event or a withdrawn horse can void bets anywhere, and is not counted as a result.
 */
export type VoidRule = 'draw' | 'tie' | 'notPlayed' | 'noFinisher' | 'absent' | 'unknown';

/** Each follows a figure: "0.00 on a draw". */
export const VOID_WORDS: Record<VoidRule, string> = {
  draw: 'on a draw',
  tie: 'on a tie',
  notPlayed: 'if it is not played',
  noFinisher: 'if neither finishes',
  absent: 'if runners are voided',
  unknown: 'if this market’s rules void it',
};

const AMERICAN_FOOTBALL = '6423';
const BASEBALL = '7511';
/** Darts, snooker and basketball play on until someone wins. */
const PLAYED_TO_A_WINNER = [SPORT.tennis, '3503', '6422', '7522'];

const anyOf = (...types: string[]): RegExp => new RegExp(`^(${types.join('|')})$`);

/** Market types by the exchange's code. The first row that fits holds, and a type in none is `unknown`. */
const RULES: [types: RegExp, rule: VoidRule | undefined][] = [
  [/DRAW_NO_BET/, 'draw'],
  [anyOf('SET_WINNER', 'SET_CORRECT_SCORE', 'GAME_BY_GAME.*', 'EXTRA_TIME', 'ET_.+', 'SUPER_OVER'), 'notPlayed'],
  [anyOf('FIRST_GOAL_SCORER', 'SCORE_CAST', 'WINCAST', 'SHOWN_A_CARD', 'TO_SCORE(_2_OR_MORE|_HATTRICK)?'), 'absent'],
  [/^TOP_.*(BATSMAN|BATTER|BOWLER|WICKETS?|RUNS)/, 'absent'],
  // Racing and outrights.
  [anyOf('(ANTEPOST_)?WIN', '(OTHER_)?PLACE', 'EACH_WAY', 'WITHOUT_FAV', '(REV_)?FORECAST'), undefined],
  [anyOf('(TOURNAMENT_|GROUP_)?WINNER', 'TO_QUALIFY', 'TO_REACH_FINAL', 'RELEGATION', 'PROMOTION'), undefined],
  [anyOf('ROCK_BOTTOM', 'TOP_GOALSCORER', 'TOP_(N|\\d+)_FINISH'), undefined],
  // Soccer.
  [anyOf('OVER_UNDER_\\d*5(_CORNR|_CARDS)?', 'FIRST_HALF_GOALS_\\d5', '(TEAM_)?TOTAL_GOALS', 'ODD_OR_EVEN'), undefined],
  [anyOf('CORRECT_SCORE2?', 'ANYTIME_SCORE', 'HALF_TIME(_SCORE|_FULL_TIME)?', 'WINNING_MARGIN'), undefined],
  [anyOf('BOTH_TEAMS_TO_SCORE', 'DOUBLE_CHANCE', 'MATCH_ODDS_AND_.+', 'TEAM_[AB]_(\\d|WIN_TO_NIL)'), undefined],
  [anyOf('CLEAN_SHEET', 'WIN_BOTH_HALVES', 'TO_SCORE_BOTH_HALVES', 'HALF_WITH_MOST_GOALS'), undefined],
  [anyOf('NEXT_GOAL', 'FIRST_GOAL_ODDS', 'HAT_TRICKED_SCORED', 'PENALTY_TAKEN', 'SENDING_OFF'), undefined],
  [anyOf('BOOKING_ODDS', 'CORNER_ODDS', 'CORNER_MATCH_BET'), undefined],
  // Tennis and cricket.
  [anyOf('SET_BETTING', 'NUMBER_OF_SETS', 'PLAYER_[AB]_WIN_A_SET', 'TIED_MATCH', 'COMPLETED_MATCH'), undefined],
  [anyOf('TO_WIN_THE_TOSS'), undefined],
];

export type VoidRuleMarket = Pick<Market, 'marketType' | 'runners'> & Partial<Pick<Market, 'sportId'>>;

/** A match with no runner for the draw. Cricket's draw is not its tie, which no runner covers. */
function matchRule({ sportId = SPORT.soccer, runners }: VoidRuleMarket): VoidRule | undefined {
  if (sportId === SPORT.cricket) return 'tie';
  if (runners.length > 2 || sportId === SPORT.soccer || PLAYED_TO_A_WINNER.includes(sportId)) return undefined;
  return sportId === AMERICAN_FOOTBALL || sportId === BASEBALL ? 'tie' : 'unknown';
}

const byType = new Map<string, VoidRule | undefined>();

/** For a market that its runners' results settle. A handicap's or a line's pushes are outcomes of their own. */
export function voidRule(market: VoidRuleMarket): VoidRule | undefined {
  const { marketType, sportId } = market;
  if (marketType === 'MATCH_ODDS') return matchRule(market);
  if (marketType === 'MATCH_BET' && (sportId === SPORT.horseRacing || sportId === SPORT.greyhounds))
    return 'noFinisher';
  // Every change of price asks again.
  if (!byType.has(marketType)) {
    const row = RULES.find(([types]) => types.test(marketType));
    byType.set(marketType, row ? row[1] : 'unknown');
  }
  return byType.get(marketType);
}
