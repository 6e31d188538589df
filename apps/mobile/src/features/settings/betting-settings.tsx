import { type ReactElement, useState } from 'react';
import { deviceChanged } from '../../state/device.ts';
import type { Format } from '../../state/format.ts';
import { useNavigator } from '../../state/routes.ts';
import { useAppDispatch, useAppSelector } from '../../state/store.ts';
import { selectSettings, settingsEdited } from '../../state/synced.ts';
import { useDesk } from '../../trading/desk.ts';
import { STAKING_MODES, useStake } from '../../trading/staking/use-stake.ts';
import { Heading, Row, SwitchRow } from '../../ui/rows.tsx';
import type { Option } from '../../ui/segmented.tsx';
import { ChoiceSetting } from './choice-setting.tsx';
import { NumberSetting } from './number-setting.tsx';
import { PresetsSheet } from './presets-sheet.tsx';

const MODE_DETAILS = {
  fixed: 'The preset is the stake, for a back and for a lay.',
  liabilityFixed: 'The preset is what you risk: the stake of a back, the liability of a lay.',
  percentBalance: 'You risk this share of your balance: as the stake of a back, or the liability of a lay.',
};
const MODES = STAKING_MODES.map((mode) => ({ ...mode, detail: MODE_DETAILS[mode.value] }));

const AT_THE_OFF = [
  { value: 'LAPSE', label: 'Lapse', detail: 'An unmatched bet is cancelled when the market turns in play.' },
  { value: 'PERSIST', label: 'Keep', detail: 'An unmatched bet stays in play, where the market allows it.' },
  {
    value: 'MARKET_ON_CLOSE',
    label: 'Take SP',
    detail: 'An unmatched bet takes the starting price, where the market has one.',
  },
] as const;

function directions(format: Format): (Option<'profit' | 'higherLay'> & { detail: string })[] {
  const example = (offset: number): string =>
    `Back at ${format.price(300)} with 2 ticks: the offset lays at ${format.price(offset)}`;
  return [
    { value: 'profit', label: 'Take profit', detail: `${example(296)}.` },
    { value: 'higherLay', label: 'Higher lay after a back', detail: `${example(310)}, which takes no profit.` },
  ];
}

const OFFSET_STAKES = [
  { value: 'equal', label: 'Equal stake', detail: 'The profit lands on the runner that you traded.' },
  { value: 'greened', label: 'Greened', detail: 'The profit is the same whoever wins.' },
] as const;

export function BettingSettings(): ReactElement {
  const { format, host } = useDesk();
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const settings = useAppSelector(selectSettings);
  const oneClick = useAppSelector(({ device }) => device.oneClick);
  const stake = useStake();
  const [editingPresets, setEditingPresets] = useState(false);
  const edit = (changes: Parameters<typeof settingsEdited>[0]): void => void dispatch(settingsEdited(changes));

  return (
    <>
      <Heading>Betting</Heading>
      <SwitchRow
        title="One-click"
        detail="A tap on the ladder bets at once, with no slip."
        value={oneClick}
        testID="one-click"
        onChange={(on) => dispatch(deviceChanged({ oneClick: on }))}
      />
      <ChoiceSetting
        title="Staking mode"
        options={MODES}
        value={settings.stakingMode}
        testID="staking-mode"
        onChange={(stakingMode) => edit({ stakingMode })}
      />
      <Row
        title="Presets"
        detail={stake.presets.map(stake.label).join('  ·  ')}
        testID="edit-presets"
        onPress={() => setEditingPresets(true)}
      />
      <ChoiceSetting
        title="At the off"
        options={AT_THE_OFF}
        value={settings.defaultPersistence}
        testID="default-persistence"
        onChange={(defaultPersistence) => edit({ defaultPersistence })}
      />
      <SwitchRow
        title="Fill or kill"
        detail="A bet matches in full at once, or is cancelled."
        value={settings.defaultFillOrKill}
        testID="default-fill-or-kill"
        onChange={(defaultFillOrKill) => edit({ defaultFillOrKill })}
      />

      <Heading>Offset and stop</Heading>
      <NumberSetting name="defaultTickOffset" title="Tick offset" detail="0 for none" testID="default-offset" />
      <NumberSetting
        name="defaultStopLossTicks"
        title="Stop loss, in ticks"
        detail={host ? 'It runs on your host.' : 'It works only while the app runs.'}
        testID="default-stop"
      />
      <SwitchRow
        title="Trailing stop"
        detail="The stop follows the price as it moves your way."
        value={settings.trailingStop}
        testID="default-trailing"
        onChange={(trailingStop) => edit({ trailingStop })}
      />
      <ChoiceSetting
        title="Offset direction"
        options={directions(format)}
        value={settings.offsetDirection}
        testID="offset-direction"
        onChange={(offsetDirection) => edit({ offsetDirection })}
      />
      <ChoiceSetting
        title="Offset stake"
        options={OFFSET_STAKES}
        value={settings.offsetStake}
        testID="offset-stake"
        onChange={(offsetStake) => edit({ offsetStake })}
      />
      <NumberSetting
        name="greenRacesSeconds"
        title="Green every race"
        detail="Seconds before the off, in each race that you trade. 0 for never."
        step={10}
        testID="green-races"
      />
      <Row title="Safeguards and slippage" testID="open-safeguards" onPress={() => navigator.navigate('Safeguards')} />
      {editingPresets && <PresetsSheet onClose={() => setEditingPresets(false)} />}
    </>
  );
}
