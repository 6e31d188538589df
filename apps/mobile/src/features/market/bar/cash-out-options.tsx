import { type Market, provisoOf } from '@greenbook/domain';
import type { ClosePlan } from '@greenbook/engine';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import type { Format } from '../../../state/format.ts';
import { useAppSelector } from '../../../state/store.ts';
import { ReceiptView } from '../../../trading/cash-out/cash-out-receipt.tsx';
import { CashOutSheet } from '../../../trading/cash-out/cash-out-sheet.tsx';
import { alteredShare, needsReading, whyNoBets } from '../../../trading/cash-out/cash-out-words.ts';
import { hasWork, useCloseQuote } from '../../../trading/cash-out/close-quote.ts';
import { useCloseOnPress } from '../../../trading/cash-out/use-close.ts';
import { useDesk } from '../../../trading/desk.ts';
import { reasonLabel } from '../../../trading/markets/tradable.ts';
import { Profit } from '../../../trading/position/profit.tsx';
import { provisoWords } from '../../../trading/position/proviso-words.ts';
import { Block, Row } from '../../../ui/rows.tsx';
import { Sheet } from '../../../ui/sheet.tsx';

type Page = 'options' | 'details';

interface Props {
  market: Market;
  page: Page;
  onPage(page: Page | undefined): void;
  onRules(): void;
}

/** A part has no one figure: its worst result would read as a price. */
function detailOf({ after, profitAfterCommission }: ClosePlan, percent: number, format: Format): string {
  const proviso = provisoOf(after);
  const { worst, best } = after.ifStands;
  const figures =
    percent < 100
      ? `Leaves ${format.profit(worst)} to ${format.profit(best)}`
      : `${format.profit(profitAfterCommission)} at worst, after commission`;
  return proviso ? `${figures},\n${provisoWords(proviso, format)}` : figures;
}

function Share({
  market,
  percent,
  title,
  onPage,
}: Pick<Props, 'market' | 'onPage'> & { percent: number; title: string }): ReactElement {
  const { format } = useDesk();
  const quote = useCloseQuote(market, { type: 'cashOut', percent });
  const press = useCloseOnPress(quote, {
    read: { when: needsReading, open: () => onPage('details') },
    onSent: () => onPage(undefined),
  });
  const { reason } = quote;
  const plan = hasWork(quote) ? quote.plan : undefined;
  const altered = alteredShare(quote);
  return (
    <Row
      title={altered === undefined ? title : `Cash out ${altered}%, the nearest stake`}
      detail={reason ? reasonLabel(reason) : plan ? detailOf(plan, percent, format) : whyNoBets(quote)}
      disabled={reason !== undefined || !plan}
      testID={`cash-out-share-${percent}`}
      {...press}
    >
      {plan && percent === 100 && <Profit amount={plan.profit} />}
    </Row>
  );
}

export function CashOutOptions({ market, page, onPage, onRules }: Props): ReactElement {
  const receipt = useAppSelector(({ trading }) => trading.trading[market.marketId]?.receipt);
  const close = (): void => onPage(undefined);
  if (page === 'details') return <CashOutSheet market={market} onClose={close} />;
  return (
    <Sheet flush title="Cash out" subtitle={market.name} testID="cash-out-options-sheet" onClose={close}>
      {receipt && (
        <Block>
          <ReceiptView receipt={receipt} testID="market-receipt" />
        </Block>
      )}
      <Row
        title="Automatic cash-out and alerts"
        glyph={Timer}
        testID="open-rules"
        onPress={() => {
          close();
          onRules();
        }}
      />
      <Row
        title="Another share, or one runner"
        glyph={SlidersHorizontal}
        testID="cash-out-details"
        onPress={() => onPage('details')}
      />
      <Share market={market} percent={50} title="Cash out half" onPage={onPage} />
      <Share market={market} percent={100} title="Cash out in full" onPage={onPage} />
    </Sheet>
  );
}
