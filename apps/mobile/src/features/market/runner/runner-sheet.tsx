import { addTicks, findRunner, type Market, type RunnerId, sameRunner, weightOfMoney } from '@greenbook/domain';
import type { Bet, Stop } from '@greenbook/engine';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { sortBy, sumBy } from 'remeda';
import { sideName } from '../../../state/format.ts';
import { useDesk } from '../../../trading/desk.ts';
import { runnerName } from '../../../trading/markets/runner-name.ts';
import { useBets, useMarketTrading } from '../../../trading/markets/use-market.ts';
import { StartingPriceRow } from '../../../trading/position/starting-price-row.tsx';
import { useBook } from '../../../trading/prices/use-book.ts';
import { useMoveBet } from '../../../trading/use-move-bet.ts';
import { useSend } from '../../../trading/use-send.ts';
import { IconButton } from '../../../ui/button.tsx';
import { Figure } from '../../../ui/figures.tsx';
import { Block, Heading, Row } from '../../../ui/rows.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { Stack } from '../../../ui/stack.tsx';
import { Text } from '../../../ui/text.tsx';
import { queuesOf } from '../ladder/queue.ts';
import { cardWords } from '../race-card.tsx';
import { triggerState } from '../trigger-state.ts';
import { isWorking, useStops } from '../use-market-state.ts';

interface Subject {
  market: Market;
  runner: RunnerId;
}

const STOP_STATES: Record<Stop['status'], string> = {
  pending: 'Arms once the bet matches',
  armed: 'Armed while the app runs',
  waiting: 'Triggered. Waiting for a fair price',
  closing: 'Closing the position',
  stillOpen: 'Not filled. The position is still open',
  suspended: 'Paused for a cash-out',
};
const HOST_STOP_STATES = { ...STOP_STATES, armed: 'Armed on your host' };

function RunnerFigures({ market, runner }: Subject): ReactElement {
  const { format } = useDesk();
  const figures = useBook(market.marketId, (book) => {
    const live = book && findRunner(book, runner);
    const weight = live && weightOfMoney(live);
    return [
      ['Last traded', live?.lastTraded === undefined ? '–' : format.price(live.lastTraded, market.kind)],
      ['Weight of money', weight === undefined ? '–' : `${Math.round(weight * 100)}% back`],
      ['Traded', format.volume(live?.totalMatched ?? 0)],
    ] as const;
  });
  return (
    <Block testID="runner-figures">
      <Stack row wrap gap="s">
        {figures.map(([caption, figure]) => (
          <Figure whole key={caption} caption={caption}>
            <Text strong>{figure}</Text>
          </Figure>
        ))}
      </Stack>
    </Block>
  );
}

/** What a drag does on the ladder, for those who cannot drag. */
function Keys({
  name,
  testID,
  onStep,
  onRemove,
}: {
  name: string;
  testID: string;
  onStep(ticks: number): void;
  onRemove(): void;
}): ReactElement {
  return (
    <Stack row>
      <IconButton
        label={`Move the ${name} down a tick`}
        glyph={ArrowDown}
        repeats
        testID={`${testID}-down`}
        onPress={() => onStep(-1)}
      />
      <IconButton
        label={`Move the ${name} up a tick`}
        glyph={ArrowUp}
        repeats
        testID={`${testID}-up`}
        onPress={() => onStep(1)}
      />
      <IconButton label={`Cancel the ${name}`} glyph={X} color="loss" testID={`${testID}-cancel`} onPress={onRemove} />
    </Stack>
  );
}

