import { type BackendSession, backendSessionSchema } from '@greenbook/contract';
import type { Clock, Journal } from '@greenbook/engine';
import type { CallBackend } from '../../state/backend.ts';
import { Watched } from '../../state/watched.ts';
import { claimLocalCopy, type LocalCopy, orphanLocalCopy, readOwner } from './local-copy.ts';
import { Syncer, type SyncStatus } from './syncer.ts';

export type AccountState =
  | { phase: 'loading' }
  /** `email` is the last user's. `ended` means that the server, not the trader, signed them out. */
  | { phase: 'signedOut'; email?: string; ended?: boolean }
  | { phase: 'signedIn'; email: string; sync: SyncStatus };

export interface AccountParts {
  call: CallBackend;
  clock: Clock;
  copy: LocalCopy;
  records: Journal;
  token: { read(): Promise<string | null>; write(token: string | null): Promise<void> };
  tell(message: string): void;
}

interface Credentials {
  email: string;
  password: string;
}

/** The trader's account on Greenbook's own backend. Its calls reject with a BackendError. */
export class SyncAccount {
  readonly state = new Watched<AccountState>({ phase: 'loading' });
  private readonly parts: AccountParts;
  private session: { token: string; email: string; syncer: Syncer } | undefined;
  private conditions: [online: boolean, foreground: boolean] = [false, false];

  constructor(parts: AccountParts) {
    this.parts = parts;
  }

  /** A keychain outlives the app's storage, so a token counts only beside the record of its owner. */
  async restore(): Promise<void> {
    const [token, email] = await Promise.all([this.parts.token.read(), readOwner(this.parts.records)]).catch(() => []);
    if (token && email) this.begin(token, email);
    else this.state.set({ phase: 'signedOut', email: email ?? undefined });
  }

  setConditions(online: boolean, foreground: boolean): void {
    this.conditions = [online, foreground];
    this.session?.syncer.setConditions(online, foreground);
  }

  async enter(way: 'sign-in' | 'sign-up', credentials: Credentials): Promise<void> {
    const { call, records, copy } = this.parts;
    const reply = await call(`/account/${way}`, { body: credentials });
    const { token, email }: BackendSession = backendSessionSchema.parse(reply.body);
    await this.parts.token.write(null);
    const switched = await claimLocalCopy(records, copy, email, way === 'sign-up');
    await this.parts.token.write(token);
    if (switched) this.parts.tell(`Settings and filters are now those of ${email}.`);
    this.begin(token, email);
  }

  async forgotPassword(email: string): Promise<void> {
    await this.parts.call('/account/forgot-password', { body: { email } });
  }

  async syncNow(): Promise<void> {
    await this.session?.syncer.syncNow();
  }

  /** Works offline too. The local copy stays, market caps and all, and unsent edits go at this user's next sign-in. */
  async signOut(): Promise<void> {
    if (!this.session) return;
    const { token, email } = this.session;
    this.parts.call('/account/sign-out', { body: {}, token }).catch(() => undefined);
    await this.end({ email });
  }

  async remove(password: string): Promise<void> {
    await this.parts.call('/account/delete', { body: { password }, token: this.session?.token });
    await this.end({});
    await orphanLocalCopy(this.parts.records);
    this.parts.tell('Your account is deleted. This device keeps its settings and filters.');
  }

  private begin(token: string, email: string): void {
    this.session?.syncer.stop();
    const syncer = new Syncer({
      ...this.parts,
      token,
      onStatus: (sync) => this.state.set({ phase: 'signedIn', email, sync }),
      onSettingsArrived: () => this.parts.tell('Settings were updated from your other device.'),
      onSignedOut: () => void this.end({ email, ended: true }),
    });
    this.session = { token, email, syncer };
    this.state.set({ phase: 'signedIn', email, sync: { busy: false, unsent: true } });
    syncer.setConditions(...this.conditions);
  }

  private async end(state: { email?: string; ended?: boolean }): Promise<void> {
    this.session?.syncer.stop();
    this.session = undefined;
    this.state.set({ phase: 'signedOut', ...state });
    await this.parts.token
      .write(null)
      .catch(() => this.parts.tell('Your sync sign-in could not be erased from this device.'));
  }
}
