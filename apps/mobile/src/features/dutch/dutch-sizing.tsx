import { dutchSide, type Side, type Sizing, stakeFor } from '@greenbook/domain';
import { memo, type ReactElement } from 'react';
import { mapValues, omit } from 'remeda';
import { useAppSelector } from '../../state/store.ts';
import { useDesk } from '../../trading/desk.ts';
import { StakePresets } from '../../trading/staking/stake-presets.tsx';
import { Field } from '../../ui/field.tsx';
import { Block } from '../../ui/rows.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { SideBySide } from '../../ui/side-by-side.tsx';
import type { Draft } from './draft.ts';
import { AMOUNT_LABELS, DEFAULT_MODE, MODES, modeForPreset, SIDE_OPTIONS } from './modes.ts';

interface Props {
  draft: Draft;
  error: string | undefined;
  onDraft(draft: Draft): void;
}

/** The side, the mode and the amount. */
export const DutchSizing = memo(function DutchSizing({ draft, error, onDraft }: Props): ReactElement {
  const { format } = useDesk();
  const balance = useAppSelector(({ trading }) => trading.funds?.available ?? 0);
  const { mode, picks } = draft;
  const side = dutchSide(mode);

  const changeSide = (next: Side): void => {
    // A price chosen for a back would be a poor one for a lay.
    if (next !== side)
      onDraft({ ...draft, mode: DEFAULT_MODE[next], picks: mapValues(picks, (pick) => omit(pick, ['ownPrice'])) });
  };
  // In every staking mode a back's stake is the preset's worth in money.
  const worth = (preset: Sizing): string =>
    format.plain(stakeFor(preset, { kind: 'ODDS', side: 'BACK', price: 200 }, balance));

  return (
    <Block>
      <SideBySide>
        <Segmented label="Back or lay" options={SIDE_OPTIONS} value={side} testID="dutch-side" onChange={changeSide} />
        <Segmented
          label="Size by"
          options={MODES[side]}
          value={mode}
          testID="dutch-mode"
          onChange={(next) => onDraft({ ...draft, mode: next })}
        />
      </SideBySide>
      <SideBySide align="flex-end">
        <Field
          label={`${AMOUNT_LABELS[mode]}, ${format.symbol}`}
          inputMode="decimal"
          selectTextOnFocus
          testID="dutch-amount"
          value={draft.amount}
          error={error}
          onChangeText={(amount) => onDraft({ ...draft, amount })}
        />
        <StakePresets
          testID="dutch-preset"
          isChosen={(preset) => draft.amount === worth(preset) && mode === modeForPreset(mode, preset.mode)}
          onChoose={(preset) => onDraft({ ...draft, mode: modeForPreset(mode, preset.mode), amount: worth(preset) })}
        />
      </SideBySide>
    </Block>
  );
});
