import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Segmented } from '../../../ui/segmented.tsx';
import { Stack } from '../../../ui/stack.tsx';
import { Text } from '../../../ui/text.tsx';

const styles = StyleSheet.create({ label: { minWidth: 76 }, options: { flexGrow: 1, flexBasis: 240 } });

/** Segments with their name beside them, or above where that would squeeze them. */
export function Choice<T extends string>(props: ComponentProps<typeof Segmented<T>>): ReactElement {
  return (
    <Stack row wrap gap="xs">
      <Text aria-hidden size="small" color="muted" style={styles.label}>
        {props.label}
      </Text>
      <Segmented {...props} style={styles.options} />
    </Stack>
  );
}
