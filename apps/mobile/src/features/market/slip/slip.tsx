import type { ReactElement } from 'react';
import { BetSlip } from './bet-slip.tsx';
import { ClosingSlip } from './closing-slip.tsx';
import type { SlipProps } from './slip-sheet.tsx';

export function Slip(props: SlipProps): ReactElement {
  return props.ticket.closing ? <ClosingSlip {...props} /> : <BetSlip {...props} />;
}
