import { type ReactElement, useEffect } from 'react';
import { deviceChanged } from '../../state/device.ts';
import { useAppDispatch, useAppSelector } from '../../state/store.ts';
import { selectOwnSettings, settingsEdited } from '../../state/synced.ts';
import { useDesk } from '../../trading/desk.ts';
import { useSend } from '../../trading/use-send.ts';
import { ConfirmSheet } from '../../ui/sheet.tsx';

/** A host has limits of its own, and starts with none. Once for each host, this offers those that the device had. */
export function HostLimitsPrompt(): ReactElement | null {
  const { mode, account, format } = useDesk();
  const { currency } = account.stakeRules;
  const dispatch = useAppDispatch();
  const send = useSend();
  const live = useAppSelector(({ trading }) => mode === 'live' && trading.phase === 'ready');
  const limit = useAppSelector(({ trading }) => trading.lossLimit.limit) ?? null;
  const { address, desk, device, settings: hosts } = useAppSelector(({ host }) => host);
  const own = useAppSelector(selectOwnSettings);
  const ownLimit = useAppSelector((state) => state.device.liveLossLimit);
  const offeredTo = useAppSelector((state) => state.device.limitsOfferedTo);

  const due = live && desk === 'host' && device?.readOnly === false && offeredTo !== address;
  const lossLimit = limit === null && ownLimit;
  const marketCap = !hosts?.marketCaps?.[currency] && own.marketCaps[currency];
  const accountCap = !hosts?.accountCaps?.[currency] && own.accountCaps[currency];
  const lacked = [
    lossLimit && `a daily loss limit of ${format.money(lossLimit)}`,
    marketCap && `a cap of ${format.money(marketCap)} for each market`,
    accountCap && `a cap of ${format.money(accountCap)} on the account`,
  ].filter(Boolean);
  const lacksNone = lacked.length === 0;

  useEffect(() => {
    if (live && address === undefined) dispatch(deviceChanged({ liveLossLimit: limit, limitsOfferedTo: null }));
  }, [dispatch, live, address, limit]);
  useEffect(() => {
    if (due && lacksNone) dispatch(deviceChanged({ limitsOfferedTo: address }));
  }, [dispatch, due, lacksNone, address]);

  function copy(): void {
    if (marketCap) dispatch(settingsEdited({ marketCaps: { [currency]: marketCap } }));
    if (accountCap) dispatch(settingsEdited({ accountCaps: { [currency]: accountCap } }));
    if (!lossLimit) return;
    dispatch(deviceChanged({ practiceLossLimit: null }));
    void send({ type: 'setLossLimit', limit: lossLimit });
  }

  if (!due || lacksNone) return null;
  return (
    <ConfirmSheet
      title="Set your limits on the host?"
      message={`The host's limits now apply, and it lacks what this device had: ${lacked.join('; ')}.${lossLimit ? ' Raising a loss limit later takes 24 hours.' : ''}`}
      confirmLabel="Set them"
      onConfirm={copy}
      onClose={() => dispatch(deviceChanged({ limitsOfferedTo: address }))}
    />
  );
}
