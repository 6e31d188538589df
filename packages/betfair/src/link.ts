import { type Account, ExchangeError, Signal, type Unsubscribe } from '@greenbook/engine/ports';
import { accountDetails, keyOwner, toAccount } from './account.ts';
import type { Link, LinkParts } from './api.ts';
import { ExchangeTime } from './exchange-time.ts';
import { InstructionBudget, type Lane, ReadBudget } from './rpc/budget.ts';
import { codeOf, SHORT_TIMEOUT_MS } from './rpc/http.ts';
import { type Call, jsonRpc } from './rpc/json-rpc.ts';
import { logout } from './session/identity.ts';
import { endsSession, Session } from './session/session.ts';
import { StreamConnection } from './stream/connection.ts';
import type { StreamStatus } from './stream/status.ts';

/** Failures that say nothing of how the next try will go. */
const PASSING_FAULTS =
  /^(NETWORK|TIMEOUT(_ERROR)?|SERVICE_BUSY|TOO_MANY_REQUESTS|HTTP_5\d\d|INVALID_SESSION_INFORMATION|NO_SESSION)$/;
const REFUSALS_KEPT = 5;

/** What the catalogue, the feed and the venue share. The members beyond Link are for them alone. */
export class BetfairLink implements Link {
  readonly parts: LinkParts;
  readonly stream: StreamConnection;
  readonly time: ExchangeTime;
  /** The latest calls that the exchange refused with an id for its support, oldest first. */
  refusals: { method: string; error: ExchangeError }[] = [];
  refreshMs: number;
  closed = false;
  /** Tells the pollers to look again now: the link woke, changed its interval or closed. */
  readonly stirred = new Signal();
  /** Whether each market met so far is a line market. */
  readonly lineMarkets = new Map<string, boolean>();
  /** Those known to take starting-price bets. */
  readonly startingPriceMarkets = new Set<string>();
  /** The feed sets this, so that an order call can allow for the delay. Undefined where it cannot be foretold. */
  betDelaySeconds: (marketId: string) => number | undefined = () => undefined;
  private readonly session: Session;
  private readonly reads: ReadBudget;
  private readonly instructions: InstructionBudget;

  constructor(parts: LinkParts) {
    this.time = new ExchangeTime(parts.clock);
    this.parts = { ...parts, onDate: (date, sentAt) => this.time.learnFromReply(date, sentAt) };
    this.reads = new ReadBudget(parts.clock);
    this.refreshMs = parts.refreshMs;
    this.session = new Session(this.parts);
    this.instructions = new InstructionBudget(parts.clock);
    this.stream = new StreamConnection(parts, this.session, this.time);
    // A token from storage may be near its end.
    void this.session.keepAlive();
  }

  read<T>(lane: Lane, call: Call<T>): Promise<T> {
    return this.reads.run(lane, () => this.call(lane === 'urgent' ? { timeoutMs: SHORT_TIMEOUT_MS, ...call } : call));
  }

  /** Sends an order call in the same tick, whatever reads are waiting. */
  async order<T>(call: Call<T>, instructionCount: number): Promise<T> {
    const waitMs = this.instructions.reserve(instructionCount);
    if (waitMs > 0) await new Promise<void>((resolve) => this.parts.clock.after(waitMs, resolve));
    return this.call(call);
  }

  async readAccount(): Promise<Account> {
    return toAccount(await this.read('lookUp', accountDetails), this.parts.jurisdiction);
  }

  readOwner(): Promise<string | undefined> {
    return this.read('lookUp', keyOwner).catch((error: unknown) => {
      if (PASSING_FAULTS.test(codeOf(error))) throw error;
      return undefined;
    });
  }

  streamStatus(): StreamStatus {
    return this.stream.status;
  }

  onStreamStatus(listener: () => void): Unsubscribe {
    return this.stream.statusChanged.on(listener);
  }

  setToken(token: string): void {
    if (this.closed) return;
    this.session.token = token;
    this.stream.restart();
    this.wake();
  }

  setRefreshMs(refreshMs: number): void {
    this.refreshMs = refreshMs;
    this.stirred.emit();
  }

  wake(): void {
    void this.session.keepAlive();
    this.stream.wake();
    this.stirred.emit();
  }

  async signOut(): Promise<void> {
    const { token } = this.session;
    this.close();
    if (token !== undefined) await logout(this.parts, token);
  }

  close(): void {
    this.closed = true;
    this.session.close();
    this.stream.close();
    this.stirred.emit();
  }

  private async call<T>(call: Call<T>): Promise<T> {
    const { token } = this.session;
    if (token === undefined) throw new ExchangeError(this.closed ? 'NO_SESSION' : 'INVALID_SESSION_INFORMATION');
    try {
      return await jsonRpc(this.parts, token, call);
    } catch (error) {
      if (error instanceof ExchangeError && error.requestId)
        this.refusals = [...this.refusals, { method: call.method, error }].slice(-REFUSALS_KEPT);
      if (endsSession(codeOf(error))) this.session.expire(token);
      throw error;
    }
  }
}

export function openLink(parts: LinkParts): BetfairLink {
  return new BetfairLink(parts);
}
