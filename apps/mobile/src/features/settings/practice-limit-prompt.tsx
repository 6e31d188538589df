import { type ReactElement, useEffect } from 'react';
import { deviceChanged } from '../../state/device.ts';
import { useAppDispatch, useAppSelector } from '../../state/store.ts';
import { useDesk } from '../../trading/desk.ts';
import { useSend } from '../../trading/use-send.ts';
import { ConfirmSheet } from '../../ui/sheet.tsx';

/** Practice and real money each have their own daily loss limit. On going live with none, this offers practice's. */
export function PracticeLimitPrompt(): ReactElement | null {
  const { mode, prices, format } = useDesk();
  const dispatch = useAppDispatch();
  const send = useSend();
  const ready = useAppSelector(({ trading }) => trading.phase === 'ready');
  const limit = useAppSelector(({ trading }) => trading.lossLimit.limit) ?? null;
  const inPractice = useAppSelector(({ device }) => device.practiceLossLimit);
  const hostAsksFirst = useAppSelector(
    ({ host, device }) => host.desk === 'host' && device.limitsOfferedTo !== host.address,
  );

  useEffect(() => {
    // A replay starts with no limit, which says nothing of the trader's wish.
    if (mode === 'practice' && ready && (limit !== null || prices !== 'replay'))
      dispatch(deviceChanged({ practiceLossLimit: limit }));
  }, [dispatch, mode, prices, ready, limit]);

  if (mode !== 'live' || !ready || limit !== null || inPractice === null || hostAsksFirst) return null;
  return (
    <ConfirmSheet
      title="Live trading has no loss limit"
      message={`The daily loss limit that you set in practice does not cover real money. Set it at ${format.money(inPractice)} here too? Raising it later takes 24 hours.`}
      confirmLabel="Set the limit"
      onConfirm={() => void send({ type: 'setLossLimit', limit: inPractice })}
      onClose={() => dispatch(deviceChanged({ practiceLossLimit: null }))}
    />
  );
}
