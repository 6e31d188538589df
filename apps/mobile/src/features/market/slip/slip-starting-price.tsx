import type { ReactElement } from 'react';
import { useDesk } from '../../../trading/desk.ts';
import { Notice } from '../../../ui/notice.tsx';
import { Choice } from './choice.tsx';
import type { Slip } from './use-slip.ts';

const PRICINGS = [
  { value: 'price', label: 'This price' },
  { value: 'any', label: 'SP' },
  { value: 'limit', label: 'SP, limit' },
] as const;

/** It stays once chosen, so that the off cannot turn a starting-price bet into another kind unseen. */
export function PricingChoice({ slip: { allowed, choices, choose } }: { slip: Slip }): ReactElement | null {
  if (!allowed.startingPrice && !choices.atStartingPrice) return null;
  return (
    <Choice
      label="Bet at"
      testID="slip-pricing"
      options={PRICINGS}
      value={choices.atStartingPrice ?? 'price'}
      onChange={(value) => choose({ atStartingPrice: value === 'price' ? undefined : value })}
    />
  );
}

export function StartingPriceNotice({ slip: { choices } }: { slip: Slip }): ReactElement | null {
  const { format } = useDesk();
  const { atStartingPrice, side, price } = choices;
  if (!atStartingPrice) return null;
  const lapses =
    atStartingPrice === 'limit'
      ? ` It lapses if the SP is ${side === 'BACK' ? 'under' : 'over'} ${format.price(price)}.`
      : '';
  return (
    <Notice tone="warning" message={`A starting-price bet cannot be cancelled.${lapses}`} testID="slip-sp-notice" />
  );
}
