import { findRunner, hasFairRounding, type Money, type Persistence, type Price } from '@greenbook/domain';
import type {
  CancelOutcome,
  Outcome,
  PlaceInstruction,
  PlaceOutcome,
  PlaceRequest,
  Rejected,
  ReplaceOutcome,
  Unknown,
  Unsubscribe,
} from '@greenbook/engine/ports';
import { type Latency, type PaperParts, TYPICAL_LATENCY } from './api.ts';
import { type Bet, newBet } from './bet.ts';
import type { Floor } from './floor.ts';
import type { MarketDesk } from './market-desk.ts';
import { type Counter, marketFault, persistenceFault, placeFaults, priceFault } from './validation.ts';

const rejected = (code: string): Rejected => ({ status: 'rejected', code });
const STOPPED: Unknown = { status: 'unknown', code: 'NETWORK' };

type Faults = (counter: Counter, instructions: PlaceInstruction[]) => (string | undefined)[] | undefined;

const moveFaults: Faults = (counter, instructions) =>
  instructions.map((each) => marketFault(counter) ?? priceFault(counter, each));

/** The calls that change orders, each with its journey to the exchange. */
export class OrderCalls {
  private readonly parts: PaperParts;
  private readonly floor: Floor;
  private readonly latency: Latency;
  private readonly waits = new Set<Unsubscribe>();
  private stopped = false;

  constructor(parts: PaperParts, floor: Floor) {
    this.parts = parts;
    this.floor = floor;
    this.latency = parts.latency ?? TYPICAL_LATENCY;
  }

  place(request: PlaceRequest): Promise<PlaceOutcome[]> {
    const { marketId, instructions } = request;
    return this.floor.watchList.during(marketId, async () => {
      const [market, arrived] = await Promise.all([
        this.floor.desks.get(marketId)?.market ?? this.parts.market(marketId).catch(() => null),
        this.wait(this.latency.placeMs),
      ]);
      if (!arrived) return instructions.map(() => STOPPED);
      const book = this.parts.source.book(marketId);
      if (market && book)
        return this.submit({ market, book, rules: this.parts.account.stakeRules }, request, placeFaults);
      const closed = book?.status === 'CLOSED' || market;
      const code = closed
        ? 'MARKET_NOT_OPEN_FOR_BETTING'
        : market === null
          ? 'SERVICE_UNAVAILABLE'
          : 'INVALID_MARKET_ID';
      return instructions.map(() => rejected(code));
    });
  }

  async cancel(marketId: string, betIds: string[]): Promise<CancelOutcome[]> {
    if (betIds.length === 0) return [];
    if (!(await this.wait(this.latency.cancelMs))) return betIds.map(() => STOPPED);
    return this.amend(marketId, betIds, (desk, bet) => this.cancelBet(desk, bet));
  }

  async cancelAll(scope: { marketId: string } | 'account'): Promise<Outcome> {
    if (!(await this.wait(this.latency.cancelMs))) return STOPPED;
    const desks = [...this.floor.desks.values()].filter(
      ({ market }) => scope === 'account' || scope.marketId === market.marketId,
    );
    for (const desk of desks) for (const bet of desk.bets.values()) desk.end(bet, 'sizeCancelled');
    await Promise.all(desks.map((desk) => this.floor.commit(desk)));
    return { status: 'accepted' };
  }

  async reduce(betId: string, sizeReduction: Money): Promise<CancelOutcome> {
    const marketId = this.floor.findBet(betId)?.desk.market.marketId;
    if (marketId === undefined) return rejected('INVALID_BET_ID');
    const [outcome] = await this.amend(marketId, [betId], (desk, bet) => {
      if (!Number.isSafeInteger(sizeReduction) || sizeReduction <= 0) return rejected('INVALID_BET_SIZE');
      const left = Math.max(0, bet.order.sizeRemaining - sizeReduction);
      if (left > 0 && !roundsFairly(desk, left, bet.order.price)) return rejected('INVALID_PROFIT_RATIO');
      return this.cancelBet(desk, bet, bet.order.sizeRemaining - left);
    });
    return outcome as CancelOutcome;
  }

  async setPersistence(marketId: string, betIds: string[], persistence: Persistence): Promise<Outcome[]> {
    if (!(await this.wait(this.latency.cancelMs))) return betIds.map(() => STOPPED);
    return this.amend(marketId, betIds, (desk, bet): Outcome => {
      if (bet.order.persistence === persistence) return rejected('NO_ACTION_REQUIRED');
      const counter = this.counter(desk);
      const fault = counter ? persistenceFault(counter, persistence) : 'MARKET_NOT_OPEN_FOR_BETTING';
      if (fault) return rejected(fault);
      desk.setPersistence(bet, persistence);
      return { status: 'accepted' };
    });
  }

  replace(
    marketId: string,
    marketVersion: number,
    moves: { betId: string; newPrice: Price }[],
  ): Promise<ReplaceOutcome[]> {
    return this.floor.watchList.during(marketId, async () => {
      if (!(await this.wait(this.latency.replaceMs))) return moves.map(() => STOPPED);
      const desk = this.floor.desks.get(marketId);
      const cancels = moves.map(({ betId, newPrice }) =>
        this.onResting(desk, betId, (at, bet) => this.lift(at, bet, newPrice)),
      );
      if (!desk) return cancels as Rejected[];
      const instructions = cancels.filter((each): each is PlaceInstruction => !('status' in each));
      const counter = this.counter(desk);
      const [placed] = await Promise.all([
        counter && this.submit(counter, { marketId, marketVersion, instructions }, moveFaults),
        this.floor.commit(desk),
      ]);
      return cancels.map((each): ReplaceOutcome => {
        if ('status' in each) return each;
        const outcome = placed?.[instructions.indexOf(each)] ?? rejected('MARKET_NOT_OPEN_FOR_BETTING');
        if (outcome.status === 'rejected')
          return { status: 'cancelledNotPlaced', sizeCancelled: each.size, code: outcome.code };
        return outcome.status === 'accepted' ? { ...outcome, sizeCancelled: each.size } : outcome;
      });
    });
  }

