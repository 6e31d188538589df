import type { Market } from '@greenbook/domain';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { tick } from '../../../platform/haptics';
import { useAppSelector } from '../../../state/store.ts';
import { useCashOutQuote } from '../../../trading/cash-out/cash-out-quote.ts';
import { Receipt } from '../../../trading/cash-out/cash-out-receipt.tsx';
import { CashOutSheet } from '../../../trading/cash-out/cash-out-sheet.tsx';
import { useDesk } from '../../../trading/desk.ts';
import { Profit } from '../../../trading/position/profit.tsx';
import { Block, Row } from '../../../ui/rows.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { needsReading } from './use-cash-out.ts';

type Page = 'options' | 'details';

interface Props {
  market: Market;
  page: Page;
  onPage(page: Page | undefined): void;
  onRules(): void;
}

function Share({
  market,
  percent,
  title,
  onPage,
}: Pick<Props, 'market' | 'onPage'> & { percent: number; title: string }): ReactElement {
  const { engine, format } = useDesk();
  const { plan, hold } = useCashOutQuote(market, { percent });
  const closable = plan !== undefined && plan.status !== 'flat';
  // The figure comes first, where no line can break between it and its sign.
  const detail = closable
    ? `${format.profit(plan.profitAfterCommission)} at worst, after commission`
    : 'Nothing to close';
  return (
    <Row
      title={title}
      detail={hold ?? detail}
      disabled={hold !== undefined || !closable}
      testID={`cash-out-share-${percent}`}
      onPress={() => {
        if (plan && needsReading(plan)) return onPage('details');
        void engine.cashOut({ marketId: market.marketId, percent });
        tick();
        onPage(undefined);
      }}
    >
      {closable && <Profit amount={plan.profit} />}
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
          <Receipt receipt={receipt} testID="market-receipt" />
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
