import type { ReactElement } from 'react';
import { playSound } from '../../platform/sounds.ts';
import { deviceChanged } from '../../state/device.ts';
import { useAppDispatch, useAppSelector } from '../../state/store.ts';
import { SwitchRow } from '../../ui/rows.tsx';

export function SoundSetting(): ReactElement {
  const dispatch = useAppDispatch();
  const sounds = useAppSelector(({ device }) => device.sounds);
  return (
    <SwitchRow
      title="Sounds"
      detail="One note for a matched bet, two for a market's news, three for a warning"
      value={sounds}
      testID="sounds"
      onChange={(on) => {
        dispatch(deviceChanged({ sounds: on }));
        if (on) playSound('market');
      }}
    />
  );
}
