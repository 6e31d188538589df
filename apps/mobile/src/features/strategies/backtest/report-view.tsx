import {
  afterCommission,
  counts,
  figuresOf,
  notesOf,
  POUNDS,
  type Report,
  type TradedMarket,
  verdictOf,
} from '@greenbook/backtest';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { type ReactElement, useMemo, useState } from 'react';
import { counted } from '../../../state/format.ts';
import { useDesk } from '../../../trading/desk.ts';
import { profitColor } from '../../../trading/position/profit.tsx';
import { ProfitChart } from '../../../trading/position/profit-chart.tsx';
import { Button } from '../../../ui/button.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { Block, Heading, Row } from '../../../ui/rows.tsx';
import { Stack } from '../../../ui/stack.tsx';
import { Text } from '../../../ui/text.tsx';
import type { LoadReplay } from './sources.ts';

const PAGE = 30;

/** In pounds whatever the account's currency, as recordings are. */
function Pounds({ amount }: { amount: number }): ReactElement {
  return (
    <Text strong color={profitColor(amount)}>
      {POUNDS.profit(amount)}
    </Text>
  );
}

interface Props {
  report: Report<LoadReplay>;
  onReplay(market: TradedMarket<LoadReplay>): void;
}

export function ReportView({ report, onReplay }: Props): ReactElement {
  const { format } = useDesk();
  const { results, sweep, unread } = report;
  const [shown, setShown] = useState(PAGE);
  const profits = useMemo(() => results.filter(counts).map(afterCommission), [results]);
  return (
    <>
      <Block testID="backtest-report">
        {figuresOf(report).map(([label, value], index) => (
          <Stack key={label} row wrap justify="space-between" align="baseline">
            <Text size={index === 0 ? 'body' : 'small'} strong={index === 0} color={index === 0 ? 'text' : 'muted'}>
              {label}
            </Text>
            <Text
              size={index === 0 ? 'large' : 'small'}
              strong
              color={index === 0 ? profitColor(report.profit) : 'text'}
            >
              {value}
            </Text>
          </Stack>
        ))}
        {profits.length > 0 && <ProfitChart profits={profits} format={POUNDS} testID="backtest-chart" />}
        <Notice tone={report.mayBeLuck ? 'warning' : 'neutral'} message={verdictOf(report)} testID="backtest-verdict" />
        {notesOf(report).map((note) => (
          <Notice key={note} message={note} />
        ))}
      </Block>
      {sweep && <Heading>Each value, on the earlier markets</Heading>}
      {sweep?.earlier.map(({ value, traded, profit }) => (
        <Row key={value} title={String(value)} detail={counted(traded, 'market')} testID={`backtest-value-${value}`}>
          <Pounds amount={profit} />
        </Row>
      ))}
      {unread.length > 0 && (
        <>
          <Heading>{`${format.count(unread.length)} could not be read`}</Heading>
          <Block testID="backtest-unread">
            {unread.slice(0, shown).map((cause) => (
              <Text key={cause} size="small">
                {cause}
              </Text>
            ))}
          </Block>
        </>
      )}
      {results.length > 0 && <Heading>Tap a market to replay it</Heading>}
      {results.slice(0, shown).map((result) => (
        <Row
          key={result.marketId}
          glyph={CirclePlay}
          title={`${result.eventName}, ${result.marketName}`}
          detail={`${format.date(result.startTime)} ${format.time(result.startTime)} · ${result.matchedCount} of ${counted(result.betCount, 'bet')} matched`}
          testID={`backtest-market-${result.marketId}`}
          onPress={() => onReplay(result)}
        >
          {result.settled ? <Pounds amount={afterCommission(result)} /> : <Text color="muted">No result</Text>}
        </Row>
      ))}
      {Math.max(results.length, unread.length) > shown && (
        <Button tone="quiet" label="Show more" onPress={() => setShown(shown * 2)} />
      )}
    </>
  );
}
