import {
  findRunner,
  type Ladder,
  type Market,
  opposite,
  type PositionOrder,
  type Price,
  takes,
} from '@greenbook/domain';
import { groupBy, sumBy } from 'remeda';
import { type BetRecord, isResting, isStakeFault, type NewBet } from '../bets/bet.ts';
import type { Blotter } from '../bets/blotter.ts';
import type { Reconciler } from '../bets/reconciler.ts';
import { explain } from '../explain.ts';
import { orderOptions } from '../gate/options.ts';
import type { Conditions } from '../markets/conditions.ts';
import type { Directory } from '../markets/directory.ts';
import type { Sender } from '../orders/sender.ts';
import { backOffMs } from '../ports/index.ts';
import type { Context } from '../runtime/context.ts';
import { type Bracket, isGreened, offsetPrice, offsetStake, ticksAgainst } from './bracket.ts';
import type { Brackets } from './brackets.ts';
import { coverOf, type Holding, ROUNDING } from './holdings.ts';

const MOST_FAILURES = 4;
const LONGEST_PAUSE_MS = 60_000;

interface OffsetsParts {
  context: Context;
  blotter: Blotter;
  directory: Directory;
  conditions: Conditions;
  reconciler: Reconciler;
  sender: Sender;
  brackets: Brackets;
}

/** It was priced from an entry that a non-runner has since cut. One that the trader moved stays where it was put. */
function isOutdated({ repricings }: Bracket, offset: BetRecord): boolean {
  return offset.id === offset.orderRef && (offset.repricings ?? repricings) !== repricings;
}

/** What offsets were to close until they lapsed or the trader cancelled them. That part is not offset again. */
function waived({ bracket, exits }: Holding): number {
  const offsets = exits.filter(({ purpose }) => purpose === 'offset');
  return sumBy(Object.values(groupBy(offsets, (bet) => bet.orderRef)), (bets) => {
    const original = bets.find((bet) => bet.id === bet.orderRef);
    if (!original || original.state === 'FAILED' || bets.some((bet) => bet.cancelledBy === 'engine')) return 0;
    // The exchange itself takes down the lays at a non-runner.
    if (isOutdated(bracket, original) && !bets.some((bet) => bet.cancelledBy)) return 0;
    const accounted = sumBy(bets, (bet) => bet.sizeMatched + bet.sizeVoided + bet.sizeRemaining);
    return coverOf(bracket, original, Math.max(0, original.size - accounted));
  });
}

/** An entry that matched at a better price than it asked can leave its rest where the offset would go, and be taken by it. */
function clearOfEntry(ladder: Ladder, { entries }: Holding, price: Price): Price {
  return entries.reduce(
    (clear, bet) =>
      isResting(bet) && takes(opposite(bet.side), clear, bet.price) ? ticksAgainst(ladder, bet, -1) : clear,
    price,
  );
}

/** Keeps each bracket's offsets equal to what is open: never less than a valid stake allows, and never more. */
export class Offsets {
  private readonly parts: OffsetsParts;
  /** After a failure or a repeat, no offset is sent before this. */
  private readonly notBefore = new WeakMap<Bracket, number>();
  /** The matched bets when each last sent an offset, and how often it has sent one again on the same. */
  private readonly sent = new WeakMap<Bracket, { matched: PositionOrder[]; repeats: number }>();
  private readonly wanted = new WeakMap<Holding, Omit<NewBet, 'id' | 'persistence'> | undefined>();

  constructor(parts: OffsetsParts) {
    this.parts = parts;
    parts.blotter.betChanged.on((bet, before) => {
      if (bet.purpose === 'offset' && bet.id === bet.orderRef && bet.state === 'FAILED' && before?.state !== 'FAILED')
        this.failed(bet);
    });
  }

  /** A recovery may have cured whatever the offsets failed of. */
  retryFailed(): void {
    const { brackets } = this.parts;
    for (const bracket of brackets.all().filter(({ offsetFailures }) => offsetFailures > 0)) {
      bracket.offsetFailures = 0;
      brackets.save(bracket);
    }
  }

  /** Whether the engine must keep running to place an offset. */
  isOwed(holding: Holding, market: Market): boolean {
    const { offset, offsetFailures } = holding.bracket;
    return offset !== undefined && offsetFailures < MOST_FAILURES && (holding.filling || !!this.next(holding, market));
  }

  /** The exits that must go: the position has shrunk under them, or its price has changed. The right ones follow. */
  outgrown({ bracket, exits, covered, offsetRoom, unsettled }: Holding): BetRecord[] {
    if (unsettled || covered === 0) return [];
    const reverses = covered > offsetRoom + ROUNDING;
    return exits.filter(
      (bet) => isResting(bet) && (reverses || (bet.purpose === 'offset' && isOutdated(bracket, bet))),
    );
  }

