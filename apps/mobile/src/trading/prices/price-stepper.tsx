import { addTicks, type Market, type Price, priceAt, type Side, snap, tickCount } from '@greenbook/domain';
import { parseHundredths } from '@greenbook/text';
import { type ReactElement, useState } from 'react';
import { decimalSeparator } from '../../platform/locale.ts';
import type { FieldProps } from '../../ui/field.tsx';
import { Stepper } from '../../ui/stepper.tsx';
import { useDesk } from '../desk.ts';

interface Props extends Pick<FieldProps, 'label' | 'hideLabel' | 'style' | 'testID'> {
  market: Pick<Market, 'ladder' | 'kind'>;
  side: Side;
  /** Always on the ladder. */
  price: Price;
  /** `valid` is false while the text is no price, and the last good one is given. */
  onPrice(price: Price, valid: boolean): void;
}

/** A price that is stepped by ticks, or typed and snapped. */
export function PriceStepper({ market, side, price, onPrice, ...field }: Props): ReactElement {
  const { format } = useDesk();
  const [typed, setTyped] = useState<{ text: string; error?: string }>();
  const [lowest, highest] = [priceAt(market.ladder, 0), priceAt(market.ladder, tickCount(market.ladder) - 1)];
  const type = (text: string): void => {
    const parsed = parseHundredths(text, decimalSeparator);
    // Snapping a slip of the finger to the ladder's end would make a bet that takes any price.
    const valid = parsed.ok && parsed.value >= lowest && parsed.value <= highest;
    const range = `Enter ${format.price(lowest, market.kind)} to ${format.price(highest, market.kind)}.`;
    setTyped({ text, error: valid ? undefined : parsed.ok ? range : parsed.message });
    onPrice(valid ? snap(market.ladder, parsed.value, side) : price, valid);
  };
  return (
    <Stepper
      value={typed?.text ?? format.price(price, market.kind)}
      error={typed?.error}
      onChangeText={type}
      onBlur={() => typed?.error === undefined && setTyped(undefined)}
      onStep={(direction) => {
        setTyped(undefined);
        onPrice(addTicks(market.ladder, price, direction), true);
      }}
      {...field}
    />
  );
}
