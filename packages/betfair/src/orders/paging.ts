import { ExchangeError } from '@greenbook/engine/ports';

export interface Page<Row> {
  rows: Row[];
  moreAvailable: boolean;
}

/** The list can shrink between two calls, which would slide a row past the start of the next page unseen. */
const OVERLAP = 100;

/** Every row once. `keyOf` tells a row that was read twice, and the later reading wins. */
export async function readAllPages<Row>(
  readPage: (fromRecord: number) => Promise<Page<Row>>,
  keyOf: (row: Row) => string,
): Promise<Row[]> {
  const byKey = new Map<string, Row>();
  for (let fromRecord = 0; ; ) {
    const { rows, moreAvailable } = await readPage(fromRecord);
    const known = byKey.size;
    for (const row of rows) byKey.set(keyOf(row), row);
    if (!moreAvailable) return [...byKey.values()];
    if (byKey.size === known) throw new ExchangeError('BAD_REPLY', 'the pages never end');
    fromRecord += rows.length > 2 * OVERLAP ? rows.length - OVERLAP : rows.length;
  }
}
