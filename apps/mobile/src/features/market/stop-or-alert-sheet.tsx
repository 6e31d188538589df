import {
  addTicks,
  bestPrice,
  closingBet,
  findRunner,
  type Market,
  netPosition,
  opposite,
  type Price,
  priceAt,
  type RunnerBook,
  type RunnerId,
  runnerPosition,
  type Side,
  takes,
} from '@greenbook/domain';
import type { Action } from '@greenbook/engine';
import Bell from 'lucide-react-native/icons/bell';
import { type ReactElement, useState } from 'react';
import { tick } from '../../platform/haptics';
import { sideName } from '../../state/format.ts';
import { useAppDispatch } from '../../state/store.ts';
import { toastShown } from '../../state/toasts.ts';
import { useDesk } from '../../trading/desk.ts';
import { runnerName } from '../../trading/markets/runner-name.ts';
import { useMatched } from '../../trading/markets/use-market.ts';
import { PriceStepper } from '../../trading/prices/price-stepper.tsx';
import { useBook } from '../../trading/prices/use-book.ts';
import { useSend } from '../../trading/use-send.ts';
import { Button } from '../../ui/button.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { STOP_KINDS } from './slip/ticks-field.tsx';
import { useMarketState } from './use-market-state.ts';

interface Props {
  market: Market;
  runner: RunnerId;
  /** With none, it starts a few ticks against the position. */
  price: Price | undefined;
  onClose(): void;
}

const TICKS_AGAINST = 5;

function closingPrice(live: RunnerBook | undefined, held: Side): Price | undefined {
  return live && (bestPrice(live, opposite(held)) ?? live.lastTraded ?? bestPrice(live, held));
}

/** Puts a stop on a runner's whole position, or an alert, at one price. */
export function StopOrAlertSheet({ market, runner, price: asked, onClose }: Props): ReactElement {
  const { marketId, kind, ladder } = market;
  const { account, format } = useDesk();
  const [send, dispatch] = [useSend(), useAppDispatch()];
  const { delayed } = useMarketState(market);
  const position = runnerPosition(kind, useMatched(marketId), runner);
  const held: Side = netPosition(position) < 0 ? 'LAY' : 'BACK';
  const { closesAt, lastTraded } = useBook(marketId, (book) => {
    const live = book && findRunner(book, runner);
    return { closesAt: closingPrice(live, held), lastTraded: live?.lastTraded ?? (live && bestPrice(live, 'BACK')) };
  });
  const [{ price, valid }, setPrice] = useState(() => ({
    price: asked ?? addTicks(ladder, closesAt ?? priceAt(ladder, 99), held === 'BACK' ? TICKS_AGAINST : -TICKS_AGAINST),
    valid: true,
  }));
  const [stopKind, setStopKind] = useState<'fixed' | 'trailing'>('fixed');
  const at = format.price(price, kind);

  const closing = closingBet(kind, position, price, account.stakeRules);
  const whyNoStop = (): string | undefined => {
    if (!closing?.size) return 'A stop needs an open position on this runner.';
    if (delayed) return 'No stop can be armed on delayed prices.';
    if (closesAt === undefined || !takes(held, price, closesAt)) return undefined;
    return `A stop for this position goes ${held === 'BACK' ? 'above' : 'below'} ${format.price(closesAt, kind)}.`;
  };
  const noStop = whyNoStop();
  const result = closing?.profit === undefined ? '' : ` for ${format.profit(closing.profit)}`;
  const bet = closing && `${sideName(closing.side, kind)} ${format.money(closing.size)}`;
  const warning = kind === 'LINE' ? 'On a line, both bets can lose.' : 'A jump can make it worse.';

  const arm = (action: Action, message: string): void => {
    tick();
    void send(action).then(({ status }) => {
      if (status !== 'done') return;
      onClose();
      dispatch(toastShown({ tone: 'good', message }));
    });
  };
  const direction = price > (lastTraded ?? 0) ? 'atOrAbove' : 'atOrBelow';
  const footer = (
    <Stack row gap="s">
      <Button
        label="Alert"
        aria-label={`Alert at ${at}`}
        glyph={Bell}
        testID="set-alert"
        disabled={!valid || lastTraded === undefined || lastTraded === price}
        onPress={() =>
          arm(
            { type: 'addRule', rule: { type: 'priceAlert', marketId, runner, direction, price } },
            `Alert set at ${at}.`,
          )
        }
      />
      <Button
        grow
        tone="primary"
        label={noStop === undefined ? `Stop at ${at}${result}` : 'Stop'}
        testID="set-stop"
        disabled={!valid || noStop !== undefined}
        onPress={() =>
          arm(
            { type: 'setStop', marketId, runner, trigger: price, trailing: stopKind === 'trailing' },
            `Stop set at ${at}.`,
          )
        }
      />
    </Stack>
  );
  return (
    <Sheet title={runnerName(market, runner)} subtitle="Stop or alert" testID="stop-or-alert" {...{ footer, onClose }}>
      <Stack row gap="s" align="flex-start">
        <PriceStepper
          hideLabel
          label={kind === 'LINE' ? 'Runs' : 'Price'}
          testID="set-stop-price"
          style={{ flex: 1 }}
          {...{ market, price, side: held }}
          onPrice={(next, ok) => setPrice({ price: next, valid: ok })}
        />
        <Segmented
          label="Stop"
          testID="set-stop-kind"
          style={{ flex: 1 }}
          options={STOP_KINDS}
          value={stopKind}
          onChange={setStopKind}
        />
      </Stack>
      <Text size="small" color="muted" style={{ minHeight: 36 }} testID="set-stop-result">
        {noStop ?? `${bet} closes it${result}, before commission. ${warning}`}
      </Text>
    </Sheet>
  );
}
