import { actsInPlay, tradesMarket } from '@greenbook/strategy';
import { unique } from 'remeda';
import { explain } from '../explain.ts';
import type { WatchList } from '../markets/watch-list.ts';
import type { Unsubscribe } from '../ports/index.ts';
import { codeOf } from '../results.ts';
import { findMarkets } from './find-markets.ts';
import { MarketWatch, type WatchParts } from './market-watch.ts';
import type { RunRecord } from './records.ts';

/** For each strategy. The stream carries 200 in all. */
const MOST_MARKETS = 40;
const SEARCH_EVERY_MS = 60_000;
const RETRY_MS = 5000;

interface Watching {
  watches: Map<string, { watch: MarketWatch; release: Unsubscribe }>;
  /** Markets in which it can do no more, though the catalogue may still list them. */
  over: Set<string>;
  problem: string | undefined;
}

/** Finds each strategy's markets as they come due, has them watched, and lets them go. */
export class StrategyWatches {
  private readonly parts: WatchParts & { watchList: WatchList };
  private readonly byStrategy = new Map<string, Watching>();
  /** Each list is replaced on a change. */
  private readonly byMarket = new Map<string, MarketWatch[]>();

  constructor(parts: WatchParts & { watchList: WatchList }) {
    this.parts = parts;
  }

  marketIds(): string[] {
    return [...this.byMarket.keys()];
  }

  of(strategyId: string): { watches: MarketWatch[]; problem: string | undefined } {
    const watching = this.byStrategy.get(strategyId);
    return { watches: [...(watching?.watches.values() ?? [])].map(({ watch }) => watch), problem: watching?.problem };
  }

  begin(strategyId: string): void {
    this.end(strategyId);
    const watching: Watching = { watches: new Map(), over: new Set(), problem: undefined };
    this.byStrategy.set(strategyId, watching);
    const { dealings } = this.parts;
    for (const { marketId } of dealings.of(strategyId)) {
      if (dealings.holds(strategyId, marketId)) this.add(strategyId, watching, marketId);
    }
    void this.search(strategyId, watching);
  }

  end(strategyId: string): void {
    const watching = this.byStrategy.get(strategyId);
    for (const marketId of watching?.watches.keys() ?? []) this.remove(strategyId, marketId);
    this.byStrategy.delete(strategyId);
    this.parts.context.timers.clear(`strategy:${strategyId}`);
  }

  /** One look-up where no strategy watches the market. */
  step(marketId: string, onPrice: boolean): void {
    for (const watch of this.byMarket.get(marketId) ?? []) {
      const run = this.parts.runs.get(watch.strategyId) as RunRecord;
      if (!this.isOver(run, marketId)) watch.step(run, onPrice);
      else {
        this.byStrategy.get(run.id)?.over.add(marketId);
        this.remove(run.id, marketId);
      }
    }
  }

  private isOver(run: RunRecord, marketId: string): boolean {
    const { context, blotter, directory, dealings } = this.parts;
    const market = directory.get(marketId);
    const book = context.ports.feed.book(marketId);
    if (book?.status === 'CLOSED' || blotter.settled.has(marketId)) return true;
    if (book?.inPlay && !actsInPlay(run.strategy)) return true;
    if (dealings.holds(run.id, marketId)) return false;
    return run.status !== 'running' || (market !== undefined && !tradesMarket(run.strategy, market));
  }

  private async search(strategyId: string, watching: Watching): Promise<void> {
    const { context, runs } = this.parts;
    const run = runs.get(strategyId);
    if (run?.status !== 'running') return;
    const found = await this.find(run).catch(codeOf);
    context.queue.take(() => {
      if (this.byStrategy.get(strategyId) !== watching || context.phase === 'stopped') return;
      const failed = typeof found === 'string';
      if (failed) watching.problem = `Its markets cannot be listed. ${explain(found)}`;
      else this.follow(run, watching, found);
      runs.changed.emit(strategyId);
      const again = (): void => void this.search(strategyId, watching);
      context.timers.after(`strategy:${strategyId}`, failed ? RETRY_MS : SEARCH_EVERY_MS, again);
    });
  }

  private async find({ strategy }: RunRecord): Promise<string[]> {
    const { context, directory } = this.parts;
    const { ids } = strategy.markets;
    const markets = await (ids.length > 0
      ? Promise.all(ids.map((marketId) => directory.load(marketId)))
      : findMarkets(context.ports.catalogue, strategy, context.timeOfDay()));
    return markets.flatMap((market) => market?.marketId ?? []);
  }

  private follow({ id, strategy }: RunRecord, watching: Watching, found: string[]): void {
    const { runs, dealings } = this.parts;
    watching.over = new Set(
      found.filter((marketId) => watching.over.has(marketId) || dealings.isSettled(id, marketId)),
    );
    const due = found.filter((marketId) => !watching.over.has(marketId));
    // What it remembers of a market's prices is lost if that market gives way to another.
    const staying = [...watching.watches.keys()].filter(
      (marketId) => due.includes(marketId) || dealings.holds(id, marketId),
    );
    const wanted = unique([...staying, ...due]).slice(0, Math.max(MOST_MARKETS, staying.length));
    for (const marketId of watching.watches.keys()) if (!wanted.includes(marketId)) this.remove(id, marketId);
    for (const marketId of wanted) if (!watching.watches.has(marketId)) this.add(id, watching, marketId);
    dealings.forgetIdle(id, (marketId) => due.includes(marketId));
    const isCut = due.some((marketId) => !wanted.includes(marketId));
    watching.problem = isCut
      ? `More markets fit than the ${MOST_MARKETS} that it can watch. Narrow its filter.`
      : undefined;
    if (strategy.markets.ids.length === 0 || wanted.length > 0) return;
    runs.stop(id, 'Stopped: it has no more to do in the markets that were picked.');
  }

  private add(strategyId: string, { watches }: Watching, marketId: string): void {
    const { context, directory, watchList, runs } = this.parts;
    const watch = new MarketWatch(this.parts, runs.get(strategyId) as RunRecord, marketId);
    directory.need(marketId);
    watches.set(marketId, { watch, release: watchList.add(marketId, 'background') });
    this.byMarket.set(marketId, [...(this.byMarket.get(marketId) ?? []), watch]);
    context.queue.changed(marketId);
  }

  private remove(strategyId: string, marketId: string): void {
    const watches = this.byStrategy.get(strategyId)?.watches;
    watches?.get(marketId)?.release();
    watches?.delete(marketId);
    const others = (this.byMarket.get(marketId) ?? []).filter((watch) => watch.strategyId !== strategyId);
    if (others.length > 0) this.byMarket.set(marketId, others);
    else this.byMarket.delete(marketId);
    this.parts.runs.changed.emit(strategyId);
  }
}
