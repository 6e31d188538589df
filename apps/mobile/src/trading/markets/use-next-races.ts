import { type MarketSummary, SPORT } from '@greenbook/domain';
import { useEffect } from 'react';
import { useDesk } from '../desk.ts';
import { useNextRacesQuery } from './market-queries.ts';

const REFRESH_MS = 60_000;
const HANDOVER_MS = 3000;
const RACING: string[] = [SPORT.horseRacing, SPORT.greyhounds];
const NONE: MarketSummary[] = [];

/** The sport's next races after a time. Their prices are watched, and so recorded, for there to be history on arrival. */
export function useNextRaces(sportId: string, after: number, refreshing: boolean): MarketSummary[] {
  const { engine } = useDesk();
  const { currentData: races = NONE } = useNextRacesQuery(
    { sportId, after },
    { skip: !RACING.includes(sportId), pollingInterval: refreshing ? REFRESH_MS : 0 },
  );
  const marketIds = races.map(({ marketId }) => marketId).join(' ');
  useEffect(() => {
    const stops = marketIds === '' ? [] : marketIds.split(' ').map((marketId) => engine.watch(marketId, 'background'));
    // The next screen takes a moment to ask for the same races, and their record must not break meanwhile.
    return () => void setTimeout(() => stops.forEach((stop) => stop()), HANDOVER_MS);
  }, [engine, marketIds]);
  return races;
}
