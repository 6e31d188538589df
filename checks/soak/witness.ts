import { type Order, type RunnerId, runnerKey, type Side, sameRunner } from '@greenbook/domain';
import type {
  Alert,
  BetPurpose,
  Clock,
  EngineState,
  Exits,
  PlaceInstruction,
  PlaceRequest,
  Policy,
  RuleRequest,
} from '@greenbook/engine';
import type { StandIn } from '@greenbook/standin';
import { sumBy } from 'remeda';
import type { MovingMarket } from './moving-market.ts';

/** A stop reads the orders just before it closes, and a read can take this long to come back. */
const READ_TAKES_MS = 17_000;

/** More than an entry's fills and a stop's every retry come to. */
const MOST_EXITS = 45;

export interface Tap extends RunnerId {
  id: string;
  marketId: string;
  side: Side;
  exits: Exits | undefined;
}

export interface Placing extends PlaceInstruction {
  marketId: string;
  purpose: BetPurpose;
  parentId: string | undefined;
  /** For an exit: the least of its entry's stake that each unit of it can be said to close. */
  leastCover: number;
}

interface OrderCall {
  method: string;
  params: { instructions?: { customerOrderRef?: string }[] };
}

/** Stakes times odds, backs less lays, worked out here so that a fault in the product's maths cannot hide itself. */
export function swingOf(orders: readonly Order[], runner: RunnerId, isLine: boolean): number {
  return sumBy(
    orders.filter((order) => sameRunner(order, runner)),
    (order) => order.sizeMatched * (isLine ? 2 : order.averagePriceMatched / 100) * (order.side === 'BACK' ? 1 : -1),
  );
}

export function netStakeOf(orders: readonly Order[], runner: RunnerId): number {
  return sumBy(
    orders.filter((order) => sameRunner(order, runner)),
    (order) => order.sizeMatched * (order.side === 'BACK' ? 1 : -1),
  );
}

function isExit({ purpose }: { purpose?: BetPurpose } = {}): boolean {
  return purpose === 'cashOut' || purpose === 'offset' || purpose === 'stop';
}

/** Watches a run from outside the engine, and checks each bet against the exchange's truth as it leaves. */
export class Witness {
  readonly faults: string[] = [];
  readonly taps = new Map<string, Tap>();
  readonly placings = new Map<string, Placing>();
  readonly alerts = new Map<string, Alert>();
  readonly rules = new Map<string, RuleRequest>();
  /** Stops and rules that the trader removed or replaced. */
  readonly removed = new Set<string>();
  /** Markets in which the trader, here or elsewhere, may have cancelled or moved an exit. */
  readonly meddled = new Set<string>();
  /** Exits that stood as failed when another was sent in their market. */
  readonly replaced = new Set<string>();
  storageFailed = false;
  private readonly clock: Clock;
  private readonly exchange: StandIn;
  private readonly markets: MovingMarket[];
  private readonly policy: Policy;
  private readonly note: (line: () => string) => void;
  private readonly sentRefs = new Set<string>();
  /** Each bet's highest average price, which is the one before any non-runner. */
  private readonly highestAverage = new Map<string, number>();
  /** Each runner's net position over time. */
  private readonly nets = new Map<string, { at: number; swing: number; stake: number }[]>();

  constructor(
    clock: Clock,
    exchange: StandIn,
    markets: MovingMarket[],
    policy: Policy,
    note: (line: () => string) => void,
  ) {
    this.clock = clock;
    this.exchange = exchange;
    this.markets = markets;
    this.policy = policy;
    this.note = note;
    exchange.paper.venue.subscribe((event) => {
      if (event.type === 'orders') for (const order of event.orders) this.sawOrder(order);
    });
  }

  expect(holds: boolean, fault: () => string): void {
    if (holds) return;
    this.faults.push(fault());
    this.note(() => `FAULT ${fault()}`);
  }

  isLine(marketId: string): boolean {
    return this.markets.find((market) => market.marketId === marketId)?.script.market.kind === 'LINE';
  }

  betsIn(marketId: string): Order[] {
    return this.exchange.bets().filter((bet) => bet.marketId === marketId);
  }

  sawAlert(alert: Alert): void {
    this.note(() => `alert ${alert.kind}: ${alert.message}`);
    this.expect(!this.alerts.has(alert.id), () => `An alert was raised twice: ${alert.message}`);
    this.expect(!/NaN|Infinity|undefined/.test(alert.message), () => `An alert is not a sentence: ${alert.message}`);
    this.alerts.set(alert.id, alert);
  }

  /** An order call as it leaves the phone. */
  sawRequest(body: string, journal: Map<string, string>): void {
    const { method, params } = JSON.parse(body) as OrderCall;
    this.expect(params.instructions?.length !== 0, () => `${method} was sent with no instructions.`);
    for (const ref of params.instructions?.flatMap(({ customerOrderRef }) => customerOrderRef ?? []) ?? []) {
      this.expect(!this.sentRefs.has(ref), () => `Bet ${ref} was sent twice.`);
      this.expect(
        [...journal.values()].some((record) => record.includes(`"orderRef":"${ref}"`)),
        () => `Bet ${ref} was sent before it was stored.`,
      );
      this.sentRefs.add(ref);
    }
  }

