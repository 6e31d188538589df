import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import type { ReactElement } from 'react';
import { Icon } from './icon.tsx';

/** Only the mark. The row that holds it is the checkbox. */
export function TickBox({ ticked }: { ticked: boolean }): ReactElement {
  return <Icon glyph={ticked ? SquareCheck : Square} color={ticked ? 'accent' : 'muted'} />;
}
