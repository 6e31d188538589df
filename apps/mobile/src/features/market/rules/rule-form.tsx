import { type Market, type RunnerId } from '@greenbook/domain';
import type { RuleRequest } from '@greenbook/engine';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { tick } from '../../../platform/haptics';
import { useDesk } from '../../../trading/desk.ts';
import { optionalAmount } from '../../../trading/staking/typed-amount.ts';
import { Button } from '../../../ui/button.tsx';
import { FormField } from '../../../ui/form-field.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { Block } from '../../../ui/rows.tsx';
import { Segmented } from '../../../ui/segmented.tsx';
import { useMarketState } from '../use-market-state.ts';
import { AlertForm } from './alert-form.tsx';

type RuleType = RuleRequest['type'];

interface FormProps {
  market: Market;
  /** Resolves with whether the rule was stored. */
  add(rule: RuleRequest): Promise<boolean>;
}

const TYPES: { value: RuleType; label: string }[] = [
  { value: 'cashOutAtProfit', label: 'Profit' },
  { value: 'cashOutAtLoss', label: 'Loss' },
  { value: 'cashOutBeforeOff', label: 'Before off' },
  { value: 'priceAlert', label: 'Alert' },
];

const amount = optionalAmount.pipe(z.number('Enter an amount.').positive('Enter more than zero.'));
const SECONDS_RULE = 'Enter whole seconds, from 1 to 86400.';
const seconds = z
  .string()
  .trim()
  .regex(/^\d+$/, SECONDS_RULE)
  .transform(Number)
  .pipe(z.number().min(1, SECONDS_RULE).max(86_400, SECONDS_RULE));

function CashOutForm({
  market: { marketId },
  type,
  add,
}: FormProps & { type: Exclude<RuleType, 'priceAlert'> }): ReactElement {
  const { symbol } = useDesk().format;
  const timed = type === 'cashOutBeforeOff';
  const { control, handleSubmit, reset } = useForm<{ value: string }, unknown, { value: number }>({
    resolver: zodResolver(z.object({ value: timed ? seconds : amount })),
    defaultValues: { value: '' },
  });
  const submit = handleSubmit(async ({ value }) => {
    const rules = {
      cashOutAtProfit: { type: 'cashOutAtProfit', profit: value },
      cashOutAtLoss: { type: 'cashOutAtLoss', loss: value },
      cashOutBeforeOff: { type: 'cashOutBeforeOff', seconds: value },
    } as const;
    if (await add({ marketId, ...rules[type] })) reset();
  });
  const labels = {
    cashOutAtProfit: `Cash out at a profit of, ${symbol}`,
    cashOutAtLoss: `Cash out at a loss of, ${symbol}`,
    cashOutBeforeOff: 'Seconds before the scheduled off',
  };
  return (
    <>
      <FormField
        control={control}
        name="value"
        label={labels[type]}
        hint={
          timed
            ? 'If the market goes off early, the rule is missed and you are told.'
            : 'The cash-out figure, before commission.'
        }
        inputMode={timed ? 'numeric' : 'decimal'}
        testID="rule-value"
        onSubmitEditing={() => void submit()}
      />
      <Button tone="primary" label="Arm the cash-out" testID="rule-add" onPress={() => void submit()} />
    </>
  );
}

/** Offers only the rules that this market can have: a line has no one profit, and a market in play has gone off. */
export function RuleForm({ market, runner }: { market: Market; runner: RunnerId }): ReactElement {
  const { send } = useDesk();
  const { inPlay } = useMarketState(market);
  const offered = TYPES.filter(({ value }) =>
    value === 'cashOutBeforeOff' ? !inPlay : value === 'priceAlert' || market.kind !== 'LINE',
  );
  const [chosen, setChosen] = useState<RuleType>();
  const [problem, setProblem] = useState<string>();
  const type = (offered.find(({ value }) => value === chosen) ?? offered[0])?.value ?? 'priceAlert';

  const add = async (rule: RuleRequest): Promise<boolean> => {
    const result = await send({ type: 'addRule', rule });
    setProblem(result.status === 'done' ? undefined : result.message);
    if (result.status === 'done') tick();
    return result.status === 'done';
  };
  return (
    <Block>
      <Segmented
        label="Kind of rule"
        testID="rule-type"
        options={offered}
        value={type}
        onChange={(next) => {
          setChosen(next);
          setProblem(undefined);
        }}
      />
      {problem !== undefined && <Notice tone="bad" message={problem} testID="rule-problem" />}
      {type === 'priceAlert' ? (
        <AlertForm market={market} first={runner} add={add} />
      ) : (
        <CashOutForm key={type} market={market} type={type} add={add} />
      )}
    </Block>
  );
}
