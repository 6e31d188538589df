import { fromDecimal, marketKind, type Order, type SettledBet, type SettledMarket } from '@greenbook/domain';
import type { EndedOrderQuery } from '@greenbook/engine/ports';
import { chunk, firstBy, groupBy, sumBy, unique } from 'remeda';
import { z } from 'zod';
import { amount, optionalPrice, toOrders } from '../decoder/orders.ts';
import type { BetfairLink } from '../link.ts';
import type { Lane } from '../rpc/budget.ts';
import { handicap, instant, listOf, persistence, side, toWireDate } from '../rpc/fields.ts';
import { IDS_A_CALL, laneOf } from './current-orders.ts';
import { learnKinds } from './line-markets.ts';
import { type Page, readAllPages } from './paging.ts';

const ENDINGS = ['SETTLED', 'VOIDED', 'LAPSED', 'CANCELLED'] as const;
type Ending = (typeof ENDINGS)[number];

const signedAmount = z.number().default(0).transform(fromDecimal);
const text = z.string().default('');
const itemDescription = z
  .object({
    eventTypeDesc: text,
    eventDesc: text,
    marketDesc: text,
    runnerDesc: text,
    marketType: text,
    marketStartTime: instant.optional().catch(undefined),
    eachWayDivisor: z.number().optional(),
  })
  .prefault({});

const clearedBet = z.object({
  betId: z.string(),
  marketId: z.string(),
  selectionId: z.number(),
  handicap,
  side,
  orderType: text,
  persistenceType: persistence,
  placedDate: instant,
  settledDate: instant.optional(),
  customerOrderRef: z.string().optional(),
  priceRequested: optionalPrice,
  priceMatched: optionalPrice,
  sizeSettled: amount,
  sizeCancelled: amount,
  profit: signedAmount,
  itemDescription,
});
type ClearedBet = z.output<typeof clearedBet>;

const clearedMarket = z.object({
  marketId: z.string(),
  eventTypeId: text,
  settledDate: instant,
  betCount: z.number().default(0),
  profit: signedAmount,
  commission: signedAmount,
  itemDescription,
});
type ClearedMarket = z.output<typeof clearedMarket>;

interface Range {
  from: number;
  to: number;
}

function pageOf<Row>(row: z.ZodType<Row>): z.ZodType<Page<Row>> {
  return z
    .object({ clearedOrders: listOf(row), moreAvailable: z.boolean() })
    .transform(({ clearedOrders, moreAvailable }) => ({ rows: clearedOrders, moreAvailable }));
}

const betPage = pageOf(clearedBet);
const marketPage = pageOf(clearedMarket);

function listCleared<Row extends { marketId: string; betId?: string }>(
  link: BetfairLink,
  lane: Lane,
  result: z.ZodType<Page<Row>>,
  params: object,
): Promise<Row[]> {
  return readAllPages(
    (fromRecord) => link.read(lane, { method: 'listClearedOrders', params: { ...params, fromRecord }, result }),
    (row) => row.betId ?? row.marketId,
  );
}

/** A bet has a row for each way in which a part of it ended. Here, unlike elsewhere, a line bet's price is the line matched. */
function toOrder(rows: [ClearedBet & { ending: Ending }, ...(ClearedBet & { ending: Ending })[]]): Order[] {
  const [{ betId, marketId, selectionId, handicap, side, ...first }] = rows;
  const sizeOf = (ending: Ending): number =>
    sumBy(
      rows.filter((row) => row.ending === ending),
      (row) => (ending === 'SETTLED' ? row.sizeSettled : row.sizeCancelled || row.sizeSettled),
    );
  return toOrders({
    betId,
    marketId,
    selectionId,
    handicap,
    side,
    orderRef: first.customerOrderRef,
    persistence: first.persistenceType,
    placedAt: first.placedDate,
    price: first.priceRequested,
    averagePrice: first.priceMatched,
    sizeMatched: sizeOf('SETTLED'),
    sizeRemaining: 0,
    sizeCancelled: sizeOf('CANCELLED'),
    sizeLapsed: sizeOf('LAPSED'),
    sizeVoided: sizeOf('VOIDED'),
  });
}

