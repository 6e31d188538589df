import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen.tsx';

export function FilterEditorScreen(_: { filterId?: string }): ReactElement {
  return <Screen title="FilterEditor">{null}</Screen>;
}
