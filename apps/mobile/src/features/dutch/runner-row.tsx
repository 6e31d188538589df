import {
  type DutchLeg,
  type DutchPick,
  type Market,
  type Price,
  type RunnerId,
  runnerKey,
  type Side,
} from '@greenbook/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDesk } from '../../state/desk.ts';
import { runnerName } from '../../state/runner-name.ts';
import { Button } from '../../ui/button.tsx';
import { PriceStepper } from '../../ui/price-stepper.tsx';
import { Profit } from '../../ui/profit.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Tap } from '../../ui/tap.tsx';
import { Text } from '../../ui/text.tsx';
import { makeStyles, radius, space } from '../../ui/theme.ts';
import { TickBox } from '../../ui/tick-box.tsx';

/** Where a price of the trader's own starts, for a runner with none on offer. */
const EVENS = 200;

const useStyles = makeStyles((colors) => ({
  frame: {
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  heading: { paddingTop: space.s, backgroundColor: colors.ground },
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.s },
  other: { minHeight: 44 },
  price: {
    width: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  BACK: { backgroundColor: colors.backSoft },
  LAY: { backgroundColor: colors.laySoft },
  own: { borderColor: colors.text },
  figures: { minWidth: 84, alignItems: 'flex-end' },
  editor: { paddingVertical: space.xs },
  half: { flex: 1 },
}));

export function ColumnHeadings(): ReactElement {
  const styles = useStyles();
  return (
    <Stack row gap="s" aria-hidden style={[styles.frame, styles.heading]}>
      {(['Runner', 'Price', 'Stake, if it wins'] as const).map((heading, i) => (
        <View key={heading} style={[styles.name, styles.price, styles.figures][i]}>
          <Text size="micro" color="muted">
            {heading}
          </Text>
        </View>
      ))}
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

interface Props {
  market: Market;
  runner: RunnerId;
  side: Side;
  best: Price | undefined;
  pick: DutchPick | undefined;
  leg: DutchLeg | undefined;
  editing: boolean;
  onPick(pick: DutchPick | undefined): void;
  onEdit(editing: boolean): void;
}

export function RunnerRow({ market, runner, side, best, pick, leg, editing, onPick, onEdit }: Props): ReactElement {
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
          onPress={() => onPick(pick ? undefined : runner)}
        >
          <TickBox ticked={pick !== undefined} />
          <Stack grow>
            <Text numberOfLines={1}>{name}</Text>
            {leg && (
              <Text size="micro" color={short ? 'warning' : 'muted'} numberOfLines={1} testID={`dutch-matches-${key}`}>
                {short ? format.money(leg.matchesNow) : 'All'} matches now
              </Text>
            )}
          </Stack>
        </Tap>
        <Tap
          aria-label={`Price of ${name}, ${shown}${own ? ', your own' : ''}`}
          aria-expanded={editing}
          testID={`dutch-price-${key}`}
          style={[styles.price, styles[side], own && styles.own]}
          onPress={() => {
            if (!editing && price === undefined) onPick({ ...runner, ownPrice: EVENS });
            onEdit(!editing);
          }}
        >
          <Text strong>{price === undefined ? '–' : shown}</Text>
          {own && <Text size="micro">own</Text>}
        </Tap>
        <View style={styles.figures}>
          {leg && (
            <>
              <Text strong testID={`dutch-stake-${key}`}>
                {format.money(leg.size)}
              </Text>
              <Profit size="small" amount={leg.profit} testID={`dutch-profit-${key}`} />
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
            onPrice={(ownPrice) => onPick({ ...runner, ownPrice })}
          />
          <Button
            grow
            label="Follow the best"
            testID="dutch-follow-best"
            onPress={() => {
              onPick(pick && runner);
              onEdit(false);
            }}
          />
        </Stack>
      )}
    </View>
  );
}
