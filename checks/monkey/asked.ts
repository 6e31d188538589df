import type { LoggedRequest, RunningStandIn } from '@greenbook/standin';
import type { Seen, Survey } from './survey.ts';

/** One instruction that reached the exchange. Prices and sizes are decimals, as on the wire. */
export interface Sent {
  what: 'bet' | 'cancel' | 'move' | 'change';
  side?: string;
  price?: number;
  size?: number;
}

/** What a deliberate gesture may cause. A part that it leaves out may be anything. */
export interface Asked extends Sent {
  most: number;
}

export const ORDER_CALLS = {
  placeOrders: 'bet',
  cancelOrders: 'cancel',
  replaceOrders: 'move',
  updateOrders: 'change',
} as const;

const any = (what: Sent['what'], most = Infinity): Asked => ({ what, most });
const figure = (text: string | undefined): number => Number(text?.replace(/[^\d.]/g, ''));

/** A closing bet is moved by cancelling it and placing another. */
const MOVES = [any('move', 1), any('cancel', 1), any('bet', 1)];

const CLOSES = /^(market-cash-out|cash-out-(send|confirm|share-\d+|1\.\d+)|dutch-complete|ladder-hedge-\d+)$/;
const CANCELS_MANY = /^(cancel-(all|backs|lays)|unmatched-cancel-(all|market-.*)|dutch-cancel)$/;
const CANCELS_ONE = /^(unmatched-cancel-|runner-bet-\d+-cancel)/;

/** Read from the control's own words, and not from the app's code. */
export function askedByTap({ id, says }: Seen, { settings, slipStake }: Survey, taps: number): Asked[] {
  const [, column, cellPrice] = /^ladder-(back|lay|mine)-(\d+)$/.exec(id) ?? [];
  const price = Number(cellPrice) / 100;
  if (column === 'mine') return [{ what: 'cancel', price, most: Infinity }];
  if (column !== undefined) {
    const size = figure(settings.stake) / 100 || undefined;
    return settings.oneClick === 'true' ? [{ what: 'bet', side: column.toUpperCase(), price, size, most: 1 }] : [];
  }
  const [, edgeSide] = /^ladder-(?:top|bottom)-(back|lay)$/.exec(id) ?? [];
  if (edgeSide) return settings.oneClick === 'true' ? [{ what: 'bet', side: edgeSide.toUpperCase(), most: 1 }] : [];
  const [, side, slipPrice] = /^Confirm (back|lay) at (.*)$/.exec(says) ?? [];
  if (side)
    return [{ what: 'bet', side: side.toUpperCase(), price: figure(slipPrice), size: figure(slipStake), most: 1 }];
  if (CLOSES.test(id)) return [any('cancel'), any('bet')];
  if (CANCELS_MANY.test(id)) return [any('cancel')];
  if (CANCELS_ONE.test(id)) return [any('cancel', 1)];
  if (id === 'dutch-place') return [any('bet')];
  if (/^runner-bet-\d+-(up|down)$/.test(id)) return MOVES.map((each) => ({ ...each, most: each.most * taps }));
  if (id === 'move-send') return MOVES;
  return id.startsWith('unmatched-persistence') ? [any('change', 1)] : [];
}

export function askedBySwipe({ id }: Seen, leftwards: boolean): Asked[] {
  if (id.startsWith('ladder-mine-')) return [...MOVES, any('move')];
  return leftwards && /^unmatched-(edit|cancel)-/.test(id) ? [any('cancel', 1)] : [];
}

interface Instruction {
  betId?: string;
  side?: string;
  limitOrder?: { price: number; size: number };
}

export function sentBy({ operation, params }: LoggedRequest, exchange: RunningStandIn): Sent[] {
  const what = ORDER_CALLS[operation as keyof typeof ORDER_CALLS];
  // A cancel with no instructions takes a whole market's bets, or the account's.
  const { instructions = [{}, {}] } = params as { instructions?: Instruction[] };
  return instructions.map(({ betId, side, limitOrder }) => {
    const bet = exchange.bets().find((each) => each.betId === betId);
    return bet ? { what, price: bet.price / 100 } : { what, side, price: limitOrder?.price, size: limitOrder?.size };
  });
}

export function covers(asked: Asked, sent: Sent): boolean {
  const parts = ['what', 'side', 'price', 'size'] as const;
  return asked.most > 0 && parts.every((part) => asked[part] === undefined || asked[part] === sent[part]);
}
