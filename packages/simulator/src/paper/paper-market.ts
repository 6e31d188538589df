import {
  addTicks,
  asUnmatched,
  awaitsStartingPrice,
  cancelsLays,
  exposure,
  findRunner,
  type Market,
  type MarketBook,
  type MarketShape,
  type Money,
  type Order,
  type Persistence,
  type PositionOrder,
  type Price,
  paysPlaces,
  priceIsLine,
  type RunnerBook,
  type RunnerKey,
  reducedPrice,
  runnerKey,
  type StakeRules,
  snap,
} from '@greenbook/domain';
import type { PlaceInstruction } from '@greenbook/engine/ports';
import { addFill, type Bet, type Ending, endRemainder, reduceFills, voidFills } from './bet.ts';
import { type LastSeen, type MarketEvents, shapeLastSeen } from './last-seen.ts';
import { Overlay } from './overlay.ts';
import { RunnerMatcher } from './runner-matcher.ts';
import type { AwaitedResult } from './settlement.ts';
import { convertToStartingPrice, strike, takeStartingPrice } from './starting-price.ts';

/** Every bet that the trader has in one unsettled market, and all that can happen to them there. */
export class PaperMarket {
  readonly market: Market;
  readonly bets = new Map<string, Bet>();
  readonly matchers = new Map<RunnerKey, RunnerMatcher>();
  readonly lastSeen: LastSeen;
  /** What must be asked before a closed market can be settled. */
  awaited: AwaitedResult | undefined;
  /** Whether the journal has the market. */
  saved = false;
  private readonly rules: StakeRules;
  private readonly overlay = new Overlay(this.matchers);
  /** Bets waiting out the bet delay. Their money is already set aside. */
  private readonly held = new Set<PlaceInstruction>();
  private readonly awaitingOff = new Set<Bet>();
  private readonly changed = new Set<Bet>();

  private shape: MarketShape;
  private edits = 0;
  private knownExposure: Money | undefined;

  constructor(market: Market, lastSeen: LastSeen, rules: StakeRules) {
    this.market = market;
    this.lastSeen = lastSeen;
    this.shape = shapeLastSeen(market, lastSeen);
    this.rules = rules;
  }

  /** Whether anything is at stake, so that the market must stay watched. */
  isLive(): boolean {
    if (this.held.size > 0) return true;
    for (const { order } of this.bets.values()) if (isLive(order)) return true;
    return false;
  }

  exposure(): Money {
    return (this.knownExposure ??= this.exposureWith([]));
  }

  exposureWith(instructions: PlaceInstruction[]): Money {
    const orders: PositionOrder[] = [...this.held, ...instructions].map(asUnmatched);
    for (const { order } of this.bets.values()) if (isLive(order)) orders.push(order);
    return exposure(this.shape, orders);
  }

  hold(instructions: PlaceInstruction[], held: boolean): void {
    for (const each of instructions) this.held[held ? 'add' : 'delete'](each);
    this.knownExposure = undefined;
  }

  view(source: MarketBook): MarketBook {
    return this.overlay.over(source, this.edits);
  }

  matcher(key: RunnerKey): RunnerMatcher {
    let matcher = this.matchers.get(key);
    if (!matcher) {
      matcher = new RunnerMatcher((bet, price, size) => this.fill(bet, price, size));
      this.matchers.set(key, matcher);
    }
    return matcher;
  }

  /** Takes back a bet from the journal, in the order in which they were placed. */
  restore(bet: Bet): void {
    this.bets.set(bet.order.betId, bet);
    if (awaitsStartingPrice(bet.order)) this.awaitingOff.add(bet);
    if (bet.order.sizeRemaining > 0) this.matcher(runnerKey(bet.order)).queues[bet.order.side].join(bet);
  }

  /** Without a runner to meet, the bet lapses at once. */
  enter(bet: Bet, runner: RunnerBook | undefined, fillOrKill: PlaceInstruction['fillOrKill']): void {
    this.bets.set(bet.order.betId, bet);
    this.touch(bet);
    if (!runner) return this.lapse(bet);
    if (awaitsStartingPrice(bet.order)) return void this.awaitingOff.add(bet);
    const minFill = fillOrKill && (fillOrKill.minFill ?? bet.order.size);
    const boundsAverage = fillOrKill !== undefined && !priceIsLine(this.market.kind);
    this.matcher(runner.key).arrive(bet, runner, { minFill, boundsAverage });
    if (fillOrKill) this.end(bet, 'sizeCancelled');
  }

  fill(bet: Bet, price: Price, size: Money): void {
    addFill(bet, this.market.kind, this.lastSeen.inPlay ? { price, size, inPlay: true } : { price, size });
    this.touch(bet);
  }

  end(bet: Bet, ending: Ending, size = bet.order.sizeRemaining): void {
    if (size === 0) return;
    endRemainder(bet, ending, size);
    this.touch(bet);
  }