  place(holding: Holding, market: Market): void {
    const { context, conditions, reconciler, sender } = this.parts;
    const { bracket, entries, exits } = holding;
    const { marketId } = bracket;
    const offset = bracket.offsetFailures < MOST_FAILURES && this.next(holding, market);
    // An exit that is being moved or cancelled has no final size yet.
    if (!offset || exits.some((bet) => bet.changing) || !reconciler.isSure(marketId) || context.store.failing) return;
    const notBefore = this.notBefore.get(bracket) ?? 0;
    if (context.now() < notBefore) return context.wake(marketId, notBefore);
    // An offset on the losing side of its entry would match the rest of that very entry.
    if (entries.some((bet) => bet.sizeRemaining > 0 && takes(offset.side, offset.price, bet.price))) return;
    const tradable = conditions.tradable(marketId, 'close');
    if ('status' in tradable || findRunner(tradable.book, bracket)?.status !== 'ACTIVE') return;
    const { book } = tradable;
    const mayKeep = !bracket.offset?.lapses && orderOptions(market, book).persistences.includes('PERSIST');
    const persistence = mayKeep && entries.at(-1)?.persistence === 'PERSIST' ? 'PERSIST' : 'LAPSE';
    sender.send([{ ...offset, id: context.ports.newId(), persistence }], { marketId, marketVersion: book.version });
    this.paceRepeats(bracket);
  }

  /** An offset can move a projected starting price, and so outgrow its own room as soon as it is in the book. */
  private paceRepeats(bracket: Bracket): void {
    const { context, blotter } = this.parts;
    const matched = blotter.matched(bracket.marketId);
    const last = this.sent.get(bracket);
    const repeats = last?.matched === matched ? last.repeats + 1 : 0;
    this.sent.set(bracket, { matched, repeats });
    this.notBefore.set(bracket, context.now() + backOffMs(repeats - 1, LONGEST_PAUSE_MS));
  }

  private next(holding: Holding, market: Market): Omit<NewBet, 'id' | 'persistence'> | undefined {
    if (!this.wanted.has(holding)) this.wanted.set(holding, this.size(holding, market));
    return this.wanted.get(holding);
  }

  private size(holding: Holding, { kind, ladder }: Market): Omit<NewBet, 'id' | 'persistence'> | undefined {
    const { bracket, entry, open, offsetRoom, covered, filling } = holding;
    const { id, offset, selectionId, handicap, repricings } = bracket;
    if (!offset || open === 0 || offsetRoom - covered < 1) return undefined;
    const stake = offsetRoom - covered - waived(holding);
    if (stake < 1) return undefined;
    const asked = offsetPrice(ladder, entry, offset);
    const price = offset.direction === 'profit' ? clearOfEntry(ladder, holding, asked) : asked;
    const { stakeRules } = this.parts.context.ports.account;
    const { size, covers } = offsetStake(kind, stakeRules, { ...entry, stake, filling }, offset, price);
    if (size === 0) return undefined;
    return {
      ...{ selectionId, handicap, price, size, repricings },
      side: opposite(bracket.side),
      purpose: 'offset',
      covers: { [id]: covers / size },
      // A stake that was raised to the minimum levels its entry at a lower price than its own.
      sizedAt: isGreened(kind, offset) ? (covers * entry.price) / size : undefined,
    };
  }

  private failed({ parentId = '', errorCode = '', persistence }: BetRecord): void {
    const { context, directory, brackets } = this.parts;
    const bracket = brackets.get(parentId);
    // A failing journal has its own alert, and the offset goes once it works.
    if (!bracket?.offset || bracket.offsetFailures >= MOST_FAILURES || errorCode === 'JOURNAL_WRITE_FAILED') return;
    const { marketId } = bracket;
    if (errorCode === 'INVALID_PERSISTENCE_TYPE' && persistence !== 'LAPSE') bracket.offset.lapses = true;
    else {
      bracket.offsetFailures = isStakeFault(errorCode) ? MOST_FAILURES : bracket.offsetFailures + 1;
      this.notBefore.set(bracket, context.now() + backOffMs(bracket.offsetFailures + 1));
    }
    brackets.save(bracket);
    if (bracket.offsetFailures < MOST_FAILURES) return;
    const where = `${directory.runnerName(marketId, bracket)} (${directory.marketName(marketId)})`;
    const message = `The offset on ${where} could not be placed. ${explain(errorCode)}`;
    context.alerts.raise({ kind: 'exitFailed', marketId, message });
  }
}
