import type { Money } from '@greenbook/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useDesk } from '../../trading/desk.ts';
import { positiveAmount } from '../../trading/staking/typed-amount.ts';
import { Button } from '../../ui/button.tsx';
import { FormField } from '../../ui/form-field.tsx';
import { Row } from '../../ui/rows.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';

interface Props {
  title: string;
  detail: string;
  explanation: string;
  limit: Money | undefined;
  /** Called for an untouched figure too, since saving the loss limit as it is calls off a rise. */
  onSave(limit: Money | undefined, edited: boolean): void;
  testID: string;
}

const schema = z.object({ amount: positiveAmount });

function LimitSheet({ title, explanation, limit, onSave, onClose }: Props & { onClose(): void }): ReactElement {
  const { format } = useDesk();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { amount: limit === undefined ? '' : format.plain(limit) },
  });
  const { isDirty } = formState;
  const save = handleSubmit(({ amount }) => {
    onSave(amount ?? undefined, isDirty);
    onClose();
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Save" tone="primary" testID="limit-save" onPress={() => void save()} />}
    >
      <Text color="muted">{explanation}</Text>
      <FormField
        control={control}
        name="amount"
        label={`Limit (${format.symbol})`}
        placeholder="No limit"
        inputMode="decimal"
        testID="limit-amount"
      />
    </Sheet>
  );
}

/** An optional amount of money, changed in a sheet so that a half-typed figure never applies. */
export function LimitRow(props: Props): ReactElement {
  const { title, detail, limit, testID } = props;
  const { format } = useDesk();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Row title={title} detail={detail} testID={testID} onPress={() => setEditing(true)}>
        <Text strong color="accent">
          {limit === undefined ? 'None' : format.money(limit)}
        </Text>
      </Row>
      {editing && <LimitSheet {...props} onClose={() => setEditing(false)} />}
    </>
  );
}
