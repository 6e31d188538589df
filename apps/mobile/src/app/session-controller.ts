import { type BetfairLink, type Finding, signIn } from '@greenbook/betfair';
import type { DeskPlan } from '@greenbook/desk';
import type { Journal } from '@greenbook/engine';
import type { Addresses } from '../platform/addresses-type.ts';
import { accountId } from '../platform/ids.ts';
import { openNotifier } from '../platform/notifier';
import type { Storage } from '../platform/storage.ts';
import { deskApi } from '../state/desk-api.ts';
import { type DeviceSettings, deviceChanged } from '../state/device.ts';
import { type Fault, faultOf } from '../state/fault.ts';
import { hostChanged } from '../state/host.ts';
import type { PairingForm, Recordings, SessionControl, SignInForm } from '../state/services.ts';
import { sessionChanged } from '../state/session.ts';
import type { AppStore } from '../state/store.ts';
import { policyOf, selectSettings } from '../state/synced.ts';
import { toastShown, urgentToastsDropped } from '../state/toasts.ts';
import type { Desk } from '../trading/desk.ts';
import { AccountRecords } from './account-records.ts';
import { checkDevice } from './check-set-up.ts';
import { linkTo, transportTo } from './exchange.ts';
import { followDesk } from './follow-desk.ts';
import { closingOnly, followHost, type HostDesk, openHostDesk } from './host-desk.ts';
import { type DeviceDesk, openDeviceDesk } from './open-desk.ts';
import { PairedHost } from './paired-host.ts';
import { forgetSession, loadSession, type SavedSession, saveSession } from './saved-session.ts';

type ShownDesk = DeviceDesk | HostDesk;

/** Decides which desk is open. There is never more than one, so no two engines share a journal. */
export class SessionController implements SessionControl {
  private readonly store: AppStore;
  private readonly storage: Storage;
  private readonly records: Journal;
  private readonly accounts: AccountRecords;
  private readonly addresses: Addresses;
  private readonly notifier = openNotifier();
  private readonly host: PairedHost;
  /** While paired, it is a direct sign-in for closing, and is never saved. */
  private session: SavedSession | undefined;
  private recordings: Recordings | undefined;
  private open: (ShownDesk & { unfollow(): void }) | undefined;
  private reopening = Promise.resolve();

  constructor(store: AppStore, storage: Storage, addresses: Addresses) {
    this.store = store;
    this.storage = storage;
    this.records = storage.store('session');
    this.accounts = new AccountRecords(storage);
    this.addresses = addresses;
    this.host = new PairedHost(store, storage.store('host'), () => {
      if (!this.open?.engine) void this.reopen();
    });
  }

  get desk(): Desk | undefined {
    return this.open?.desk;
  }

  get username(): string | undefined {
    return this.session?.username;
  }

  async start(): Promise<void> {
    await this.host.restore();
    // A keystore can lose its key, and signing in again mends that.
    if (!this.host.link) this.session = await loadSession(this.records).catch(() => undefined);
    await this.reopen();
    // A session from release 0.1.0 goes by the name that was typed. The next sign-in may use the account's other one.
    const link = this.open?.link;
    if (link && this.session) void this.accounts.identify(link, this.session.accountId).catch(() => undefined);
  }

  stop(): void {
    this.host.stop();
    this.closeDesk();
  }

  private closeDesk(): void {
    this.open?.unfollow();
    this.open?.close();
    this.store.dispatch(hostChanged({ desk: undefined, settings: undefined }));
  }

