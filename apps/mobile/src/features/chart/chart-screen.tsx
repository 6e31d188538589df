import type { Market, RunnerId } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen.tsx';
export function ChartScreen(_: { market: Market; runner: RunnerId | undefined }): ReactElement {
  return <Screen title="Chart">{null}</Screen>;
}
