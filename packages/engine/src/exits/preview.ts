import {
  asMatched,
  closingBet,
  type Market,
  type Money,
  opposite,
  type Price,
  type RunnerPosition,
  runnerPosition,
  type Side,
  type Stake,
} from '@greenbook/domain';
import type { Exits } from '../api/intents.ts';
import type { Policy } from '../api/policy.ts';
import { offsetPrice, offsetStake, ticksAgainst } from './plan.ts';

export const LINE_STOP_WARNING = 'A stop on a line closes at a worse line, and between the two lines both bets lose.';

/** An exit, and what it and its entry make together. On a line market, `ifWins` is under both lines and `ifLoses` over. */
export interface ExitPreview extends RunnerPosition {
  side: Side;
  price: Price;
  size: Money;
  /** On a line market, the result between the two lines. */
  between: Money | undefined;
}

export interface ExitsPreview {
  offset: ExitPreview | undefined;
  /** Its `price` is the trigger, and its result that of closing exactly there. */
  stop: ExitPreview | undefined;
  /** What the trader must be told before the bet. */
  warning: string | undefined;
}

type PreviewEntry = Pick<Stake, 'side' | 'price' | 'size'>;

const RUNNER = { selectionId: 0, handicap: 0 };

/** What an entry's exits would be once it has matched in full at its price. Before commission. */
export function previewExits(
  { kind, ladder }: Pick<Market, 'kind' | 'ladder'>,
  entry: PreviewEntry,
  { offsetTicks, stopTicks }: Pick<Exits, 'offsetTicks' | 'stopTicks'>,
  policy: Pick<Policy, 'offsetDirection' | 'offsetStake'>,
): ExitsPreview {
  const held = (...stakes: PreviewEntry[]) =>
    runnerPosition(
      kind,
      stakes.map((stake) => asMatched({ ...stake, ...RUNNER })),
      RUNNER,
    );
  const exitAt = (price: Price, size: Money): ExitPreview => {
    const exit = { side: opposite(entry.side), price, size };
    const underIsHigher = entry.side === 'BACK' ? entry.price > price : price > entry.price;
    const between =
      kind === 'LINE' && price !== entry.price ? (entry.size + size) * (underIsHigher ? 1 : -1) : undefined;
    return { ...exit, ...held(entry, exit), between };
  };
  const terms = { ticks: offsetTicks, direction: policy.offsetDirection, stake: policy.offsetStake };
  const price = offsetPrice(ladder, entry, terms);
  const trigger = ticksAgainst(ladder, entry, stopTicks);
  return {
    offset: offsetTicks > 0 ? exitAt(price, offsetStake(kind, entry, terms, price, entry.size)) : undefined,
    stop: stopTicks > 0 ? exitAt(trigger, closingBet(kind, held(entry), trigger)?.size ?? 0) : undefined,
    warning: stopTicks > 0 && kind === 'LINE' ? LINE_STOP_WARNING : undefined,
  };
}
