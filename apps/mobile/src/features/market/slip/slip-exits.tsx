import { bestPrice, findRunner, lowestResult, type Market, takes } from '@greenbook/domain';
import { type ExitPreview, previewExits, reducesPosition } from '@greenbook/engine';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type Format, sideName } from '../../../state/format.ts';
import { useAppSelector } from '../../../state/store.ts';
import { useDesk } from '../../../trading/desk.ts';
import { useMarketTrading } from '../../../trading/markets/use-market.ts';
import { useBook } from '../../../trading/prices/use-book.ts';
import { typeScale } from '../../../ui/fonts.ts';
import { Notice } from '../../../ui/notice.tsx';
import { Stack } from '../../../ui/stack.tsx';
import { Text } from '../../../ui/text.tsx';
import { useMarketState } from '../use-market-state.ts';
import { Choice } from './choice.tsx';
import { STOP_KINDS, TicksField } from './ticks-field.tsx';
import type { Slip } from './use-slip.ts';

const styles = StyleSheet.create({ result: { minHeight: 3 * typeScale.micro.lineHeight } });

const REDUCES = 'None: this bet reduces your position.';

function outcomes({ ifWins, ifLoses, ifPlaced, between }: ExitPreview, format: Format): string {
  if (between !== undefined)
    return `${format.profit(between)} between the lines\n${format.profit(ifWins)} outside them`;
  if (ifPlaced !== undefined)
    return `${format.profit(ifWins)} if it wins\n${format.profit(ifPlaced)} placed, ${format.profit(ifLoses)} not`;
  if (ifWins === ifLoses) return `${format.profit(ifWins)} either way`;
  return `${format.profit(ifWins)} if it wins\n${format.profit(ifLoses)} if it loses`;
}

/** Its room is always kept, so that the arrows above it stay under the thumb. */
function Result({ words, unset, testID }: { words: string | undefined; unset: string; testID: string }): ReactElement {
  return (
    <Text size="micro" color={words === undefined ? 'muted' : 'text'} style={styles.result} testID={testID}>
      {words ?? unset}
    </Text>
  );
}

/** The tick offset and the stop, each with the price and the result that it would have. */
export function SlipExits({ market, slip }: { market: Market; slip: Slip }): ReactElement {
  const { account, format, host } = useDesk();
  const policy = useAppSelector(({ trading }) => trading.policy);
  const { bet, choices, choose } = slip;
  const trading = useMarketTrading(market.marketId);
  const reduces = bet !== undefined && reducesPosition(market.kind, trading, bet.stake);
  const { offset, stop, warning } =
    (bet && !reduces ? previewExits(market, bet.stake, bet.intent.exits, policy, account.stakeRules) : undefined) ?? {};
  const at = ({ price }: ExitPreview): string =>
    `${choices.atStartingPrice ? 'near' : 'at'} ${format.price(price, market.kind)}`;
  const { delayed } = useMarketState(market);
  const firesAtOnce = useBook(market.marketId, (book) => {
    const live = bet && book && findRunner(book, bet.stake);
    const closing = stop && live && bestPrice(live, stop.side);
    const entry = bet && live && bestPrice(live, bet.stake.side);
    if (!bet || choices.atStartingPrice || !stop || closing === undefined || entry === undefined) return false;
    return takes(bet.stake.side, bet.stake.price, entry) && takes(bet.stake.side, stop.price, closing);
  });
  const caveat = firesAtOnce
    ? 'The market is there already, so this stop would fire as soon as the bet matched.'
    : warning;
  const worst = stop && Math.min(lowestResult(stop), stop.between ?? Infinity);
  return (
    <Stack gap="s">
      <Stack row gap="s" align="flex-start">
        <Stack grow gap="xs">
          <TicksField control={slip.form.control} name="offset" testID="slip-offset" label="Tick offset" />
          <Result
            testID="slip-offset-result"
            unset={reduces ? REDUCES : 'Places the closing bet once this one matches.'}
            words={
              offset &&
              `${sideName(offset.side, market.kind)} ${format.money(offset.size)} ${at(offset)}\n${outcomes(offset, format)}`
            }
          />
        </Stack>
        <Stack grow gap="xs">
          <TicksField control={slip.form.control} name="stop" testID="slip-stop" label="Stop loss, ticks" />
          <Result
            testID="slip-stop-result"
            unset={
              reduces
                ? REDUCES
                : delayed
                  ? 'No stop can be armed on delayed prices.'
                  : 'Closes if the price turns against you.'
            }
            words={
              stop &&
              `Stop ${at(stop)}\n${format.profit(worst ?? 0)}, or worse in a jump\n${host ? 'Runs on your host' : 'Only while the app runs'}`
            }
          />
        </Stack>
      </Stack>
      {caveat !== undefined && <Notice tone="warning" message={caveat} testID="slip-stop-warning" />}
      <Choice
        label="Stop"
        testID="slip-stop-kind"
        options={STOP_KINDS}
        value={choices.trailing ? 'trailing' : 'fixed'}
        onChange={(value) => choose({ trailing: value === 'trailing' })}
      />
    </Stack>
  );
}
