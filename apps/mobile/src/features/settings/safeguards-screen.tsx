import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen.tsx';

export function SafeguardsScreen(): ReactElement {
  return <Screen title="Safeguards">{null}</Screen>;
}
