import type { Receipt } from '@greenbook/engine';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../../ui/stack.tsx';
import { Tag } from '../../ui/tag.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme.ts';
import { useDesk } from '../desk.ts';
import { withProviso } from '../position/proviso-words.ts';

const OUTCOMES = {
  closed: { label: 'Closed', tone: 'good' },
  partlyClosed: { label: 'Partly closed', tone: 'warning' },
  waiting: { label: 'Waiting', tone: 'warning' },
  notClosed: { label: 'Not closed', tone: 'bad' },
} as const;

const styles = StyleSheet.create({ figures: { columnGap: space.s } });

/** How a close stands: quoted against achieved, and what stays open. */
export function ReceiptView({ receipt, testID }: { receipt: Receipt; testID: string }): ReactElement {
  const { format } = useDesk();
  const { outcome, quoted, achieved, proviso, at, message } = receipt;
  // The tag already says the message's first words.
  const detail = message.replace(`${OUTCOMES[outcome].label}.`, '').trim();
  const done = outcome === 'closed' || outcome === 'partlyClosed';
  const figures = [
    ...(quoted === undefined ? [] : [`Quoted ${format.profit(quoted)}`]),
    `${done && quoted !== undefined ? 'Achieved' : 'Worst result'} ${withProviso(achieved, proviso, format)}`,
  ];
  return (
    <Stack gap="xs" role="status" testID={testID}>
      <Stack row wrap style={styles.figures}>
        <Tag {...OUTCOMES[outcome]} />
        {figures.map((figure) => (
          <Text key={figure} size="small">
            {figure}
          </Text>
        ))}
        <Text size="micro" color="muted">
          {format.time(at)}
        </Text>
      </Stack>
      {detail !== '' && (
        <Text size="small" color="muted">
          {detail}
        </Text>
      )}
    </Stack>
  );
}
