import { unique } from 'remeda';
import type { Alerts } from '../runtime/alerts.ts';
import type { Context } from '../runtime/context.ts';

const TOPIC = 'storage';
/** Storage that fails now and then is one piece of news. */
const QUIET_MS = 60_000;

const LOST_EXITS = "A bet's offset and stop are lost, so check that your positions are guarded.";

/** What the loss of each kind of record means. The other kinds come back from the exchange, or do not matter. */
const COSTS: Record<string, string> = {
  bet: 'A bet is read again from the exchange, but may have lost its offset and stop.',
  bracket: LOST_EXITS,
  plan: LOST_EXITS,
  rule: 'An automatic cash-out or a price alert is lost, so set it again.',
  strategy: 'A strategy is no longer running.',
  dealings: 'A strategy makes no more entries in one market.',
  dutch: 'A dutch can no longer be completed as one. Its bets stand.',
  limit: 'Your daily loss limit is lost, so set it again.',
  gate: 'If trading was halted, it no longer is.',
  market: "A market's details are read again from the exchange.",
};

export function tellDamaged(alerts: Alerts, kinds: string[]): void {
  if (kinds.length === 0) return;
  const count = kinds.length === 1 ? 'A saved record was' : `${kinds.length} saved records were`;
  const costs = unique(kinds.flatMap((kind) => COSTS[kind] ?? []));
  const message = [`${count} damaged, and set aside.`, ...costs, 'Everything else has opened.'].join(' ');
  alerts.raise({ kind: 'storage', message, title: 'Damaged record' });
}

export function tellStorageHealth({ alerts, store, timers }: Context): void {
  timers.clear(TOPIC);
  if (!store.failing) {
    if (alerts.on(TOPIC))
      alerts.follow(TOPIC, { kind: 'storage', message: 'Saving failed for a while, and is working again.' });
    return timers.after(TOPIC, QUIET_MS, () => alerts.end(TOPIC));
  }
  const message = `Bets cannot be saved. ${store.cause} Until they can, no bet, offset or stop is sent; you can still cancel and cash out.`;
  alerts.follow(TOPIC, { kind: 'storage', message });
}
