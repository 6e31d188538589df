import type { Market } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { useDesk } from '../../trading/desk.ts';
import { DeadHeatSheet } from './dead-heat-sheet.tsx';
import { LineResultSheet } from './line-result-sheet.tsx';

/** Asks for whatever a closed market's book leaves unsaid. */
export function ResultSheet(props: { market: Market; onClose(): void }): ReactElement {
  const deadHeat = useDesk().paper?.deadHeat(props.market.marketId);
  return deadHeat ? <DeadHeatSheet {...props} deadHeat={deadHeat} /> : <LineResultSheet {...props} />;
}
