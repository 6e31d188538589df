import {
  bestPrice,
  findRunner,
  type MarketBook,
  marketShape,
  type Order,
  opposite,
  othersOffers,
  planCashOut,
  positionOf,
  type RunnerId,
  realOffers,
  sameRunner,
  ticksBetween,
} from '@greenbook/domain';
import type { Alert, EngineState, MarketTrading, Rule } from '@greenbook/engine';
import { sumBy } from 'remeda';
import { ACCOUNT } from './app.ts';
import type { MovingMarket } from './moving-market.ts';
import { SIDES } from './trader.ts';
import { netStakeOf, swingOf, type Tap } from './witness.ts';
import type { World } from './world.ts';

/** A stake that is certainly large enough to close, at any price that the soak's markets reach. */
const CLOSABLE = 200;
const PENNIES_OF_ROUNDING = 2;

interface Case {
  world: World;
  market: MovingMarket;
  book: MarketBook;
  /** The exchange's own. */
  bets: Order[];
  trading: MarketTrading;
  told(...kinds: Alert['kind'][]): boolean;
}

/** The price on screen for a bet on this side, if other people's money makes a sane market. */
function fitPrice({ market, book, world, bets }: Case, runner: RunnerId, side: Order['side']): number | undefined {
  const runnerBook = findRunner(book, runner);
  const [back, lay] = SIDES.map(
    (each) => runnerBook && othersOffers(realOffers(runnerBook, each), runner, each, bets).prices[0],
  );
  if (book.status !== 'OPEN' || !runnerBook || !back || !lay) return undefined;
  const isSane = ticksBetween(market.script.market.ladder, back, lay) <= world.policy.stopMaxSpreadTicks;
  return isSane ? bestPrice(runnerBook, side) : undefined;
}

/** Whether only this entry's own exits can have closed any of it. */
function isUndisturbed({ world: { witness }, bets, book }: Case, tap: Tap): boolean {
  const traded = bets.filter((bet) => bet.sizeMatched + bet.sizeVoided + bet.sizeRemaining > 0);
  const placingOf = (bet: Order) => witness.placings.get(bet.orderRef ?? '');
  const opposed = traded.some(
    (bet) =>
      sameRunner(bet, tap) &&
      (bet.sizeVoided > 0 ||
        (bet.side !== tap.side && witness.taps.get(placingOf(bet)?.parentId ?? '')?.side !== tap.side)),
  );
  const active = book.runners.filter(({ status }) => status === 'ACTIVE');
  const everyRunnerHeld = active.length > 1 && active.every((runner) => traded.some((bet) => sameRunner(bet, runner)));
  return (
    !opposed &&
    !everyRunnerHeld &&
    !traded.some((bet) => placingOf(bet)?.purpose === 'cashOut') &&
    active.length === book.runners.length
  );
}

/** Every matched entry with a rule is protected, or the trader has been told that it is not. */
function checkEntry(each: Case, tap: Tap): string[] {
  const { bets, trading, world, market } = each;
  const { witness } = world;
  const own = bets.filter(
    (bet) => bet.orderRef === tap.id || witness.placings.get(bet.orderRef ?? '')?.parentId === tap.id,
  );
  const entries = own.filter((bet) => bet.side === tap.side);
  const sign = tap.side === 'BACK' ? 1 : -1;
  const odds =
    (sign * swingOf(entries, tap, witness.isLine(market.marketId))) / sumBy(entries, (bet) => bet.sizeMatched);
  const openIn = (orders: Order[]) =>
    Math.min(sign * netStakeOf(orders, tap), (sign * swingOf(orders, tap, witness.isLine(market.marketId))) / odds);
  // A stop that filled at a better price than it was sized for leaves a little, which it does not chase.
  const open =
    Math.min(openIn(own), openIn(bets)) - 0.25 * sumBy(own, (bet) => (bet.side === tap.side ? 0 : bet.sizeMatched));
  if (!(open >= CLOSABLE) || !isUndisturbed(each, tap)) return [];

  const faults: string[] = [];
  const stop = trading.stops.find(({ id }) => id === tap.id);
  if (tap.exits?.stopTicks && !witness.removed.has(tap.id)) {
    const price = fitPrice(each, tap, opposite(tap.side));
    const passed = stop && price !== undefined && (price - stop.trigger) * sign >= 0;
    if (!stop || stop.status === 'pending') faults.push(`Entry ${tap.id} is open, and its stop is gone.`);
    else if (passed && !(stop.status === 'stillOpen' && each.told('stopUnfilled')))
      faults.push(`The stop of ${tap.id} is ${stop.status}, though its trigger has passed.`);
  }
  const excused =
    witness.meddled.has(market.marketId) ||
    (world.policy.offsetDirection === 'higherLay' && entries.some((bet) => bet.sizeRemaining > 0)) ||
    each.told('exitLapsed', 'exitFailed') ||
    (stop?.status ?? 'armed') !== 'armed' ||
    each.book.status !== 'OPEN';
  const resting = sumBy(own, (bet) => (bet.side === tap.side ? 0 : bet.sizeRemaining));
  if (tap.exits?.offsetTicks && !excused && open - resting * 1.25 >= CLOSABLE)
    faults.push(`Entry ${tap.id} is open, and has no offset.`);
  return faults;
}

