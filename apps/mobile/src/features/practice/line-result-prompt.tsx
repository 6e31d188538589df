import { type ReactElement, useEffect, useState } from 'react';
import { damageFound } from '../../state/damage.ts';
import { useAppDispatch } from '../../state/store.ts';
import { toastShown } from '../../state/toasts.ts';
import { useDesk } from '../../trading/desk.ts';
import { ResultSheet } from './result-sheet.tsx';
import { useAwaitingResult, usePaper } from './use-paper.ts';

const UNSAVED = 'Practice bets cannot be saved on this device. Until they can, they will be lost when the app closes.';

/** Brings up what practice needs from the trader: a line market's runs, asked for once, and room to save. */
export function LineResultPrompt(): ReactElement | null {
  const dispatch = useAppDispatch();
  const unsaved = usePaper((paper) => paper.unsaved());
  useEffect(() => {
    if (unsaved) dispatch(toastShown({ message: UNSAVED, tone: 'bad', urgent: true }));
  }, [dispatch, unsaved]);

  const damaged = useDesk().paper?.damaged;
  useEffect(() => {
    if (damaged?.length) dispatch(damageFound(damaged));
  }, [dispatch, damaged]);

  const [putOff, setPutOff] = useState<string[]>([]);
  const awaiting = useAwaitingResult().map((market) => ({ market, id: market.marketId }));
  const next = awaiting.find(({ id }) => !putOff.includes(id));
  if (!next) return null;
  return <ResultSheet key={next.id} market={next.market} onClose={() => setPutOff(awaiting.map(({ id }) => id))} />;
}
