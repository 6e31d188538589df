import { type MarketShape, type Money, runnerKey, type StakeRules } from '@greenbook/domain';
import { groupBy, sumBy } from 'remeda';
import { type BetRecord, isCloser, isInDoubt, totalMatched } from '../bets/bet.ts';
import { type Net, type NetOf, netsOf, withFilled } from './net.ts';
import { againstEntry, type Entry, type ExitPlan } from './plan.ts';

/** Pennies of stake that rounding can leave. */
export const ROUNDING = 2;

/** What one plan has to guard. Amounts are in the entry's stake, and need not be whole pennies. */
export interface Holding {
  plan: ExitPlan;
  entries: BetRecord[];
  exits: BetRecord[];
  /** The matched price, or the asking price while nothing has matched. */
  entry: Entry;
  /** More of the entry may match. */
  filling: boolean;
  /** Matched, not closed by this plan's exits, and still part of the account's net position. */
  open: number;
  /** What this plan has not closed, but the net position lacks. */
  closedElsewhere: number;
  /** `open` as stakes times odds, which is what a stop levels. */
  swing: Money;
  /** `open`, less what unmatched cash-outs and hedges will close. */
  offsetRoom: number;
  /** What this plan's unmatched and unanswered exits will close. */
  covered: number;
  /** An exit is unanswered or being changed, so `covered` is not final. */
  unsettled: boolean;
}

interface Draft extends Pick<Holding, 'plan' | 'entries' | 'exits' | 'entry'> {
  /** What one unit of the entry's stake adds to the swing. */
  odds: number;
  unclosed: number;
  /** The swing that matched exits left behind by not levelling exactly, as an equal-stake offset does. */
  leftOver: number;
}

export function coverOf(exit: BetRecord, size: Money): number {
  return size * (exit.coverRatio ?? 1);
}

function draftOf(plan: ExitPlan, entries: BetRecord[], exits: BetRecord[], { kind }: MarketShape): Draft {
  const matched = totalMatched(entries);
  const asking = (entries.findLast((bet) => bet.sizeRemaining > 0) ?? entries[0])?.price ?? 0;
  const price = matched > 0 ? sumBy(entries, (bet) => bet.sizeMatched * bet.averagePriceMatched) / matched : asking;
  const oddsAt = (at: number) => (kind === 'LINE' ? 2 : at / 100);
  const closed = sumBy(exits, (bet) => coverOf(bet, bet.sizeMatched));
  return {
    ...{ plan, entries, exits },
    entry: { side: plan.side, price },
    odds: oddsAt(price),
    unclosed: Math.max(0, matched - closed - plan.released),
    leftOver: closed * oddsAt(price) - sumBy(exits, (bet) => bet.sizeMatched * oddsAt(bet.averagePriceMatched)),
  };
}

/**
 * Shares a runner's net position among its plans, newest first, so that together they never close more than there is.
 * Finished equal-stake trades leave a free bet that can face the other way. That does not shrink a new entry's exit,
 * so long as the net stake has room for it.
 */
function share(drafts: Draft[], netOf: NetOf, rules: StakeRules): Map<Draft, number> {
  const shares = new Map<Draft, number>();
  const leftOver = sumBy(drafts, (draft) => draft.leftOver * againstEntry(draft.plan.side));
  const rooms = new Map<string, number>();
  for (const draft of drafts.filter(({ unclosed }) => unclosed > 0).reverse()) {
    const { side } = draft.plan;
    const { swing, stake }: Net = netOf(runnerKey(draft.plan), side);
    const generous = Math.min(swing - leftOver * againstEntry(side), stake * draft.odds);
    const room = rooms.get(side) ?? (swing < rules.minStake ? swing : Math.max(swing, generous));
    const fits = room / draft.odds >= draft.unclosed - ROUNDING;
    shares.set(draft, fits ? draft.unclosed : room / draft.odds);
    rooms.set(side, Math.max(0, room - draft.unclosed * draft.odds));
  }
  return shares;
}

function holdingsOnRunner(drafts: Draft[], now: NetOf, afterClosers: NetOf, rules: StakeRules): Holding[] {
  const shares = share(drafts, now, rules);
  const offsetRooms = share(drafts, afterClosers, rules);
  const claimed = sumBy([...shares], ([draft, stake]) => stake * draft.odds);
  return drafts.map((draft) => {
    const { plan, entries, exits, entry, odds, unclosed, leftOver } = draft;
    const stake = shares.get(draft) ?? 0;
    const own = stake * odds + (stake === unclosed ? leftOver : 0);
    const swing =
      stake > 0 ? Math.round(Math.min(own, (now(runnerKey(plan), plan.side).swing * stake * odds) / claimed)) : 0;
    // No valid bet could close a swing smaller than the minimum stake.
    const open = stake < ROUNDING || swing < rules.minStake ? 0 : stake;
    return {
      ...{ plan, entries, exits, entry, open, swing },
      filling: entries.some((bet) => bet.sizeRemaining > 0),
      closedElsewhere: unclosed - stake < 0.01 ? 0 : unclosed - stake,
      offsetRoom: Math.min(stake, offsetRooms.get(draft) ?? 0),
      covered: sumBy(exits, (bet) => coverOf(bet, bet.sizeRemaining)),
      unsettled: exits.some((bet) => isInDoubt(bet) || bet.changing !== undefined),
    };
  });
}

/** One market's plans that are not at rest, oldest first within each runner. */
export function holdingsOf(plans: ExitPlan[], bets: BetRecord[], shape: MarketShape, rules: StakeRules): Holding[] {
  const byRef = groupBy(bets, (bet) => bet.orderRef);
  const byParent = groupBy(bets, (bet) => bet.parentId);
  const drafts = plans.map((plan) => draftOf(plan, byRef[plan.id] ?? [], byParent[plan.id] ?? [], shape));
  const now = netsOf(shape, bets);
  const afterClosers = netsOf(shape, withFilled(bets, isCloser));
  return Object.values(groupBy(drafts, ({ plan }) => runnerKey(plan)))
    .flatMap((onRunner) => holdingsOnRunner(onRunner, now, afterClosers, rules))
    .filter(
      (holding) =>
        holding.filling ||
        holding.open > 0 ||
        holding.covered > 0 ||
        holding.closedElsewhere > 0 ||
        (holding.plan.stop?.phase ?? 'armed') !== 'armed',
    );
}
