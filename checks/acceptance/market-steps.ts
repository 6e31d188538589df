import assert from 'node:assert/strict';
import type { RunningStandIn } from '@greenbook/standin';
import type { Driver } from './driver.ts';
import { eventually } from './steps.ts';

export interface SlipBet {
  /** The selection id, with `@handicap` where there is one. */
  runner?: number | string;
  side: 'back' | 'lay';
  /** As typed. With none, the best price. */
  price?: string;
  stake: string;
  offset?: number;
  stop?: number;
}

/** From an open grid. */
export async function fillSlip(
  app: Driver,
  { runner = 101, side, price, stake, offset, stop }: SlipBet,
): Promise<void> {
  await app.tap(`grid-${runner}-${side}-0`);
  if (price !== undefined) await app.type('slip-price', price);
  await app.type('slip-stake', stake);
  if (offset !== undefined) await app.type('slip-offset', String(offset));
  if (stop !== undefined) await app.type('slip-stop', String(stop));
}

export async function confirmSlip(app: Driver): Promise<void> {
  await app.tap('slip-confirm');
  await app.expectGone('slip');
}

/** From an open grid. */
export async function placeBet(app: Driver, bet: SlipBet): Promise<void> {
  await fillSlip(app, bet);
  await confirmSlip(app);
}

/** From an open grid. */
export async function showLadder(app: Driver): Promise<void> {
  await app.tap('view-ladder');
  await app.expectVisible(/^ladder-back-/);
}

/** From an open ladder. */
export async function oneClickOn(app: Driver): Promise<void> {
  await app.tap('ladder-one-click');
  await app.expectChosen('ladder-one-click', true);
}

export async function chooseFromMenu(app: Driver, item: string): Promise<void> {
  await app.tap('market-menu');
  await app.tap(item);
}

export function openDutch(app: Driver): Promise<void> {
  return chooseFromMenu(app, 'open-dutch');
}

export function openScoreline(app: Driver): Promise<void> {
  return chooseFromMenu(app, 'open-scoreline');
}

/** The exchange's bets, oldest first, as "BACK 1000@300", with "=400" for what has matched and "x" once cancelled. */
export function expectBets(exchange: RunningStandIn, expected: string[]): Promise<void> {
  const written = () =>
    exchange
      .bets()
      .map(({ side, size, price, sizeMatched, sizeCancelled }) =>
        [`${side} ${size}@${price}`, sizeMatched > 0 && `=${sizeMatched}`, sizeCancelled > 0 && 'x']
          .filter(Boolean)
          .join(' '),
      );
  return eventually(() => assert.deepEqual(written(), expected));
}

/** Waits until the ladder shows a bet resting at this price. */
export function expectResting(app: Driver, price: number): Promise<void> {
  return app.expectLabel(`ladder-mine-${price}`, 'Cancel unmatched');
}
