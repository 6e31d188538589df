import { type Market, SPORT } from '@greenbook/domain';
import type { Format } from './format.ts';

export function isRace({ sportId }: Market): boolean {
  return sportId === SPORT.horseRacing || sportId === SPORT.greyhounds;
}

/** A racing event is a whole meeting, so only the time says which race this is. */
export function eventTitle(market: Market, format: Format): string {
  return isRace(market) ? `${format.time(market.startTime)} ${market.event.name}` : market.event.name;
}
