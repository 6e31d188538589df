import type { LiveMatch } from '@greenbook/contract';
import { SPORT } from '@greenbook/domain';
import type { Catalogue } from '@greenbook/engine';
import { findEventOfMatch, KICKOFF_TOLERANCE_MS, teamSearches } from '@greenbook/text';
import type { MatchFocus } from '../../state/routes.ts';

const sportIds = [SPORT.soccer];

async function findEvent(catalogue: Catalogue, match: LiveMatch): Promise<{ id: string; name: string } | undefined> {
  const kickoff = Date.parse(match.kickoff);
  const { markets } = await catalogue.listMarkets(
    {
      sportIds,
      marketTypes: ['MATCH_ODDS'],
      startsFrom: kickoff - KICKOFF_TOLERANCE_MS,
      startsBy: kickoff + KICKOFF_TOLERANCE_MS,
    },
    { sort: 'startTime', all: true },
  );
  const events = markets.map(({ event, startTime }) => ({ event, eventName: event.name, startTime }));
  return findEventOfMatch({ ...match, kickoff }, events)?.event;
}

/** The match's own event if it can be told for sure, or else the narrowest search by name that finds anything. A match that is over has none to find. */
export async function focusOn(catalogue: Catalogue, match: LiveMatch): Promise<MatchFocus> {
  const label = `${match.home} v ${match.away}`;
  const searches = teamSearches(match);
  const byBothNames = { label, search: searches[0] ?? label };
  try {
    const event = await findEvent(catalogue, match);
    if (event) return { label: event.name, eventId: event.id, search: event.name };
    if (match.status === 'FINISHED') return { label, search: label };
    const counts = await Promise.all(searches.map((text) => catalogue.countMarkets({ sportIds, text })));
    return { label, search: searches[counts.findIndex((count) => count > 0)] ?? byBothNames.search };
  } catch {
    // Markets meets the same fault, and has the place to explain it.
    return byBothNames;
  }
}
