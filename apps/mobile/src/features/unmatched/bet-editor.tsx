import {
  bestPrice,
  findRunner,
  liability,
  type Market,
  type Persistence,
  takes,
  tooSmallToTakeSp,
} from '@greenbook/domain';
import { type Bet, describeSmallTakeSp, orderOptions } from '@greenbook/engine';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { tick } from '../../platform/haptics';
import { useDesk } from '../../trading/desk.ts';
import { PriceStepper } from '../../trading/prices/price-stepper.tsx';
import { useBook } from '../../trading/prices/use-book.ts';
import { useMoveBet } from '../../trading/use-move-bet.ts';
import { useSend } from '../../trading/use-send.ts';
import { useTouchDown } from '../../trading/use-touch-down.ts';
import { Button } from '../../ui/button.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme.ts';
import { CancelPart } from './cancel-part.tsx';

const styles = StyleSheet.create({ editor: { paddingHorizontal: space.l, paddingBottom: space.m }, half: { flex: 1 } });

export const AT_THE_OFF: Record<Persistence, string> = {
  LAPSE: 'Lapse',
  PERSIST: 'Keep in play',
  MARKET_ON_CLOSE: 'Take SP',
};

const CLOSING: Bet['purpose'][] = ['hedge', 'cashOut', 'stop'];

/** The price is stepped here and sent once, since every move loses the bet its place in the queue. */
export function BetEditor({ bet, market, onDone }: { bet: Bet; market: Market; onDone(): void }): ReactElement {
  const { account, format } = useDesk();
  const send = useSend();
  const [{ price, valid }, setDraft] = useState({ price: bet.price, valid: true });
  const { best, inPlay, version } = useBook(bet.marketId, (book, stale) => {
    const runner = book?.status === 'OPEN' && !stale ? findRunner(book, bet) : undefined;
    return { best: runner && bestPrice(runner, bet.side), inPlay: book?.inPlay ?? false, version: book?.version };
  });
  const options = orderOptions(market, { inPlay }).persistences.map((value) => ({ value, label: AT_THE_OFF[value] }));
  const atRisk = liability({ kind: market.kind, side: bet.side, price }, bet.sizeRemaining);

  const move = useMoveBet();
  const press = useTouchDown(version, (marketVersion) => {
    tick();
    onDone();
    move(bet, price, marketVersion);
  });

  return (
    <Stack gap="xs" style={styles.editor} testID="bet-editor">
      <Stack row gap="s" align="flex-start">
        <PriceStepper
          hideLabel
          label="New price"
          testID="move-price"
          style={styles.half}
          market={market}
          side={bet.side}
          price={price}
          onPrice={(next, isValid) => setDraft({ price: next, valid: isValid })}
        />
        <Button
          grow
          tone={bet.side}
          label={`Move to ${format.price(price, market.kind)}`}
          testID="move-send"
          busy={bet.changing === 'move'}
          disabled={!valid || price === bet.price}
          {...press}
        />
      </Stack>
      <Stack row gap="s">
        <Text size="small" color="muted" style={styles.half} testID="move-note">
          {CLOSING.includes(bet.purpose)
            ? 'It closes your position, so its stake follows the price'
            : `Liability ${format.money(atRisk)}`}
          {best !== undefined && takes(bet.side, price, best) && '. Takes what is on offer'}
        </Text>
        {best !== undefined && (
          <Chip
            label={`Best ${format.price(best, market.kind)}`}
            testID="move-best"
            onPress={() => setDraft({ price: best, valid: true })}
          />
        )}
      </Stack>
      <CancelPart bet={bet} onDone={onDone} />
      {options.length > 1 && (
        <Segmented
          label="If it is still unmatched at the off"
          options={options}
          value={bet.persistence}
          testID="unmatched-persistence"
          onChange={(persistence) =>
            persistence !== bet.persistence && void send({ type: 'setPersistence', bet: bet.id, persistence })
          }
        />
      )}
      {options.some(({ value }) => value === 'MARKET_ON_CLOSE') &&
        tooSmallToTakeSp(account.stakeRules, { ...bet, size: bet.sizeRemaining }) && (
          <Text size="small" color={bet.persistence === 'MARKET_ON_CLOSE' ? 'warning' : 'muted'}>
            {describeSmallTakeSp(account.stakeRules, format)}
          </Text>
        )}
    </Stack>
  );
}
