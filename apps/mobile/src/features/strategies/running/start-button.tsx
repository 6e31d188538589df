import { fromDecimal } from '@greenbook/domain';
import type { Strategy } from '@greenbook/strategy';
import { type ReactElement, useState } from 'react';
import { useNavigator } from '../../../state/routes.ts';
import { useAppSelector } from '../../../state/store.ts';
import { useDesk } from '../../../trading/desk.ts';
import { useSend } from '../../../trading/use-send.ts';
import { Button } from '../../../ui/button.tsx';
import { ConfirmSheet } from '../../../ui/sheet.tsx';

/** Starts a strategy, or stops it. With real money it asks first. */
export function StartButton({ id, strategy }: { id: string; strategy: Strategy }): ReactElement {
  const { mode, format, host } = useDesk();
  const send = useSend();
  const navigator = useNavigator();
  const running = useAppSelector(({ trading }) => trading.strategies[id]?.status === 'running');
  const [asking, setAsking] = useState<{ strategy: Strategy; message: string }>();

  async function start(shown: Strategy): Promise<void> {
    const { status } = await send({ type: 'startStrategy', strategyId: id, strategy: shown });
    if (status === 'done') navigator.navigate('StrategyRun', { strategyId: id }, { pop: true });
  }

  function askOrStart(): void {
    const { perMarket, lossBudget } = strategy.limits;
    // Without its limits the engine refuses it for real money, and says why.
    if (mode !== 'live' || perMarket === null || lossBudget === null) return void start(strategy);
    const [budget, inOne] = [lossBudget, Math.min(perMarket, lossBudget)].map((limit) =>
      format.money(fromDecimal(limit)),
    );
    const message = `“${strategy.name}” will bet real money without asking again. The most that it can lose is ${budget} in all, counted from now, and ${inOne} in any one market. It halts when that budget is spent. ${host ? 'It runs on your host.' : 'It runs only while this app does.'}`;
    setAsking({ strategy, message });
  }

  return (
    <>
      {running ? (
        <Button
          grow
          label="Stop"
          tone="caution"
          testID="strategy-stop"
          onPress={() => void send({ type: 'stopStrategy', strategyId: id })}
        />
      ) : (
        <Button
          grow
          label={mode === 'live' ? 'Go live' : 'Practise'}
          tone="primary"
          testID="strategy-start"
          onPress={askOrStart}
        />
      )}
      {asking && (
        <ConfirmSheet
          title="Go live?"
          message={asking.message}
          confirmLabel="Bet real money"
          onConfirm={() => void start(asking.strategy)}
          onClose={() => setAsking(undefined)}
        />
      )}
    </>
  );
}
