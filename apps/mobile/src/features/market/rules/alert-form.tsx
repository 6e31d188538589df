import {
  addTicks,
  bestPrice,
  findRunner,
  type Market,
  type Price,
  priceAt,
  type RunnerId,
  runnerKey,
  sameRunner,
} from '@greenbook/domain';
import type { RuleRequest } from '@greenbook/engine';
import { type ReactElement, useState } from 'react';
import { useDesk } from '../../../trading/desk.ts';
import { runnerName } from '../../../trading/markets/runner-name.ts';
import { PriceStepper } from '../../../trading/prices/price-stepper.tsx';
import { useBook } from '../../../trading/prices/use-book.ts';
import { Button } from '../../../ui/button.tsx';
import { Chip } from '../../../ui/chip.tsx';
import { ChipRow } from '../../../ui/chip-row.tsx';
import { Segmented } from '../../../ui/segmented.tsx';

const DIRECTIONS = [
  { value: 'atOrBelow', label: 'At or below' },
  { value: 'atOrAbove', label: 'At or above' },
] as const;

type Direction = (typeof DIRECTIONS)[number]['value'];

/** A new alert starts this far from the market, so that it does not go off at once. */
const TICKS_AWAY = 5;

interface Draft {
  runner: RunnerId;
  direction: Direction;
  price: Price;
  valid: boolean;
  /** The trader has chosen the price, so a change of direction leaves it. */
  edited: boolean;
}

interface Props {
  market: Market;
  first: RunnerId;
  add(rule: RuleRequest): Promise<boolean>;
}

export function AlertForm({ market, first, add }: Props): ReactElement {
  const { marketId, ladder, kind } = market;
  const { feed, format } = useDesk();
  const startingAt = (runner: RunnerId, direction: Direction): Draft => {
    const book = feed.book(marketId);
    const live = book && findRunner(book, runner);
    const now = live?.lastTraded ?? (live && bestPrice(live, 'BACK')) ?? priceAt(ladder, 99);
    const price = addTicks(ladder, now, direction === 'atOrAbove' ? TICKS_AWAY : -TICKS_AWAY);
    return { runner, direction, price, valid: true, edited: false };
  };
  const [draft, setDraft] = useState(() => startingAt(first, 'atOrBelow'));
  const { runner, direction, price, valid, edited } = draft;
  const last = useBook(marketId, (book) => book && findRunner(book, runner)?.lastTraded);
  const met = last !== undefined && (direction === 'atOrAbove' ? last >= price : last <= price);
  return (
    <>
      {market.runners.length > 1 && (
        <ChipRow>
          {[first, ...market.runners.filter((each) => !sameRunner(each, first))].map(({ selectionId, handicap }) => {
            const each = { selectionId, handicap };
            return (
              <Chip
                key={runnerKey(each)}
                label={runnerName(market, each)}
                selected={sameRunner(each, runner)}
                onPress={() => setDraft(startingAt(each, direction))}
              />
            );
          })}
        </ChipRow>
      )}
      <Segmented
        label="Direction"
        testID="rule-direction"
        options={DIRECTIONS}
        value={direction}
        onChange={(next) => setDraft(edited ? { ...draft, direction: next } : startingAt(runner, next))}
      />
      <PriceStepper
        key={runnerKey(runner)}
        label={kind === 'LINE' ? 'Last traded line' : 'Last traded price'}
        testID="rule-price"
        side="BACK"
        market={market}
        price={price}
        onPrice={(next, ok) => setDraft({ ...draft, price: next, valid: ok, edited: true })}
      />
      <Button
        tone="primary"
        label={met ? `It is at ${format.price(last, kind)} already` : 'Set the alert'}
        testID="rule-add"
        disabled={!valid || met}
        onPress={() => void add({ marketId, type: 'priceAlert', runner, direction, price })}
      />
    </>
  );
}
