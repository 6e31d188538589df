import type { RunnerId, Side } from '@greenbook/domain';
import type {
  Alert,
  BetPurpose,
  CloseIntent,
  Command,
  ExitTicks,
  PlaceInstruction,
  Result,
  RuleRequest,
} from '@greenbook/engine';
import type { Strategy } from '@greenbook/strategy';
import type { Moment } from './audit/market-history.ts';

export interface Tap extends RunnerId {
  id: string;
  at: number;
  marketId: string;
  side: Side;
  exits: ExitTicks | undefined;
}

/** A bet as the engine handed it to the client. */
export interface Placing extends PlaceInstruction {
  at: number;
  marketId: string;
  purpose: BetPurpose;
  parentId: string | undefined;
  /** The strategy's rule that caused it. */
  rule: string | undefined;
  /** It left for a close of the trader's, or for a closing bet that the trader moved. */
  isTradersClose: boolean;
}

export interface SentCommand {
  command: Command;
  /** For a close, its market at touch-down. */
  touched: Moment | undefined;
  deliveries: number;
  /** The trader's side sent it again on purpose. */
  repeated?: boolean;
  /** The first, and then each repeat's. */
  results: Result[];
  /** The launch of the app that first took it. */
  launch: number;
}

/** Each promise, under the name that the tally of failures gives it. */
export type PromiseName =
  | 'one-bet-a-tap'
  | 'stored-first'
  | 'commands'
  | 'exits-within-entry'
  | 'shown-terms'
  | 'no-reversal'
  | 'clear-way'
  | 'fair-price'
  | 'true-trigger'
  | 'limits-hold'
  | 'closes-pass'
  | 'strategy-entries'
  | 'strategy-limits'
  | 'guarded'
  | 'rules-persist'
  | 'protected'
  | 'ledger'
  | 'pays-as-shown'
  | 'alerts'
  | 'link'
  | 'no-crash';

export interface Fault {
  promise: PromiseName;
  message: string;
}

export function isExit({ purpose }: { purpose?: BetPurpose } = {}): boolean {
  return purpose === 'cashOut' || purpose === 'hedge' || purpose === 'offset' || purpose === 'stop';
}

/** What a run has seen from outside the engine: what the trader asked for, what left the phone, and each broken promise. */
export class Witness {
  readonly faults: Fault[] = [];
  readonly commands: SentCommand[] = [];
  /** By order reference. */
  readonly taps = new Map<string, Tap>();
  readonly placings = new Map<string, Placing>();
  readonly sentRefs = new Set<string>();
  /** Those that passed a failing disk, each with the launch that sent it. */
  readonly unstored = new Map<string, number>();
  readonly alerts = new Map<string, Alert>();
  /** The trader's closes that have no result yet. */
  readonly closes = new Set<CloseIntent>();
  /** The trader's moves that have no result yet. */
  readonly moves = new Set<{ marketId: string; price: number }>();
  /** Rules that were stored, each with when it was last seen to stand. */
  readonly rules = new Map<string, RuleRequest & { seenAt: number }>();
  /** Runners that were given a stop on their whole position. */
  readonly wholeStops: (RunnerId & { marketId: string; at: number; refused?: boolean })[] = [];
  /** Stops and rules that the trader removed or replaced. */
  readonly removed = new Set<string>();
  /** Stops whose trigger the trader set. */
  readonly movedStops = new Set<string>();
  /** Markets in which the trader, here or elsewhere, may have cancelled or moved an exit. */
  readonly meddled = new Set<string>();
  /** Exits that stood as failed when another was sent in their market. */
  readonly replaced = new Set<string>();
  /** In a run that has one. */
  strategy: Strategy | undefined;
  storageFailed = false;
  /** The engine's view, for the trace of a fault. */
  describe = (): string => '';
  private readonly note: (line: () => string) => void;

  constructor(note: (line: () => string) => void) {
    this.note = note;
  }

  expect(promise: PromiseName, holds: boolean, fault: () => string): void {
    if (holds) return;
    const message = fault();
    if (!this.faults.some((known) => known.message === message)) this.faults.push({ promise, message });
    this.note(this.describe);
    this.note(() => `FAULT ${promise}: ${message}`);
  }

  placingOf({ orderRef }: { orderRef: string | undefined }): Placing | undefined {
    return this.placings.get(orderRef ?? '');
  }

  /** What was never stored is a stranger's bet after a restart. */
  isForgotten({ orderRef }: { orderRef: string | undefined }, launch: number): boolean {
    return (this.unstored.get(orderRef ?? '') ?? Infinity) < launch;
  }

  sawAlert(alert: Alert): void {
    const { id, kind, message } = alert;
    this.note(() => `alert ${kind}: ${message}`);
    this.expect('alerts', !this.alerts.has(id), () => `An alert was raised twice: ${message}`);
    this.expect('alerts', !/NaN|Infinity|undefined/.test(message), () => `An alert is not a sentence: ${message}`);
    this.expect('no-crash', kind !== 'marketFault', () => `A market's step threw: ${message}`);
    this.expect('stored-first', !/damaged/.test(message), () => `The engine could not read what it stored: ${message}`);
    this.alerts.set(id, alert);
  }
}