export async function listEndedOrders(link: BetfairLink, query: EndedOrderQuery): Promise<Order[]> {
  const [field, ids] = 'betIds' in query ? ['betIds', query.betIds] : ['customerOrderRefs', query.orderRefs];
  const lists = await Promise.all(
    ENDINGS.flatMap((ending) =>
      chunk(unique(ids), IDS_A_CALL).map(async (some) => {
        const rows = await listCleared(link, laneOf(query), betPage, { betStatus: ending, [field]: some });
        return rows.map((row) => ({ ...row, ending }));
      }),
    ),
  );
  return Object.values(groupBy(lists.flat(), (row) => row.betId)).flatMap(toOrder);
}

/**
 * Every bet of those markets that also settled bets outside the range, as an outright does when players drop out. The
 * exchange's row for such a market adds up all its stages.
 */
async function listStagedBets(link: BetfairLink, rows: ClearedMarket[], range: Range): Promise<ClearedBet[]> {
  async function betsOf(marketIds: string[], params?: object): Promise<ClearedBet[]> {
    const lists = chunk(unique(marketIds), IDS_A_CALL).map((some) =>
      listCleared(link, 'history', betPage, { betStatus: 'SETTLED', marketIds: some, ...params }),
    );
    return (await Promise.all(lists)).flat();
  }
  const marketIdOf = ({ marketId }: { marketId: string }): string => marketId;
  const several = rows.filter(({ betCount }) => betCount !== 1);
  const earlier = await betsOf(several.map(marketIdOf), { settledDateRange: { to: toWireDate(range.from - 1) } });
  return betsOf([...earlier, ...several.filter(({ settledDate }) => settledDate > range.to)].map(marketIdOf));
}

/** Commission is charged once, with the last stage. */
function cutToRange(row: ClearedMarket, bets: ClearedBet[] | undefined, { from, to }: Range): ClearedMarket[] {
  if (bets === undefined) return [row];
  const dated = bets.map(({ profit, settledDate = row.settledDate }) => ({ profit, settledDate }));
  const within = dated.filter(({ settledDate }) => settledDate >= from && settledDate <= to);
  const last = firstBy(within, [({ settledDate }) => settledDate, 'desc']);
  if (last === undefined) return [];
  const profit = sumBy(within, (bet) => bet.profit);
  const commission = dated.some(({ settledDate }) => settledDate > to) ? 0 : row.commission;
  return [{ ...row, settledDate: last.settledDate, betCount: within.length, profit, commission }];
}

/** Grouped by the exchange, since it reports commission only by market. */
export async function listSettledMarkets(link: BetfairLink, range: Range): Promise<SettledMarket[]> {
  const whole = await listCleared(link, 'history', marketPage, {
    betStatus: 'SETTLED',
    groupBy: 'MARKET',
    includeItemDescription: true,
    settledDateRange: { from: toWireDate(range.from), to: toWireDate(range.to) },
  });
  const staged = groupBy(await listStagedBets(link, whole, range), (bet) => bet.marketId);
  const rows = whole.flatMap((row) => cutToRange(row, staged[row.marketId], range));
  return rows.map(({ marketId, eventTypeId, settledDate, betCount, profit, commission, itemDescription: names }) => ({
    marketId,
    marketName: names.marketDesc,
    eventName: names.eventDesc,
    sportId: eventTypeId,
    sportName: names.eventTypeDesc,
    startTime: names.marketStartTime,
    settledAt: settledDate,
    betCount,
    profit,
    commission,
  }));
}

export async function listSettledBets(link: BetfairLink, marketId: string): Promise<SettledBet[]> {
  const params = { betStatus: 'SETTLED', marketIds: [marketId], includeItemDescription: true };
  const rows = new Map((await listCleared(link, 'history', betPage, params)).map((row) => [row.betId, row]));
  if (rows.size > 0) await learnKinds(link, [marketId]);
  const orders = [...rows.values()].flatMap((row) => toOrder([{ ...row, ending: 'SETTLED' }]));
  return orders.map(({ betId, selectionId, handicap, side, size, placedAt, averagePriceMatched }) => {
    const { profit, orderType, itemDescription: names } = rows.get(betId) as ClearedBet;
    const price = Math.round(averagePriceMatched);
    return {
      betId,
      marketId,
      selectionId,
      handicap,
      side,
      size,
      price,
      placedAt,
      profit,
      runnerName: names.runnerDesc,
      ...(link.lineMarkets.get(marketId) && { kind: 'LINE' as const }),
      ...(names.marketType === 'EACH_WAY' && { kind: marketKind('ODDS', names.marketType, names.eachWayDivisor) }),
      ...(orderType.endsWith('_ON_CLOSE') && { atStartingPrice: true }),
    };
  });
}
