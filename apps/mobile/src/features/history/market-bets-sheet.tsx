import { type Money, type SettledBet, type SettledMarket, withHandicap } from '@greenbook/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Fault } from '../../state/fault.ts';
import { sideName } from '../../state/format.ts';
import { useAppSelector } from '../../state/store.ts';
import { useDesk } from '../../trading/desk.ts';
import { Profit } from '../../trading/position/profit.tsx';
import { Button } from '../../ui/button.tsx';
import { useRowStyles } from '../../ui/rows.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Failed, Loading } from '../../ui/states.tsx';
import { Tag } from '../../ui/tag.tsx';
import { Text } from '../../ui/text.tsx';
import { betType } from './bet-type.ts';
import { useSettledBetsQuery } from './history-api.ts';
import { netOf, resultTitle } from './results.ts';

const PAGE = 50;

function BetRow({ bet, result }: { bet: SettledBet; result: SettledMarket }): ReactElement {
  const { format } = useDesk();
  const type = betType(bet);
  const strategy = useAppSelector(({ trading }) => trading.strategyBets[bet.marketId]?.[bet.betId]);
  return (
    <View style={useRowStyles().row} testID="history-bet">
      <Stack grow gap="xs">
        <Text numberOfLines={2}>
          {bet.handicap === 0 ? bet.runnerName : withHandicap(bet.runnerName, bet.handicap)}
        </Text>
        <Stack row wrap gap="s">
          <Tag tone={bet.side} label={sideName(bet.side, bet.kind)} />
          {type && <Tag label={type} />}
          {strategy !== undefined && <Tag label={strategy} testID="history-bet-strategy" />}
          <Text size="small" color="muted">
            {format.money(bet.size)} at {format.price(bet.price, bet.kind)} ·{' '}
            {format.when(bet.placedAt, result.settledAt)}
          </Text>
        </Stack>
      </Stack>
      <Profit amount={bet.profit} />
    </View>
  );
}

function Sum({ label, amount, strong }: { label: string; amount: Money; strong?: boolean }): ReactElement {
  return (
    <Stack row justify="space-between">
      <Text size={strong ? 'body' : 'small'} strong={strong} color={strong ? 'text' : 'muted'}>
        {label}
      </Text>
      <Profit amount={amount} size={strong ? 'body' : 'small'} />
    </Stack>
  );
}

export function MarketBetsSheet({ result, onClose }: { result: SettledMarket; onClose(): void }): ReactElement {
  const { format } = useDesk();
  const { marketId, settledAt, profit } = result;
  const { data: bets, error, isFetching, refetch } = useSettledBetsQuery({ marketId, settledAt, profit });
  const [shown, setShown] = useState(PAGE);
  return (
    <Sheet
      flush
      title={resultTitle(result, format)}
      subtitle={`${result.marketName} · settled ${format.date(result.settledAt)} ${format.time(result.settledAt)}`}
      testID="history-bets"
      onClose={onClose}
      footer={
        <Stack gap="xs" testID="history-bets-total">
          <Sum label="Before commission" amount={result.profit} />
          <Sum label="Commission" amount={-result.commission} />
          <Sum strong label="After commission" amount={netOf(result)} />
        </Stack>
      }
    >
      {!bets && isFetching && <Loading label="Reading the bets" />}
      {error && !isFetching && (
        <Failed title="The bets could not be read" fault={error as Fault} onRetry={() => void refetch()} />
      )}
      {bets?.slice(0, shown).map((bet) => (
        <BetRow key={bet.betId} bet={bet} result={result} />
      ))}
      {bets && bets.length > shown && (
        <Button
          tone="quiet"
          label={`Show more (${format.count(bets.length - shown)} left)`}
          onPress={() => setShown(shown * 2)}
        />
      )}
    </Sheet>
  );
}
