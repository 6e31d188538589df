import type { Market } from '@greenbook/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { tick } from '../../../platform/haptics';
import { useUnmatched } from '../../../trading/markets/use-market.ts';
import { useSend } from '../../../trading/use-send.ts';
import { Tap } from '../../../ui/tap.tsx';
import { Caption } from '../caption.tsx';
import { useBarStyles } from './bar-styles.ts';
import { CashOutButton } from './cash-out-button.tsx';

interface Props {
  market: Market;
  related: ReactElement;
  onRules(): void;
}

function CancelAll({ marketId }: { marketId: string }): ReactElement {
  const styles = useBarStyles();
  const send = useSend();
  const count = useUnmatched(marketId).length;
  const ink = count === 0 ? 'text' : 'loss';
  return (
    <Tap
      disabled={count === 0}
      testID="cancel-all"
      style={[styles.key, styles.cancel, count > 0 && styles.cancelling]}
      onPress={() => {
        void send({ type: 'cancel', scope: { marketId } });
        tick();
      }}
    >
      <Caption color={ink}>Cancel</Caption>
      <Caption size="small" strong color={ink}>
        {count === 0 ? 'all' : `all ${count}`}
      </Caption>
    </Tap>
  );
}

export const TopBar = memo(function TopBar({ market, related, onRules }: Props): ReactElement {
  const styles = useBarStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.related}>{related}</View>
      <CancelAll marketId={market.marketId} />
      {market.kind !== 'UNSUPPORTED' && <CashOutButton market={market} onRules={onRules} />}
    </View>
  );
});
