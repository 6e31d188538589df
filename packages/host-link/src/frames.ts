// See docs/maintainers/host-link.md.
import type { PracticeAccount } from '@greenbook/desk';
import type { Market, Money } from '@greenbook/domain';
import type { Account, EngineState, Freshness, Result } from '@greenbook/engine';
import { encode } from '@msgpack/msgpack';
import { z } from 'zod';
import { marketId } from './action-schema.ts';
import type { BookChange } from './book-changes.ts';
import type { Operation } from './json-patch.ts';

export const LINK_PATH = '/link';
export const LINK_VERSION = 1;
export const MAX_FRAME_BYTES = 128 * 1024;
export const MAX_WATCHED = 300;
/** The host is never silent for longer, unless it is waiting for an `ack`. */
export const HEARTBEAT_MS = 2000;
/** A device answers every this many updates with an `ack`. */
export const UPDATES_PER_ACK = 8;

export const deviceName = z
  .string()
  .trim()
  .min(1, 'Give the device a name.')
  .max(40, 'Use 40 characters at most.')
  // The name is printed in the host's terminal.
  .regex(/^[^\u0000-\u001f\u007f-\u009f]*$/, 'Use letters, digits and punctuation.');

const watched = z.array(marketId).max(MAX_WATCHED).default([]);

export const deviceFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('pair'), code: z.string().max(40), name: deviceName }),
  z.object({ type: z.literal('hello'), version: z.int(), key: z.string().max(200) }),
  z.object({ type: z.literal('command'), id: z.string().min(1).max(64), expiresAt: z.number(), action: z.unknown() }),
  z.object({ type: z.literal('call'), id: z.int(), method: z.string().max(40), params: z.unknown().default({}) }),
  z.object({ type: z.literal('watch'), open: watched, background: watched }),
  z.object({ type: z.literal('ack') }),
  z.object({ type: z.literal('ping') }),
]);

export type DeviceFrame = z.output<typeof deviceFrame>;

export interface DeskInfo {
  /** The same for as long as the host keeps one journal, across restarts too. */
  id: string;
  mode: 'live' | 'practice';
  /** The exchange is a stand-in, with no real money. */
  standIn: boolean;
  account: Account;
}

export interface PaperState {
  balance: Money;
  awaitingResult: Market[];
  /** By market, for those that await one. */
  deadHeats: Record<string, ReturnType<PracticeAccount['deadHeat']>>;
  unsaved: boolean;
  damaged: readonly string[];
}

/** Immutable, like the engine's state within it. */
export interface HostState {
  engine: EngineState;
  exchange: 'connected' | 'unreachable' | 'signedOut';
  /** Whether alerts reach a locked phone. */
  ntfy: 'off' | 'on' | 'failing';
  recorder: 'off' | 'on' | 'failing';
  paper: PaperState | undefined;
}

export interface Problem {
  code: string;
  message: string;
}

export type ClosingCode = 'NOT_PAIRED' | 'BAD_CODE' | 'BAD_FRAME' | 'TOO_FAST' | 'TOO_MANY' | 'WRONG_VERSION';

export interface Welcome {
  type: 'welcome';
  /** The exchange's, like every time on the link. */
  time: number;
  device: { name: string; readOnly: boolean };
  desk: DeskInfo;
  state: HostState;
}

/** Sent as JSON text. */
export type HostFrame =
  | { type: 'paired'; key: string }
  | Welcome
  | { type: 'state'; patch: Operation[] }
  | { type: 'result'; id: string; result: Result }
  | { type: 'reply'; id: number; result?: unknown; error?: Problem }
  | { type: 'pong'; time: number }
  | { type: 'closing'; code: ClosingCode; message: string };

/** The two times count from the frame's. */
export type Fresh = [confirmedAt: number, staleAt: number, delayed?: boolean, source?: Freshness['source']];

export type MarketChange =
  | BookChange
  /** Gives the slot to a market, or with null frees it. */
  | { marketId: string | null }
  /** Null while there are no prices. */
  | { fresh: Fresh | null };

/** Sent as MessagePack. The time is a step from the last such frame's, or from the welcome's. */
export type PriceFrame = [timeStep: number, ...markets: [slot: number, ...changes: MarketChange[]][]];

export function encodePrices(frame: PriceFrame): Uint8Array {
  return encode(frame, { ignoreUndefined: true });
}
