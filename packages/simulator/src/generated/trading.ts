import { CLASSIC, emptyMarketBook, emptyRunnerBook, type MarketBook, type RunnerBook } from '@greenbook/domain';
import { subKey } from './chance.ts';
import { type Beat, pricesOf, RunnerFlow } from './runner-flow.ts';
import { type GeneratedMarket, type Phase, phaseAt, type Script } from './script.ts';

const CLASSIC_PRICES = pricesOf(CLASSIC);
const SHORTEST_FRAME_MS = 100;
const LONGEST_FRAME_MS = 1000;

/** Plays one market's script into a book. The book at a time is the same however it was reached. */
export class Trading {
  readonly book: MarketBook;
  private readonly generated: GeneratedMarket;
  private readonly script: Script;
  private readonly flows: RunnerFlow[];
  private beatEnd: number;
  private beatCount = 0;
  private phaseIndex = 0;
  private fair: number[] = [];
  private shownPhase: Phase | undefined;

  constructor(generated: GeneratedMarket) {
    const { key, market, script } = generated;
    this.generated = generated;
    this.script = script;
    this.beatEnd = (script.phases[0] as Phase).from;
    // Every classic price is valid on the finest ladder too.
    const prices = market.ladder.type === 'LINE_RANGE' ? pricesOf(market.ladder) : CLASSIC_PRICES;
    const factors = script.adjustmentFactors?.();
    this.flows = market.runners.map((runner, index) => {
      const book = { ...emptyRunnerBook(runner), adjustmentFactor: factors?.[index] };
      return new RunnerFlow(book, subKey(key, index), market.ladder, prices);
    });
    this.book = {
      ...emptyMarketBook(market.marketId),
      numberOfWinners: script.numberOfWinners,
      crossMatching: false,
      startTime: market.startTime,
      runners: this.flows.map((flow) => flow.book),
    };
  }

  /** Brings the book up to a time, and says whether it changed. */
  advanceTo(time: number): boolean {
    if (this.book.status === 'CLOSED') return false;
    if (time >= this.script.closesAt) return this.close();
    const phase = phaseAt(this.script.phases, time);
    const frame = Math.max(phase.from, time - (time % frameMs(phase)));
    while (this.beatEnd <= frame) this.startBeat();
    this.tradeUntil(frame);

    let changed = phase !== this.shownPhase && this.show(phase);
    for (const flow of this.flows) changed = flow.draw(frame, phase.mood) || changed;
    if (this.generated.market.bspMarket) changed = this.project(phase) || changed;
    if (changed) this.book.revision++;
    return changed;
  }

  /** The start of the first suspension after one time and up to another. */
  suspensionBetween(after: number, until: number): number | undefined {
    return this.script.phases.find(({ from, mood }) => !mood && from > after && from <= until)?.from;
  }

  /** When the book may next change. */
  nextChangeAfter(time: number): number {
    const { phases, closesAt } = this.script;
    const phase = phaseAt(phases, time);
    const phaseEnd = phases[phases.indexOf(phase) + 1]?.from ?? closesAt;
    return phase.mood ? Math.min(phaseEnd, time - (time % frameMs(phase)) + frameMs(phase)) : phaseEnd;
  }

  private startBeat(): void {
    const { phases, closesAt } = this.script;
    const from = this.beatEnd;
    this.tradeUntil(from);
    while ((phases[this.phaseIndex + 1]?.from ?? Infinity) <= from) this.phaseIndex++;
    const { mood } = phases[this.phaseIndex] as Phase;
    const phaseEnd = phases[this.phaseIndex + 1]?.from ?? closesAt;
    // Beats fall on the clock, so that the markets of one event are priced at the same moments and agree.
    this.beatEnd = mood ? Math.min(phaseEnd, from - (from % mood.beatMs) + mood.beatMs) : phaseEnd;
    if (!mood) return;

    const beat: Beat = { index: this.beatCount++, from, to: this.beatEnd, mood };
    const fair = (this.fair = this.script.fairPrices(from));
    let chances = 0;
    for (const price of fair) if (price > 0) chances += 1 / price;
    for (let index = 0; index < fair.length; index++) {
      const price = fair[index] as number;
      (this.flows[index] as RunnerFlow).startBeat(beat, price, 1 / price / chances);
    }
  }

  private tradeUntil(time: number): void {
    for (const flow of this.flows) this.book.totalMatched += flow.tradeUntil(time);
  }

  private show(phase: Phase): true {
    const { book, script } = this;
    this.shownPhase = phase;
    book.status = phase.mood ? 'OPEN' : 'SUSPENDED';
    book.suspendReason = phase.suspendReason;
    book.inPlay = phase.inPlay;
    book.betDelaySeconds = phase.inPlay ? script.betDelaySeconds : 0;
    book.version = versionOf(script.phases, phase);
    if (script.nonRunner && script.nonRunner.at <= phase.from) {
      (book.runners[script.nonRunner.index] as RunnerBook).status = 'REMOVED';
    }
    if (phase.inPlay) this.setStartingPrices();
    return true;
  }

  private setStartingPrices(): void {
    const { market } = this.generated;
    if (!market.bspMarket) return;
    this.script.fairPrices(market.startTime).forEach((price, index) => {
      if (price === 0) return;
      (this.book.runners[index] as RunnerBook).startingPrice = toOdds(price);
    });
  }

  private project({ inPlay }: Phase): boolean {
    let changed = false;
    this.book.runners.forEach((runner, index) => {
      const fair = this.fair[index];
      const price = fair && !inPlay && runner.status === 'ACTIVE' ? toOdds(fair) : undefined;
      if (price === runner.projectedPrice) return;
      runner.projectedPrice = price;
      runner.revision++;
      changed = true;
    });
    return changed;
  }

  /** Like the exchange's, a closed book holds results and no prices. */
  private close(): true {
    const { book, script } = this;
    this.show(script.phases.at(-1) as Phase);
    const results = script.results();
    book.runners.forEach((runner, index) => {
      const { adjustmentFactor, startingPrice, revision } = runner;
      const kept = { adjustmentFactor, startingPrice, status: results[index], revision: revision + 1 };
      Object.assign(runner, emptyRunnerBook(runner), kept);
    });
    book.status = 'CLOSED';
    book.totalMatched = 0;
    book.version++;
    book.revision++;
    return true;
  }
}

function toOdds(fairPrice: number): number {
  return Math.max(101, Math.min(100_000, Math.round(fairPrice)));
}

function frameMs({ mood }: Phase): number {
  const wanted = Math.round((mood?.pulseMs ?? Infinity) / 2 / SHORTEST_FRAME_MS) * SHORTEST_FRAME_MS;
  return Math.max(SHORTEST_FRAME_MS, Math.min(LONGEST_FRAME_MS, wanted));
}

/** It rises at each suspension and reopening, and not with a mere change of mood. */
function versionOf(phases: Phase[], phase: Phase): number {
  const sofar = phases.slice(0, phases.indexOf(phase) + 1);
  return sofar.filter((each, index) => !each.mood || !sofar[index - 1]?.mood).length;
}
