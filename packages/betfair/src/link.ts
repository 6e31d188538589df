import { type Account, ExchangeError, Signal } from '@greenbook/engine/ports';
import { accountDetails, toAccount } from './account.ts';
import type { Link, LinkParts } from './api.ts';
import { InstructionBudget, type Lane, ReadBudget } from './rpc/budget.ts';
import { codeOf } from './rpc/http.ts';
import { type Call, jsonRpc } from './rpc/json-rpc.ts';
import { logout } from './session/identity.ts';
import { endsSession, Session } from './session/session.ts';
import { StreamConnection } from './stream/connection.ts';

/** What the catalogue, the feed and the venue share. The members beyond Link are for them alone. */
export class BetfairLink implements Link {
  readonly parts: LinkParts;
  readonly stream: StreamConnection;
  refreshMs: number;
  closed = false;
  /** Tells the pollers to look again now: the link woke, changed its interval or closed. */
  readonly stirred = new Signal();
  /** Whether each market met so far is a line market. */
  readonly lineMarkets = new Map<string, boolean>();
  /** The feed sets this, so that an order call can allow for the delay. */
  betDelaySeconds: (marketId: string) => number | undefined = () => undefined;
  private readonly session: Session;
  private readonly reads = new ReadBudget();
  private readonly instructions: InstructionBudget;

  constructor(parts: LinkParts) {
    this.parts = parts;
    this.refreshMs = parts.refreshMs;
    this.session = new Session(parts);
    this.instructions = new InstructionBudget(parts.clock);
    this.stream = new StreamConnection(parts, this.session);
    // A token from storage may be near its end.
    void this.session.keepAlive();
  }

  read<T>(lane: Lane, call: Call<T>): Promise<T> {
    return this.reads.run(lane, () => this.call(call));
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
      if (endsSession(codeOf(error))) this.session.expire(token);
      throw error;
    }
  }
}

export function openLink(parts: LinkParts): BetfairLink {
  return new BetfairLink(parts);
}
