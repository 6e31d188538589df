import type { ReactElement } from 'react';
import { useDesk } from '../../state/desk.ts';
import { useAppSelector } from '../../state/store.ts';
import { selectSettings } from '../../state/synced.ts';
import { Heading } from '../../ui/rows.tsx';
import { Screen } from '../../ui/screen.tsx';
import { NumberSetting } from './number-setting.tsx';

export function SafeguardsScreen(): ReactElement {
  const { account, format } = useDesk();
  const maxRisk =
    useAppSelector((state) => selectSettings(state).oneClickMaxRiskMultiple) * account.stakeRules.minStake;
  return (
    <Screen scroll title="Safeguards and slippage">
      <Heading>One-click opens the slip when</Heading>
      <NumberSetting
        name="oneClickMaxRiskMultiple"
        title="It risks over"
        detail={`minimum stakes: ${format.money(maxRisk)}`}
        step={10}
      />
      <NumberSetting name="oneClickMaxTicksThrough" title="It lies over" detail="ticks through the best price" />
      <Heading>A stop</Heading>
      <NumberSetting name="stopMaxSpreadTicks" title="Waits for a spread of" detail="ticks or fewer" />
      <NumberSetting name="stopPauseAfterSuspensionMs" title="Waits after a suspension" detail="seconds" step={500} />
      <NumberSetting name="stopAlertAfterWaitingMs" title="Alerts after waiting" detail="seconds" step={1000} />
      <NumberSetting name="stopSlippageTicks" title="Slips at most" detail="ticks past the market's price" />
      <NumberSetting name="stopMaxRepricings" title="Is priced afresh" detail="times, then alerts" />
      <Heading>A cash-out</Heading>
      <NumberSetting name="cashOutSlippageTicks" title="Goes at most" detail="ticks past the quote" />
    </Screen>
  );
}
