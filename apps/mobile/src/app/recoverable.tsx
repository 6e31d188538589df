import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { faultOf } from '../state/fault.ts';
import { Button } from '../ui/button.tsx';
import { Empty } from '../ui/states.tsx';
import { Text } from '../ui/text.tsx';

interface Props {
  children: ReactNode;
  onBack?: () => void;
}

/** Shows a way out in place of a screen that crashed. The engine lives outside React, and runs on. */
export function Recoverable({ children, onBack }: Props): ReactElement {
  return (
    <ErrorBoundary
      fallbackRender={({ error, resetErrorBoundary }) => (
        <Empty
          glyph={TriangleAlert}
          title="This screen stopped working"
          detail="Your bets are unchanged, and armed stops are still running."
          testID="crashed"
        >
          <Text size="micro" color="muted" align="center" numberOfLines={3}>
            {faultOf(error).message}
          </Text>
          <Button label="Reload the screen" tone="primary" onPress={() => resetErrorBoundary()} />
          {onBack && <Button label="Go back" onPress={onBack} />}
        </Empty>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

/** For work that draws nothing, whose crash must not take the screens away. */
export function Unnoticed({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary fallback={null}>{children}</ErrorBoundary>;
}
