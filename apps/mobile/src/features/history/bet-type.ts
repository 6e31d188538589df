import { isEachWay, type SettledBet } from '@greenbook/domain';

/** Undefined for an ordinary bet. An each-way bet's stake is the stake of each half. */
export function betType({ kind, atStartingPrice }: SettledBet): string | undefined {
  if (atStartingPrice) return 'Starting price';
  return kind && isEachWay(kind) ? 'Each way' : undefined;
}
