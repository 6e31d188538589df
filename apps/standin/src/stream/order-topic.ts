import { runnerKey, SIDES, type Side, toDecimal } from '@greenbook/domain';
import type { Unsubscribe } from '@greenbook/simulator';
import { sumBy } from 'remeda';
import type { Bet } from '../bet-records.ts';
import type { Exchange } from '../exchange.ts';
import { averagePrice } from '../rpc/order-fields.ts';
import { among, optionalDecimal } from '../wire.ts';
import type { OrderSubscription } from './requests.ts';
import { Told, type Topic } from './topic.ts';

const PERSISTENCE = { LAPSE: 'L', PERSIST: 'P', MARKET_ON_CLOSE: 'MOC' };
const ORDER_TYPES = { LIMIT: 'L', LIMIT_ON_CLOSE: 'LOC', MARKET_ON_CLOSE: 'MOC' };

function wireOrder(bet: Bet, exchange: Exchange): object {
  return {
    id: bet.betId,
    p: toDecimal(bet.price),
    s: toDecimal(bet.size),
    side: bet.side === 'BACK' ? 'B' : 'L',
    status: bet.sizeRemaining > 0 ? 'E' : 'EC',
    pt: PERSISTENCE[bet.persistence],
    ot: ORDER_TYPES[bet.atTheOff?.orderType ?? 'LIMIT'],
    bsp: optionalDecimal(bet.atTheOff?.liability ?? bet.bspLiability),
    pd: bet.placedAt,
    md: bet.matchedAt,
    cd: bet.cancelledAt,
    ld: bet.lapsedAt,
    avp: averagePrice(bet, exchange) || undefined,
    sm: toDecimal(bet.sizeMatched),
    sr: toDecimal(bet.sizeRemaining),
    sl: toDecimal(bet.sizeLapsed),
    sc: toDecimal(bet.sizeCancelled),
    sv: toDecimal(bet.sizeVoided),
    rac: '',
    rc: 'REG_GGC',
    rfo: bet.shownRef ?? '',
    rfs: bet.strategyRef ?? '',
  };
}

function signature(bet: Bet): string {
  return [bet.size, bet.sizeRemaining, bet.sizeMatched, bet.averagePriceMatched, bet.price, bet.persistence].join();
}

/** How much an image replaces, when one is sent in place of a change. */
export type Snapshots = 'market' | 'runner' | undefined;

/** Each bet is told under its id, a market under its own, and a matched size under its ladder and price. */
export class OrderTopic implements Topic {
  readonly told: Told<string>;
  private readonly exchange: Exchange;
  private readonly filter: OrderSubscription['orderFilter'];
  private readonly snapshots: () => Snapshots;
  /** The prices ever told for each matched ladder. */
  private readonly ladderPrices = new Map<string, Set<number>>();
  private readonly pending = new Set<string>();
  private unsubscribe: Unsubscribe | undefined;

  constructor(
    exchange: Exchange,
    filter: OrderSubscription['orderFilter'],
    told: Told<string>,
    snapshots: () => Snapshots,
  ) {
    this.exchange = exchange;
    this.filter = filter;
    this.told = told;
    this.snapshots = snapshots;
  }

  open(onChange: () => void): void {
    for (const key of this.told.keys()) {
      const [kind, name, price] = JSON.parse(key) as [string, string, number];
      if (kind === 'matched') this.pricesOf(name).add(price);
    }
    const { paper } = this.exchange;
    for (const { marketId } of [...paper.orders(), ...paper.clearedOrders()]) this.pending.add(marketId);
    this.unsubscribe = paper.venue.subscribe((event) => {
      if (event.type === 'orders') for (const { marketId } of event.orders) this.pending.add(marketId);
      if (event.type === 'marketClosed') this.pending.add(event.marketId);
      onChange();
    });
  }

