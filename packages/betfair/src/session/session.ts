import { Timer } from '@greenbook/engine/ports';
import type { LinkParts } from '../api.ts';
import { keepAlive } from './identity.ts';

/** Under half of the shortest life that a session can have, 20 minutes. */
const KEEP_ALIVE_MS = 9 * 60_000;
const RETRY_MS = 30_000;

export function endsSession(code: string | null | undefined): boolean {
  return code === 'INVALID_SESSION_INFORMATION' || code === 'NO_SESSION';
}

/** Holds the token and keeps it alive. No other call extends it. */
export class Session {
  /** Undefined once expired or closed. */
  token: string | undefined;
  private readonly parts: LinkParts;
  private readonly timer: Timer;

  constructor(parts: LinkParts) {
    this.parts = parts;
    this.token = parts.token;
    this.timer = new Timer(parts.clock);
  }

  async keepAlive(): Promise<void> {
    const { token } = this;
    if (token === undefined) return;
    const reply = await keepAlive(this.parts, token).catch(() => undefined);
    if (token !== this.token) return;
    if (endsSession(reply?.error)) this.expire(token);
    else this.timer.set(reply?.status === 'SUCCESS' ? KEEP_ALIVE_MS : RETRY_MS, () => void this.keepAlive());
  }

  /** A late refusal of an earlier token changes nothing. */
  expire(token: string): void {
    if (token !== this.token) return;
    this.close();
    this.parts.onSessionExpired();
  }

  close(): void {
    this.token = undefined;
    this.timer.clear();
  }
}
