import {
  type MarketKind,
  type Money,
  minimumStake,
  type Price,
  priceIsLine,
  type Side,
  type StakeRules,
  swingPerStake,
} from '@greenbook/domain';
import { type Bet, isExit } from '@greenbook/engine';

/** The open part of a runner's trades: its stake, and the average price of the bets that opened it. */
export interface NetStake {
  side: Side;
  size: Money;
  /** In hundredths, and not always on the ladder. */
  price: Price;
}

export interface StakeTerms {
  kind: MarketKind;
  rules: StakeRules;
}

/** Rounding leaves a green-up this close to level, as a share of what it closed. */
const LEVEL_WITHIN = 0.01;

interface Open extends NetStake {
  /** Stakes times odds. Each way, it is how far a win lies from a place. */
  payout: number;
  /** How far a win lies from a loss. */
  swing: number;
}

function openAt(kind: MarketKind, side: Side, size: Money, price: Price): Open {
  return {
    side,
    size,
    price,
    payout: priceIsLine(kind) ? size : size * price,
    swing: size * swingPerStake(kind, price),
  };
}

/** The one bet that would leave this swing, unless it is too small to close. */
function betWith(swing: number, side: Side, price: Price, { kind, rules }: StakeTerms): Open | undefined {
  const size = Math.round(swing / swingPerStake(kind, price));
  return size >= minimumStake(rules, kind, price) ? openAt(kind, side, size, price) : undefined;
}

function added(open: Open, bet: Open): Open {
  const size = open.size + bet.size;
  const price = (open.size * open.price + bet.size * bet.price) / size;
  return { side: open.side, size, price, payout: open.payout + bet.payout, swing: open.swing + bet.swing };
}

function leftAfter(open: Open, closing: Open, terms: StakeTerms): Open | undefined {
  const [size, payout, swing] = [open.size - closing.size, open.payout - closing.payout, open.swing - closing.swing];
  const isLevel = Math.abs(payout) <= open.payout * LEVEL_WITHIN || Math.abs(swing) <= open.swing * LEVEL_WITHIN;
  // Each way no stake levels all three results, and the best close lies between levelling one pair and the other.
  if (size === 0 || isLevel || payout > 0 !== swing > 0) return undefined;
  const left =
    swing > 0 ? { ...open, size, payout, swing } : { ...closing, size: -size, payout: -payout, swing: -swing };
  if (left.size > 0) return left;
  // Between the equal stake and the greening one. A profit is then safe, but a loss still turns on the result.
  return left.side === 'LAY' ? betWith(left.swing, left.side, left.price, terms) : undefined;
}

/**
 * From one runner's bets, oldest first. A trade that was scratched or greened is finished, and does not colour the
 * average of the next. On a line, whose prices are runs, only equal stakes close.
 */
export function netStakeOf(bets: readonly Bet[], terms: StakeTerms): NetStake | undefined {
  let open: Open | undefined;
  /** Of all the bets so far, backs less lays. */
  let swing = 0;
  for (const bet of bets) {
    if (bet.sizeMatched === 0) continue;
    const next = openAt(terms.kind, bet.side, bet.sizeMatched, bet.averagePriceMatched);
    const sign = bet.side === 'BACK' ? 1 : -1;
    swing += sign * next.swing;
    if (open) open = open.side === next.side ? added(open, next) : leftAfter(open, next, terms);
    // An exit after a finished trade spreads its result over the runners. Only what goes beyond that is a new stake.
    else open = isExit(bet) ? betWith(sign * swing, next.side, next.price, terms) : next;
  }
  return open && { side: open.side, size: open.size, price: open.price };
}
