import { sweptStrategies } from '@greenbook/backtest';
import { type Parameter, parametersOf, type Strategy } from '@greenbook/strategy';
import { type ReactElement, useState } from 'react';
import { useDesk } from '../../../trading/desk.ts';
import { Field } from '../../../ui/field.tsx';
import { Block, Row } from '../../../ui/rows.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { parseSigned } from '../typed-number.ts';
import type { BacktestPlan } from './use-backtest.ts';

export interface SweepForm {
  parameter: Parameter | undefined;
  values: string;
}

/** Spaces part the values, since a comma may be a decimal point. Throws with the cause. */
export function planOf(strategy: Strategy, { parameter, values: typed }: SweepForm): BacktestPlan {
  if (!parameter) return { strategies: [strategy] };
  const values = typed
    .split(/[,;]?\s+|;/)
    .filter(Boolean)
    .map((text) => {
      const parsed = parseSigned(text);
      if (!parsed.ok) throw new RangeError(`${text}: ${parsed.message} Put spaces between the values.`);
      return parsed.value;
    });
  return {
    strategies: sweptStrategies(strategy, parameter.path, values),
    sweep: { parameter: parameter.label, values },
  };
}

interface Props {
  strategy: Strategy;
  form: SweepForm;
  error: string | undefined;
  onChange(form: SweepForm): void;
}

export function SweepFields({ strategy, form, error, onChange }: Props): ReactElement {
  const { format } = useDesk();
  const [choosing, setChoosing] = useState(false);
  const choose = (parameter: Parameter | undefined): void => {
    onChange({ parameter, values: parameter ? `${parameter.value} ` : '' });
    setChoosing(false);
  };
  return (
    <>
      <Row
        title="Try several values"
        detail={form.parameter?.label ?? 'Chooses on the earlier markets, and reports on the later ones'}
        testID="backtest-sweep"
        onPress={() => setChoosing(true)}
      />
      {form.parameter && (
        <Block>
          <Field
            label="Values, with spaces between them"
            keyboardType="numbers-and-punctuation"
            value={form.values}
            error={error}
            testID="backtest-values"
            onChangeText={(values) => onChange({ ...form, values })}
          />
        </Block>
      )}
      {choosing && (
        <Sheet flush title="Which number?" onClose={() => setChoosing(false)}>
          <Row title="None" onPress={() => choose(undefined)} />
          {parametersOf(strategy, format).map((parameter) => (
            <Row
              key={parameter.name}
              title={parameter.label}
              detail={`Now ${parameter.value}`}
              testID={`sweep-${parameter.name}`}
              onPress={() => choose(parameter)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
