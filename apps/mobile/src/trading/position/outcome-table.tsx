import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import type { OutcomeLine } from './outcome-lines.ts';
import { Profit } from './profit.tsx';

const styles = StyleSheet.create({ label: { flex: 1 }, figure: { minWidth: 72, textAlign: 'right' } });

interface Props {
  /** The outcomes' own, then one for each column of profits. */
  headings: string[];
  lines: OutcomeLine[];
  testID: string;
}

export function OutcomeTable({ headings, lines, testID }: Props): ReactElement {
  return (
    <Stack gap="xs" testID={testID}>
      <Stack row gap="s">
        {headings.map((heading, i) => (
          <Text key={heading} size="micro" color="muted" style={i === 0 ? styles.label : styles.figure}>
            {heading}
          </Text>
        ))}
      </Stack>
      {lines.map(({ label, profits }) => (
        <Stack row gap="s" key={label}>
          <Text size="small" style={styles.label}>
            {label}
          </Text>
          {profits.map((profit, i) => (
            <Profit
              key={headings[i + 1]}
              size="small"
              strong={i === profits.length - 1}
              amount={profit}
              style={styles.figure}
            />
          ))}
        </Stack>
      ))}
    </Stack>
  );
}
