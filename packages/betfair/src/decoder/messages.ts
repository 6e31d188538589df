import type { MarketStatus, RunnerStatus } from '@greenbook/domain';

/** The stream's messages in the exchange's own names and units. The caches check each field that they read. */

export type PriceSize = [price: number, size: number];
export type LevelPriceSize = [level: number, price: number, size: number];

export interface RunnerDefinition {
  id: number;
  hc?: number;
  status: RunnerStatus;
  sortPriority?: number;
  adjustmentFactor?: number;
  removalDate?: string;
  bsp?: number | string;
  /** Only in the exchange's historical files. */
  name?: string;
}

export interface MarketDefinition {
  status: MarketStatus;
  inPlay?: boolean;
  betDelay?: number;
  betDelayModels?: string[];
  version?: number;
  suspendReason?: string;
  numberOfWinners?: number;
  complete?: boolean;
  runnersVoidable?: boolean;
  eachWayDivisor?: number;
  marketTime?: string;
  runners?: RunnerDefinition[];
  bettingType?: string;
  marketType?: string;
  eventId?: string;
  eventTypeId?: string;
  countryCode?: string;
  venue?: string;
  marketBaseRate?: number;
  discountAllowed?: boolean;
  persistenceEnabled?: boolean;
  turnInPlayEnabled?: boolean;
  bspMarket?: boolean;
  crossMatching?: boolean;
  priceLadderDefinition?: { type: string };
  lineMinUnit?: number;
  lineMaxUnit?: number;
  lineInterval?: number;
  /** Only in the exchange's historical files, as is `eventName`. */
  name?: string;
  eventName?: string;
}

export interface RunnerChange {
  id: number;
  hc?: number;
  atb?: PriceSize[];
  atl?: PriceSize[];
  trd?: PriceSize[];
  batb?: LevelPriceSize[];
  batl?: LevelPriceSize[];
  bdatb?: LevelPriceSize[];
  bdatl?: LevelPriceSize[];
  ltp?: number;
  /** The projected starting price, which can be "NaN" or "Infinity". */
  spn?: number | string;
  tv?: number;
}

export interface MarketChange {
  id: string;
  img?: boolean;
  tv?: number;
  marketDefinition?: MarketDefinition;
  rc?: RunnerChange[];
}

export interface ChangeMessage {
  op: string;
  id?: number;
  ct?: 'SUB_IMAGE' | 'RESUB_DELTA' | 'HEARTBEAT';
  segmentType?: 'SEG_START' | 'SEG' | 'SEG_END';
  initialClk?: string;
  clk?: string;
  pt?: number;
  heartbeatMs?: number;
  conflateMs?: number;
  status?: number;
  mc?: MarketChange[];
  oc?: unknown;
}

/** A change, or the status that answers a request. */
export interface StreamMessage extends ChangeMessage {
  statusCode?: string;
  errorCode?: string;
  errorMessage?: string;
  connectionId?: string;
}

/** The cache that threw this may be half changed: discard it and ask for a new image. */
export class MalformedMessage extends Error {
  constructor(field: string) {
    super(`The stream message has a malformed ${field}.`);
    this.name = 'MalformedMessage';
  }
}

/** Undefined for a blank line. */
export function parseLine(line: string): StreamMessage | undefined {
  try {
    const message = JSON.parse(line) as StreamMessage;
    if (typeof message.op === 'string') return message;
  } catch {
    if (line.trim() === '') return undefined;
  }
  throw new MalformedMessage('line');
}
