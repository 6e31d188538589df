import type { Band, Market, Money, Position } from '@greenbook/domain';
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

/** In a long field, the runners that share the commonest result become one line. */
function groupTheField(lines: OutcomeLine[]): OutcomeLine[] {
  const counts = new Map<string, number>();
  for (const { profits } of lines) counts.set(profits.join(), (counts.get(profits.join()) ?? 0) + 1);
  const [common, count] = [...counts].reduce((most, each) => (each[1] > most[1] ? each : most), ['', 0]);
  const shared = lines.find(({ profits }) => profits.join() === common);
  if (lines.length <= 3 || count < 2 || shared === undefined) return lines;
  const named = lines.filter(({ profits }) => profits.join() !== common);
  return [...named, { label: named.length === 0 ? 'Any runner' : 'Any other runner', profits: shared.profits }];
}

function winnerLines(market: Market, all: (Position & { type: 'oneWinner' })[]): OutcomeLine[] {
  const lines = (all[0]?.runners ?? []).map((runner, i) => ({
    label: runnerName(market, runner),
    profits: all.map((position) => position.runners[i]?.profit ?? 0),
  }));
  const unlisted = all.flatMap((position) => position.anyOther ?? []);
  return groupTheField(unlisted.length === 0 ? lines : [...lines, { label: 'Any other runner', profits: unlisted }]);
}

function placeLines(market: Market, all: (Position & { type: 'severalWinners' })[]): OutcomeLine[] {
  const [yes, no] = market.marketType.includes('PLACE') ? ['placed', 'not placed'] : ['wins', 'loses'];
  return (all[0]?.runners ?? []).flatMap((runner, i) => {
    const ifWins = all.map((position) => position.runners[i]?.ifWins ?? 0);
    const ifLoses = all.map((position) => position.runners[i]?.ifLoses ?? 0);
    if ([...ifWins, ...ifLoses].every((profit) => profit === 0)) return [];
    const name = runnerName(market, runner);
    return [
      { label: `${name} ${yes}`, profits: ifWins },
      { label: `${name} ${no}`, profits: ifLoses },
    ];
  });
}

/** Positions in one market side by side, in that market's own terms. */
export function outcomeLines(market: Market, ...all: Position[]): OutcomeLine[] {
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
