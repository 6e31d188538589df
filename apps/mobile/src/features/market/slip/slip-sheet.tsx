import { bestPrice, findRunner, type Market, type Price, SIDES, type Side, type Stake } from '@greenbook/domain';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { type Format, sideName } from '../../../state/format.ts';
import { useDesk } from '../../../trading/desk.ts';
import { runnerName } from '../../../trading/markets/runner-name.ts';
import { PriceStepper } from '../../../trading/prices/price-stepper.tsx';
import { useBook } from '../../../trading/prices/use-book.ts';
import { Notice } from '../../../ui/notice.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { useRoom } from '../../../ui/use-room.ts';
import type { Ticket } from '../ticket.ts';
import { useDefinition } from '../use-market-state.ts';
import { SlipOutcomes } from './slip-outcomes.tsx';

export interface SlipProps {
  market: Market;
  ticket: Ticket;
  onClose(): void;
}

/** Whether a bet's result is shown by the score or the runs. */
function hasBands({ kind, bettingType }: Market): boolean {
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

interface SheetProps extends SlipProps {
  /** Undefined while a field cannot be read. */
  stake: Stake | undefined;
  /** Why it cannot be sent. */
  problem: string | undefined;
  /** What else must be read before Confirm. */
  notices?: ReactNode;
  footer: ReactElement;
  children: ReactNode;
}

/** What every slip has: the runner, its prices now, its outcomes, and why the trader should look twice. */
export function SlipSheet(props: SheetProps): ReactElement {
  const { market, ticket, onClose, stake, problem, footer, children } = props;
  const { format } = useDesk();
  const changed = (useDefinition(market.marketId).book?.version ?? ticket.version) !== ticket.version;
  const prices = useBook(market.marketId, (book) => {
    const live = book && findRunner(book, ticket.runner);
    const best = SIDES.map((side) => live && bestPrice(live, side));
    return best.map((price) => (price === undefined ? '–' : format.price(price, market.kind))).join(' / ');
  });
  const { flat } = useRoom();
  const notices = (
    <>
      {problem !== undefined && <Notice tone="bad" message={problem} testID="slip-problem" />}
      {props.notices}
    </>
  );
  return (
    <Sheet
      title={runnerName(market, ticket.runner)}
      subtitle={`Now ${prices} · ${market.name}`}
      testID="slip"
      onClose={onClose}
      tallFooter
      footer={
        <>
          {!flat && notices}
          {stake && hasBands(market) && <SlipOutcomes market={market} stake={stake} />}
          {footer}
        </>
      }
    >
      {flat && notices}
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
