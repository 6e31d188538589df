import {
  type Market,
  type Money,
  type Position,
  type PositionOrder,
  type RunnerKey,
  runnerPositions,
} from '@greenbook/domain';

/** `ifLoses` is given where a runner's bets stand alone: several winners, or a handicap. */
export interface RunnerResult {
  ifWins: Money;
  ifLoses?: Money;
  ifPlaced?: Money;
}

/** The figures beside each runner. A line or a market that cannot be traded has none. */
export function runnerResults(
  market: Market,
  position: Position | undefined,
  bets: PositionOrder[],
): Map<RunnerKey, RunnerResult> {
  if (position === undefined || position.type === 'runs' || position.type === 'unsupported') return new Map();
  if (position.type === 'oneWinner')
    return new Map(position.runners.map(({ key, profit }) => [key, { ifWins: profit }]));
  const held =
    position.type === 'severalWinners'
      ? position.runners.map((runner) => [runner.key, runner] as const)
      : [...runnerPositions(market.kind, bets)];
  return new Map(held.filter(([, { ifWins, ifLoses, ifPlaced }]) => ifWins || ifLoses || ifPlaced));
}
