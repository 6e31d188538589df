import {
  type DutchLeg,
  type DutchPick,
  type Market,
  type MarketBook,
  type Price,
  type RunnerId,
  type RunnerKey,
  runnerKey,
  type Side,
} from '@greenbook/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isDeepEqual } from 'remeda';
import { useDesk } from '../../trading/desk.ts';
import { runnerName } from '../../trading/markets/runner-name.ts';
import { Profit } from '../../trading/position/profit.tsx';
import { PRICE_KEY_WIDTH, PriceKey } from '../../trading/prices/price-key.tsx';
import { PriceStepper } from '../../trading/prices/price-stepper.tsx';
import { useBook } from '../../trading/prices/use-book.ts';
import { Button } from '../../ui/button.tsx';
import { MOST_IN_CONTROL } from '../../ui/fonts.ts';
import { Stack } from '../../ui/stack.tsx';
import { Tap } from '../../ui/tap.tsx';
import { Text } from '../../ui/text.tsx';
import { makeStyles, space } from '../../ui/theme.ts';
import { TickBox } from '../../ui/tick-box.tsx';

/** Where a price of the trader's own starts, for a runner with none on offer. */
const EVENS = 200;

const useStyles = makeStyles((colors) => ({
  frame: {
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  heading: { paddingVertical: 0, backgroundColor: colors.ground },
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.s },
  other: { minHeight: 44 },
  price: { width: PRICE_KEY_WIDTH, alignItems: 'center' },
  figures: { minWidth: 68, alignItems: 'flex-end' },
  editor: { paddingVertical: space.xs },
  half: { flex: 1 },
}));

export function ColumnHeadings({ all, onAll }: { all: boolean; onAll(): void }): ReactElement {
  const styles = useStyles();
  const heading = { size: 'micro', color: 'muted', maxFontSizeMultiplier: MOST_IN_CONTROL } as const;
  return (
    <Stack row gap="s" style={[styles.frame, styles.heading]}>
      <Tap role="checkbox" aria-checked={all} testID="dutch-all" style={styles.name} onPress={onAll}>
        <TickBox ticked={all} />
        <Text size="small" color="muted">
          All runners
        </Text>
      </Tap>
      <View aria-hidden style={styles.price}>
        <Text {...heading}>Price</Text>
      </View>
      <View aria-hidden style={styles.figures}>
        <Text {...heading}>Stake</Text>
        <Text {...heading}>If it wins</Text>
      </View>
    </Stack>
  );
}

export function AnyOtherRow({ profit }: { profit: number }): ReactElement {
  const styles = useStyles();
  return (
    <Stack row justify="space-between" style={[styles.frame, styles.other]} testID="dutch-any-other">
      <Text color="muted">Any other runner</Text>
      <Profit size="small" amount={profit} />
    </Stack>
  );
}

export type BestOf = (book: MarketBook, runner: RunnerId) => Price | undefined;

interface Props {
  market: Market;
  runner: RunnerId;
  side: Side;
  bestOf: BestOf;
  pick: DutchPick | undefined;
  leg: DutchLeg | undefined;
  /** The prices on offer are old, or cannot be had. */
  grey: boolean;
  editing: boolean;
  onPick(key: RunnerKey, pick: DutchPick | undefined): void;
  /** `valid` is whether the text typed for an own price can be read. With nothing, the editor closes. */
  onEdit(editing?: { key: RunnerKey; valid: boolean }): void;
}

/** Each plan makes every runner and leg anew, so they are compared by value. */
export const RunnerRow = memo(function RunnerRow(props: Props): ReactElement {
  const { market, runner, side, bestOf, pick, leg, grey, editing, onPick, onEdit } = props;
  const best = useBook(market.marketId, (book) => book && bestOf(book, runner));
  const styles = useStyles();
  const { format } = useDesk();
  const key = runnerKey(runner);
  const name = runnerName(market, runner);
  const own = pick?.ownPrice !== undefined;
  const price = pick?.ownPrice ?? best;
  const shown = price === undefined ? 'none' : format.price(price);
  const short = leg !== undefined && leg.matchesNow < leg.size;

  return (
    <View style={styles.frame}>
      <Stack row gap="s">
        <Tap
          role="checkbox"
          aria-checked={pick !== undefined}
          testID={`dutch-pick-${key}`}
          style={styles.name}
          onPress={() => onPick(key, pick ? undefined : runner)}
        >
          <TickBox ticked={pick !== undefined} />
          <Stack grow>
            <Text numberOfLines={1} maxFontSizeMultiplier={MOST_IN_CONTROL}>
              {name}
            </Text>
            {leg && (
              <Text
                size="micro"
                color={short ? 'warning' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                testID={`dutch-matches-${key}`}
              >
                {short ? `${format.money(leg.matchesNow)} matches now` : 'Matches in full'}
              </Text>
            )}
          </Stack>
        </Tap>
        <PriceKey
          aria-label={`Price of ${name}, ${shown}${own ? ', your own' : ''}`}
          testID={`dutch-price-${key}`}
          {...{ side, editing }}
          price={price === undefined ? '–' : shown}
          caption={own ? 'Own' : undefined}
          grey={grey && !own}
          onPress={() => {
            if (!editing && price === undefined) onPick(key, { ...runner, ownPrice: EVENS });
            onEdit(editing ? undefined : { key, valid: true });
          }}
        />
        <View style={styles.figures}>
          {leg && (
            <>
              <Text strong maxFontSizeMultiplier={MOST_IN_CONTROL} testID={`dutch-stake-${key}`}>
                {format.money(leg.size)}
              </Text>
              <Profit
                size="small"
                amount={leg.profit}
                maxFontSizeMultiplier={MOST_IN_CONTROL}
                testID={`dutch-profit-${key}`}
              />
            </>
          )}
        </View>
      </Stack>
      {editing && (
        <Stack row gap="s" align="flex-start" style={styles.editor}>
          <PriceStepper
            hideLabel
            label={`Own price for ${name}`}
            testID="dutch-own-price"
            style={styles.half}
            market={market}
            side={side}
            price={price ?? EVENS}
            onPrice={(ownPrice, valid) => {
              onPick(key, { ...runner, ownPrice });
              onEdit({ key, valid });
            }}
          />
          <Button
            grow
            label="Follow the best"
            testID="dutch-follow-best"
            onPress={() => {
              onPick(key, pick && runner);
              onEdit();
            }}
          />
        </Stack>
      )}
    </View>
  );
}, isDeepEqual);
