import { type Clock, Timer } from '@greenbook/engine/ports';

/** Kinds of read, most pressing first. A close is waiting for an `urgent` one. Order calls never wait for a read. */
const LANES = ['urgent', 'orders', 'lookUp', 'prices', 'catalogue', 'history'] as const;
export type Lane = (typeof LANES)[number];

const LANE_LIMITS: Record<Lane, number> = { urgent: 2, orders: 2, lookUp: 2, prices: 3, catalogue: 3, history: 1 };
/** A browser runs six requests to a host at once, and some are kept free for exits and bets. */
const READ_LIMIT = 4;
/** The exchange allows three reads of current and cleared orders together. The third is kept for an urgent one. */
const ORDER_LANES: readonly Lane[] = ['urgent', 'orders', 'history'];
const ORDER_READ_LIMIT = 3;
/** A read unanswered for this long is probably lost, and no longer holds up an urgent one. */
const HUNG_MS = 1000;

interface Flight {
  lane: Lane;
  startedAt: number;
}

function countOf(flights: Flight[], lanes: readonly Lane[]): number {
  return flights.filter(({ lane }) => lanes.includes(lane)).length;
}

/** Keeps the reads in flight within the exchange's limits. */
export class ReadBudget {
  private readonly clock: Clock;
  private readonly timer: Timer;
  private readonly inFlight: Flight[] = [];
  private readonly waiting: { lane: Lane; start: (flight: Flight) => void }[] = [];

  constructor(clock: Clock) {
    this.clock = clock;
    this.timer = new Timer(clock);
  }

  async run<T>(lane: Lane, read: () => Promise<T>): Promise<T> {
    const flight = await new Promise<Flight>((start) => {
      const place = this.waiting.findLastIndex((other) => LANES.indexOf(other.lane) <= LANES.indexOf(lane));
      this.waiting.splice(place + 1, 0, { lane, start });
      this.startWaiting();
    });
    try {
      return await read();
    } finally {
      this.inFlight.splice(this.inFlight.indexOf(flight), 1);
      this.startWaiting();
    }
  }

  private hasRoom(lane: Lane, recent: Flight[]): boolean {
    if (lane === 'urgent')
      return countOf(recent, [lane]) < LANE_LIMITS.urgent && countOf(recent, ORDER_LANES) < ORDER_READ_LIMIT;
    const { inFlight } = this;
    const inLane = countOf(inFlight, [lane]);
    // A stop needs prices, whatever else has hung.
    if (lane === 'prices' && inLane === 0) return true;
    if (inFlight.length >= READ_LIMIT || inLane >= LANE_LIMITS[lane]) return false;
    return !ORDER_LANES.includes(lane) || countOf(inFlight, ORDER_LANES) < ORDER_READ_LIMIT - 1;
  }

  private startWaiting(): void {
    const now = this.clock.now();
    const recent = this.inFlight.filter(({ startedAt }) => now - startedAt < HUNG_MS);
    const open = LANES.filter((lane) => this.hasRoom(lane, recent));
    const next = open.length > 0 ? this.waiting.find(({ lane }) => open.includes(lane)) : undefined;
    if (next) {
      const flight = { lane: next.lane, startedAt: now };
      this.waiting.splice(this.waiting.indexOf(next), 1);
      this.inFlight.push(flight);
      next.start(flight);
      this.startWaiting();
    } else if (this.waiting[0]?.lane === 'urgent' && recent[0]) {
      this.timer.set(recent[0].startedAt + HUNG_MS - now, () => this.startWaiting());
    } else {
      this.timer.clear();
    }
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
