import { type Market, type Position, provisoOf } from '@greenbook/domain';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useNavigator } from '../../state/routes.ts';
import { ReceiptView } from '../../trading/cash-out/cash-out-receipt.tsx';
import { closableShare } from '../../trading/cash-out/cash-out-words.ts';
import { type CloseQuote, hasWork, isClosed, useCloseQuote } from '../../trading/cash-out/close-quote.ts';
import { useCloseOnPress } from '../../trading/cash-out/use-close.ts';
import { useDesk } from '../../trading/desk.ts';
import { StartTime } from '../../trading/markets/start-time.tsx';
import { reasonLabel } from '../../trading/markets/tradable.ts';
import { useMarketTrading } from '../../trading/markets/use-market.ts';
import { outcomeLines } from '../../trading/position/outcome-lines.ts';
import { Profit } from '../../trading/position/profit.tsx';
import { ProtectionTag } from '../../trading/position/protection-tag.tsx';
import { withProviso } from '../../trading/position/proviso-words.ts';
import { useBook } from '../../trading/prices/use-book.ts';
import { IconButton } from '../../ui/button.tsx';
import { Figure } from '../../ui/figures.tsx';
import { MOST_IN_CONTROL } from '../../ui/fonts.ts';
import { Block } from '../../ui/rows.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Tap } from '../../ui/tap.tsx';
import { Text } from '../../ui/text.tsx';
import { makeStyles, radius, space, useTheme } from '../../ui/theme.ts';
import { quoteNote } from './quote-note.ts';

const useStyles = makeStyles((colors) => ({
  name: { flex: 1, justifyContent: 'center' },
  button: {
    minWidth: 104,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  gain: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
  loss: { backgroundColor: colors.lossSoft, borderColor: colors.loss },
  still: { minHeight: 44, backgroundColor: colors.raised },
  status: { minHeight: 20 },
  more: { marginRight: -space.s },
}));

/** Up to three outcomes fit in a row. More are summed up by their two ends, and the sheet has them all. */
function Outcomes({ market, position }: { market: Market; position: Position }): ReactElement {
  const lines = outcomeLines(market, position);
  const ends = [
    { label: 'Worst result', profits: [position.worst] },
    {
      label: position.awaitsStartingPrice ? 'Best, as projected' : 'Best result',
      profits: [position.awaitsStartingPrice ? position.ifStands.best : position.best],
    },
  ];
  return (
    <Stack row gap="s" testID={`outcomes-${market.marketId}`}>
      {(lines.length > 3 ? ends : lines).map(({ label, profits: [profit = 0] }) => (
        <Figure key={label} caption={label}>
          <Profit size="small" amount={profit} maxFontSizeMultiplier={1.1} />
        </Figure>
      ))}
    </Stack>
  );
}

interface ButtonProps {
  market: Market;
  quote: CloseQuote;
  busy: boolean;
  onRead(): void;
}

function QuoteButton({ market, quote, busy, onRead }: ButtonProps): ReactElement {
  const styles = useStyles();
  const { format } = useDesk();
  const { colors } = useTheme();
  const { plan, reason, cancels } = quote;
  const press = useCloseOnPress(quote, {
    read: { when: ({ plan }) => !!plan && (plan.raisesWorstCase || plan.after.awaitsStartingPrice), open: onRead },
  });
  const locked = plan !== undefined && isClosed(plan) && cancels === 0;
  const closed = plan && provisoOf(plan.after) ? (plan.after.awaitsStartingPrice ? 'About' : 'Closed') : 'Locked in';
  const why = locked ? closed : reason ? reasonLabel(reason) : hasWork(quote) ? undefined : 'Cannot close';
  if (busy || !plan || why !== undefined) {
    return (
      <Stack style={[styles.button, styles.still]} testID={`cash-out-held-${market.marketId}`}>
        <Text size="micro" color="muted">
          {busy ? 'Closing' : why}
        </Text>
        {busy ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          locked && <Profit size="title" amount={plan.profit} maxFontSizeMultiplier={MOST_IN_CONTROL} />
        )}
      </Stack>
    );
  }
  const share = closableShare(plan);
  const label = share ? `Cash out ${share}` : 'Cash out';
  return (
    <Tap
      aria-label={`${label} ${withProviso(plan.profit, provisoOf(plan.after), format)} before commission, ${market.event.name}, ${market.name}`}
      testID={`cash-out-${market.marketId}`}
      style={[styles.button, plan.profit < 0 ? styles.loss : styles.gain]}
      {...press}
    >
      <Text size="micro" strong maxFontSizeMultiplier={MOST_IN_CONTROL}>
        {label}
      </Text>
      <Profit size="title" amount={plan.profit} maxFontSizeMultiplier={MOST_IN_CONTROL} />
    </Tap>
  );
}

interface Props {
  market: Market;
  onOpen(market: Market): void;
}

export const PositionRow = memo(function PositionRow({ market, onOpen }: Props): ReactElement {
  const { marketId } = market;
  const styles = useStyles();
  const { format } = useDesk();
  const navigator = useNavigator();
  const held = useMarketTrading(marketId);
  const inPlay = useBook(marketId, (book) => book?.inPlay ?? false);
  const quote = useCloseQuote(market);
  const { plan } = quote;
  const worstCase = held?.worstCase ?? 0;
  const note = quoteNote(quote, held, format);

  return (
    <Block testID={`position-${marketId}`}>
      <Stack row gap="s">
        <Tap
          style={styles.name}
          testID={`position-open-${marketId}`}
          onPress={() => navigator.navigate('Market', { marketId })}
        >
          <Text strong numberOfLines={2}>
            {market.event.name}
          </Text>
          <Text size="small" color="muted" numberOfLines={1}>
            {market.name} · {inPlay ? 'In play' : <StartTime at={market.startTime} />}
          </Text>
        </Tap>
        <QuoteButton market={market} quote={quote} busy={held?.closing ?? false} onRead={() => onOpen(market)} />
        <IconButton
          label={`Cash out a part of ${market.event.name}, ${market.name}`}
          glyph={SlidersHorizontal}
          color="muted"
          testID={`cash-out-options-${marketId}`}
          style={styles.more}
          onPress={() => onOpen(market)}
        />
      </Stack>
      {plan && <Outcomes market={market} position={plan.before} />}
      <Stack>
        <Stack row wrap gap="xs" justify="space-between" style={styles.status}>
          <Text
            size="small"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={MOST_IN_CONTROL}
            testID={`worst-case-${marketId}`}
          >
            {plan && worstCase < plan.before.worst ? 'Worst, with unmatched' : 'Worst case'} {format.profit(worstCase)}
          </Text>
          {held && <ProtectionTag protection={held.protection} testID={`protection-${marketId}`} />}
        </Stack>
        <Text
          size="small"
          color={note.warns ? 'warning' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          testID={`quote-note-${marketId}`}
        >
          {note.text}
        </Text>
      </Stack>
      {held?.receipt && <ReceiptView receipt={held.receipt} testID={`receipt-${marketId}`} />}
    </Block>
  );
});
