import { type ReactElement, type ReactNode, startTransition, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dormant } from '../../state/dormant.tsx';
import { OUT_OF_SIGHT } from '../../ui/out-of-sight.ts';
import { TouchRegion } from '../../ui/touch-region.tsx';

/** After the first view is on the screen, and while the touch rule still keeps fingers off it. */
const PREPARE_AFTER_MS = 100;

const styles = StyleSheet.create({ hidden: { ...OUT_OF_SIGHT } });

/** The grid or the ladder. The one that is not shown is mounted out of sight a moment later, so that a switch is quick. */
export function ViewLayer({ shown, children }: { shown: boolean; children: ReactNode }): ReactElement | null {
  const [mounted, setMounted] = useState(shown);
  if (shown && !mounted) setMounted(true);
  useEffect(() => {
    if (mounted) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setMounted(true)), PREPARE_AFTER_MS);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [mounted]);
  if (!mounted) return null;
  return (
    <View collapsable={false} aria-hidden={!shown} style={[StyleSheet.absoluteFill, !shown && styles.hidden]}>
      <TouchRegion showing={String(shown)}>
        <Dormant when={!shown}>{children}</Dormant>
      </TouchRegion>
    </View>
  );
}
