import type { Market } from '@greenbook/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../../state/store.ts';
import { useDesk } from '../../../trading/desk.ts';
import { selectTactics, tacticMarks, tacticWords, useTactic } from '../../../trading/staking/tactics.ts';
import { space, TARGET } from '../../../ui/theme.ts';
import { TacticsSheet } from '../tactics/tactics-sheet.tsx';
import { useChooseTactic } from '../tactics/use-choose-tactic.ts';
import { Key, useKeyStyles } from './key.tsx';
import type { NetStake } from './net-stake.ts';
import { StakeStrip } from './stake-strip.tsx';
import { type NetShare, shareOf } from './use-ladder-stake.ts';

interface Props {
  market: Market;
  net: NetStake | undefined;
  share: NetShare | undefined;
  /** The width of the tactics' own row, or 0 where the screen is too low for one. */
  room: number;
  onShare(share: NetShare | undefined): void;
}

const SHARES = [
  { value: 'half', label: 'Half' },
  { value: 'net', label: 'Net' },
] as const;

function ShareKeys({ net, share, onShare }: Pick<Props, 'net' | 'share' | 'onShare'>): ReactElement[] {
  const { format } = useDesk();
  return SHARES.map(({ value, label }) => (
    <Key
      key={value}
      role="checkbox"
      aria-checked={share === value}
      testID={`stake-${value}`}
      label={label}
      note={net && format.stake(shareOf(net, value))}
      disabled={!net}
      lit={share === value && 'text'}
      onPress={() => onShare(share === value ? undefined : value)}
    />
  ));
}

/** The tactics and the stakes. Short of room, one key names the tactic and opens the rest. */
export const LadderKeys = memo(function LadderKeys({ market, net, share, room, onShare }: Props): ReactElement {
  const styles = useKeyStyles();
  const leftHanded = useAppSelector(({ device }) => device.leftHanded);
  const [tactics, chosen] = [useAppSelector(selectTactics), useTactic(market)];
  const choose = useChooseTactic(market);
  const [open, setOpen] = useState(false);
  const ownRow = (tactics.length + SHARES.length + 1) * TARGET + space.s <= room;
  const shareAndClose = (next: NetShare | undefined): void => {
    onShare(next);
    setOpen(false);
  };
  return (
    <>
      {ownRow && (
        <View style={[styles.row, leftHanded && styles.mirrored]}>
          <Key
            aria-label="Change the tactics"
            glyph={Pencil}
            testID="tactics"
            style={styles.fixed}
            onPress={() => setOpen(true)}
          />
          <View
            role="radiogroup"
            aria-label="Tactic"
            style={[styles.group, { flex: tactics.length, minWidth: tactics.length * TARGET }]}
          >
            {tactics.map((tactic) => (
              <Key
                key={tactic.id}
                role="radio"
                aria-checked={tactic === chosen}
                aria-label={`${tactic.name}: ${tacticWords(tactic)}`}
                testID={`tactic-${tactic.id}`}
                label={tactic.name}
                note={tacticMarks(tactic)}
                lit={tactic === chosen && 'accent'}
                onPress={() => choose(tactic.id)}
              />
            ))}
          </View>
          <ShareKeys {...{ net, share, onShare }} />
        </View>
      )}
      <StakeStrip market={market} overridden={share !== undefined} onPreset={() => onShare(undefined)}>
        {!ownRow && (
          <Key
            aria-label={`Tactics. ${chosen.name}: ${tacticWords(chosen)}`}
            testID="tactics"
            label={SHARES.find(({ value }) => value === share)?.label ?? chosen.name}
            note={tacticMarks(chosen)}
            lit={share ? 'text' : 'accent'}
            style={styles.fixed}
            onPress={() => setOpen(true)}
          />
        )}
      </StakeStrip>
      {open && (
        <TacticsSheet
          market={market}
          onClose={() => setOpen(false)}
          footer={
            ownRow ? undefined : (
              <View style={styles.row}>
                <ShareKeys {...{ net, share }} onShare={shareAndClose} />
              </View>
            )
          }
        />
      )}
    </>
  );
});
