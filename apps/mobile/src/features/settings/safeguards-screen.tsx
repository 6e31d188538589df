import type { ReactElement } from 'react';
import { useAppSelector } from '../../state/store.ts';
import { selectSettings } from '../../state/synced.ts';
import { useDesk } from '../../trading/desk.ts';
import { Heading } from '../../ui/rows.tsx';
import { Screen } from '../../ui/screen.tsx';
import { NumberSetting } from './number-setting.tsx';

export function SafeguardsScreen(): ReactElement {
  const { account, format } = useDesk();
  const maxRisk =
    useAppSelector((state) => selectSettings(state).oneClickMaxRiskMultiple) * account.stakeRules.minStake;
  return (
    <Screen scroll title="Safeguards">
      <Heading>One-click</Heading>
      <NumberSetting
        name="oneClickMaxRiskMultiple"
        title="Most to risk"
        detail={`In minimum stakes, so ${format.money(maxRisk)}. More opens the slip.`}
        step={10}
      />
      <NumberSetting
        name="oneClickMaxTicksThrough"
        title="Ticks through the best price"
        detail="More opens the slip."
      />
      <Heading>Stops</Heading>
      <NumberSetting
        name="stopMaxSpreadTicks"
        title="Widest spread"
        detail="In ticks. A stop waits while it is wider."
      />
      <NumberSetting
        name="stopPauseAfterSuspensionMs"
        title="Pause after a suspension"
        detail="In seconds, while prices settle."
        step={500}
      />
      <NumberSetting name="stopAlertAfterWaitingMs" title="Alert after waiting" detail="In seconds." step={1000} />
      <NumberSetting name="stopSlippageTicks" title="Slippage" detail="Ticks past the market's price." />
      <NumberSetting name="stopMaxRepricings" title="New prices if unfilled" detail="After so many, it alerts you." />
      <Heading>Cash-out</Heading>
      <NumberSetting name="cashOutSlippageTicks" title="Cash-out slippage" detail="Ticks past the quote." />
    </Screen>
  );
}
