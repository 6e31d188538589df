import { type BackendSession, backendSessionSchema } from '@greenbook/contract';
import type { Clock, Journal } from '@greenbook/engine';
import { backendErrorOf, type CallBackend } from '../../state/backend.ts';
import { faultOf } from '../../state/fault.ts';
import { Watched } from '../../state/watched.ts';
import { claimLocalCopy, type LocalCopy, orphanLocalCopy, readOwner, rivalOwner } from './local-copy.ts';
import { Syncer, type SyncStatus } from './syncer.ts';

export type AccountState =
  | { phase: 'loading' }
  /** `email` is the last user's. `ended` means that the server, not the trader, signed them out. */
  | { phase: 'signedOut'; email?: string; ended?: boolean }
  /** The device holds the settings of `owner`, which is empty if that is not known. */
  | { phase: 'choosing'; email: string; owner: string; isNew: boolean }
  | { phase: 'signedIn'; email: string; sync: SyncStatus };

export interface AccountParts {
  call: CallBackend;
  clock: Clock;
  copy: LocalCopy;
  records: Journal;
  token: { read(): Promise<string | null>; write(token: string | null): Promise<void> };
  tell(message: string): void;
  /** Stays until it is read. */
  warn(message: string): void;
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
  private undecided: BackendSession | undefined;
  private mayBeDeleted = false;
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

  /** If the device holds another account's settings, nothing changes until `choose` is called. */
  async enter(way: 'sign-in' | 'sign-up', credentials: Credentials): Promise<void> {
    const { call, records, copy } = this.parts;
    const session = backendSessionSchema.parse((await call(`/account/${way}`, { body: credentials })).body);
    const owner = await rivalOwner(records, copy, session.email, way === 'sign-up');
    if (owner === undefined) return this.adopt(session, true);
    this.undecided = session;
    this.state.set({ phase: 'choosing', email: session.email, owner, isNew: way === 'sign-up' });
  }

  /** Whether the device's settings and filters go into the account, or are set aside for their owner. */
  async choose(keep: boolean): Promise<void> {
    const { undecided } = this;
    this.undecided = undefined;
    if (!undecided) return;
    await this.adopt(undecided, keep).catch((error: unknown) => {
      this.state.set({ phase: 'signedOut', email: undecided.email });
      this.parts.warn(`You were not signed in to sync. ${faultOf(error).message}`);
    });
  }

  async forgotPassword(email: string): Promise<void> {
    await this.parts.call('/account/forgot-password', { body: { email } });
  }

  async syncNow(): Promise<void> {
    await this.session?.syncer.syncNow();
  }

  /** Works offline too. The local copy stays, market caps and all, and unsent edits go at this user's next sign-in. */
  async signOut(): Promise<void> {
    const session = this.session ?? this.undecided;
    this.undecided = undefined;
    if (!session) return;
    const { token, email } = session;
    this.parts.call('/account/sign-out', { body: {}, token }).catch(() => undefined);
    await this.end({ email });
  }

  async remove(password: string): Promise<void> {
    try {
      await this.parts.call('/account/delete', { body: { password }, token: this.session?.token });
    } catch (error) {
      // With no answer, the account may be gone all the same. The next sync that gets through tells.
      this.mayBeDeleted ||= !['WRONG_PASSWORD', 'SIGNED_OUT', 'TOO_MANY_REQUESTS'].includes(
        backendErrorOf(error).problem.code,
      );
      await this.syncNow();
      if (this.session) throw error;
      return;
    }
    await this.endDeleted();
  }

  private async adopt({ token, email }: BackendSession, keep: boolean): Promise<void> {
    const { records, copy } = this.parts;
    await this.parts.token.write(null);
    const whole = await claimLocalCopy(records, copy, email, keep);
    await this.parts.token.write(token);
    if (!whole) this.parts.warn(`Edits of ${email} that were waiting on this device were damaged, and are lost.`);
    this.begin(token, email);
  }

  private async endDeleted(): Promise<void> {
    await this.end({});
    await orphanLocalCopy(this.parts.records);
    this.parts.tell('Your account is deleted. This device keeps its settings and filters.');
  }

  private endedByServer(email: string): Promise<void> {
    if (this.mayBeDeleted) return this.endDeleted().catch(() => undefined);
    this.parts.warn('You were signed out of sync. Edits stay on this device until you sign in again, in Settings.');
    return this.end({ email, ended: true });
  }

  private begin(token: string, email: string): void {
    this.session?.syncer.stop();
    const syncer = new Syncer({
      ...this.parts,
      token,
      onStatus: (sync) => this.state.set({ phase: 'signedIn', email, sync }),
      onSynced: () => (this.mayBeDeleted = false),
      onSettingsArrived: () => this.parts.tell('Settings were updated from your other device.'),
      onSignedOut: () => void this.endedByServer(email),
    });
    this.session = { token, email, syncer };
    this.mayBeDeleted = false;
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
