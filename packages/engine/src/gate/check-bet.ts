import { marketShape, type Persistence, priceIsLine, sameRunner, tooSmallToTakeSp } from '@greenbook/domain';
import type { BetIntent, ExitTicks } from '../api/commands.ts';
import type { Confirm, Refusal, Verdict } from '../api/results.ts';
import type { Bet } from '../api/state.ts';
import { isExit, isInDoubt } from '../bets/bet.ts';
import { previewExits } from '../exits/preview.ts';
import { describeSmallTakeSp } from '../explain.ts';
import { type Prices, type Tradable, whyNotTradable } from '../markets/reason.ts';
import { runnerName } from '../markets/runner-name.ts';
import { refusal } from '../results.ts';
import { addsRisk, limitRefusal, type Proposal } from './limits.ts';
import { confirm, isDistrusted, oneClickConfirm, type Trader } from './one-click.ts';
import { orderOptions } from './options.ts';
import { reducesPosition } from './reducing.ts';
import { type SizedLeg, sizeLeg } from './sizing.ts';

const MOST_EXIT_TICKS = 50;
/** The exchange accepts or refuses one call's bets together, and a call holds no more. */
const MOST_LEGS = 200;

interface Options {
  persistence: Persistence;
  fillOrKill: boolean;
}

export interface Allowed extends Options {
  status: 'allowed';
  stakes: SizedLeg[];
  /** None for bets that reduce the position. */
  exits: ExitTicks | undefined;
  /** Exits that must go first, since with them the bet could reverse the position past a limit. */
  replaces: Bet[];
}

/** What placing the bet would say, with no effect. */
export function checkBet(trader: Trader, prices: Prices, intent: BetIntent): Verdict {
  const verdict = judgeBet(trader, prices, intent);
  return verdict.status === 'allowed' ? { status: 'allowed' } : verdict;
}

export function judgeBet(trader: Trader, prices: Prices, intent: BetIntent): Allowed | Refusal | Confirm {
  const { state, format } = trader;
  const reason = whyNotTradable(state, prices, 'bet');
  if (reason === 'UNSUPPORTED_MARKET' && prices.market?.marketType === 'EACH_WAY') return refusal('NO_PLACE_TERMS');
  if (reason) return refusal(reason);
  const tradable = prices as Prices & Tradable;
  const stakes = sizeLegs(trader, tradable, intent);
  if ('status' in stakes) return stakes;
  const options = optionsOf(tradable, intent);
  if ('status' in options) return options;

  const alone = { marketId: intent.marketId, shape: marketShape(tradable.market, tradable.book), stakes };
  const inPlaceOfExits = { ...alone, replaces: exitsBeside(trader, alone) };
  const overLimit = limitRefusal(state, alone, format);
  if (overLimit && addsRisk(state, inPlaceOfExits)) return overLimit;
  const replaces = overLimit ? inPlaceOfExits.replaces : [];
  if (replaces.some(isInDoubt)) return refusal('CLOSE_UNDER_WAY');

  const trading = state.trading[intent.marketId];
  const exits = stakes.every((stake) => reducesPosition(tradable.market.kind, trading, stake))
    ? undefined
    : intent.exits;
  const hold =
    (intent.origin === 'oneClick'
      ? slipNeeded(trader, tradable, { ...intent, ...options, exits }, inPlaceOfExits)
      : undefined) ?? exitsRefusal(exits, isDistrusted(state, prices));
  return hold ?? { status: 'allowed', ...options, stakes, exits, replaces };
}

/** The unmatched exits that close what a single new bet would. */
function exitsBeside({ state }: Trader, { marketId, stakes: [stake, ...more] }: Proposal): Bet[] {
  if (!stake || more.length > 0) return [];
  const unmatched = state.trading[marketId]?.unmatched ?? [];
  return unmatched.filter((bet) => isExit(bet) && bet.side === stake.side && sameRunner(bet, stake));
}

function slipNeeded(
  trader: Trader,
  prices: Prices & Tradable,
  intent: BetIntent,
  proposal: Proposal,
): Confirm | undefined {
  const { state, account, format } = trader;
  if (intent.legs.some((leg) => leg.atStartingPrice)) return confirm('A starting-price bet cannot be cancelled.');
  for (const stake of proposal.stakes) {
    if (intent.persistence === 'MARKET_ON_CLOSE' && tooSmallToTakeSp(account.stakeRules, stake))
      return confirm(describeSmallTakeSp(account.stakeRules, format));
    const asked = oneClickConfirm(trader, prices, stake, () => addsRisk(state, proposal));
    if (asked) return asked;
    const exits = intent.exits && !exitsRefusal(intent.exits, false) ? intent.exits : undefined;
    const warning = exits && previewExits(prices.market, stake, exits, state.policy, account.stakeRules).warning;
    if (warning) return confirm(warning);
  }
  return undefined;
}

function sizeLegs(trader: Trader, tradable: Tradable, { legs, origin }: BetIntent): SizedLeg[] | Refusal {
  if (legs.length === 0) return refusal('NO_BETS');
  if (legs.length > MOST_LEGS) return refusal('TOO_MANY_INSTRUCTIONS');
  if (origin === 'dutch' && priceIsLine(tradable.market.kind)) return refusal('NO_DUTCHING');
  if (legs.length > 1 && legs.some((leg) => leg.atStartingPrice)) return refusal('INVALID_ORDER');
  const stakes: SizedLeg[] = [];
  for (const leg of legs) {
    const stake = sizeLeg(trader, tradable, leg);
    if (!('status' in stake)) stakes.push(stake);
    else
      return legs.length === 1 ? stake : refusal(stake.code, `${runnerName(tradable.market, leg)}: ${stake.message}`);
  }
  return stakes;
}

/** A default that this market does not allow falls away on a one-click bet; an option chosen in the slip is refused. */
function optionsOf({ market, book }: Tradable, intent: BetIntent): Options | Refusal {
  const { persistence = 'LAPSE', fillOrKill = false } = intent;
  if (intent.legs.some((leg) => leg.atStartingPrice)) return { persistence: 'MARKET_ON_CLOSE', fillOrKill: false };
  if (fillOrKill) return { persistence: 'LAPSE', fillOrKill };
  if (orderOptions(market, book).persistences.includes(persistence)) return { persistence, fillOrKill };
  return intent.origin === 'slip' ? refusal('INVALID_PERSISTENCE_TYPE') : { persistence: 'LAPSE', fillOrKill };
}

function exitsRefusal(exits: ExitTicks | undefined, delayed: boolean): Refusal | undefined {
  if (!exits) return undefined;
  const valid = (ticks: number): boolean => Number.isInteger(ticks) && ticks >= 0 && ticks <= MOST_EXIT_TICKS;
  if (!valid(exits.offsetTicks) || !valid(exits.stopTicks)) return refusal('INVALID_TICKS');
  return delayed && exits.stopTicks > 0 ? refusal('DELAYED_PRICES') : undefined;
}
