import type { Market } from '@greenbook/domain';
import type { CloseResult, MarketTrading, Receipt } from '@greenbook/engine';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { sortBy } from 'remeda';
import { counted } from '../../state/format.ts';
import { useAppSelector } from '../../state/store.ts';
import { Button } from '../../ui/button.tsx';
import { Block } from '../../ui/rows.tsx';
import { ListSheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { useDesk } from '../desk.ts';
import { MarketName } from '../markets/market-name.tsx';
import { ReceiptView } from './cash-out-receipt.tsx';

export interface SentClose {
  market: Market;
  result: Promise<CloseResult>;
}

/** The state's receipt goes on following a close. The result stands in where the state has none for it. */
function receiptOf(result: CloseResult, held: MarketTrading | undefined, marketId: string, at: number): Receipt {
  const unclosed = { marketId, at, outcome: 'notClosed', quoted: undefined, achieved: held?.worstCase ?? 0 } as const;
  if (result.status !== 'ended') return { ...unclosed, id: '', message: result.message };
  if (held?.receipt) return held.receipt;
  if (!held || held.settled || held.protection === 'flat')
    return result.receipt.outcome === 'closed'
      ? result.receipt
      : { ...unclosed, id: '', outcome: 'closed', message: '' };
  return { ...unclosed, id: '', message: 'The position has changed since, and is open.' };
}

const ResultRow = memo(function ResultRow(props: { market: Market; receipt: Receipt | undefined }): ReactElement {
  const { market, receipt } = props;
  return (
    <Block>
      <MarketName market={market} />
      {receipt ? (
        <ReceiptView receipt={receipt} testID={`cash-out-result-${market.marketId}`} />
      ) : (
        <Text size="small" color="muted">
          Closing…
        </Text>
      )}
    </Block>
  );
});

/** Those that have come. However many there are, they take one render a frame. */
function useResults(sent: SentClose[]): Record<string, CloseResult> {
  const [results, setResults] = useState<Record<string, CloseResult>>({});
  useEffect(() => {
    const all: typeof results = {};
    let frame: number | undefined;
    for (const { market, result } of sent)
      void result.then((ended) => {
        all[market.marketId] = ended;
        frame ??= requestAnimationFrame(() => {
          frame = undefined;
          setResults({ ...all });
        });
      });
  }, [sent]);
  return results;
}

/** How each market of a cash-out stands now, with those that stay open first once all have answered. */
export function CashOutResults({ sent, onClose }: { sent: SentClose[]; onClose(): void }): ReactElement {
  const { feed } = useDesk();
  const [sentAt] = useState(() => feed.timeOfDay());
  const held = useAppSelector(({ trading }) => trading.trading);
  const results = useResults(sent);

  const rows = sent.map(({ market }) => {
    const result = results[market.marketId];
    return { market, receipt: result && receiptOf(result, held[market.marketId], market.marketId, sentAt) };
  });
  const answered = rows.every(({ receipt }) => receipt);
  const closed = rows.filter(({ receipt }) => receipt?.outcome === 'closed').length;
  return (
    <ListSheet
      title={answered ? `${closed} of ${counted(rows.length, 'market')} closed` : 'Cashing out'}
      subtitle="Before commission"
      testID="cash-out-results"
      onClose={onClose}
      footer={<Button label="Done" testID="cash-out-done" onPress={onClose} />}
    >
      {sortBy(rows, ({ receipt }) => answered && receipt?.outcome === 'closed').map((row) => (
        <ResultRow key={row.market.marketId} {...row} />
      ))}
    </ListSheet>
  );
}
