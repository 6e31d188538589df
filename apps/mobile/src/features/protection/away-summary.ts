import type { Alert } from '@greenbook/engine';
import { countBy, entries } from 'remeda';
import { counted } from '../../state/format.ts';
import { ALERT_KINDS } from './alert-kinds.ts';

/** What happened while the app was out of sight, gravest first. Undefined if there is nothing to say. */
export function awaySummary(alerts: Alert[], stopsWereOff: boolean): string | undefined {
  if (alerts.length === 0 && !stopsWereOff) return undefined;
  const counts = countBy(alerts, ({ kind }) => kind);
  const events = entries(ALERT_KINDS).flatMap(([kind, { noun, happened }]) =>
    counts[kind] ? [`${counted(counts[kind], noun)} ${happened}`] : [],
  );
  const stops = stopsWereOff ? ' Stops were not running, and are running again.' : '';
  return `While you were away: ${events.join(', ') || 'no bet changed'}.${stops}`;
}
