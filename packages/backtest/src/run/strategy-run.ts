import { type OpenDesk, openDesk } from '@greenbook/desk';
import { type Market, type MarketBook, marketShape, positionOf, sameRunner } from '@greenbook/domain';
import { type Bet, DEFAULT_POLICY, type Journal, MemoryJournal } from '@greenbook/engine';
import { type LocalFeed, listing, localFeed, type MarketSource } from '@greenbook/simulator';
import type { Strategy } from '@greenbook/strategy';
import { pick } from 'remeda';
import { POUNDS } from '../report/words.ts';
import type { BetResult, Trade } from '../results.ts';
import { distantVenue } from './distant-venue.ts';
import { RecordingClock } from './recording-clock.ts';
import type { BacktestSettings } from './settings.ts';

const DAY_MS = 86_400_000;
/** After the close: time for the last replies and reports to arrive. */
const WIND_DOWN_MS = 20_000;

/** One strategy in one market: the real engine and paper exchange, on the recording's clock. */
export class StrategyRun {
  readonly clock: RecordingClock;
  private readonly settings: BacktestSettings;
  private readonly feed: LocalFeed;
  private readonly sentAt = new Map<string, number>();
  /** The engine forgets a bet some time after it has ended. */
  private readonly bets = new Map<string, Bet>();
  private market: Market;
  private book: MarketBook | undefined;
  private watched = false;
  private opened: OpenDesk | undefined;

  constructor(market: Market, settings: BacktestSettings, time: number) {
    this.market = market;
    this.settings = settings;
    this.clock = new RecordingClock(time);
    this.feed = localFeed(this.clock, {
      watch: (marketIds) => {
        if (this.watched === marketIds.includes(market.marketId)) return;
        this.watched = !this.watched;
        this.feed.notify(market.marketId);
      },
      book: () => (this.watched ? this.book : undefined),
    });
  }

  /** Has the strategy running by this time, on this market alone. */
  async start(strategy: Strategy, by: number): Promise<void> {
    const { clock, settings } = this;
    const { marketId } = this.market;
    let ids = 0;
    this.opened = await openDesk(
      { kind: 'simulated', source: this.source(), prices: 'replay' },
      {
        clock,
        newId: () => `id${++ids}`,
        startOfDay: (time) => time - (time % DAY_MS),
        format: POUNDS,
        policy: settings.policy ?? DEFAULT_POLICY,
        store: () => this.journal(),
        practice: { startingBalance: settings.balance },
        wrapVenue: (venue) => distantVenue(venue, clock, this.sentAt),
      },
    );
    const { engine, desk } = this.opened;
    let known: Bet[] | undefined;
    engine.subscribe(() => {
      clock.busy = true;
      const bets = engine.state().trading[marketId]?.bets;
      if (bets !== known) for (const bet of (known = bets) ?? []) this.bets.set(bet.id, bet);
    });
    const alone = { ...strategy, markets: { ...strategy.markets, ids: [marketId] } };
    const started = engine
      .recover()
      .then(() => desk.send({ type: 'startStrategy', strategyId: 'backtest', strategy: alone }));
    await clock.settle();
    await clock.runUntil(by);
    const result = await started;
    if (result.status !== 'done') throw new Error(result.message);
  }

  /** No timer may be due before this time. */
  show(market: Market, book: MarketBook, time: number): void {
    this.market = market;
    this.book = book;
    this.clock.skipTo(time);
    if (this.watched) this.feed.notify(market.marketId);
  }

  /** `settled` is false where it has matched bets that the recording gives no result for. */
  async finish(market: Market): Promise<{ trade: Trade | null; settled: boolean }> {
    const opened = this.opened as OpenDesk;
    const { ledger } = opened.desk;
    const isClosed = this.book?.status === 'CLOSED';
    // Past the end of an unfinished recording the prices stand still, and nothing may be traded on them.
    if (isClosed) await this.clock.runUntil(this.clock.now() + WIND_DOWN_MS);
    const [result] = await ledger.listSettledMarkets({ from: 0, to: Infinity });
    const profits = new Map(
      (await ledger.listSettledBets(market.marketId)).map(({ betId, profit }) => [betId, profit]),
    );
    opened.close();
    const bets = [...this.bets.values()];
    if (bets.length === 0) return { trade: null, settled: true };
    const matched = bets.filter(({ sizeMatched }) => sizeMatched > 0);
    const { worst, best } = positionOf(marketShape(market, this.book), matched).ifStands;
    const describe = (bet: Bet): BetResult => ({
      ...pick(bet, [
        'selectionId',
        'handicap',
        'side',
        'price',
        'size',
        'sizeMatched',
        'averagePriceMatched',
        'purpose',
      ]),
      sentAt: this.sentAt.get(bet.id) ?? bet.placedAt,
      runnerName: market.runners.find((runner) => sameRunner(runner, bet))?.name ?? String(bet.selectionId),
      rule: bet.firing?.rule ?? '',
      profit: profits.get(bet.betId ?? '') ?? 0,
    });
    const { profit = 0, commission = 0 } = result ?? {};
    const trade = { betCount: bets.length, matchedCount: matched.length, profit, commission, worst, best };
    return {
      trade: this.settings.keepBets ? { ...trade, bets: bets.map(describe) } : trade,
      settled: matched.length === 0 || result !== undefined,
    };
  }

  private source(): MarketSource {
    return {
      feed: this.feed,
      list: () => (this.book?.status === 'CLOSED' ? [] : [listing(this.market, this.book?.inPlay ?? false, 0)]),
      market: () => this.market,
      stop: () => undefined,
    };
  }

  private journal(): Journal {
    const journal = new MemoryJournal();
    return {
      load: () => journal.load(),
      write: (writes) => {
        this.clock.busy = true;
        return journal.write(writes);
      },
    };
  }
}
