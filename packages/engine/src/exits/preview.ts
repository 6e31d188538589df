import {
  asMatched,
  closingBet,
  type Market,
  type Money,
  opposite,
  type Price,
  priceIsLine,
  type RunnerPosition,
  runnerPosition,
  type Side,
  type Stake,
  type StakeRules,
} from '@greenbook/domain';
import type { ExitTicks } from '../api/commands.ts';
import type { Policy } from '../api/policy.ts';
import { offsetPrice, offsetStake, ticksAgainst } from './bracket.ts';

const LINE_STOP_WARNING = 'A stop on a line closes at a worse line, and between the two lines both bets lose.';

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
  { offsetTicks, stopTicks, greened }: Omit<ExitTicks, 'trailing'>,
  policy: Pick<Policy, 'offsetDirection' | 'offsetStake'>,
  rules: StakeRules,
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
      priceIsLine(kind) && price !== entry.price ? (entry.size + size) * (underIsHigher ? 1 : -1) : undefined;
    return { ...exit, ...held(entry, exit), between };
  };
  const terms = {
    ticks: offsetTicks,
    direction: policy.offsetDirection,
    stake: greened ? 'greened' : policy.offsetStake,
  } as const;
  const price = offsetPrice(ladder, entry, terms);
  const trigger = ticksAgainst(ladder, entry, stopTicks);
  const offset = offsetStake(kind, rules, { ...entry, stake: entry.size, filling: false }, terms, price).size;
  const stop = closingBet(kind, held(entry), trigger, rules)?.size ?? 0;
  const warnings = [
    offsetTicks > 0 && offset === 0 && 'The offset would be under the minimum stake, so none will be placed.',
    stopTicks > 0 && stop === 0 && "The stop's bet would be under the minimum stake, so it cannot close this.",
    stopTicks > 0 && priceIsLine(kind) && LINE_STOP_WARNING,
  ].filter(Boolean);
  return {
    offset: offsetTicks > 0 && offset > 0 ? exitAt(price, offset) : undefined,
    stop: stopTicks > 0 && stop > 0 ? exitAt(trigger, stop) : undefined,
    warning: warnings.length > 0 ? warnings.join(' ') : undefined,
  };
}
