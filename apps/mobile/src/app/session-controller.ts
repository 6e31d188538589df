import { type BetfairLink, signIn } from '@greenbook/betfair';
import type { DeskPlan } from '@greenbook/desk';
import type { Journal } from '@greenbook/engine';
import type { Addresses } from '../platform/addresses-type.ts';
import { accountId } from '../platform/ids.ts';
import { openNotifier } from '../platform/notifier';
import type { Storage } from '../platform/storage.ts';
import { deskApi } from '../state/desk-api.ts';
import { type DeviceSettings, deviceChanged } from '../state/device.ts';
import { faultOf } from '../state/fault.ts';
import type { Recordings, SessionControl, SignInForm } from '../state/services.ts';
import { sessionChanged } from '../state/session.ts';
import type { AppStore } from '../state/store.ts';
import { policyOf, selectSettings } from '../state/synced.ts';
import { toastShown, urgentToastsDropped } from '../state/toasts.ts';
import type { Desk } from '../trading/desk.ts';
import { linkTo, transportTo } from './exchange.ts';
import { followDesk } from './follow-desk.ts';
import { type DeviceDesk, openDeviceDesk } from './open-desk.ts';
import { forgetSession, loadSession, type SavedSession, saveSession } from './saved-session.ts';

/** Decides which desk is open. There is never more than one, so no two engines share a journal. */
export class SessionController implements SessionControl {
  private readonly store: AppStore;
  private readonly storage: Storage;
  private readonly records: Journal;
  private readonly addresses: Addresses;
  private readonly notifier = openNotifier();
  private session: SavedSession | undefined;
  private recordings: Recordings | undefined;
  private open: (DeviceDesk & { unfollow(): void }) | undefined;
  private reopening = Promise.resolve();

  constructor(store: AppStore, storage: Storage, addresses: Addresses) {
    this.store = store;
    this.storage = storage;
    this.records = storage.store('session');
    this.addresses = addresses;
  }

  get desk(): Desk | undefined {
    return this.open?.desk;
  }

  async start(): Promise<void> {
    // A keystore can lose its key, and signing in again mends that.
    this.session = await loadSession(this.records).catch(() => undefined);
    await this.reopen();
  }

  stop(): void {
    this.open?.unfollow();
    this.open?.close();
  }

  async signIn({ appKey, jurisdiction, ...credentials }: SignInForm): ReturnType<SessionControl['signIn']> {
    try {
      const result = await signIn(transportTo(this.addresses, { appKey, jurisdiction }), credentials);
      if (result.status !== 'signedIn') {
        return { message: result.message, code: result.code, codeNeeded: result.status === 'codeNeeded' };
      }
      const keys = { appKey, jurisdiction, token: result.token };
      const link = this.link(keys);
      const account = await link.readAccount().finally(() => link.close());
      await this.adopt({ ...keys, account, accountId: await accountId(jurisdiction, credentials.username) });
      return undefined;
    } catch (error) {
      return faultOf(error);
    }
  }

  async signOut(): Promise<void> {
    const { session } = this;
    this.session = undefined;
    this.recordings = undefined;
    await forgetSession(this.records).catch(() =>
      this.store.dispatch(toastShown({ tone: 'bad', message: 'Your sign-in could not be erased from this device.' })),
    );
    await this.reopenWith({ practiceOnly: false });
    // With no signal the exchange cannot be told, and the token is forgotten all the same.
    if (session)
      await this.link(session)
        .signOut()
        .catch(() => undefined);
  }

  startPracticeOnly(): Promise<void> {
    return this.reopenWith({ practiceOnly: true, practiceMode: true });
  }

  askToSignIn(): Promise<void> {
    this.recordings = undefined;
    return this.reopenWith({ practiceOnly: false });
  }

  setPracticeMode(on: boolean): Promise<void> {
    this.recordings = undefined;
    return this.reopenWith({ practiceMode: on, practiceOnly: on && !this.session });
  }

  setPracticeKey(appKey: string): Promise<void> {
    if (this.desk?.mode === 'practice' && !this.recordings) return this.reopenWith({ practiceKey: appKey });
    this.store.dispatch(deviceChanged({ practiceKey: appKey }));
    return Promise.resolve();
  }

  resetPractice(): Promise<void> {
    return this.reopen((open) => open.resetPractice());
  }

  setReplay(recordings: Recordings | undefined): Promise<void> {
    this.recordings = recordings;
    return this.reopen();
  }

  private async adopt(session: SavedSession): Promise<void> {
    const before = this.session;
    await saveSession(this.records, session);
    this.session = session;
    const { appKey, jurisdiction } = session;
    this.store.dispatch(deviceChanged({ appKey, jurisdiction, practiceOnly: false }));
    if (!this.open?.link || before?.accountId !== session.accountId || before.appKey !== appKey) return this.reopen();
    // The same account carries on where it was, with its screens as they were.
    this.open.link.setToken(session.token);
    this.store.dispatch(sessionChanged({ expired: false }));
    this.store.dispatch(deskApi.internalActions.onOnline());
    void this.open.engine.recover();
  }

  private link(keys: Parameters<typeof linkTo>[1]): BetfairLink {
    const link = linkTo(this.addresses, keys, selectSettings(this.store.getState()).refreshMs, () => {
      if (this.open?.link === link) this.store.dispatch(sessionChanged({ expired: true }));
    });
    return link;
  }

  private plan(): DeskPlan | undefined {
    const { session, recordings } = this;
    const { practiceMode, practiceOnly, practiceKey } = this.store.getState().device;
    if (recordings) return { kind: 'replay', recordings };
    if (!session) return practiceOnly ? { kind: 'generated' } : undefined;
    const { account, accountId } = session;
    if (!practiceMode) return { kind: 'live', link: this.link(session), account, accountId };
    if (practiceKey === '') return { kind: 'generated' };
    return { kind: 'practiceOnExchange', link: this.link({ ...session, appKey: practiceKey }), account, accountId };
  }

  private reopenWith(changes: Partial<DeviceSettings>): Promise<void> {
    this.store.dispatch(deviceChanged(changes));
    return this.reopen();
  }

  private reopen(beforeClosing?: (open: DeviceDesk) => Promise<void>): Promise<void> {
    this.reopening = this.reopening.then(async () => {
      try {
        if (this.open) await beforeClosing?.(this.open);
        this.stop();
        this.store.dispatch(urgentToastsDropped());
        this.show(await this.openPlanned());
      } catch (error) {
        this.stop();
        this.show(undefined);
        this.store.dispatch(sessionChanged({ fault: faultOf(error) }));
      }
    });
    return this.reopening;
  }

  private async openPlanned(): Promise<DeviceDesk | undefined> {
    const plan = this.plan();
    return (
      plan &&
      openDeviceDesk(plan, this.storage, (currency) => policyOf(selectSettings(this.store.getState()), currency))
    );
  }

  private show(open: DeviceDesk | undefined): void {
    this.open = open && { ...open, unfollow: followDesk(this.store, open, this.notifier) };
    this.store.dispatch(deskApi.util.resetApiState());
    const signedIn = this.session !== undefined;
    this.store.dispatch(sessionChanged({ deskId: open?.desk.id, signedIn, expired: false, fault: undefined }));
  }
}