  changes(image: boolean): object[] {
    if (this.pending.size === 0) return [];
    const { betRecords } = this.exchange;
    const current = Map.groupBy(betRecords.current(this.pending), ({ marketId }) => marketId);
    const marketIds = [...this.pending];
    this.pending.clear();
    return marketIds.flatMap((id) => {
      const closed = !current.has(id);
      const byRunner = Map.groupBy(current.get(id) ?? betRecords.cleared(id), runnerKey);
      const snapshots = image || closed ? undefined : this.snapshots();
      const orc = [...byRunner.values()].flatMap((bets) => {
        const change = this.runnerChange(bets, image);
        return change && snapshots ? this.runnerImage(bets) : (change ?? []);
      });
      // A market can open again, and its second close is news too.
      const newlyClosed = this.tell(['closed', id], String(closed));
      if (closed ? image || !newlyClosed : orc.length === 0) return [];
      if (snapshots === 'market')
        return { id, orc: [...byRunner.values()].map((bets) => this.runnerImage(bets)), fullImage: true };
      return { id, orc: orc.length > 0 ? orc : undefined, closed: closed || undefined, fullImage: image || undefined };
    });
  }

  close(): void {
    this.unsubscribe?.();
  }

  /** What a new subscriber would be told. An empty image means no position. */
  private runnerImage(bets: Bet[]): object {
    const { selectionId, handicap } = bets[0] as Bet;
    const untold = new OrderTopic(this.exchange, this.filter, new Told(), this.snapshots);
    return untold.runnerChange(bets, true) ?? { id: selectionId, hc: handicap || undefined, fullImage: true };
  }

  private runnerChange(bets: Bet[], image: boolean): object | undefined {
    const { marketId, selectionId, handicap } = bets[0] as Bet;
    const runner = `${marketId} ${selectionId} ${handicap}`;
    const wanted = among(this.filter.customerStrategyRefs);
    const chosen = bets.filter((bet) => wanted(bet.strategyRef));
    const uo = chosen
      .filter((bet) => this.tell(['bet', bet.betId], signature(bet)) && (!image || bet.sizeRemaining > 0))
      .map((bet) => wireOrder(bet, this.exchange));
    const overall = this.filter.includeOverallPosition === false ? undefined : this.matched(runner, bets);
    const strategies = Map.groupBy(
      this.filter.partitionMatchedByStrategyRef ? chosen : [],
      (bet) => bet.strategyRef ?? '',
    );
    const smc = [...strategies].flatMap(([ref, group]) => {
      const matched = this.matched(`${runner} for ${ref}`, group);
      return matched ? [[ref, matched] as const] : [];
    });
    if (uo.length === 0 && !overall && smc.length === 0) return undefined;
    return {
      id: selectionId,
      hc: handicap || undefined,
      fullImage: image || undefined,
      uo: uo.length > 0 ? uo : undefined,
      ...overall,
      smc: smc.length > 0 ? Object.fromEntries(smc) : undefined,
    };
  }

  private matched(name: string, bets: Bet[]): object | undefined {
    const [mb, ml] = SIDES.map((side) => this.ladderDelta(name, side, bets));
    return (mb ?? ml) && { mb, ml };
  }

  private ladderDelta(name: string, side: Side, bets: Bet[]): number[][] | undefined {
    const ladder = `${side} ${name}`;
    const matched = bets.filter((bet) => bet.side === side && bet.sizeMatched > 0);
    const byPrice = Map.groupBy(matched, (bet) => toDecimal(Math.round(bet.averagePriceMatched)));
    const prices = this.pricesOf(ladder);
    for (const price of byPrice.keys()) prices.add(price);
    const delta = [...prices]
      .map((price) => [price, toDecimal(sumBy(byPrice.get(price) ?? [], (bet) => bet.sizeMatched))])
      .filter(([price, size]) => this.tell(['matched', ladder, price], String(size)));
    return delta.length > 0 ? delta : undefined;
  }

  private pricesOf(ladder: string): Set<number> {
    const prices = this.ladderPrices.get(ladder) ?? new Set();
    this.ladderPrices.set(ladder, prices);
    return prices;
  }

  /** Notes a state, and says whether it is news. */
  private tell(path: unknown[], state: string): boolean {
    const key = JSON.stringify(path);
    const news = this.told.get(key) !== state;
    if (news) this.told.set(key, state);
    return news;
  }
}
