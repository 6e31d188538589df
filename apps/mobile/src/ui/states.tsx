import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from './button.tsx';
import { type Glyph, Icon } from './icon.tsx';
import { Stack } from './stack.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.ts';

interface EmptyProps {
  glyph: Glyph;
  title: string;
  /** What to do next. */
  detail?: string;
  children?: ReactNode;
  testID?: string;
}

export function Empty({ glyph, title, detail, children, testID = 'empty' }: EmptyProps): ReactElement {
  return (
    <Stack grow gap="m" pad="xl" align="center" justify="center" testID={testID}>
      <Icon glyph={glyph} color="muted" size={32} />
      <Text size="title" strong align="center">
        {title}
      </Text>
      {detail !== undefined && (
        <Text color="muted" align="center">
          {detail}
        </Text>
      )}
      {children}
    </Stack>
  );
}

export function Loading({ label }: { label: string }): ReactElement {
  return (
    <Stack grow gap="m" pad="xl" align="center" justify="center" testID="loading">
      <ActivityIndicator aria-label={label} color={useTheme().colors.accent} />
      <Text color="muted">{label}</Text>
    </Stack>
  );
}

interface FailedProps {
  title: string;
  fault: { message: string; code?: string };
  onRetry(): void;
}

export function Failed({ title, fault, onRetry }: FailedProps): ReactElement {
  return (
    <Empty glyph={TriangleAlert} title={title} detail={fault.message} testID="failed">
      {fault.code !== undefined && (
        <Text size="micro" color="muted">
          {fault.code}
        </Text>
      )}
      <Button label="Try again" testID="retry" onPress={onRetry} />
    </Empty>
  );
}
