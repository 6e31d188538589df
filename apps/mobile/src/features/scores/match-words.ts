import type { LiveMatch } from '@greenbook/contract';
import type { Format } from '../../state/format.ts';

export function isUnderWay({ status }: LiveMatch): boolean {
  return status === 'IN_PLAY' || status === 'PAUSED';
}

/** A pause is called half-time only at 45 minutes: a suspended match is paused too. */
export function stageOf({ status, minute, kickoff }: LiveMatch, format: Format): string {
  switch (status) {
    case 'SCHEDULED':
      return format.time(Date.parse(kickoff));
    case 'IN_PLAY':
      return minute === null ? 'In play' : `${minute}′`;
    case 'PAUSED':
      return minute === 45 ? 'HT' : 'Paused';
    case 'FINISHED':
      return 'FT';
  }
}
