import { eventTitle } from '@greenbook/domain';
import type { Alert, Journal, MessageFormat, Unsubscribe } from '@greenbook/engine';
import type { HostState } from '@greenbook/host-link';
import type { ServedDesk } from './link/served-desk.ts';
import type { Notice } from './ntfy.ts';

const RELAYED = 'v1/relayed';
/** An alert that could not be passed on within this time is no longer news. */
const NEWS_MS = 3_600_000;
/** A trader who is at the screen has seen these, and a public ntfy server allows only so many a day. */
const ROUTINE: Alert['kind'][] = ['matched', 'settled'];

export const EXCHANGE_NOTICES: Record<HostState['exchange'], Notice> = {
  connected: { title: 'Your host is back on Betfair', message: 'It is checking your bets and stops.', urgent: false },
  unreachable: { title: 'Your host has lost Betfair', message: 'No stop can fire until it is back.', urgent: true },
  signedOut: {
    title: 'Your host is signed out of Betfair',
    message: 'No stop can fire until it has signed in again.',
    urgent: true,
  },
};

interface Parts {
  desk: ServedDesk;
  /** Holds which alerts have been passed on. */
  records: Journal;
  format: Pick<MessageFormat, 'time'>;
  isWatched(): boolean;
  publish(notice: Notice, sent: () => void): void;
}

/** Passes on each alert's title and market. It reads the state, so one that a kill cut off goes after the restart. */
export async function relayAlerts({ desk, records, format, isWatched, publish }: Parts): Promise<Unsubscribe> {
  const relayed = new Map(JSON.parse((await records.load()).get(RELAYED) ?? '[]') as [id: string, at: number][]);
  const waiting = new Set<string>();
  let checked: Alert[] | undefined;
  const isNews = (at: number): boolean => desk.feed.timeOfDay() - at < NEWS_MS;

  function noteRelayed({ id, at }: Alert): void {
    waiting.delete(id);
    relayed.set(id, at);
    for (const [earlier, earlierAt] of relayed) if (!isNews(earlierAt)) relayed.delete(earlier);
    // If this is lost, the worst that follows is a repeat.
    records.write([[RELAYED, JSON.stringify([...relayed])]]).catch(() => undefined);
  }

  function check(): void {
    const { alerts, markets } = desk.engine.state();
    if (alerts === checked) return;
    checked = alerts;
    for (const alert of alerts.filter(({ id, at }) => isNews(at) && !relayed.has(id) && !waiting.has(id)).reverse()) {
      const { title, urgent, kind, marketId = '' } = alert;
      const market = markets[marketId];
      const message = market ? `${eventTitle(market, format)}: ${market.name}` : 'Open Greenbook to see.';
      waiting.add(alert.id);
      if (alert.over || (ROUTINE.includes(kind) && isWatched())) setImmediate(() => noteRelayed(alert));
      else setImmediate(() => publish({ title, message, urgent }, () => noteRelayed(alert)));
    }
  }

  check();
  return desk.engine.subscribe(check);
}
