import type { LiveMatch } from '@greenbook/contract';
import type { Format } from '../../state/format.ts';

export function isUnderWay({ status }: LiveMatch): boolean {
  return status === 'IN_PLAY' || status === 'PAUSED';
}

/** A pause is called half-time only at 45 minutes: a suspended match is paused too. */
export function stageOf({ status, minute, kickoff }: LiveMatch, format: Format): { short: string; spoken: string } {
  switch (status) {
    case 'SCHEDULED': {
      const time = format.time(Date.parse(kickoff));
      return { short: time, spoken: `kick-off ${time}` };
    }
    case 'IN_PLAY':
      return minute === null
        ? { short: 'In play', spoken: 'in play' }
        : { short: `${minute}′`, spoken: `minute ${minute}` };
    case 'PAUSED':
      return minute === 45 ? { short: 'HT', spoken: 'half-time' } : { short: 'Paused', spoken: 'paused' };
    case 'FINISHED':
      return { short: 'FT', spoken: 'full-time' };
  }
}

export function spokenScore({ home, away, homeScore, awayScore }: LiveMatch): string {
  return homeScore === null || awayScore === null ? `${home} v ${away}` : `${home} ${homeScore}, ${away} ${awayScore}`;
}
