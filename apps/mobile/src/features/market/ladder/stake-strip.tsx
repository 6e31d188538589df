import type { Market } from '@greenbook/domain';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { tick } from '../../../platform/haptics';
import { deviceChanged } from '../../../state/device.ts';
import { useAppDispatch, useAppSelector } from '../../../state/store.ts';
import { useStake } from '../../../trading/staking/use-stake.ts';
import { Key, useKeyStyles } from './key.tsx';

const MODE_NOTES = { fixed: undefined, liabilityFixed: 'liability', percentBalance: 'at risk' };

function OneClickToggle(): ReactElement {
  const dispatch = useAppDispatch();
  const on = useAppSelector(({ device }) => device.oneClick);
  return (
    <Key
      role="switch"
      aria-checked={on}
      testID="ladder-one-click"
      glyph={on ? Zap : ZapOff}
      note="1-click"
      lit={on && 'warning'}
      style={useKeyStyles().fixed}
      onPress={() => {
        dispatch(deviceChanged({ oneClick: !on }));
        tick();
      }}
    />
  );
}

interface Props {
  market: Market;
  /** Net or Half is the stake for now. */
  overridden: boolean;
  onPreset(): void;
  /** A key at the end. */
  children?: ReactNode;
}

/** The presets, and the one-click switch on the side away from the thumb. */
export function StakeStrip({ market, overridden, onPreset, children }: Props): ReactElement {
  const styles = useKeyStyles();
  const leftHanded = useAppSelector(({ device }) => device.leftHanded);
  const { sizing, presets, choose, keyLabel } = useStake(market);
  return (
    <View style={[styles.row, leftHanded && styles.mirrored]}>
      <OneClickToggle />
      <View role="radiogroup" aria-label="Stake" style={[styles.group, { flex: 1 }]}>
        {presets.map((amount) => {
          const chosen = amount === sizing.amount && !overridden;
          return (
            <Key
              key={amount}
              role="radio"
              aria-checked={chosen}
              testID={`stake-${amount}`}
              label={keyLabel(amount)}
              note={chosen ? MODE_NOTES[sizing.mode] : undefined}
              lit={chosen && 'text'}
              onPress={() => {
                choose(amount);
                onPreset();
              }}
            />
          );
        })}
      </View>
      {children}
    </View>
  );
}
