import type { Journal } from '@greenbook/engine';
import { HostLink, type Problem, pairWithHost, webSocketTo } from '@greenbook/host-link';
import { isDeepEqual } from 'remeda';
import { systemClock as clock } from '../platform/clock.ts';
import { readHostKey, writeHostKey } from '../platform/host-key';
import { type HostPairing, hostChanged, hostForgotten } from '../state/host.ts';
import { onChange } from '../state/on-change.ts';
import type { PairingForm } from '../state/services.ts';
import type { AppStore } from '../state/store.ts';

const ADDRESS = 'v1/address';
const ALERTS_SEEN = 'v1/alerts-seen-until';

interface Pairing {
  address: string;
  key: string;
}

/** This device's pairing with the trader's host, and the link to it. */
export class PairedHost {
  /** Undefined while the app is not paired. */
  link: HostLink | undefined;
  private readonly store: AppStore;
  private readonly records: Journal;
  /** The host has a desk to show for the first time, or another one, or none any more. */
  private readonly onDeskChanged: () => void;
  private alertsSeenUntil: number | undefined;
  private stops: (() => void)[] = [];

  constructor(store: AppStore, records: Journal, onDeskChanged: () => void) {
    this.store = store;
    this.records = records;
    this.onDeskChanged = onDeskChanged;
  }

  /** A keychain outlives the app's storage, so a key counts only beside its address. A lost key needs a new pairing. */
  async restore(): Promise<void> {
    const held = await this.records.load();
    const address = held.get(ADDRESS);
    if (address === undefined) return;
    this.alertsSeenUntil = held.has(ALERTS_SEEN) ? Number(held.get(ALERTS_SEEN)) : undefined;
    this.connect({ address, key: (await readHostKey().catch(() => null)) ?? '' });
  }

  /** Resolves with why it failed, or with nothing. */
  async pair({ address, ...request }: PairingForm): Promise<Problem | undefined> {
    const outcome = await pairWithHost({ openSocket: webSocketTo(address), clock }, request);
    if (!('key' in outcome)) return outcome;
    await writeHostKey(outcome.key);
    await this.records.write([
      [ADDRESS, address],
      [ALERTS_SEEN, null],
    ]);
    this.alertsSeenUntil = undefined;
    this.connect({ address, key: outcome.key });
    return undefined;
  }

  async forget(): Promise<void> {
    this.stop();
    this.store.dispatch(hostForgotten());
    await Promise.all([this.records.write([[ADDRESS, null]]), writeHostKey(null)]);
  }

  /** So that the next start tells of what has happened since, and of nothing twice. */
  alertsSeen(until: number): void {
    if (until <= (this.alertsSeenUntil ?? 0)) return;
    this.alertsSeenUntil = until;
    this.records.write([[ALERTS_SEEN, String(until)]]).catch(() => undefined);
  }

  stop(): void {
    for (const stop of this.stops.splice(0)) stop();
    this.link?.close();
    this.link = undefined;
  }

  private connect(pairing: Pairing): void {
    const { store, alertsSeenUntil } = this;
    const { address, key } = pairing;
    this.stop();
    const link = new HostLink({ openSocket: webSocketTo(address), clock, key, alertsSeenUntil });
    this.link = link;
    let told: HostPairing = {};
    let hadDesk = false;

    const tell = (): void => {
      const { status, refusal, welcome, host } = link;
      if (status === 'otherDesk') {
        this.connect(pairing);
        return this.onDeskChanged();
      }
      const { exchange, ntfy, recorder } = host ?? {};
      const { device, desk } = welcome ?? {};
      const news: HostPairing = { address, status, refusal, device, standIn: desk?.standIn, exchange, ntfy, recorder };
      if (!isDeepEqual(told, news)) store.dispatch(hostChanged((told = news)));
      const hasDesk = welcome !== undefined && status !== 'refused';
      if (hasDesk === hadDesk) return;
      hadDesk = hasDesk;
      if (this.alertsSeenUntil === undefined) this.alertsSeen(link.feed.timeOfDay());
      this.onDeskChanged();
    };
    tell();
    this.stops = [
      link.subscribe(tell),
      onChange(
        store,
        ({ session }) => session.online && session.foreground,
        (present) => present && link.wake(),
      ),
      onChange(
        store,
        ({ session }) => session.online,
        (online) => link.setOnline(online),
      ),
    ];
  }
}
