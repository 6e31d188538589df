// Promises about the link between a host and its devices.
import type { Desk } from '@greenbook/desk';
import type { Levels, MarketBook } from '@greenbook/domain';
import type { Command, Result } from '@greenbook/engine';
import { isDeepEqual } from 'remeda';
import type { World } from '../world.ts';
import type { Device, Tap } from './device.ts';

/** The host learns the exchange's time from headers that are cut to the second. */
const TIME_ERROR_MS = 1000;

const asSent = <T>(value: T): T => JSON.parse(JSON.stringify(value)) as T;

/** Call it as a command reaches the engine, and hand what it returns the result. */
export function checkArrival(world: World, { sent, expiresAt }: Tap, arrived: Command): (result: Result) => void {
  const { witness, clock } = world;
  const { id, action } = sent.command;
  const lateMs = clock.now() - expiresAt;
  const isFirst = sent.deliveries === 0;
  witness.expect('link', isDeepEqual(arrived.action, asSent(action)), () => `Command ${id} changed on its way.`);
  return ({ status }) => {
    const isObeyedLate = isFirst && lateMs > TIME_ERROR_MS && status !== 'refused';
    witness.expect('link', !isObeyedLate, () => `Command ${id} was ${status} ${lateMs} ms after its expiry.`);
  };
}

/** Each tap got an answer, and one that was called refused placed nothing. */
export function checkTaps({ witness }: World, taps: Iterable<Tap>): void {
  for (const { sent, told } of taps) {
    const { id } = sent.command;
    witness.expect('link', told !== undefined, () => `Command ${id} was never answered.`);
    const placed = sent.results.flatMap((result) => (result.status === 'sent' ? result.ids : []));
    const isUntrue = told?.status === 'refused' && !sent.repeated && placed.some((ref) => witness.sentRefs.has(ref));
    witness.expect('link', !isUntrue, () => `Command ${id} placed a bet, and got ${JSON.stringify(told)}.`);
  }
}

/** A device shows no price as fresh for longer than the host ever did. `freshUntil` is by the true time. */
export function checkFreshness(world: World, { link, clock }: Device, freshUntil: Map<string, number>): void {
  for (const { marketId } of world.markets) {
    const leftMs = (link.feed.freshness(marketId)?.staleAt ?? -Infinity) - clock.now();
    const overMs = world.clock.now() + leftMs - (freshUntil.get(marketId) ?? 0);
    const isTrue = leftMs <= 0 || overMs <= TIME_ERROR_MS;
    world.witness.expect('link', isTrue, () => `A device takes ${marketId} as fresh for ${overMs} ms too long.`);
  }
}

function pricesOf(book: MarketBook | undefined): unknown {
  const levels = ({ prices, sizes }: Levels) => [prices, sizes];
  return book?.runners.map(({ status, lastTraded, totalMatched, availableToBack, availableToLay, traded }) => [
    [book.status, book.version, book.inPlay, status, lastTraded, totalMatched],
    [availableToBack, availableToLay, traded].map(levels),
  ]);
}

/** How a device's view differs from the host's own. */
export function differences({ markets }: World, { link }: Device, { engine, feed }: Desk): string[] {
  if (!isDeepEqual(link.state(), asSent(engine.state())))
    return [`A device (${link.status}) has not the host's state.`];
  return markets
    .map(({ marketId }) => marketId)
    .filter((marketId) => link.feed.book(marketId) ?? engine.state().trading[marketId]?.settled === false)
    .filter((marketId) => !isDeepEqual(pricesOf(link.feed.book(marketId)), pricesOf(feed.book(marketId))))
    .map((marketId) => `A device has not the host's book of ${marketId}.`);
}
