import { type Band, type Market, type Money, type Position, provisoOf } from '@greenbook/domain';
import { capitalize, partition } from 'remeda';
import { runnerName } from '../markets/runner-name.ts';

export interface OutcomeLine {
  label: string;
  /** One for each position that was given. */
  profits: Money[];
}

type Span = Pick<Band, 'from' | 'to'>;

function countLabel({ from, to }: Span): string {
  if (from === undefined) return to === undefined ? 'Any total' : to === 0 ? '0' : `${to} or fewer`;
  if (to === undefined) return `${from} or more`;
  return from === to ? `${from}` : `${from} to ${to}`;
}

/** One team's wins, from its smallest margin to its largest. */
function winLabel(team: string, least: number, most: number): string {
  if (most === Infinity) return least === 1 ? team : `${team} by ${least}+`;
  return `${team} by ${least === most ? least : `${least} to ${most}`}`;
}

function marginLabel(market: Market, { from = -Infinity, to = Infinity }: Span): string {
  if (from === -Infinity && to === Infinity) return 'Any result';
  const [home = 'Home', away = 'Away'] = new Set(market.runners.map((runner) => runner.name));
  const parts = [];
  if (to > 0) parts.push(winLabel(home, Math.max(1, from), to));
  if (from <= 0 && to >= 0) parts.push('Draw');
  if (from < 0) parts.push(winLabel(away, Math.max(1, -to), -from));
  return parts.join(' / ');
}

/** Cuts the scores wherever any of the positions changes. */
function bandLines(all: Band[][], label: (span: Span) => string): OutcomeLine[] {
  const starts = [...new Set(all.flatMap((bands) => bands.flatMap((band) => band.from ?? [])))].sort((a, b) => a - b);
  return [undefined, ...starts].map((from, i) => {
    const next = starts[i];
    const holds = (band: Band): boolean => (band.to ?? Infinity) >= (from ?? -Infinity);
    return {
      label: label({ from, to: next === undefined ? undefined : next - 1 }),
      profits: all.map((bands) => bands.find(holds)?.profit ?? 0),
    };
  });
}

/** In a long field, the runners that pay what one with no bets would become one line. */
function winnerLines(market: Market, all: (Position & { type: 'oneWinner' })[]): OutcomeLine[] {
  const lines = (all[0]?.runners ?? []).map((runner, i) => ({
    label: runnerName(market, runner),
    profits: all.map((position) => position.runners[i]?.profit ?? 0),
  }));
  const allLose = all.map((position) => position.allLose);
  const rest = { label: 'Any other runner', profits: allLose };
  if (all[0]?.anyOther !== undefined) lines.push(rest);
  if (lines.length <= 3) return lines;
  const [{ profits } = rest] = lines;
  if (lines.every((line) => line.profits.join() === profits.join())) return [{ label: 'Any runner', profits }];
  const [unbacked, named] = partition(lines, (line) => line.profits.join() === allLose.join());
  return unbacked.length < 2 ? lines : [...named, rest];
}

function placeLines(market: Market, all: (Position & { type: 'severalWinners' })[]): OutcomeLine[] {
  const [yes, no] = market.marketType.includes('PLACE') ? ['placed', 'not placed'] : ['wins', 'loses'];
  return (all[0]?.runners ?? []).flatMap((runner, i) => {
    const ifWins = all.map((position) => position.runners[i]?.ifWins ?? 0);
    const ifLoses = all.map((position) => position.runners[i]?.ifLoses ?? 0);
    const ifPlaced = all.map((position) => position.runners[i]?.ifPlaced ?? 0);
    const eachWay = all.some((position) => position.runners[i]?.ifPlaced !== undefined);
    if ([...ifWins, ...ifPlaced, ...ifLoses].every((profit) => profit === 0)) return [];
    const name = runnerName(market, runner);
    return [
      { label: `${name} ${yes}`, profits: ifWins },
      ...(eachWay ? [{ label: `${name} placed`, profits: ifPlaced }] : []),
      { label: `${name} ${no}`, profits: ifLoses },
    ];
  });
}

function standingLines(market: Market, all: Position[]): OutcomeLine[] {
  const bands = all.flatMap((position) => ('bands' in position ? [position.bands] : []));
  switch (all[0]?.type) {
    case 'oneWinner':
      return winnerLines(
        market,
        all.filter((position) => position.type === 'oneWinner'),
      );
    case 'severalWinners':
      return placeLines(
        market,
        all.filter((position) => position.type === 'severalWinners'),
      );
    case 'margin':
      return bandLines(bands, (span) => marginLabel(market, span));
    case 'total':
    case 'runs':
      return bandLines(bands, countLabel);
    default:
      return [];
  }
}

/** Positions in one market side by side, in that market's own terms. A void result comes last. */
export function outcomeLines(market: Market, ...all: Position[]): OutcomeLine[] {
  const lines = standingLines(market, all);
  const provisos = all.map(provisoOf);
  const when = provisos[0]?.when;
  if (when === undefined || lines.length === 0) return lines;
  return [...lines, { label: capitalize(when), profits: provisos.map((proviso) => proviso?.profit ?? 0) }];
}
