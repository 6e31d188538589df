import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { tick } from '../../../platform/haptics';
import { deviceChanged } from '../../../state/device.ts';
import { useAppDispatch, useAppSelector } from '../../../state/store.ts';
import { selectSettings } from '../../../state/synced.ts';
import { useStake } from '../../../trading/staking/use-stake.ts';
import { Icon } from '../../../ui/icon.tsx';
import { Tap } from '../../../ui/tap.tsx';
import { makeStyles, radius, space } from '../../../ui/theme.ts';
import { Caption } from '../caption.tsx';
import { defaultOptions } from '../ticket.ts';

const MODE_NOTES = { fixed: undefined, liabilityFixed: 'liability', percentBalance: 'at risk' };

const useStyles = makeStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 2,
    paddingBottom: space.xs,
    backgroundColor: colors.surface,
  },
  mirrored: { flexDirection: 'row-reverse' },
  presets: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control + 2,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.raised,
  },
  preset: { flexGrow: 1, flexBasis: 0 },
  chosen: { backgroundColor: colors.text },
  defaults: { width: '100%' },
  toggle: { width: 48 },
  armed: { backgroundColor: colors.warning },
}));

function OneClickToggle(): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const on = useAppSelector(({ device }) => device.oneClick);
  const ink = on ? 'surface' : 'muted';
  return (
    <Tap
      role="switch"
      aria-checked={on}
      testID="ladder-one-click"
      style={[styles.key, styles.toggle, on && styles.armed]}
      onPress={() => {
        dispatch(deviceChanged({ oneClick: !on }));
        tick();
      }}
    >
      <Icon glyph={on ? Zap : ZapOff} color={ink} size={16} />
      <Caption strong color={ink}>
        1-click
      </Caption>
    </Tap>
  );
}

const PERSISTENCE_WORDS = { LAPSE: '', PERSIST: 'keep in play', MARKET_ON_CLOSE: 'take SP' };

/** A one-click bet has no slip to show what goes with it. */
function Defaults(): ReactElement | null {
  const styles = useStyles();
  const { exits, persistence, fillOrKill } = defaultOptions(useAppSelector(selectSettings));
  const parts = [
    exits.offsetTicks > 0 && `offset ${exits.offsetTicks}`,
    exits.stopTicks > 0 && `${exits.trailing ? 'trailing ' : ''}stop ${exits.stopTicks}`,
    fillOrKill ? 'fill or kill' : PERSISTENCE_WORDS[persistence],
  ].filter(Boolean);
  if (parts.length === 0) return null;
  return (
    <Caption color="muted" align="center" style={styles.defaults} testID="bet-defaults">
      {`With each bet: ${parts.join(', ')}`}
    </Caption>
  );
}

/** The presets, and the one-click switch on the side away from the thumb. */
export const StakeStrip = memo(function StakeStrip(): ReactElement {
  const styles = useStyles();
  const leftHanded = useAppSelector(({ device }) => device.leftHanded);
  const { sizing, presets, choose, keyLabel } = useStake();
  const note = MODE_NOTES[sizing.mode];
  return (
    <View style={[styles.strip, leftHanded && styles.mirrored]}>
      <Defaults />
      <OneClickToggle />
      <View role="radiogroup" aria-label="Stake" style={styles.presets}>
        {presets.map((amount) => {
          const chosen = amount === sizing.amount;
          return (
            <Tap
              key={amount}
              role="radio"
              aria-checked={chosen}
              testID={`stake-${amount}`}
              style={[styles.key, styles.preset, chosen && styles.chosen]}
              onPress={() => choose(amount)}
            >
              <Caption size="small" strong adjustsFontSizeToFit color={chosen ? 'surface' : 'text'}>
                {keyLabel(amount)}
              </Caption>
              {chosen && note !== undefined && <Caption color="surface">{note}</Caption>}
            </Tap>
          );
        })}
      </View>
    </View>
  );
});
