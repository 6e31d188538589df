import { type Market, type RunnerId, sameRunner } from '@greenbook/domain';

export function runnerName(market: Market | undefined, id: RunnerId): string {
  const name = market?.runners.find((runner) => sameRunner(runner, id))?.name;
  const handicap = id.handicap === 0 ? '' : ` ${id.handicap > 0 ? '+' : ''}${id.handicap}`;
  return `${name ?? `selection ${id.selectionId}`}${handicap}`;
}
