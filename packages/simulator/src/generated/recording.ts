import type { MarketChange, MarketDefinition, PriceSize, RunnerChange } from '@greenbook/betfair/decoder';
import {
  emptyRunnerBook,
  type Levels,
  type Market,
  type MarketBook,
  type RunnerBook,
  toDecimal,
} from '@greenbook/domain';
import { strToU8 } from 'fflate';
import { copyLevels } from '../paper/levels.ts';
import type { Member } from '../replay/unpack/bytes.ts';
import { Schedule } from './schedule.ts';
import { type GeneratedMarket, MINUTE } from './script.ts';
import type { Fixture } from './soccer.ts';
import { Trading } from './trading.ts';

const LINES_AT_A_TIME = 200;

/** A generated market, which can be written out as the exchange's stream would have carried it. */
export interface RecordableMarket {
  market: Market;
  /** From this long before the off, or from its opening, to its result. */
  record(leadMs: number): Member;
}

function definitionOf(market: Market, book: MarketBook): MarketDefinition {
  return {
    status: book.status,
    inPlay: book.inPlay,
    betDelay: book.betDelaySeconds,
    version: book.version,
    numberOfWinners: book.numberOfWinners,
    marketTime: new Date(market.startTime).toISOString(),
    name: market.name,
    marketType: market.marketType,
    bettingType: market.bettingType,
    eventId: market.event.id,
    eventName: market.event.name,
    eventTypeId: market.sportId,
    countryCode: market.event.countryCode,
    marketBaseRate: market.commissionPercent,
    turnInPlayEnabled: market.turnsInPlay,
    persistenceEnabled: market.persistenceEnabled,
    bspMarket: market.bspMarket,
    priceLadderDefinition: { type: market.ladder.type },
    runners: book.runners.map(({ selectionId, handicap, status, adjustmentFactor, startingPrice }, index) => ({
      id: selectionId,
      hc: handicap || undefined,
      name: market.runners[index]?.name,
      status,
      adjustmentFactor,
      bsp: startingPrice && toDecimal(startingPrice),
    })),
  };
}

function ladderChanges(before: Levels, now: Levels): PriceSize[] | undefined {
  const changes: PriceSize[] = before.prices.filter((price) => !now.prices.includes(price)).map((price) => [price, 0]);
  now.prices.forEach((price, level) => {
    const size = now.sizes[level] as number;
    if (before.sizes[before.prices.indexOf(price)] !== size) changes.push([price, size]);
  });
  return changes.length > 0 ? changes.map(([price, size]) => [toDecimal(price), toDecimal(size)]) : undefined;
}

/** Brings `sent` up to date, and gives what that took. */
function runnerChange(sent: RunnerBook, runner: RunnerBook): RunnerChange {
  const ladder = (name: 'availableToBack' | 'availableToLay' | 'traded'): PriceSize[] | undefined => {
    const changes = ladderChanges(sent[name], runner[name]);
    if (changes) sent[name] = copyLevels(runner[name]);
    return changes;
  };
  const ltp = runner.lastTraded === sent.lastTraded ? undefined : toDecimal(runner.lastTraded ?? 0);
  sent.lastTraded = runner.lastTraded;
  sent.revision = runner.revision;
  const id = { id: runner.selectionId, hc: runner.handicap || undefined };
  return { ...id, atb: ladder('availableToBack'), atl: ladder('availableToLay'), trd: ladder('traded'), ltp };
}

function* linesOf(generated: GeneratedMarket, leadMs: number): Generator<string> {
  const { market, script } = generated;
  const trading = new Trading(generated);
  const { book } = trading;
  const sent = book.runners.map(emptyRunnerBook);
  const from = Math.max(script.phases[0]?.from ?? 0, market.startTime - leadMs);
  let defined = '';
  for (let pt = from; book.status !== 'CLOSED'; pt = trading.nextChangeAfter(pt)) {
    if (!trading.advanceTo(pt)) continue;
    const change: MarketChange = { id: market.marketId };
    const state = `${book.version} ${book.status} ${book.inPlay}`;
    if (state !== defined) change.marketDefinition = definitionOf(market, book);
    defined = state;
    change.rc = book.runners.flatMap((runner, index) => {
      const before = sent[index] as RunnerBook;
      return before.revision === runner.revision ? [] : runnerChange(before, runner);
    });
    yield `${JSON.stringify({ op: 'mcm', pt, mc: [change] })}\n`;
  }
}

function fileOf(generated: GeneratedMarket, leadMs: number): Member {
  const lines = linesOf(generated, leadMs);
  return {
    name: `${generated.market.event.name}, ${generated.market.name}`,
    size: undefined,
    pull() {
      let text = '';
      for (let count = 0; count < LINES_AT_A_TIME; count++) text += (lines.next().value as string | undefined) ?? '';
      return Promise.resolve(text === '' ? undefined : strToU8(text));
    },
  };
}

/** The markets that go off from one time until another, in that order. A stream has no result for a line, so those are left out. */
export function generatedMarkets(
  seed: number,
  from: number,
  until: number,
  fixtures: readonly Fixture[] = [],
): RecordableMarket[] {
  const schedule = new Schedule(seed, fixtures);
  const found = new Map<string, GeneratedMarket>();
  // Every market is open for longer than this step before its off.
  for (let time = from - MINUTE; time < until; time += 20 * MINUTE) {
    for (const generated of schedule.openAt(time)) {
      const { marketId, startTime, kind } = generated.market;
      if (startTime >= from && startTime < until && kind !== 'LINE') found.set(marketId, generated);
    }
  }
  return [...found.values()]
    .sort((a, b) => a.market.startTime - b.market.startTime)
    .map((generated) => ({ market: generated.market, record: (leadMs) => fileOf(generated, leadMs) }));
}