  async signIn({ appKey, jurisdiction, ...credentials }: SignInForm): ReturnType<SessionControl['signIn']> {
    try {
      const result = await signIn(transportTo(this.addresses, { appKey, jurisdiction }), credentials);
      if (result.status !== 'signedIn') {
        return { message: result.message, code: result.code, codeNeeded: result.status === 'codeNeeded' };
      }
      const keys = { appKey, jurisdiction, token: result.token };
      const link = this.link(keys);
      const typedId = await accountId(jurisdiction, credentials.username);
      const [account, id] = await Promise.all([link.readAccount(), this.accounts.identify(link, typedId)]).finally(() =>
        link.close(),
      );
      await this.adopt({ ...keys, account, accountId: id, username: credentials.username });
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

  async connectToHost(form: PairingForm): ReturnType<SessionControl['connectToHost']> {
    const fault = await this.host.pair(form).catch(faultOf);
    if (fault) return fault;
    this.store.dispatch(deviceChanged({ practiceMode: false }));
    await this.signOut();
    return undefined;
  }

  async disconnectFromHost(): Promise<void> {
    await this.host
      .forget()
      .catch(() =>
        this.store.dispatch(
          toastShown({ tone: 'bad', message: 'The pairing could not be erased. Revoke it on the host.' }),
        ),
      );
    await this.signOut();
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

  async setPracticeKey(appKey: string): Promise<Fault | undefined> {
    if (appKey !== '' && this.session) {
      const link = this.link({ ...this.session, appKey });
      const fault = await link.readAccount().then(() => undefined, faultOf);
      link.close();
      if (fault) return fault;
    }
    if (this.desk?.mode === 'practice' && !this.recordings) await this.reopenWith({ practiceKey: appKey });
    else this.store.dispatch(deviceChanged({ practiceKey: appKey }));
    return undefined;
  }

  resetPractice(): Promise<void> {
    const { open } = this;
    // A host then tells of a new desk by itself.
    return open && !open.engine ? open.resetPractice() : this.reopen((own) => own.resetPractice());
  }

  setReplay(recordings: Recordings | undefined): Promise<void> {
    this.recordings = recordings;
    return this.reopen();
  }

  checkSetUp(onFinding: (finding: Finding) => void): Promise<void> {
    const { addresses, notifier, session, open } = this;
    return checkDevice({ addresses, notifier, link: session && this.link(session), running: open?.link }, onFinding);
  }

  private async adopt(session: SavedSession): Promise<void> {
    const before = this.session;
    if (!this.host.link) await saveSession(this.records, session);
    this.session = session;
    const { appKey, jurisdiction } = session;
    this.store.dispatch(deviceChanged({ appKey, jurisdiction, practiceOnly: false }));
    const strays = await this.accounts.hasStrays(session.accountId);
    if (!this.open?.link || before?.accountId !== session.accountId || before.appKey !== appKey || strays)
      return this.reopen();
    // The same account carries on where it was, with its screens as they were.
    this.open.link.setToken(session.token);
    this.store.dispatch(sessionChanged({ expired: false }));
    this.store.dispatch(deskApi.internalActions.onOnline());
    void this.open.engine?.recover();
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
    if (!session) return practiceOnly || (practiceMode && this.host.link) ? { kind: 'generated' } : undefined;
    const { account, accountId } = session;
    // A journal of its own, so that the stops which this device once had stay asleep.
    const liveId = this.host.link ? `${accountId}:direct` : accountId;
    if (!practiceMode) return { kind: 'live', link: this.link(session), account, accountId: liveId };
    if (practiceKey === '') return { kind: 'generated' };
    return { kind: 'practiceOnExchange', link: this.link({ ...session, appKey: practiceKey }), account, accountId };
  }

  private reopenWith(changes: Partial<DeviceSettings>): Promise<void> {
    this.store.dispatch(deviceChanged(changes));
    return this.reopen();
  }

  private reopen(beforeClosing?: (open: ShownDesk) => Promise<void>): Promise<void> {
    this.reopening = this.reopening.then(async () => {
      try {
        if (this.open) await beforeClosing?.(this.open);
        this.closeDesk();
        this.store.dispatch(urgentToastsDropped());
        this.show(await this.openPlanned());
      } catch (error) {
        this.closeDesk();
        this.show(undefined);
        this.store.dispatch(sessionChanged({ fault: faultOf(error) }));
      }
    });
    return this.reopening;
  }

  private async openPlanned(): Promise<ShownDesk | undefined> {
    const { store, host } = this;
    if (this.session) await this.accounts.gather(this.session.accountId);
    const plan = this.plan();
    if (!plan) return host.link && openHostDesk(store, host.link);
    const open = await openDeviceDesk(plan, this.storage, (currency) =>
      policyOf(selectSettings(store.getState()), currency),
    );
    return host.link && plan.kind === 'live' ? closingOnly(open) : open;
  }

  private follow(open: ShownDesk): () => void {
    const { store, host, notifier } = this;
    return open.engine ? followDesk(store, open, notifier) : followHost(store, open.desk, host, notifier);
  }

  private show(open: ShownDesk | undefined): void {
    if (this.host.link && open?.engine && open.desk.mode === 'live')
      this.store.dispatch(hostChanged({ desk: 'direct' }));
    this.open = open && { ...open, unfollow: this.follow(open) };
    this.store.dispatch(deskApi.util.resetApiState());
    const signedIn = this.session !== undefined;
    this.store.dispatch(sessionChanged({ deskId: open?.desk.id, signedIn, expired: false, fault: undefined }));
  }
}
