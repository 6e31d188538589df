import type { Clock } from '@greenbook/engine/ports';

/** Kinds of read, most urgent first. Order calls belong to none: they never wait for a read. */
const LANES = ['orders', 'lookUp', 'prices', 'catalogue', 'history'] as const;
export type Lane = (typeof LANES)[number];

const LANE_LIMITS: Record<Lane, number> = { orders: 2, lookUp: 2, prices: 3, catalogue: 3, history: 1 };
/** Android runs five requests to a host at once, and one is kept free for a bet. */
const READ_LIMIT = 4;
/** The exchange counts reads of current and cleared orders together. */
const ORDER_READ_LIMIT = 2;

/** Keeps the reads in flight within the exchange's limits. */
export class ReadBudget {
  private readonly inFlight: Record<Lane, number> = { orders: 0, lookUp: 0, prices: 0, catalogue: 0, history: 0 };
  private readonly waiting: { lane: Lane; start: () => void }[] = [];

  async run<T>(lane: Lane, read: () => Promise<T>): Promise<T> {
    await new Promise<void>((start) => {
      const place = this.waiting.findLastIndex((other) => LANES.indexOf(other.lane) <= LANES.indexOf(lane));
      this.waiting.splice(place + 1, 0, { lane, start });
      this.startWaiting();
    });
    try {
      return await read();
    } finally {
      this.inFlight[lane]--;
      this.startWaiting();
    }
  }

  private hasRoom(lane: Lane): boolean {
    const { inFlight } = this;
    if (LANES.reduce((sum, each) => sum + inFlight[each], 0) >= READ_LIMIT) return false;
    const readsOrders = lane === 'orders' || lane === 'history';
    return (
      inFlight[lane] < LANE_LIMITS[lane] && !(readsOrders && inFlight.orders + inFlight.history >= ORDER_READ_LIMIT)
    );
  }

  private startWaiting(): void {
    const next = this.waiting.find(({ lane }) => this.hasRoom(lane));
    if (next === undefined) return;
    this.waiting.splice(this.waiting.indexOf(next), 1);
    this.inFlight[next.lane]++;
    next.start();
  }
}

const INSTRUCTIONS_A_SECOND = 1000;
/** A little over a second, since calls do not all take as long to arrive. */
const WINDOW_MS = 1200;

/** Keeps order instructions within the exchange's rate. Only a bulk action ever reaches it. */
export class InstructionBudget {
  private readonly clock: Clock;
  private sent: { at: number; count: number }[] = [];

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** Books the instructions, and gives the wait before they may leave. */
  reserve(count: number): number {
    const now = this.clock.now();
    this.sent = this.sent.filter(({ at }) => at > now - WINDOW_MS);
    let total = count;
    const blocking = this.sent.findLast((call) => (total += call.count) > INSTRUCTIONS_A_SECOND);
    const at = blocking ? blocking.at + WINDOW_MS : now;
    this.sent.push({ at, count });
    return at - now;
  }
}
