// Promises about each bet as it leaves the phone, and about the commands behind it.
import type { EngineState, PlaceRequest } from '@greenbook/engine';
import { isDeepEqual } from 'remeda';
import { isExit, type Placing } from '../witness.ts';
import { storedRecords, type World } from '../world.ts';
import { checkClose, checkMovedClose, isMove } from './closes.ts';
import { checkWithinEntry } from './exits.ts';
import { checkStrategyEntries } from './strategies.ts';

interface OrderCall {
  method: string;
  params: { instructions?: { customerOrderRef?: string }[] };
}

/** An order call on the wire. */
export function checkRequest(world: World, body: string): void {
  const { witness } = world;
  const { method, params } = JSON.parse(body) as OrderCall;
  witness.expect('one-bet-a-tap', params.instructions?.length !== 0, () => `${method} was sent with no instructions.`);
  for (const orderRef of params.instructions?.flatMap(({ customerOrderRef }) => customerOrderRef ?? []) ?? []) {
    witness.expect('one-bet-a-tap', !witness.sentRefs.has(orderRef), () => `Bet ${orderRef} was sent twice.`);
    witness.sentRefs.add(orderRef);
    const isStored = storedRecords(world).some((record) => record.includes(`"orderRef":"${orderRef}"`));
    if (!isStored) witness.unstored.set(orderRef, world.launches);
    // A failing disk must not trap the trader in a position.
    const isExcused = witness.storageFailed && witness.placingOf({ orderRef })?.isTradersClose === true;
    witness.expect('stored-first', isStored || isExcused, () => `Bet ${orderRef} was sent before it was stored.`);
  }
}

/** A placing as the engine hands it to the client. */
export function checkPlacing(world: World, request: PlaceRequest, state: EngineState): void {
  const { witness, clock } = world;
  const { marketId, instructions } = request;
  const bets = state.trading[marketId]?.bets ?? [];
  const isClosing = [...witness.closes].some((close) => close.marketId === marketId);
  const placings = instructions.map((instruction): Placing => {
    const bet = bets.find(({ id }) => id === instruction.orderRef);
    // The engine calls a tapped bet a hedge when it takes the place of exits. It still has the trader's own stake and price.
    const purpose = witness.taps.has(instruction.orderRef) && isExit(bet) ? 'entry' : (bet?.purpose ?? 'external');
    const parentId = bet?.parentId;
    const isTradersClose =
      (isClosing && ['cashOut', 'hedge', 'dutch'].includes(purpose)) ||
      (isExit({ purpose }) && isMove(world, { ...instruction, marketId }));
    return { ...instruction, at: clock.now(), marketId, purpose, parentId, isTradersClose, rule: bet?.firing?.rule };
  });
  world.note(() => `placing ${JSON.stringify(placings)}`);
  checkStrategyEntries(world, placings);
  // Settlement ends the exchange's list, but an exit on its way cannot know that. The market will refuse it.
  if (!world.market(marketId).isClosed) {
    checkClose(world, request, placings, state);
    for (const placing of placings) checkWithinEntry(world, placing);
  }
  for (const placing of placings) witness.placings.set(placing.orderRef, placing);
  if (!placings.some(isExit)) return;
  // One that came and went unmatched can do no harm.
  const gone = world
    .market(marketId)
    .history.latest()
    .bets.filter((bet) => bet.sizeMatched + bet.sizeRemaining === 0);
  for (const bet of bets.filter(({ id }) => !gone.some(({ orderRef }) => orderRef === id)))
    if (
      bet.state === 'FAILED' &&
      isExit(bet) &&
      placings.some((next) => next.purpose !== 'offset' || next.parentId === bet.parentId)
    )
      witness.replaced.add(bet.id);
}

export function checkMove(world: World, marketId: string, move: { betId: string; newPrice: number }): void {
  const { bets } = world.market(marketId).history.latest();
  const bet = bets.find(({ betId }) => betId === move.betId);
  const purpose = bet && world.witness.placingOf(bet)?.purpose;
  if (bet && isExit({ purpose }) && purpose !== 'offset' && !world.witness.isForgotten(bet, world.launches))
    checkMovedClose(world, bet, move.newPrice);
}

/** Each opening bet came from one command, and a repeated command did nothing more. */
export function checkCommands({ witness, launches }: World): void {
  for (const placing of witness.placings.values()) {
    const { orderRef } = placing;
    const isAsked = isExit(placing) || placing.isTradersClose || witness.taps.has(orderRef);
    witness.expect('one-bet-a-tap', isAsked, () => `Bet ${orderRef} was sent without a tap.`);
  }
  for (const { command, results, launch } of witness.commands) {
    const firstRefs = results.flatMap((result) => (result.status === 'sent' ? result.ids.slice(0, 1) : []));
    const sent = new Set(firstRefs.filter((orderRef) => witness.sentRefs.has(orderRef)));
    witness.expect('commands', sent.size <= 1, () => `Command ${command.id} placed bets ${[...sent].join(' and ')}.`);
    // A result may be forgotten once its command has expired, or lost with the app before it was stored.
    const repeats = results.filter((result) => !('code' in result && result.code === 'EXPIRED'));
    const isSame = launch !== launches || repeats.every((result) => isDeepEqual(result, repeats[0]));
    witness.expect('commands', isSame, () => `Command ${command.id} got ${JSON.stringify(repeats)}.`);
  }
}
