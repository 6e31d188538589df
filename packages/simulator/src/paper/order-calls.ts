import { findRunner, hasFairRounding, type Money, type Persistence, type Price, priceIsLine } from '@greenbook/domain';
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
import type { ExchangeState } from './exchange-state.ts';
import type { PaperMarket } from './paper-market.ts';
import { marketFault, type OrderContext, persistenceFault, placeFaults, priceFault } from './validation.ts';

const rejected = (code: string): Rejected => ({ status: 'rejected', code });
const STOPPED: Unknown = { status: 'unknown', code: 'NETWORK' };

type Faults = (context: OrderContext, instructions: PlaceInstruction[]) => (string | undefined)[] | undefined;

const moveFaults: Faults = (context, instructions) =>
  instructions.map((each) => marketFault(context) ?? priceFault(context, each));

/** The calls that change orders, each with its journey to the exchange. */
export class OrderCalls {
  private readonly parts: PaperParts;
  private readonly state: ExchangeState;
  private readonly latency: Latency;
  private readonly waits = new Set<Unsubscribe>();
  private stopped = false;

  constructor(parts: PaperParts, state: ExchangeState) {
    this.parts = parts;
    this.state = state;
    this.latency = parts.latency ?? TYPICAL_LATENCY;
  }

  place(request: PlaceRequest): Promise<PlaceOutcome[]> {
    const { marketId, instructions } = request;
    return this.state.watchList.during(marketId, async () => {
      const [market, arrived] = await Promise.all([
        this.state.markets.get(marketId)?.market ?? this.parts.market(marketId).catch(() => null),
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
    return this.amend(marketId, betIds, (paperMarket, bet) => this.cancelBet(paperMarket, bet));
  }

  async cancelAll(scope: { marketId: string } | 'account'): Promise<Outcome> {
    if (!(await this.wait(this.latency.cancelMs))) return STOPPED;
    const markets = [...this.state.markets.values()].filter(
      ({ market }) => scope === 'account' || scope.marketId === market.marketId,
    );
    for (const paperMarket of markets)
      for (const bet of paperMarket.bets.values()) paperMarket.end(bet, 'sizeCancelled');
    await Promise.all(markets.map((paperMarket) => this.state.commit(paperMarket)));
    return { status: 'accepted' };
  }

  async reduce(marketId: string, betId: string, sizeReduction: Money): Promise<CancelOutcome> {
    if (!(await this.wait(this.latency.cancelMs))) return STOPPED;
    const [outcome] = await this.amend(marketId, [betId], (paperMarket, bet) => {
      if (!Number.isSafeInteger(sizeReduction) || sizeReduction <= 0) return rejected('INVALID_BET_SIZE');
      const left = Math.max(0, bet.order.sizeRemaining - sizeReduction);
      if (left > 0 && !roundsFairly(paperMarket, left, bet.order.price)) return rejected('INVALID_PROFIT_RATIO');
      return this.cancelBet(paperMarket, bet, bet.order.sizeRemaining - left);
    });
    return outcome as CancelOutcome;
  }

  async setPersistence(marketId: string, betIds: string[], persistence: Persistence): Promise<Outcome[]> {
    if (!(await this.wait(this.latency.cancelMs))) return betIds.map(() => STOPPED);
    return this.amend(marketId, betIds, (paperMarket, bet): Outcome => {
      if (bet.order.persistence === persistence) return rejected('NO_ACTION_REQUIRED');
      const context = this.context(paperMarket);
      const fault = context ? persistenceFault(context, persistence) : 'MARKET_NOT_OPEN_FOR_BETTING';
      if (fault) return rejected(fault);
      paperMarket.setPersistence(bet, persistence);
      return { status: 'accepted' };
    });
  }

  replace(
    marketId: string,
    marketVersion: number,
    moves: { betId: string; newPrice: Price }[],
  ): Promise<ReplaceOutcome[]> {
    return this.state.watchList.during(marketId, async () => {
      if (!(await this.wait(this.latency.replaceMs))) return moves.map(() => STOPPED);
      const paperMarket = this.state.markets.get(marketId);
      const cancels = moves.map(({ betId, newPrice }) =>
        this.onResting(paperMarket, betId, (at, bet) => this.lift(at, bet, newPrice)),
      );
      if (!paperMarket) return cancels as Rejected[];
      const instructions = cancels.filter((each): each is PlaceInstruction => !('status' in each));
      const context = this.context(paperMarket);
      const [placed] = await Promise.all([
        context && this.submit(context, { marketId, marketVersion, instructions }, moveFaults),
        this.state.commit(paperMarket),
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
  private async submit(context: OrderContext, request: PlaceRequest, faultsOf: Faults): Promise<PlaceOutcome[]> {
    const { marketId, marketVersion, instructions } = request;
    const faults = faultsOf(context, instructions) ?? [];
    const sound = instructions.filter((_, index) => faults[index] === undefined);
    const answer = (outcome: (instruction: PlaceInstruction) => PlaceOutcome) =>
      instructions.map((each, index) => (faults[index] === undefined ? outcome(each) : rejected(faults[index])));
    if (sound.length === 0) return answer(() => STOPPED);

    this.state.follow(marketId);
    const paperMarket = this.state.openMarket(context.market, context.book);
    if (!this.state.affords(paperMarket, sound)) {
      if (paperMarket.bets.size === 0 && !paperMarket.isLive()) this.state.drop(paperMarket);
      return answer(() => rejected('INSUFFICIENT_FUNDS'));
    }
    if (context.book.betDelaySeconds > 0) {
      paperMarket.hold(sound, true);
      const waited = await this.wait(context.book.betDelaySeconds * 1000);
      paperMarket.hold(sound, false);
      if (!waited) return answer(() => STOPPED);
      if (this.state.markets.get(marketId) !== paperMarket)
        return answer(() => rejected('MARKET_NOT_OPEN_FOR_BETTING'));
    }
    const outcomes = answer((each) => this.enter(paperMarket, each, marketVersion));
    await this.state.commit(paperMarket);
    return outcomes;
  }

  private enter(paperMarket: PaperMarket, instruction: PlaceInstruction, marketVersion: number): PlaceOutcome {
    const { marketId } = paperMarket.market;
    const now = this.parts.clock.now();
    const book = this.parts.source.book(marketId);
    const inTime = book?.status === 'OPEN' && marketVersion >= paperMarket.lastSeen.materialVersion;
    const found = inTime ? findRunner(book, instruction) : undefined;
    const runner = found?.status === 'ACTIVE' ? found : undefined;
    const bet = newBet(instruction, this.state.statement.nextBetId(now), marketId, now);
    paperMarket.enter(bet, runner, instruction.fillOrKill);
    if (!runner) return { ...rejected('BET_TAKEN_OR_LAPSED'), betId: bet.order.betId };
    return { status: 'accepted', order: { ...bet.order } };
  }

  /** Cancels a bet's remainder, and gives the instruction that places it again at the new price. */
  private lift(paperMarket: PaperMarket, bet: Bet, price: Price): PlaceInstruction | Rejected {
    const { selectionId, handicap, side, persistence, orderRef = '', sizeRemaining: size } = bet.order;
    if (!roundsFairly(paperMarket, size, price)) return rejected('INVALID_PROFIT_RATIO');
    paperMarket.end(bet, 'sizeCancelled');
    return { selectionId, handicap, side, price, size, orderRef, persistence };
  }

  private cancelBet(paperMarket: PaperMarket, bet: Bet, size = bet.order.sizeRemaining): CancelOutcome {
    paperMarket.end(bet, 'sizeCancelled', size);
    return { status: 'accepted', sizeCancelled: size };
  }

  private async amend<T>(
    marketId: string,
    betIds: string[],
    change: (paperMarket: PaperMarket, bet: Bet) => T,
  ): Promise<(T | Rejected)[]> {
    const paperMarket = this.state.markets.get(marketId);
    const outcomes = betIds.map((betId) => this.onResting(paperMarket, betId, change));
    if (paperMarket) await this.state.commit(paperMarket);
    return outcomes;
  }

  private onResting<T>(
    paperMarket: PaperMarket | undefined,
    betId: string,
    change: (paperMarket: PaperMarket, bet: Bet) => T,
  ): T | Rejected {
    const bet = paperMarket?.bets.get(betId);
    return paperMarket && bet && bet.order.sizeRemaining > 0
      ? change(paperMarket, bet)
      : rejected('BET_TAKEN_OR_LAPSED');
  }

  private context({ market }: PaperMarket): OrderContext | undefined {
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

function roundsFairly({ market }: PaperMarket, size: Money, price: Price): boolean {
  return priceIsLine(market.kind) || hasFairRounding(size, price);
}
