import { type Market, type RunnerId, withHandicap } from '@greenbook/domain';

/** With its handicap where the market has them: "Leeds -0.75", "Over 2.25". */
export function runnerName(market: Market | undefined, { selectionId, handicap }: RunnerId): string {
  const name = market?.runners.find((runner) => runner.selectionId === selectionId)?.name ?? `Runner ${selectionId}`;
  if (market?.bettingType !== 'ASIAN_HANDICAP_DOUBLE_LINE') return name;
  return withHandicap(name, handicap);
}
