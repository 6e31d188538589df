import type { Market } from '@greenbook/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useDesk } from '../../trading/desk.ts';
import { Button } from '../../ui/button.tsx';
import { FormField } from '../../ui/form-field.tsx';
import { ConfirmSheet, Sheet } from '../../ui/sheet.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';

const schema = z.object({
  runs: z
    .string()
    .trim()
    .regex(/^-?\d{1,4}$/, 'Enter the runs as a whole number, such as 168.')
    .transform(Number),
});

/** Asks for the one figure that the exchange never publishes. */
export function LineResultSheet({ market, onClose }: { market: Market; onClose(): void }): ReactElement {
  const { paper } = useDesk();
  const [voiding, setVoiding] = useState(false);
  const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues: { runs: '' } });
  const settle = handleSubmit(({ runs }) => paper?.settleLine(market.marketId, runs * 100));

  if (voiding) {
    return (
      <ConfirmSheet
        title="Void this market?"
        message={`Your practice stakes on ${market.name} are returned, as when a match is abandoned.`}
        confirmLabel="Void bets"
        onConfirm={() => void paper?.voidMarket(market.marketId)}
        onClose={() => setVoiding(false)}
      />
    );
  }
  return (
    <Sheet
      title={market.name}
      subtitle={market.event.name}
      testID="line-result"
      onClose={onClose}
      footer={
        <Stack row gap="s">
          <Button grow label="Later" testID="line-result-later" onPress={onClose} />
          <Button grow label="Settle bets" tone="primary" testID="line-result-settle" onPress={() => void settle()} />
        </Stack>
      }
    >
      <Text>
        This market has closed, and Betfair does not publish its runs. Enter them to settle your practice bets.
      </Text>
      <FormField
        control={control}
        name="runs"
        label="Runs scored"
        hint="You can also do this later, in Settings."
        inputMode="numeric"
        testID="line-result-runs"
        onSubmitEditing={() => void settle()}
      />
      <Button label="It had no result" tone="quiet" testID="line-result-void" onPress={() => setVoiding(true)} />
    </Sheet>
  );
}
