import type { ReactElement } from 'react';
import { Block } from '../../ui/rows.tsx';
import { type Option, Segmented } from '../../ui/segmented.tsx';
import { Text } from '../../ui/text.tsx';

interface Props<T> {
  title: string;
  /** Each may say what it does, which shows while it is chosen. */
  options: readonly (Option<T> & { detail?: string })[];
  value: T;
  onChange(value: T): void;
  testID: string;
}

export function ChoiceSetting<T extends string>({ title, onChange, ...choice }: Props<T>): ReactElement {
  const detail = choice.options.find(({ value }) => value === choice.value)?.detail;
  return (
    <Block>
      <Text>{title}</Text>
      <Segmented label={title} {...choice} onChange={(next) => next !== choice.value && onChange(next)} />
      {detail !== undefined && (
        <Text size="small" color="muted">
          {detail}
        </Text>
      )}
    </Block>
  );
}
