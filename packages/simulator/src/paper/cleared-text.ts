import type { ClearedOrder } from './api.ts';

/** Settled orders are most of the journal, and as rows they take a third of the room. A new column goes last. */
const COLUMNS = [
  'betId',
  'orderRef',
  'selectionId',
  'handicap',
  'runnerName',
  'side',
  'price',
  'size',
  'persistence',
  'placedAt',
  'settledAt',
  'sizeMatched',
  'sizeCancelled',
  'sizeLapsed',
  'sizeVoided',
  'averagePriceMatched',
  'profit',
  'atStartingPrice',
  'placedOnly',
] as const satisfies (keyof ClearedOrder)[];

export function writeCleared(orders: ClearedOrder[]): string {
  return JSON.stringify(orders.map((order) => COLUMNS.map((column) => order[column])));
}

function readRows(text: string): unknown[][] {
  return JSON.parse(text) as unknown[][];
}

function toOrder(marketId: string, row: unknown[]): ClearedOrder {
  const order: Record<string, unknown> = { marketId, sizeRemaining: 0 };
  COLUMNS.forEach((column, index) => (order[column] = row[index] ?? undefined));
  return order as unknown as ClearedOrder;
}

export function readCleared(marketId: string, text: string): ClearedOrder[] {
  return readRows(text).map((row) => toOrder(marketId, row));
}

/** Builds only the orders that hold one of the values. */
export function searchCleared(
  marketId: string,
  text: string,
  field: 'betId' | 'orderRef',
  values: ReadonlySet<unknown>,
): ClearedOrder[] {
  const column = COLUMNS.indexOf(field);
  return readRows(text)
    .filter((row) => values.has(row[column]))
    .map((row) => toOrder(marketId, row));
}
