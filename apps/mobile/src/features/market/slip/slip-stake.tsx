import type { StakingMode } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { type StyleProp, type ViewStyle } from 'react-native';
import { useDesk } from '../../../trading/desk.ts';
import { StakePresets } from '../../../trading/staking/stake-presets.tsx';
import { STAKING_MODES } from '../../../trading/staking/use-stake.ts';
import { FormField } from '../../../ui/form-field.tsx';
import { Choice } from './choice.tsx';
import type { Slip } from './use-slip.ts';

export function StakeField({
  slip,
  fault,
  style,
}: {
  slip: Slip;
  fault: string | undefined;
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const { format } = useDesk();
  const { atStartingPrice, side } = slip.choices;
  const labels: Record<StakingMode, string> = {
    // A starting-price lay has no stake until the off.
    fixed: `${atStartingPrice && side === 'LAY' ? 'Liability' : 'Stake'}, ${format.symbol}`,
    liabilityFixed: `Liability, ${format.symbol}`,
    percentBalance: '% of balance at risk',
  };
  return (
    <FormField
      control={slip.form.control}
      name="stake"
      label={labels[slip.choices.mode]}
      testID="slip-stake"
      figure
      inputMode="decimal"
      selectTextOnFocus
      style={style}
      {...(fault === undefined ? {} : { error: fault })}
    />
  );
}

/** A preset is an amount in the trader's usual mode, so it brings that mode back. */
export function SlipPresets({ slip: { form, choices, choose } }: { slip: Slip }): ReactElement {
  const { format } = useDesk();
  const typed = useWatch({ control: form.control, name: 'stake' });
  return (
    <StakePresets
      testID="slip-preset"
      isChosen={({ mode, amount }) => choices.mode === mode && typed === format.plain(amount)}
      onChoose={({ mode, amount }) => {
        choose({ mode });
        form.setValue('stake', format.plain(amount), { shouldValidate: true });
      }}
    />
  );
}

export function StakingModes({ slip: { form, choices, choose } }: { slip: Slip }): ReactElement {
  const change = (mode: StakingMode): void => {
    // Ten pounds must never turn into ten percent.
    if ((mode === 'percentBalance') !== (choices.mode === 'percentBalance'))
      form.setValue('stake', '', { shouldValidate: true });
    choose({ mode });
  };
  return <Choice label="Size by" testID="slip-mode" options={STAKING_MODES} value={choices.mode} onChange={change} />;
}