/** No exit is left resting that would reverse a position. */
function checkRestingExits({ world: { witness, policy }, bets, book, market }: Case): string[] {
  const isLine = witness.isLine(market.marketId);
  const coverOf = (bet: Order) =>
    policy.offsetStake === 'equal' ? 1 : (witness.placings.get(bet.orderRef ?? '')?.leastCover ?? 1);
  return book.runners.flatMap((runner) =>
    (['BACK', 'LAY'] as const).flatMap((side) => {
      const exits = bets.filter(
        (bet) =>
          sameRunner(bet, runner) &&
          bet.side === side &&
          bet.sizeRemaining > 0 &&
          witness.placings.get(bet.orderRef ?? '')?.parentId,
      );
      const sign = side === 'LAY' ? 1 : -1;
      const stake = sumBy(exits, (bet) => bet.sizeRemaining);
      const entryStake = sumBy(exits, (bet) => bet.sizeRemaining * coverOf(bet));
      // An exit keeps its stake when the trader moves it, and an equal stake is sized at its entry's price.
      const lowestOdds = (bet: Order) => {
        const { price = 0, parentId } = witness.placings.get(bet.orderRef ?? '') ?? {};
        const entries = bets.filter(({ orderRef, sizeMatched }) => orderRef === parentId && sizeMatched > 0);
        const sizedAt = policy.offsetStake === 'equal' ? entries.map((entry) => entry.averagePriceMatched) : [];
        return isLine ? 2 : Math.min(bet.price, price, ...sizedAt) / 100;
      };
      const swing = sumBy(exits, (bet) => bet.sizeRemaining * lowestOdds(bet));
      const net = sign * swingOf(bets, runner, isLine);
      const fits =
        stake <= PENNIES_OF_ROUNDING ||
        (net > 0 && (swing <= net * 1.25 || entryStake <= sign * netStakeOf(bets, runner) + 3));
      return fits ? [] : [`Exits for ${stake} rest on ${runner.key}, whose net position is ${Math.round(net)}.`];
    }),
  );
}

function checkStatus({ trading, bets, market, book }: Case): string[] {
  const { worst, best } = positionOf(marketShape(market.script.market, book), bets);
  const justified = {
    flat:
      best - worst < 100 ||
      book.runners.every((runner) => Math.abs(swingOf(bets, runner, market.script.market.kind === 'LINE')) < 100),
    guarded:
      trading.stops.some(({ status }) => status !== 'pending' && status !== 'stillOpen') ||
      trading.rules.some(({ status }) => status !== 'missed'),
    exitResting: bets.some((bet) => bet.sizeRemaining > 0),
    unguarded: true,
  };
  return justified[trading.protection] ? [] : [`Market ${trading.marketId} claims to be ${trading.protection}.`];
}

function isDue(each: Case, rule: Rule): boolean {
  const { book, bets, market, world } = each;
  if (rule.type === 'priceAlert') return (findRunner(book, rule.runner)?.lastTraded ?? 0) >= rule.price;
  if (rule.type === 'cashOutBeforeOff')
    return book.inPlay || (book.status === 'OPEN' && world.clock.now() > market.script.market.startTime);
  const quote = planCashOut({
    market: market.script.market,
    book,
    orders: bets,
    rules: ACCOUNT.stakeRules,
    slippageTicks: world.policy.cashOutSlippageTicks,
  });
  const reached = rule.type === 'cashOutAtProfit' ? quote.profit > rule.profit : quote.profit < -rule.loss;
  return reached && quote.status === 'full' && quote.legs.every((leg) => fitPrice(each, leg, leg.side) !== undefined);
}

/** A rule that is due has fired or been reported as missed, and none has gone without a word. */
function checkRules(each: Case): string[] {
  const { world, trading, market } = each;
  const overdue = trading.rules.filter((rule) =>
    rule.status === 'missed' ? !each.told('ruleMissed') : isDue(each, rule),
  );
  const lost = [...world.witness.rules].filter(([id, { marketId, type }]) => {
    const stands = world.witness.removed.has(id) || trading.rules.some((rule) => rule.id === id);
    return marketId === market.marketId && !stands && !each.told(type === 'priceAlert' ? 'priceAlert' : 'ruleFired');
  });
  return [
    ...overdue.map(({ id, type, status }) => `Rule ${id} (${type}) is due, and is only ${status}.`),
    ...lost.map(([id]) => `Rule ${id} is gone, and never fired.`),
  ];
}

export function checkProtection(world: World, state: EngineState): string[] {
  const { witness, exchange } = world;
  const alerts = [...witness.alerts.values(), ...state.alerts];
  return world.markets.flatMap((market) => {
    const { marketId } = market;
    const trading = state.trading[marketId];
    const book = exchange.paper.feed.book(marketId);
    if (market.isClosed)
      return trading?.stops.length || trading?.rules.some(({ status }) => status !== 'missed')
        ? [`Market ${marketId} is closed, and still armed.`]
        : [];
    if (!trading || !book) return [];
    const told: Case['told'] = (...kinds) =>
      alerts.some((alert) => alert.marketId === marketId && kinds.includes(alert.kind));
    const each = { world, market, book, trading, told, bets: witness.betsIn(marketId) };
    const entries = [...witness.taps.values()].filter((tap) => tap.marketId === marketId && tap.exits);
    return [
      ...entries.flatMap((tap) => checkEntry(each, tap)),
      ...checkRestingExits(each),
      ...checkStatus(each),
      ...checkRules(each),
    ];
  });
}
