import type { Market } from '@greenbook/domain';
import { type ExitPreview, previewExits } from '@greenbook/engine';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { clamp } from 'remeda';
import { useDesk } from '../../../state/desk.ts';
import { type Format, sideName } from '../../../state/format.ts';
import { useAppSelector } from '../../../state/store.ts';
import { selectSettings } from '../../../state/synced.ts';
import { Notice } from '../../../ui/notice.tsx';
import { Segmented } from '../../../ui/segmented.tsx';
import { Stack } from '../../../ui/stack.tsx';
import { Stepper } from '../../../ui/stepper.tsx';
import { Text } from '../../../ui/text.tsx';
import { MOST_TICKS, ticks } from './slip-form.ts';
import type { Slip } from './use-slip.ts';

const styles = StyleSheet.create({ half: { flex: 1 } });

const STOP_KINDS = [
  { value: 'fixed', label: 'Fixed stop' },
  { value: 'trailing', label: 'Trailing stop' },
];

function Ticks({ slip, name, label }: { slip: Slip; name: 'offset' | 'stop'; label: string }): ReactElement {
  const { field, fieldState } = useController({ control: slip.form.control, name });
  const step = (by: number): void =>
    field.onChange(String(clamp((ticks.safeParse(field.value).data ?? 0) + by, { min: 0, max: MOST_TICKS })));
  return (
    <Stepper
      label={label}
      testID={`slip-${name}`}
      inputMode="numeric"
      style={styles.half}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onStep={step}
    />
  );
}

function resultOf({ ifWins, ifLoses, between }: ExitPreview, format: Format): string {
  if (between !== undefined) return `${format.profit(between)} between the lines, otherwise ${format.profit(ifWins)}`;
  if (ifWins === ifLoses) return `${format.profit(ifWins)} either way`;
  return `${format.profit(ifWins)} if it wins, ${format.profit(ifLoses)} if not`;
}

/** The tick offset and the stop, each with the price and the result that it would have. */
export function SlipExits({ market, slip }: { market: Market; slip: Slip }): ReactElement {
  const { format } = useDesk();
  const settings = useAppSelector(selectSettings);
  const { bet, choices, choose } = slip;
  const { offset, stop, warning } = (bet && previewExits(market, bet.stake, bet.intent.exits, settings)) ?? {};
  const at = ({ price }: ExitPreview): string => format.price(price, market.kind);
  return (
    <Stack gap="s">
      <Stack row gap="s" align="flex-start">
        <Ticks slip={slip} name="offset" label="Tick offset" />
        <Ticks slip={slip} name="stop" label="Stop loss, ticks" />
      </Stack>
      {offset && (
        <Text size="small" testID="slip-offset-result">
          {`Offset: ${sideName(offset.side, market.kind).toLowerCase()} ${format.money(offset.size)} at ${at(offset)}. ${resultOf(offset, format)}.`}
        </Text>
      )}
      {stop && (
        <>
          <Text size="small" testID="slip-stop-result">
            {`Stop at ${at(stop)}: ${resultOf(stop, format)}, or worse if the price jumps. It works only while the app is running.`}
          </Text>
          <Segmented
            label="Kind of stop"
            testID="slip-stop-kind"
            options={STOP_KINDS}
            value={choices.trailing ? 'trailing' : 'fixed'}
            onChange={(value) => choose({ trailing: value === 'trailing' })}
          />
        </>
      )}
      {warning !== undefined && <Notice tone="warning" message={warning} />}
    </Stack>
  );
}
