import type { Sizing } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { Segmented } from '../../ui/segmented.tsx';
import { useStake } from './use-stake.ts';

interface Props {
  /** Whether the form holds this preset now. */
  isChosen(preset: Sizing): boolean;
  onChoose(preset: Sizing): void;
  testID: string;
}

/** The presets of the trader's usual staking mode, for a form that sizes a bet. */
export function StakePresets({ isChosen, onChoose, testID }: Props): ReactElement {
  const {
    sizing: { mode },
    presets,
    keyLabel,
  } = useStake();
  return (
    <Segmented
      label="Stake presets"
      testID={testID}
      options={presets.map((value) => ({ value, label: keyLabel(value) }))}
      value={presets.find((amount) => isChosen({ mode, amount })) ?? 0}
      onChange={(amount) => onChoose({ mode, amount })}
    />
  );
}
