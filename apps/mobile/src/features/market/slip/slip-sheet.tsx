import { bestPrice, findRunner, type Market, type Price, type Side } from '@greenbook/domain';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { type Format, sideName } from '../../../state/format.ts';
import { useDesk } from '../../../trading/desk.ts';
import { runnerName } from '../../../trading/markets/runner-name.ts';
import { PriceStepper } from '../../../trading/prices/price-stepper.tsx';
import { useBook } from '../../../trading/prices/use-book.ts';
import { Notice } from '../../../ui/notice.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import type { Ticket } from '../ticket.ts';
import { useDefinition } from '../use-market-state.ts';

export interface SlipProps {
  market: Market;
  ticket: Ticket;
  onClose(): void;
}

export const SIDES = ['BACK', 'LAY'] as const;

/** Whether a bet's result is shown by the score or the runs. */
export function hasBands({ kind, bettingType }: Market): boolean {
  return kind === 'LINE' || bettingType === 'ASIAN_HANDICAP_DOUBLE_LINE';
}

export function confirmLabel({ kind }: Market, side: Side, price: Price, format: Format): string {
  return `Confirm ${sideName(side, kind).toLowerCase()} ${kind === 'LINE' ? '' : 'at '}${format.price(price, kind)}`;
}

export function SlipPrice(
  props: Omit<ComponentProps<typeof PriceStepper>, 'label'> & { label?: string },
): ReactElement {
  return <PriceStepper label={props.market.kind === 'LINE' ? 'Runs' : 'Price'} testID="slip-price" {...props} />;
}

/** What every slip has: the runner, its prices now, and why the trader should look twice. */
export function SlipSheet(props: SlipProps & { footer: ReactElement; children: ReactNode }): ReactElement {
  const { market, ticket, onClose, footer, children } = props;
  const { format } = useDesk();
  const changed = (useDefinition(market.marketId).book?.version ?? ticket.version) !== ticket.version;
  const prices = useBook(market.marketId, (book) => {
    const live = book && findRunner(book, ticket.runner);
    const best = SIDES.map((side) => live && bestPrice(live, side));
    return best.map((price) => (price === undefined ? '–' : format.price(price, market.kind))).join(' / ');
  });
  return (
    <Sheet
      title={runnerName(market, ticket.runner)}
      subtitle={`Now ${prices} · ${market.name}`}
      testID="slip"
      onClose={onClose}
      footer={footer}
    >
      {ticket.reason !== undefined && <Notice tone="warning" message={ticket.reason} testID="slip-reason" />}
      {changed && (
        <Notice
          tone="warning"
          message="The market has changed since you tapped. Check the price."
          testID="slip-changed"
        />
      )}
      {children}
    </Sheet>
  );
}
