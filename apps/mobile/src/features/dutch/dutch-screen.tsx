import type { Market } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen.tsx';
export function DutchScreen(_: { market: Market }): ReactElement {
  return <Screen title="Dutch">{null}</Screen>;
}
