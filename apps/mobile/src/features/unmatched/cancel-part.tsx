import type { Bet } from '@greenbook/engine';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { tick } from '../../platform/haptics';
import { useDesk } from '../../trading/desk.ts';
import { optionalAmount } from '../../trading/staking/typed-amount.ts';
import { Button } from '../../ui/button.tsx';
import { FormField } from '../../ui/form-field.tsx';
import { Stack } from '../../ui/stack.tsx';

const schema = z.object({ size: optionalAmount.pipe(z.number('Enter an amount.')) });

const styles = StyleSheet.create({ half: { flex: 1 } });

/** Unlike a move, it leaves the rest of the bet its place in the queue. Half is offered. */
export function CancelPart({ bet, onDone }: { bet: Bet; onDone(): void }): ReactElement {
  const { send, format } = useDesk();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { size: format.plain(Math.floor(bet.sizeRemaining / 2)) },
  });
  const cancel = handleSubmit(async ({ size }) => {
    tick();
    const result = await send({ type: 'reduce', bet: bet.id, size });
    if (result.status === 'done') onDone();
    else setError('size', { message: result.message });
  });
  return (
    <Stack row gap="s" align="flex-start">
      <FormField
        hideLabel
        figure
        selectTextOnFocus
        control={control}
        name="size"
        label="Amount to cancel"
        inputMode="decimal"
        testID="cancel-part-size"
        style={styles.half}
      />
      <Button
        grow
        label="Cancel this much"
        testID="cancel-part"
        busy={bet.changing === 'cancel'}
        onPress={() => void cancel()}
      />
    </Stack>
  );
}
