import type { Money, SettledMarket } from '@greenbook/domain';
import { startOfDay } from 'date-fns/startOfDay';
import type { Format } from '../../state/format.ts';

export interface Totals {
  markets: number;
  bets: number;
  commission: Money;
  /** After commission. */
  net: Money;
}

/** One day's or one sport's markets, newest first. */
export interface Group extends Totals {
  id: string;
  results: SettledMarket[];
}

export function netOf({ profit, commission }: SettledMarket): Money {
  return profit - commission;
}

export function totalsOf(results: readonly SettledMarket[]): Totals {
  const totals = { markets: results.length, bets: 0, commission: 0, net: 0 };
  for (const result of results) {
    totals.bets += result.betCount;
    totals.commission += result.commission;
    totals.net += netOf(result);
  }
  return totals;
}

function groupsBy(results: readonly SettledMarket[], idOf: (result: SettledMarket) => string): Group[] {
  const groups = new Map<string, SettledMarket[]>();
  for (const result of results) {
    const id = idOf(result);
    const members = groups.get(id);
    if (members) members.push(result);
    else groups.set(id, [result]);
  }
  return [...groups].map(([id, members]) => ({ id, results: members, ...totalsOf(members) }));
}

/** By the device's days. `results` come newest first, so the calendar is asked once for each day. */
export function byDay(results: readonly SettledMarket[]): Group[] {
  let day = Infinity;
  let id = '';
  return groupsBy(results, ({ settledAt }) => {
    if (settledAt >= day) return id;
    day = startOfDay(settledAt).getTime();
    return (id = String(day));
  });
}

/** The most profitable first. */
export function bySport(results: readonly SettledMarket[]): Group[] {
  return groupsBy(results, ({ sportId }) => sportId).sort((a, b) => b.net - a.net);
}

/** A meeting's races share one event name, so the start tells them apart. The date shows if it settled on another day. */
export function resultTitle({ eventName, startTime, settledAt }: SettledMarket, format: Format): string {
  return startTime === undefined ? eventName : `${format.when(startTime, settledAt)} ${eventName}`;
}
