import type { Finding } from '@greenbook/betfair';
import { type Market, type Money, type Runner, sameRunner } from '@greenbook/domain';
import { type Bet, explain, type Result } from '@greenbook/engine';
import { systemClock } from '../../platform/clock.ts';
import type { Desk } from '../../trading/desk.ts';

const TEST_PRICE = 100_000;
const MOVED_PRICE = 99_000;
/** On a runner this short, nobody will take a back at 1000. */
const LONGEST_ODDS = 1000;
const LEAST_TO_THE_OFF_MS = 15 * 60_000;
const MARKETS_TRIED = 5;
const PRICES_MS = 5000;
/** Long enough for a bet with no answer to be looked up. */
const ANSWER_MS = 45_000;
const LOOK_EVERY_MS = 50;

export interface TestBet {
  market: Market;
  runner: Runner;
  stake: Money;
}

async function until<T>(read: () => T | undefined, patienceMs: number): Promise<T | undefined> {
  const deadline = systemClock.now() + patienceMs;
  while (read() === undefined && systemClock.now() < deadline)
    await new Promise<void>((resolve) => systemClock.after(LOOK_EVERY_MS, resolve));
  return read();
}

async function withPrices<T>({ engine, feed }: Desk, marketId: string, act: () => Promise<T>): Promise<T> {
  const unwatch = engine.watch(marketId, 'open');
  try {
    await until(() => feed.book(marketId), PRICES_MS);
    return await act();
  } finally {
    unwatch();
  }
}

function isOutOfReach({ feed }: Desk, { marketId }: Market, runner: Runner): boolean {
  const book = feed.book(marketId);
  const prices = book?.runners.find((each) => sameRunner(each, runner));
  const bestLay = prices?.availableToLay.prices[0] ?? Infinity;
  return book?.status === 'OPEN' && !book.inPlay && prices?.status === 'ACTIVE' && bestLay <= LONGEST_ODDS;
}

/** A short-priced runner in a busy market that has not begun and holds no bet of the trader's. Rejects with an ExchangeError. */
export async function findTestBet(desk: Desk): Promise<TestBet | undefined> {
  const { catalogue, engine, feed, account } = desk;
  const query = { startsFrom: feed.timeOfDay() + LEAST_TO_THE_OFF_MS, marketTypes: ['MATCH_ODDS', 'WIN'] };
  const { markets } = await catalogue.listMarkets(query, { sort: 'volume' });
  const isFree = (marketId: string): boolean => {
    const held = engine.state().trading[marketId];
    return !held || held.unmatched.length + held.matched.length + held.rules.length === 0;
  };
  for (const { marketId } of markets.filter((each) => isFree(each.marketId)).slice(0, MARKETS_TRIED)) {
    const market = await engine.loadMarket(marketId);
    if (market?.kind !== 'ODDS') continue;
    const runner = await withPrices(desk, marketId, () =>
      Promise.resolve(market.runners.find((each) => isOutOfReach(desk, market, each))),
    );
    if (runner) return { market, runner, stake: account.stakeRules.sides.BACK.least };
  }
  return undefined;
}

type Outcome = Pick<Finding, 'verdict' | 'message' | 'references' | 'quote'>;

const failed = (message: string, code?: string): Outcome => ({
  verdict: 'fail',
  message,
  references: code === undefined ? [] : [code],
});

/** The engine's sentence may give the balance or a limit, so it is for the screen alone. */
function refused(step: string, result: Result): Outcome {
  const code = 'code' in result ? result.code : undefined;
  return { ...failed(`It could not be ${step}.`, code), quote: 'message' in result ? result.message : undefined };
}

async function placeMoveCancel(desk: Desk, { market, runner, stake }: TestBet): Promise<Outcome> {
  const { marketId } = market;
  const { engine, feed, send } = desk;
  if (!isOutOfReach(desk, market, runner)) return failed('The market has changed, so nothing was sent. Try again.');
  const marketVersion = feed.book(marketId)?.version ?? 0;
  const { selectionId, handicap } = runner;
  const placed = await send({
    type: 'place',
    marketId,
    marketVersion,
    origin: 'slip',
    persistence: 'LAPSE',
    legs: [{ selectionId, handicap, side: 'BACK', price: TEST_PRICE, sizing: { mode: 'fixed', amount: stake } }],
  });
  if (placed.status !== 'sent') return refused('placed', placed);

  const [id] = placed.ids;
  const ours = (): Bet[] =>
    (engine.state().trading[marketId]?.bets ?? []).filter((bet) => bet.id === id || bet.movedFrom === id);
  const isWaiting = ({ state, changing }: Bet): boolean => state === 'PENDING' || state === 'UNKNOWN' || !!changing;
  const answered = async (): Promise<Bet[]> =>
    (await until(() => (ours().some(isWaiting) ? undefined : ours()), ANSWER_MS)) ?? ours();
  const isLive = (bet: Bet): boolean => bet.state === 'EXECUTABLE' || isWaiting(bet);

  async function move(): Promise<Outcome | undefined> {
    const [first] = await answered();
    if (first?.state !== 'EXECUTABLE') {
      const code = first?.errorCode ?? first?.state;
      return {
        ...failed('It did not come to rest at the exchange.', code),
        quote: first?.errorCode && explain(first.errorCode),
      };
    }
    const moved = await send({ type: 'move', bet: first.id, price: MOVED_PRICE, marketVersion, origin: 'slip' });
    if (moved.status !== 'done') return refused('moved', moved);
    const rests = (await answered()).some(({ price, state }) => price === MOVED_PRICE && state === 'EXECUTABLE');
    return rests ? undefined : failed('It did not come to rest at its new price.');
  }

  // Whatever else went wrong, what is left of the bet is cancelled.
  const fault = await move();
  const ids = (await answered()).filter(isLive).map((bet) => bet.id);
  const cancelled = ids.length > 0 ? await send({ type: 'cancel', scope: { ids } }) : undefined;
  const ended = await answered();
  const code = cancelled && 'code' in cancelled ? cancelled.code : undefined;
  if (ended.some(isLive)) return failed('It may still be at the exchange. Cancel it on the Unmatched tab.', code);
  if (ended.some(({ sizeMatched }) => sizeMatched > 0)) return failed('Someone took it. It is on the Cash-out tab.');
  return fault ?? { verdict: 'pass', message: 'It was placed at 1000, moved to 990 and cancelled.' };
}

/** Sends it as any other bet, through the engine's limits and journal. */
export async function runTestBet(desk: Desk, bet: TestBet): Promise<Finding> {
  const outcome = await withPrices(desk, bet.market.marketId, () => placeMoveCancel(desk, bet));
  return { id: 'test-bet', title: 'Test bet', ...outcome };
}
