import type { LiveMatch } from '@greenbook/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { groupBy, sortBy } from 'remeda';
import { useNavigator } from '../../state/routes.ts';
import { useDesk } from '../../trading/desk.ts';
import { List } from '../../ui/list.tsx';
import { Heading } from '../../ui/rows.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Empty } from '../../ui/states.tsx';
import { focusOn } from './match-focus.ts';
import { MatchRow } from './match-row.tsx';
import { isUnderWay } from './match-words.ts';

const RANK = { IN_PLAY: 0, PAUSED: 0, SCHEDULED: 1, FINISHED: 2 } as const;
const KEEP_TOP = { disabled: true };

/** Each competition's name and then its matches, with whatever is under way first. */
function byCompetition(matches: LiveMatch[]): (string | LiveMatch)[] {
  const ranked = sortBy(
    matches,
    ({ status }) => RANK[status],
    ({ kickoff }) => Date.parse(kickoff),
  );
  const groups = Object.entries(groupBy(ranked, ({ competition }) => competition));
  return sortBy(
    groups,
    ([, [first]]) => RANK[first.status],
    ([name]) => name,
  ).flatMap(([name, group]) => [name, ...group]);
}

function useOpenMatch(): [openingId: number | undefined, open: (match: LiveMatch) => void] {
  const { catalogue } = useDesk();
  const navigator = useNavigator();
  const [openingId, setOpeningId] = useState<number>();
  const latest = useRef<LiveMatch>(undefined);
  const open = useCallback(
    (match: LiveMatch) => {
      latest.current = match;
      setOpeningId(match.matchId);
      void focusOn(catalogue, match).then((focus) => {
        if (latest.current !== match) return;
        setOpeningId(undefined);
        // A slow look-up must not pull the trader out of wherever they have gone since.
        if (navigator.isFocused()) navigator.popTo('Tabs', { screen: 'Markets', params: { match: focus } });
      });
    },
    [catalogue, navigator],
  );
  return [openingId, open];
}

export function MatchList({ matches, current }: { matches: LiveMatch[]; current: boolean }): ReactElement {
  const [view, setView] = useState<'all' | 'inPlay'>('all');
  const [openingId, open] = useOpenMatch();
  const underWay = useMemo(() => matches.filter(isUnderWay), [matches]);
  const rows = useMemo(() => byCompetition(view === 'all' ? matches : underWay), [view, matches, underWay]);
  if (matches.length === 0) {
    return <Empty glyph={CalendarX} title="No matches today" detail="The Markets tab has the other days and sports." />;
  }
  return (
    <>
      <Stack pad="s">
        <Segmented<typeof view>
          label="Matches to show"
          testID="scores-view"
          value={view}
          onChange={setView}
          options={[
            { value: 'all', label: `All ${matches.length}` },
            { value: 'inPlay', label: `In play ${underWay.length}` },
          ]}
        />
      </Stack>
      {rows.length === 0 ? (
        <Empty
          glyph={CalendarX}
          title="No match is in play"
          detail="All shows the results and the kick-offs to come."
        />
      ) : (
        <List
          testID="scores-list"
          data={rows}
          maintainVisibleContentPosition={KEEP_TOP}
          getItemType={(row) => typeof row}
          keyExtractor={(row) => (typeof row === 'string' ? `in ${row}` : String(row.matchId))}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <Heading>{item}</Heading>
            ) : (
              <MatchRow {...item} current={current} opening={item.matchId === openingId} onOpen={open} />
            )
          }
        />
      )}
    </>
  );
}