  /** A placing as the engine hands it to the client. */
  sawPlacing({ marketId, instructions }: PlaceRequest, state: EngineState): void {
    // Settlement ends the exchange's list, but an exit on its way cannot know that. The market will refuse it.
    const isOpen = this.markets.some((market) => market.marketId === marketId && !market.isClosed);
    const bets = this.betsIn(marketId);
    const placings = instructions.map((instruction): Placing => {
      const { purpose = 'external', parentId } =
        state.trading[marketId]?.bets.find(({ id }) => id === instruction.orderRef) ?? {};
      const placing = { ...instruction, marketId, purpose, parentId, leastCover: 1 };
      return parentId === undefined ? placing : { ...placing, leastCover: this.leastCover(placing, bets) };
    });
    for (const placing of placings) {
      const { orderRef, purpose, parentId } = placing;
      if (purpose === 'cashOut') this.checkCashOut(placing, bets);
      else if (parentId === undefined)
        this.expect(this.taps.has(orderRef), () => `Bet ${orderRef} was sent without a tap.`);
      else if (isOpen) this.checkWithinEntry(placing, bets);
      if (purpose === 'stop') this.checkWithinNet(placing);
    }
    for (const placing of placings) this.placings.set(placing.orderRef, placing);
    if (!placings.some(isExit)) return;
    for (const bet of state.trading[marketId]?.bets ?? [])
      if (bet.state === 'FAILED' && isExit(bet)) this.replaced.add(bet.id);
  }

  private sawOrder(order: Order): void {
    const { marketId, betId, side, size, price, sizeMatched, sizeRemaining, sizeVoided, averagePriceMatched } = order;
    this.note(
      () =>
        `exchange: bet ${betId} ${marketId} ${order.selectionId} ${side} ${size}@${price} matched ${sizeMatched}@${averagePriceMatched} left ${sizeRemaining} void ${sizeVoided}`,
    );
    this.highestAverage.set(betId, Math.max(averagePriceMatched, this.highestAverage.get(betId) ?? 0));
    const key = `${marketId} ${runnerKey(order)}`;
    const orders = this.exchange.paper.orders().filter((each) => each.marketId === marketId);
    const net = {
      at: this.clock.now(),
      swing: swingOf(orders, order, this.isLine(marketId)),
      stake: netStakeOf(orders, order),
    };
    this.nets.set(key, [...(this.nets.get(key) ?? []), net]);
  }

  /** A levelling stake is sized at a price that we cannot see, so this takes the one most favourable to the engine. */
  private leastCover({ marketId, purpose, parentId, side, price }: Placing, bets: Order[]): number {
    if (this.isLine(marketId)) return 1;
    const entries = bets.filter(({ orderRef }) => orderRef === parentId);
    const entryPrice = Math.max(...entries.map(({ betId }) => this.highestAverage.get(betId) ?? 0));
    const slippage = purpose === 'stop' && side === 'LAY' ? 0.8 : 1;
    return Math.min(1, (price * slippage) / entryPrice);
  }

  private checkWithinEntry(exit: Placing, bets: Order[]): void {
    const { orderRef, purpose, parentId = '', size } = exit;
    const exits = this.taps.get(parentId)?.exits;
    const earlier = [...this.placings.values()].filter((placing) => placing.parentId === parentId).length;
    this.expect(earlier !== MOST_EXITS, () => `Entry ${parentId} has had ${earlier} exits: the engine is churning.`);
    this.expect(
      Boolean(purpose === 'stop' ? exits?.stopTicks : exits?.offsetTicks),
      () => `Nobody asked for ${purpose} ${orderRef}.`,
    );
    // A void may not have reached the engine yet.
    const entered = sumBy(bets, (bet) => (bet.orderRef === parentId ? bet.sizeMatched + bet.sizeVoided : 0));
    // Equal offsets add up by stake. A stop also levels the profit that they left on the runner.
    const byStake = purpose === 'offset' && this.policy.offsetStake === 'equal';
    const coverOf = (each: Placing) => (byStake && each.purpose === 'offset' ? 1 : each.leastCover);
    const closed = sumBy(bets, (bet) => {
      const placing = this.placings.get(bet.orderRef ?? '');
      return placing?.parentId === parentId ? (bet.sizeMatched + bet.sizeRemaining) * coverOf(placing) : 0;
    });
    const closing = closed + size * coverOf(exit);
    this.expect(
      closing <= entered * 1.01 + 3,
      () =>
        `With ${purpose} ${orderRef}, exits close ${Math.round(closing)} of entry ${parentId}, which matched ${entered}.`,
    );
  }

  private checkWithinNet(stop: Placing): void {
    const history = this.nets.get(`${stop.marketId} ${runnerKey(stop)}`) ?? [];
    const lately = history.slice(
      Math.max(
        0,
        history.findLastIndex(({ at }) => at < this.clock.now() - READ_TAKES_MS),
      ),
    );
    const sign = stop.side === 'LAY' ? 1 : -1;
    const odds = this.isLine(stop.marketId) ? 2 : (stop.price / 100) * (stop.side === 'LAY' ? 0.8 : 1);
    const fits = lately.some(
      ({ swing, stake }) => sign * swing > 0 && stop.size <= Math.max((sign * swing) / odds + 3, sign * stake, 100),
    );
    this.expect(fits, () => `Stop ${stop.orderRef} for ${stop.size} is larger than the net position.`);
  }

  private checkCashOut(leg: Placing, bets: Order[]): void {
    const rival = bets.find(
      (bet) => bet.sizeRemaining > 0 && sameRunner(bet, leg) && isExit(this.placings.get(bet.orderRef ?? '')),
    );
    this.expect(!rival, () => `Cash-out ${leg.orderRef} was sent while exit ${rival?.orderRef} was unmatched.`);
  }
}