  /** Every call under way then answers "unknown". */
  interrupt(): void {
    for (const abort of [...this.waits]) abort();
  }

  stop(): void {
    this.stopped = true;
    this.interrupt();
  }

  /** Checks the instructions, sets their money aside, and enters them after the bet delay. */
  private async submit(counter: Counter, request: PlaceRequest, faultsOf: Faults): Promise<PlaceOutcome[]> {
    const { marketId, marketVersion, instructions } = request;
    const faults = faultsOf(counter, instructions) ?? [];
    const sound = instructions.filter((_, index) => faults[index] === undefined);
    const answer = (outcome: (instruction: PlaceInstruction) => PlaceOutcome) =>
      instructions.map((each, index) => (faults[index] === undefined ? outcome(each) : rejected(faults[index])));
    if (sound.length === 0) return answer(() => STOPPED);

    this.floor.follow(marketId);
    const desk = this.floor.openDesk(counter.market, counter.book);
    if (!this.floor.affords(desk, sound)) {
      if (desk.bets.size === 0 && !desk.isLive()) this.floor.drop(desk);
      return answer(() => rejected('INSUFFICIENT_FUNDS'));
    }
    if (counter.book.betDelaySeconds > 0) {
      desk.hold(sound, true);
      const waited = await this.wait(counter.book.betDelaySeconds * 1000);
      desk.hold(sound, false);
      if (!waited) return answer(() => STOPPED);
      if (this.floor.desks.get(marketId) !== desk) return answer(() => rejected('MARKET_NOT_OPEN_FOR_BETTING'));
    }
    const outcomes = answer((each) => this.enter(desk, each, marketVersion));
    await this.floor.commit(desk);
    return outcomes;
  }

  private enter(desk: MarketDesk, instruction: PlaceInstruction, marketVersion: number): PlaceOutcome {
    const { marketId } = desk.market;
    const now = this.parts.clock.now();
    const book = this.parts.source.book(marketId);
    const inTime = book?.status === 'OPEN' && marketVersion >= desk.sighting.materialVersion;
    const found = inTime ? findRunner(book, instruction) : undefined;
    const runner = found?.status === 'ACTIVE' ? found : undefined;
    const bet = newBet(instruction, this.floor.ledger.nextBetId(now), marketId, now);
    desk.enter(bet, runner, instruction.fillOrKill);
    if (!runner) return { ...rejected('BET_TAKEN_OR_LAPSED'), betId: bet.order.betId };
    return { status: 'accepted', order: { ...bet.order } };
  }

  /** Cancels a bet's remainder, and gives the instruction that places it again at the new price. */
  private lift(desk: MarketDesk, bet: Bet, price: Price): PlaceInstruction | Rejected {
    const { selectionId, handicap, side, persistence, orderRef = '', sizeRemaining: size } = bet.order;
    if (!roundsFairly(desk, size, price)) return rejected('INVALID_PROFIT_RATIO');
    desk.end(bet, 'sizeCancelled');
    return { selectionId, handicap, side, price, size, orderRef, persistence };
  }

  private cancelBet(desk: MarketDesk, bet: Bet, size = bet.order.sizeRemaining): CancelOutcome {
    desk.end(bet, 'sizeCancelled', size);
    return { status: 'accepted', sizeCancelled: size };
  }

  private async amend<T>(
    marketId: string,
    betIds: string[],
    change: (desk: MarketDesk, bet: Bet) => T,
  ): Promise<(T | Rejected)[]> {
    const desk = this.floor.desks.get(marketId);
    const outcomes = betIds.map((betId) => this.onResting(desk, betId, change));
    if (desk) await this.floor.commit(desk);
    return outcomes;
  }

  private onResting<T>(
    desk: MarketDesk | undefined,
    betId: string,
    change: (desk: MarketDesk, bet: Bet) => T,
  ): T | Rejected {
    const bet = desk?.bets.get(betId);
    return desk && bet && bet.order.sizeRemaining > 0 ? change(desk, bet) : rejected('BET_TAKEN_OR_LAPSED');
  }

  private counter({ market }: MarketDesk): Counter | undefined {
    const book = this.parts.source.book(market.marketId);
    return book && { market, book, rules: this.parts.account.stakeRules };
  }

  /** False if the wait was interrupted. */
  private wait(ms: number): Promise<boolean> {
    if (ms === 0 || this.stopped) return Promise.resolve(!this.stopped);
    return new Promise((resolve) => {
      const finish = (completed: boolean) => {
        cancel();
        this.waits.delete(abort);
        resolve(completed);
      };
      const abort = () => finish(false);
      const cancel = this.parts.clock.after(ms, () => finish(true));
      this.waits.add(abort);
    });
  }
}

function roundsFairly({ market }: MarketDesk, size: Money, price: Price): boolean {
  return market.kind === 'LINE' || hasFairRounding(size, price);
}
