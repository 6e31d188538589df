import type { BetfairLink, OpenSocket } from '@greenbook/betfair';
import { backOffMs, type Clock, Signal, Timer } from '@greenbook/engine';
import type { HostState } from '@greenbook/host-link';
import type { Exchange } from './exchange.ts';
import { loadSignIn, type SavedSignIn } from './saved-sign-in.ts';
import { linkTo, signInHost } from './sign-in.ts';

const CHECK_MS = 2000;
/** After this long with no word from the exchange, it is asked for one. */
const QUIET_MS = 10_000;
const LONGEST_LOGIN_WAIT_MS = 5 * 60_000;
/** Faults that say nothing against the password. After any other, trying again could lock the account. */
const PASSING_FAULT = /^(NETWORK|TIMEOUT|BAD_REPLY|HTTP_5\d\d)$/;

interface Parts {
  exchange: Exchange;
  folder: string;
  clock: Clock;
  log(line: string): void;
  /** Stands between the stream and the client. */
  tap(openSocket: OpenSocket): OpenSocket;
}

/** Keeps the host signed in, and knows whether the exchange can be reached. */
export class SessionKeeper {
  status: HostState['exchange'] = 'connected';
  readonly changed = new Signal();
  private readonly parts: Parts;
  private readonly timer: Timer;
  private signIn: SavedSignIn;
  private link: BetfairLink | undefined;
  private heardAt: number;
  private logins = { failures: 0, nextAt: 0 };
  private passedOver: string | undefined;
  private checking = false;
  private stopped = false;

  constructor(signIn: SavedSignIn, parts: Parts) {
    this.signIn = signIn;
    this.parts = parts;
    this.heardAt = parts.clock.now();
    this.timer = new Timer(parts.clock);
    this.checkIn(CHECK_MS);
  }

  /** The link that it keeps from now on. */
  openLink(): BetfairLink {
    const { exchange, tap } = this.parts;
    const openSocket = exchange.openSocket && tap(exchange.openSocket);
    this.link = linkTo(exchange, this.signIn, {
      openSocket:
        openSocket &&
        ((handlers) =>
          openSocket({
            ...handlers,
            onData: (text) => {
              this.heardAt = this.parts.clock.now();
              handlers.onData(text);
            },
          })),
      onSessionExpired: () => {
        this.setStatus('signedOut');
        this.checkIn(0);
      },
    });
    return this.link;
  }

  stop(): void {
    this.stopped = true;
    this.timer.clear();
  }

  private checkIn(delayMs: number): void {
    if (this.stopped || this.checking) return;
    this.timer.set(delayMs, () => {
      this.checking = true;
      void this.check()
        .catch((error: Error) => this.parts.log(`The session could not be checked: ${error.message}`))
        .finally(() => {
          this.checking = false;
          this.checkIn(CHECK_MS);
        });
    });
  }

  private async check(): Promise<void> {
    if (this.status === 'signedOut') await this.signInUnattended();
    await this.adoptNewSignIn();
    if (this.status === 'signedOut') return;
    const quiet = this.parts.clock.now() - this.heardAt >= QUIET_MS;
    // One lost reply is no news.
    const reached = !quiet || (await this.answers()) || (await this.answers());
    if ((this.status as string) !== 'signedOut') this.setStatus(reached ? 'connected' : 'unreachable');
  }

  private async answers(): Promise<boolean> {
    const account = await this.link?.readAccount().catch(() => undefined);
    if (account) this.heardAt = this.parts.clock.now();
    return account !== undefined;
  }

  private async signInUnattended(): Promise<void> {
    const { exchange, folder, clock, log } = this.parts;
    // From the file, so that signing out ends this too.
    const saved = await loadSignIn(folder);
    if (saved?.password === undefined || saved.token !== this.signIn.token || clock.now() < this.logins.nextAt) return;
    const failures = this.logins.failures + 1;
    this.logins = { failures, nextAt: clock.now() + CHECK_MS + backOffMs(failures, LONGEST_LOGIN_WAIT_MS) };
    const result = await signInHost(exchange, folder, { ...saved, password: saved.password, rememberPassword: true });
    if (result.status === 'signedIn') return;
    if (!PASSING_FAULT.test(result.code)) this.logins.nextAt = Infinity;
    log(`The certificate login failed. ${result.message} (${result.code})`);
  }

  private async adoptNewSignIn(): Promise<void> {
    const saved = await loadSignIn(this.parts.folder);
    if (!saved || this.stopped || saved.token === this.signIn.token || saved.token === this.passedOver) return;
    if (saved.accountId !== this.signIn.accountId || saved.appKey !== this.signIn.appKey) {
      this.passedOver = saved.token;
      return this.parts.log('The new sign-in has another account or app key. Restart the host to use it.');
    }
    this.signIn = saved;
    this.logins = { failures: 0, nextAt: this.parts.clock.now() + QUIET_MS };
    this.link?.setToken(saved.token);
    this.setStatus('connected');
  }

  private setStatus(status: HostState['exchange']): void {
    if (status === this.status || this.stopped) return;
    if (this.status === 'unreachable') this.link?.wake();
    this.status = status;
    this.changed.emit();
  }
}
