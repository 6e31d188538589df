import { groupBy, omit, pick } from 'remeda';
import type { Dutch } from '../api/state.ts';
import type { BetRecord } from '../bets/bet.ts';

type Fields = Record<string, unknown>;

/** A record of journal version 1, with its key, as it is stored now. A record of today's passes unchanged. */
export function fromVersion1(key: string, record: Fields): [key: string, record: Fields] {
  if (key.startsWith('plan:')) return [key.replace('plan', 'bracket'), { ...record, repricings: 0 }];
  if (key.startsWith('rule:')) return [key, omit(record, ['status', 'tries', 'told'])];
  if (!key.startsWith('bet:')) return [key, record];
  const { coverRatio = 1, ...bet } = record;
  if (typeof bet.parentId === 'string') bet.covers ??= { [bet.parentId]: coverRatio };
  const levels = bet.purpose === 'offset' ? coverRatio !== 1 : ['cashOut', 'hedge'].includes(bet.purpose as string);
  if (levels) bet.sizedAt ??= bet.price;
  return [key, bet];
}

/** Version 1 stored only a dutch's bets. Those of one request were sent in the same moment. */
export function dutchesOfVersion1(bets: BetRecord[]): Dutch[] {
  const legs = bets.filter(({ purpose, id, orderRef }) => purpose === 'dutch' && id === orderRef);
  const requests = groupBy(legs, ({ marketId, side, sentAt }) => `${marketId} ${side} ${Math.round(sentAt / 1000)}`);
  return Object.values(requests).map((together) => ({
    ...pick(together[0], ['id', 'marketId']),
    legs: together.map(pick(['selectionId', 'handicap', 'side', 'price', 'size'])),
    orderRefs: together.map(({ id }) => id),
    removed: [],
  }));
}
