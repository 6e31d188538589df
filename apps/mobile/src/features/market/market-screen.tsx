import type { Market, RunnerId } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen.tsx';
export function MarketScreen(_: {
  market: Market;
  runner: RunnerId | undefined;
  score: ReactElement | null;
  related: ReactElement;
}): ReactElement {
  return <Screen title="Market">{null}</Screen>;
}
