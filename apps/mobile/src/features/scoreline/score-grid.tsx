import type { Score, ScoreProfit } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDesk } from '../../trading/desk.ts';
import { profitColor } from '../../trading/position/profit.tsx';
import { shortProfit } from '../../trading/position/short-profit.ts';
import { Stack } from '../../ui/stack.tsx';
import { Tap } from '../../ui/tap.tsx';
import { Text } from '../../ui/text.tsx';
import { makeStyles, space } from '../../ui/theme.ts';

const useStyles = makeStyles((colors) => ({
  grid: {
    paddingBottom: space.xs,
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.raised,
  },
  gain: { backgroundColor: colors.accentSoft },
  loss: { backgroundColor: colors.lossSoft },
  chosen: { borderColor: colors.text },
}));

interface Props {
  grid: ScoreProfit[][];
  net: boolean;
  chosen: Score;
  onChoose(score: Score): void;
}

/** Each cell names its own score, so that seven thumb-sized columns fit the narrowest phone. */
export function ScoreGrid({ grid, net, chosen, onChoose }: Props): ReactElement {
  const styles = useStyles();
  const { format } = useDesk();
  return (
    <View role="radiogroup" aria-label="Profit by final score" style={styles.grid}>
      {grid.map((row) => (
        <Stack row align="stretch" key={row[0]?.home}>
          {row.map(({ home, away, profit, profitAfterCommission }) => {
            const amount = net ? profitAfterCommission : profit;
            const isChosen = home === chosen.home && away === chosen.away;
            return (
              <Tap
                key={away}
                role="radio"
                aria-checked={isChosen}
                aria-label={`${home}-${away}, ${format.profit(amount)}`}
                testID={`score-${home}-${away}`}
                style={[styles.cell, amount > 0 && styles.gain, amount < 0 && styles.loss, isChosen && styles.chosen]}
                onPress={() => onChoose({ home, away })}
              >
                <Text size="micro" color="muted" maxFontSizeMultiplier={1.2}>
                  {home}-{away}
                </Text>
                <Text size="micro" strong color={profitColor(amount)} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                  {shortProfit(format, amount)}
                </Text>
              </Tap>
            );
          })}
        </Stack>
      ))}
    </View>
  );
}
