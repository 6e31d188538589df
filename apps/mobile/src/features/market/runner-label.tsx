import type { Market, Runner } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { runnerName } from '../../trading/markets/runner-name.ts';
import type { TextProps } from '../../ui/text.tsx';
import { space } from '../../ui/theme.ts';
import { Caption } from './caption.tsx';

const styles = StyleSheet.create({
  label: { flexDirection: 'row', flexShrink: 1, gap: space.xs },
  name: { flexShrink: 1 },
  handicap: { flexShrink: 0 },
});

interface Props extends Pick<TextProps, 'strong' | 'color'> {
  market: Market;
  runner: Runner;
  /** Gives the handicap a line of its own. */
  stacked?: boolean;
}

/** A long name is cut short, but never its handicap. */
export function RunnerLabel({ market, runner, stacked, ...text }: Props): ReactElement {
  const handicap = runnerName(market, runner).slice(runner.name.length).trim();
  return (
    <View style={!stacked && styles.label}>
      <Caption size="small" style={styles.name} {...text}>
        {runner.name}
      </Caption>
      {handicap !== '' && (
        <Caption size="small" style={styles.handicap} {...text}>
          {handicap}
        </Caption>
      )}
    </View>
  );
}