function WorkingRow({ market, bet, own }: { market: Market; bet: Bet; own: number }): ReactElement {
  const desk = useDesk();
  const { format } = desk;
  const move = useMoveBet();
  const send = useSend();
  const ahead = useBook(market.marketId, (book) => {
    const live = book && findRunner(book, bet);
    return live && bet.state === 'EXECUTABLE' ? queuesOf(desk).ahead(bet, own, live) : undefined;
  });
  const waiting = bet.state === 'UNKNOWN' ? 'Unknown. Checking with the exchange' : 'On its way';
  return (
    <Row
      title={`${sideName(bet.side, market.kind)} ${format.money(bet.sizeRemaining)} at ${format.price(bet.price, market.kind)}`}
      detail={
        ahead === undefined
          ? waiting
          : ahead < 100
            ? 'At the front of the queue'
            : `About ${format.volume(ahead)} ahead`
      }
      testID={`runner-bet-${bet.price}`}
    >
      <Keys
        name="bet"
        testID={`runner-bet-${bet.price}`}
        onStep={(ticks) => move(bet, addTicks(market.ladder, bet.price, ticks))}
        onRemove={() => void send({ type: 'cancel', scope: { ids: [bet.id] } })}
      />
    </Row>
  );
}

function StopRow({ market, stop }: { market: Market; stop: Stop }): ReactElement {
  const { format, host } = useDesk();
  const reason = useMarketTrading(market.marketId)?.reason;
  const send = useSend();
  return (
    <Row
      title={`${stop.trailing ? 'Trailing stop' : 'Stop'} at ${format.price(stop.trigger, market.kind)}`}
      detail={triggerState(host ? HOST_STOP_STATES : STOP_STATES, stop.status, reason)}
      testID="runner-stop"
    >
      <Keys
        name="stop"
        testID="runner-stop"
        onStep={(ticks) =>
          void send({ type: 'moveStop', stopId: stop.id, trigger: addTicks(market.ladder, stop.trigger, ticks) })
        }
        onRemove={() => void send({ type: 'removeStop', stopId: stop.id })}
      />
    </Row>
  );
}

/** The most of a long day's matched bets that the sheet lists. */
const MOST_MATCHED = 30;

/** In words, what the ladder paints of one runner. */
export function RunnerSheet({ market, runner, onClose }: Subject & { onClose(): void }): ReactElement {
  const { format } = useDesk();
  const bets = useBets(market.marketId).filter((bet) => sameRunner(bet, runner));
  const stops = useStops(market.marketId).filter((stop) => sameRunner(stop, runner));
  // In the ladder's order. A moved bet is a new one, and by age would jump from under the finger.
  const working = sortBy(bets.filter(isWorking), (bet) => -bet.price);
  const awaitingSp = bets.filter(({ state }) => state === 'AWAITING_SP');
  const matched = bets.filter((bet) => bet.sizeMatched > 0).reverse();
  const restingAt = (price: number): number =>
    sumBy(working, (bet) => (bet.price === price && bet.state === 'EXECUTABLE' ? bet.sizeRemaining : 0));
  const card = market.runners.find((each) => sameRunner(each, runner))?.card;
  return (
    <Sheet
      flush
      title={runnerName(market, runner)}
      subtitle={card ? cardWords(card) : market.name}
      testID="runner-sheet"
      onClose={onClose}
    >
      <RunnerFigures market={market} runner={runner} />
      {stops.length > 0 && <Heading>Stops</Heading>}
      {stops.map((stop) => (
        <StopRow key={stop.id} market={market} stop={stop} />
      ))}
      {working.length > 0 && <Heading>Unmatched</Heading>}
      {working.map((bet) => (
        <WorkingRow key={bet.id} market={market} bet={bet} own={restingAt(bet.price)} />
      ))}
      {awaitingSp.length > 0 && <Heading>At the starting price</Heading>}
      {awaitingSp.map((bet) => (
        <StartingPriceRow key={bet.id} bet={bet} />
      ))}
      {matched.length > 0 && (
        <Heading>
          {matched.length > MOST_MATCHED ? `Latest ${MOST_MATCHED} of ${matched.length} matched` : 'Matched'}
        </Heading>
      )}
      {matched.slice(0, MOST_MATCHED).map((bet) => (
        <Row
          key={bet.id}
          title={`${sideName(bet.side, market.kind)} ${format.money(bet.sizeMatched)} at ${format.price(bet.averagePriceMatched, market.kind)}`}
        >
          <Text size="small" color="muted">
            {format.time(bet.placedAt)}
          </Text>
        </Row>
      ))}
      {working.length + awaitingSp.length + matched.length === 0 && <Row title="You have no bets on this runner" />}
    </Sheet>
  );
}
