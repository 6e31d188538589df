import { addTicks, type Market, type Price, type Side, snap } from '@greenbook/domain';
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
  const type = (text: string): void => {
    const parsed = parseHundredths(text, decimalSeparator);
    setTyped({ text, error: parsed.ok ? undefined : parsed.message });
    onPrice(parsed.ok ? snap(market.ladder, parsed.value, side) : price, parsed.ok);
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
