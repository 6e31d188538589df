import type { SettledMarket } from '@greenbook/domain';
import { lightFormat } from 'date-fns/lightFormat';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { shareFile } from '../../platform/share-file';
import { type Fault, faultOf } from '../../state/fault.ts';
import { useAppDispatch } from '../../state/store.ts';
import { toastShown } from '../../state/toasts.ts';
import { useDesk } from '../../trading/desk.ts';
import { Notice } from '../../ui/notice.tsx';
import { Row } from '../../ui/rows.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Stack } from '../../ui/stack.tsx';
import { betsCsv, type MarketBets, marketsCsv } from './history-csv.ts';

/** The practice ledger answers at once, so the screen is given a turn this often. */
const PROGRESS_EVERY_MS = 100;

interface Props {
  results: SettledMarket[];
  onClose(): void;
}

/** Exports the markets that History is showing. Closing the sheet abandons an export under way. */
export function ExportSheet({ results, onClose }: Props): ReactElement {
  const { ledger, account, mode, format } = useDesk();
  const dispatch = useAppDispatch();
  const { currency } = account.stakeRules;
  const [marketsRead, setMarketsRead] = useState<number>();
  const [fault, setFault] = useState<Fault>();
  const open = useRef(true);
  useEffect(() => {
    open.current = true;
    return () => {
      open.current = false;
    };
  }, []);

  async function readBets(): Promise<MarketBets[]> {
    const markets: MarketBets[] = [];
    let shownAt = 0;
    for (const result of results) {
      if (!open.current) break;
      if (Date.now() - shownAt > PROGRESS_EVERY_MS) {
        setMarketsRead(markets.length);
        await new Promise((resolve) => setTimeout(resolve, 0));
        shownAt = Date.now();
      }
      markets.push({ result, bets: await ledger.listSettledBets(result.marketId) });
    }
    return markets;
  }

  async function share(rows: 'markets' | 'bets'): Promise<void> {
    setFault(undefined);
    try {
      const csv = rows === 'markets' ? marketsCsv(results, currency) : betsCsv(await readBets(), currency);
      if (!open.current) return;
      // On iOS the share sheet would open under this one.
      onClose();
      const name = `greenbook-${mode}-${rows}-${lightFormat(Date.now(), 'yyyy-MM-dd')}.csv`;
      await shareFile(name, 'text/csv', csv).catch((error: unknown) =>
        dispatch(toastShown({ tone: 'bad', message: `Nothing was exported. ${faultOf(error).message}` })),
      );
    } catch (error) {
      setFault(faultOf(error));
      setMarketsRead(undefined);
    }
  }

  const busy = marketsRead !== undefined;
  return (
    <Sheet flush title="Export as CSV" subtitle="The markets now shown" testID="export-sheet" onClose={onClose}>
      <Row
        title="One row for each market"
        detail="Profit before and after commission"
        disabled={busy}
        testID="export-markets"
        onPress={() => void share('markets')}
      />
      <Row
        title="One row for each bet"
        detail="Runner, price, stake and profit before commission"
        disabled={busy}
        testID="export-bets"
        onPress={() => void share('bets')}
      />
      <Stack pad="m">
        {busy && (
          <Notice message={`Reading market ${format.count(marketsRead + 1)} of ${format.count(results.length)}`} />
        )}
        {fault && (
          <Notice
            tone="bad"
            message={`Nothing was exported. ${fault.message}`}
            code={fault.code}
            testID="export-error"
          />
        )}
      </Stack>
    </Sheet>
  );
}
