import type { Replay, ReplayPosition } from '@greenbook/simulator';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { formatDuration, minutesAndSeconds } from '../../state/format.ts';
import { useServices } from '../../state/services.ts';
import { useAppSelector } from '../../state/store.ts';
import { useDesk } from '../../trading/desk.ts';
import { IconButton } from '../../ui/button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { ConfirmSheet, Sheet, STRIP_HEIGHT } from '../../ui/sheet.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Tap } from '../../ui/tap.tsx';
import { Text } from '../../ui/text.tsx';
import { makeStyles, space, TARGET } from '../../ui/theme.ts';
import { useRoom } from '../../ui/use-room.ts';

const SPEEDS = [1, 2, 5, 10, 20, 50];
const REFRESH_MS = 500;
const HOUR_MS = 3_600_000;

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.raised },
  key: {
    minHeight: STRIP_HEIGHT,
    width: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    backgroundColor: colors.raised,
  },
  // Fixed, so that larger text or a longer label never moves the prices below.
  controls: { height: TARGET, overflow: 'hidden' },
}));

function countdown({ ended, msToOff }: ReplayPosition): string {
  if (ended) return 'Ended';
  const ms = Math.abs(msToOff);
  const span = ms < HOUR_MS ? minutesAndSeconds(ms) : formatDuration(ms);
  return msToOff >= 0 ? `Off in ${span}` : `Off +${span}`;
}

/** On a low screen it is one key beside the status strip, which opens the rest. */
export function ReplayBar(): ReactElement | null {
  const { id, replay } = useDesk();
  return replay ? <Controls key={id} replay={replay} /> : null;
}

function Controls({ replay }: { replay: Replay }): ReactElement {
  const styles = useStyles();
  const { session } = useServices();
  const marketId = useAppSelector(({ recent }) => recent.replay[0]?.marketId);
  const foreground = useAppSelector((state) => state.session.foreground);
  const [position, setPosition] = useState(() => replay.position(marketId));
  const [leaving, setLeaving] = useState(false);
  const folded = useRoom().low;
  const [unfolded, setUnfolded] = useState(false);
  const { paused, speed, ended } = position;

  useEffect(() => {
    const refresh = (): void => setPosition(replay.position(marketId));
    // Nobody can trade it from another app, so it waits.
    if (!foreground) replay.setPaused(true);
    refresh();
    const timer = paused || ended ? undefined : setInterval(refresh, REFRESH_MS);
    return () => clearInterval(timer);
  }, [replay, marketId, foreground, paused, ended]);

  const control = (change: () => void) => (): void => {
    change();
    setPosition(replay.position(marketId));
  };
  const slower = SPEEDS.findLast((each) => each < speed);
  const faster = SPEEDS.find((each) => each > speed);

  const bar = (
    <View role="toolbar" aria-label="Replay" testID="replay-bar" style={styles.bar}>
      <Stack row style={styles.controls}>
        <IconButton
          label={paused ? 'Play' : 'Pause'}
          glyph={paused ? Play : Pause}
          color="accent"
          disabled={ended}
          testID="replay-pause"
          onPress={control(() => replay.setPaused(!paused))}
        />
        <Stack grow>
          <Text size="small" strong numberOfLines={1} maxFontSizeMultiplier={1.2} testID="replay-countdown">
            {countdown(position)}
          </Text>
          <Text size="micro" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.2} testID="replay-speed">
            {`${paused ? 'Paused' : 'Replay'} · ${speed}×`}
          </Text>
        </Stack>
        <IconButton
          repeats
          label="Slower"
          glyph={Minus}
          disabled={ended || !slower}
          testID="replay-slower"
          onPress={control(() => replay.setSpeed(slower ?? speed))}
        />
        <IconButton
          repeats
          label="Faster"
          glyph={Plus}
          disabled={ended || !faster}
          testID="replay-faster"
          onPress={control(() => replay.setSpeed(faster ?? speed))}
        />
        <IconButton
          label="Jump to five minutes before the off"
          glyph={SkipForward}
          disabled={!position.canJump}
          testID="replay-jump"
          onPress={control(() => replay.jumpToOff(marketId))}
        />
        <IconButton label="End the replay" glyph={X} testID="replay-end" onPress={() => setLeaving(true)} />
      </Stack>
      <ProgressBar label="Replay position" share={position.progress} height={2} />
      {leaving && (
        <ConfirmSheet
          title="End the replay?"
          message="Its bets and balance will be forgotten, and you will be back where you were trading before, with real money if you were using it."
          confirmLabel="End replay"
          onConfirm={() => void session.setReplay(undefined)}
          onClose={() => setLeaving(false)}
        />
      )}
    </View>
  );
  if (!folded) return bar;
  return (
    <>
      <Tap aria-label="Replay controls" testID="replay-controls" style={styles.key} onPress={() => setUnfolded(true)}>
        <Icon glyph={paused ? Pause : Play} color="accent" size={14} />
        <Text size="micro" strong maxFontSizeMultiplier={1}>{`${speed}×`}</Text>
      </Tap>
      {unfolded && (
        <Sheet flush title="Replay" onClose={() => setUnfolded(false)}>
          {bar}
        </Sheet>
      )}
    </>
  );
}
