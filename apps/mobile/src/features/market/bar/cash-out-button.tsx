import { type Market, type Position, provisoOf } from '@greenbook/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useState } from 'react';
import { closableShare, needsReading } from '../../../trading/cash-out/cash-out-words.ts';
import { isClosed, useCloseQuote } from '../../../trading/cash-out/close-quote.ts';
import { useCloseOnPress } from '../../../trading/cash-out/use-close.ts';
import { useDesk } from '../../../trading/desk.ts';
import { reasonLabel } from '../../../trading/markets/tradable.ts';
import { useMarketTrading } from '../../../trading/markets/use-market.ts';
import { profitColor } from '../../../trading/position/profit.tsx';
import { withProviso } from '../../../trading/position/proviso-words.ts';
import { IconButton } from '../../../ui/button.tsx';
import { Tap } from '../../../ui/tap.tsx';
import { Caption } from '../caption.tsx';
import { useBarStyles } from './bar-styles.ts';
import { CashOutOptions } from './cash-out-options.tsx';
import { useReceiptToasts } from './use-receipt-toasts.ts';

function Idle({ label }: { label: string }): ReactElement {
  const styles = useBarStyles();
  return (
    <Tap disabled testID="market-cash-out" style={[styles.key, styles.cashOut]}>
      <Caption>Cash out</Caption>
      <Caption size="small" strong>
        {label}
      </Caption>
    </Tap>
  );
}

/** All that there is room to say of what the figure leaves out. */
function captionOf({ voids, awaitsStartingPrice }: Position): string {
  if (awaitsStartingPrice) return 'Cash out, about';
  if (voids === undefined) return 'Cash out, gross';
  return `Close, bar a ${voids === 'draw' || voids === 'tie' ? voids : 'void'}`;
}

function Quoted({ market, onRead }: { market: Market; onRead(): void }): ReactElement {
  const styles = useBarStyles();
  const { format } = useDesk();
  const quote = useCloseQuote(market);
  const press = useCloseOnPress(quote, { read: { when: needsReading, open: onRead } });
  const { plan, reason, cancels } = quote;
  if (!plan || (isClosed(plan) && cancels === 0)) return <Idle label="–" />;
  const share = closableShare(plan);
  const proviso = provisoOf(plan.after);
  const action = share ? `Close ${share}` : captionOf(plan.after);
  const figure = format.profit(plan.profit);
  return (
    <Tap
      disabled={reason !== undefined}
      aria-label={proviso && `Cash out ${withProviso(plan.profit, proviso, format)}`}
      accessibilityHint="The figure is before commission"
      testID="market-cash-out"
      style={[styles.key, styles.cashOut, plan.profit < 0 ? styles.losing : styles.winning]}
      {...press}
    >
      <Caption maxFontSizeMultiplier={1}>{reason ? reasonLabel(reason) : action}</Caption>
      <Caption size="small" strong adjustsFontSizeToFit color={profitColor(plan.profit)}>
        {figure}
      </Caption>
    </Tap>
  );
}

/** One tap closes the market for the figure on the button. The key beside it has the other ways out. */
export function CashOutButton({ market, onRules }: { market: Market; onRules(): void }): ReactElement {
  const styles = useBarStyles();
  const held = useMarketTrading(market.marketId);
  const [open, setOpen] = useState<'options' | 'details'>();
  useReceiptToasts(market.marketId);
  const quotable = held !== undefined && !held.settled && !held.closing && held.matched.length > 0;
  const rules = held?.rules ?? [];
  return (
    <>
      {quotable ? (
        <Quoted market={market} onRead={() => setOpen('details')} />
      ) : (
        <Idle label={held?.closing ? 'Closing…' : '–'} />
      )}
      <IconButton
        label={rules.length > 0 ? `More ways to cash out, and ${rules.length} set` : 'More ways to cash out'}
        glyph={rules.length > 0 ? Timer : ChevronDown}
        color={rules.some(({ status }) => status === 'missed') ? 'warning' : rules.length > 0 ? 'accent' : 'text'}
        testID="cash-out-options"
        style={styles.key}
        onPress={() => setOpen('options')}
      />
      {open && <CashOutOptions market={market} page={open} onPage={setOpen} onRules={onRules} />}
    </>
  );
}
