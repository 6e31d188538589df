import { randomBytes } from 'node:crypto';
import type { Clock } from '@greenbook/simulator';
import type { Settings } from './settings.ts';

export interface Caller {
  appKey: string | undefined;
  token: string | undefined;
}

export type AccessFault = 'NO_APP_KEY' | 'INVALID_APP_KEY' | 'NO_SESSION' | 'INVALID_SESSION_INFORMATION';

export interface IdentityReply {
  token: string;
  product: string;
  status: string;
  error: string;
}

const MINUTE_MS = 60_000;
const LIFE_MINUTES: Record<string, number> = { GB: 24 * 60, IE: 24 * 60, IT: 20, ES: 20 };
const LOGINS_A_MINUTE = 100;
const BAN_MS = 20 * MINUTE_MS;

function reply(appKey: string | undefined, status: string, error = '', token = ''): IdentityReply {
  return { token, product: appKey ?? '', status, error };
}

/** Sign-in, keepAlive and logout, and the check that every other call passes. */
export class Sessions {
  private readonly open = new Map<string, { expiresAt: number; limited: boolean }>();
  private readonly settings: Settings;
  private readonly clock: Clock;
  private recentLogins: number[] = [];
  private bannedUntil = 0;

  constructor(settings: Settings, clock: Clock) {
    this.settings = settings;
    this.clock = clock;
  }

  login(appKey: string | undefined, form: URLSearchParams): IdentityReply {
    const { username, email, password, twoStepCode = '', loginRefusal } = this.settings;
    const now = this.clock.now();
    const given = form.get('password');
    if (!appKey || !form.get('username') || !given) return reply(appKey, 'FAIL', 'INPUT_VALIDATION_ERROR');
    if (now < this.bannedUntil) return reply(appKey, 'FAIL', 'TEMPORARY_BAN_TOO_MANY_REQUESTS');
    const known = [username, email].includes(form.get('username') ?? '');
    if (known && twoStepCode && given === password)
      return reply(appKey, 'LOGIN_RESTRICTED', 'STRONG_AUTH_CODE_REQUIRED');
    if (known && twoStepCode && given.startsWith(password) && given !== password + twoStepCode)
      return reply(appKey, 'FAIL', 'STRONG_CODE_FAIL');
    if (!known || given !== password + twoStepCode) return reply(appKey, 'FAIL', 'INVALID_USERNAME_OR_PASSWORD');
    const limited = loginRefusal?.status === 'LIMITED_ACCESS';
    if (loginRefusal && !limited) return reply(appKey, loginRefusal.status, loginRefusal.error);

    this.recentLogins = [...this.recentLogins.filter((at) => now - at < MINUTE_MS), now];
    if (this.recentLogins.length > LOGINS_A_MINUTE) this.bannedUntil = now + BAN_MS;
    return reply(appKey, loginRefusal?.status ?? 'SUCCESS', loginRefusal?.error, this.issue(limited));
  }

  keepAlive(caller: Caller): IdentityReply {
    return this.withSession(caller, (token) => this.renew(token, this.isLimited(token)));
  }

  logout(caller: Caller): IdentityReply {
    return this.withSession(caller, (token) => this.open.delete(token));
  }

  issue(limited = false): string {
    const token = randomBytes(32).toString('base64');
    this.renew(token, limited);
    return token;
  }

  expireAll(): void {
    this.open.clear();
  }

  tokens(): string[] {
    return [...this.open.keys()].filter((token) => this.isLive(token));
  }

  accessFault({ appKey, token }: Caller): AccessFault | undefined {
    if (!appKey) return 'NO_APP_KEY';
    if (!token) return 'NO_SESSION';
    if (this.settings.appKeys?.includes(appKey) === false && !this.isDelayed(appKey)) return 'INVALID_APP_KEY';
    return this.isLive(token) ? undefined : 'INVALID_SESSION_INFORMATION';
  }

  isDelayed(appKey = ''): boolean {
    return this.settings.delayedAppKeys.includes(appKey);
  }

  /** A limited session can read but not bet. */
  isLimited(token = ''): boolean {
    return this.open.get(token)?.limited ?? false;
  }

  private isLive(token: string): boolean {
    return this.clock.now() < (this.open.get(token)?.expiresAt ?? -Infinity);
  }

  private renew(token: string, limited: boolean): void {
    const lifeMs = (LIFE_MINUTES[this.settings.countryCode] ?? 12 * 60) * MINUTE_MS;
    this.open.set(token, { expiresAt: this.clock.now() + lifeMs, limited });
  }

  private withSession({ appKey, token }: Caller, act: (token: string) => void): IdentityReply {
    if (!token) return reply(appKey, 'FAIL', 'INPUT_VALIDATION_ERROR');
    if (!this.isLive(token)) return reply(appKey, 'FAIL', 'NO_SESSION');
    act(token);
    return reply(appKey, 'SUCCESS', '', token);
  }
}