  /** Unlike a cancel, this ends a starting-price bet too. */
  lapse(bet: Bet): void {
    if (awaitsStartingPrice(bet.order)) this.strike(bet, undefined);
    else this.end(bet, 'sizeLapsed');
  }

  void(bet: Bet): void {
    if (bet.order.sizeMatched === 0) return;
    voidFills(bet);
    this.touch(bet);
  }

  setPersistence(bet: Bet, persistence: Persistence): void {
    bet.order.persistence = persistence;
    this.touch(bet);
  }

  /** Applies one change of the source's book. */
  update(book: MarketBook, events: MarketEvents | undefined): void {
    if (events) this.react(book, events);
    if (this.market.bspMarket) this.reconcile(book);
    for (const runner of book.runners) this.matchers.get(runner.key)?.update(runner, book.status);
  }

  /** Ends a round of changes, and gives the bets that it touched. */
  takeChanges(): Bet[] {
    if (this.changed.size === 0) return [];
    const bets = [...this.changed];
    this.changed.clear();
    for (const key of new Set(bets.map(({ order }) => runnerKey(order)))) this.matchers.get(key)?.tidy();
    this.edits++;
    return bets;
  }

  private touch(bet: Bet): void {
    this.changed.add(bet);
    this.knownExposure = undefined;
  }

  private strike(bet: Bet, price: Price | undefined): void {
    strike(bet, price);
    this.awaitingOff.delete(bet);
    this.touch(bet);
  }

  private react(book: MarketBook, { lapses, nonRunners }: MarketEvents): void {
    this.knownExposure = undefined;
    this.shape = shapeLastSeen(this.market, this.lastSeen);
    // A handicap market marks a push as removed, and that is for settlement to read.
    const pushes = this.market.kind === 'HANDICAP' && book.status === 'CLOSED';
    for (const runner of pushes ? [] : nonRunners) this.removeRunner(runner, book);
    if (!lapses) return;
    for (const bet of this.bets.values()) if (bet.order.persistence === 'LAPSE') this.end(bet, 'sizeLapsed');
  }

  private removeRunner({ key, adjustmentFactor = 0 }: RunnerBook, book: MarketBook): void {
    // Each way takes the win market's factors.
    const isPlaceMarket = paysPlaces(this.market.kind, this.lastSeen);
    const reduce = (price: Price) => reducedPrice(price, adjustmentFactor, isPlaceMarket);
    const lapsesLays = cancelsLays(adjustmentFactor, isPlaceMarket);
    // Old volume has moved to reduced prices, in a suspension that may not have been seen.
    for (const matcher of this.matchers.values()) matcher.forgetVolume();
    for (const bet of this.bets.values()) {
      if (runnerKey(bet.order) === key) {
        this.void(bet);
        this.lapse(bet);
        continue;
      }
      if (adjustmentFactor > 0 && reduceFills(bet, reduce)) this.touch(bet);
      if (!lapsesLays || bet.order.side !== 'LAY' || bet.order.sizeRemaining === 0) continue;
      if (bet.order.persistence === 'PERSIST') this.cutKeptLay(bet, reduce(bet.order.price), book);
      else if (!book.inPlay && convertToStartingPrice(bet, this.rules)) this.awaitingOff.add(bet);
      else this.end(bet, 'sizeLapsed');
      this.touch(bet);
    }
  }

  /** The new price is rounded down to a tick, so the layer never risks more than the factor allows. */
  private cutKeptLay(bet: Bet, reduced: Price, book: MarketBook): void {
    const { ladder } = this.market;
    const nearest = snap(ladder, reduced, 'LAY');
    bet.order.price = nearest > reduced ? addTicks(ladder, nearest, -1) : nearest;
    const runner = findRunner(book, bet.order);
    if (runner) this.matcher(runner.key).rest(bet, runner);
  }

  private reconcile(book: MarketBook): void {
    if (book.status === 'OPEN' && !book.inPlay) return;
    for (const bet of this.awaitingOff) {
      const startingPrice = findRunner(book, bet.order)?.startingPrice;
      if (startingPrice !== undefined) this.strike(bet, startingPrice);
    }
    for (const { queues } of this.matchers.values()) {
      for (const bet of [...queues.BACK.resting, ...queues.LAY.resting]) {
        if (bet.order.persistence !== 'MARKET_ON_CLOSE' || bet.order.sizeRemaining === 0) continue;
        const startingPrice = findRunner(book, bet.order)?.startingPrice;
        if (startingPrice === undefined) continue;
        takeStartingPrice(bet, startingPrice, this.rules);
        this.touch(bet);
      }
    }
  }
}

function isLive(order: Order): boolean {
  return order.sizeMatched + order.sizeRemaining > 0 || awaitsStartingPrice(order);
}
