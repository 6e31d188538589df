import { SPORT } from '@greenbook/domain';
import { foldText } from '@greenbook/text';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Bell from 'lucide-react-native/icons/bell';
import Flag from 'lucide-react-native/icons/flag';
import Funnel from 'lucide-react-native/icons/funnel';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type MatchFocus, type TabRoutes, useNavigator } from '../../state/routes.ts';
import { useDebounced } from '../../state/use-debounced.ts';
import type { MarketSearch } from '../../trading/markets/market-queries.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Row } from '../../ui/rows.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Empty } from '../../ui/states.tsx';
import { makeStyles, space } from '../../ui/theme.ts';
import { useLandscape } from '../../ui/use-landscape.ts';
import { ListOptionsSheet } from './list-options-sheet.tsx';
import { MarketList } from './market-list.tsx';
import { SelectionChips } from './selection-chips.tsx';
import { useSelection } from './use-selection.ts';

const SEARCH_MIN_LENGTH = 2;
const SEARCH_WAIT_MS = 300;

const useStyles = makeStyles((colors) => ({
  top: { paddingBottom: space.xs, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.line },
  search: { padding: space.s, paddingBottom: space.xs },
  searchBeside: { width: 240, paddingTop: space.xs, paddingBottom: 0 },
  focus: { paddingRight: space.xs, paddingVertical: space.xs, backgroundColor: colors.accentSoft },
}));

function searchFor(match: MatchFocus | undefined, text: string): MarketSearch | undefined {
  if (match)
    return match.eventId === undefined
      ? { sportIds: [SPORT.soccer], text: match.search }
      : { eventIds: [match.eventId] };
  return text === '' ? undefined : { text };
}

export function MarketsScreen(): ReactElement {
  const styles = useStyles();
  const landscape = useLandscape();
  const navigator = useNavigator();
  const tab = useNavigation<BottomTabNavigationProp<TabRoutes, 'Markets'>>();
  const { match, filterSavedAt } = useRoute<RouteProp<TabRoutes, 'Markets'>>().params ?? {};
  const selection = useSelection();
  const [typed, setTyped] = useState('');
  const [showOptions, setShowOptions] = useState(false);
  const [seenSavedAt, setSeenSavedAt] = useState(filterSavedAt);
  if (filterSavedAt !== seenSavedAt) {
    setSeenSavedAt(filterSavedAt);
    setTyped('');
  }

  const words = foldText(typed).length < SEARCH_MIN_LENGTH ? '' : typed.trim();
  const settled = useDebounced(words, SEARCH_WAIT_MS);
  const text = words === '' ? '' : settled;
  const search = searchFor(match, text) ?? selection.search;
  const searching = match !== undefined || text !== '';
  const { chosen } = selection;
  const filterId = chosen.kind === 'filter' ? chosen.id : undefined;
  const editFilter = (): void => navigator.navigate('FilterEditor', { filterId });

  function type(next: string): void {
    setTyped(next);
    if (match) tab.setParams({ match: undefined });
  }

  return (
    <Screen
      tab
      title="Markets"
      testID="markets"
      actions={
        <>
          <IconButton
            label="Sort and group"
            glyph={ArrowDownUp}
            testID="list-options"
            onPress={() => setShowOptions(true)}
          />
          <IconButton label="Alerts" glyph={Bell} testID="open-alerts" onPress={() => navigator.navigate('Alerts')} />
        </>
      }
    >
      <Stack row={landscape} style={styles.top}>
        <View style={[styles.search, landscape && styles.searchBeside]}>
          <SearchField label="Search events" value={match ? '' : typed} onChange={type} testID="search" />
        </View>
        <Stack grow={landscape}>
          <SelectionChips selection={selection} active={!searching} onChoose={() => type('')} />
        </Stack>
      </Stack>
      {match && (
        <Row
          title={match.eventId === undefined ? `No market found for ${match.label}` : match.label}
          detail={
            match.eventId === undefined && match.search !== match.label
              ? `Below are events named “${match.search}”, which may be other matches.`
              : undefined
          }
          style={styles.focus}
          testID="match-focus"
        >
          <IconButton label="Show all markets" glyph={X} testID="match-focus-clear" onPress={() => type('')} />
        </Row>
      )}
      <MarketList
        key={JSON.stringify(search)}
        search={search}
        header={
          !searching && chosen.kind === 'sport' && selection.filters.length === 0 ? (
            <Row
              glyph={Funnel}
              title="Create a filter"
              detail="Keep your markets one tap away."
              testID="invite-filter"
              onPress={editFilter}
            />
          ) : undefined
        }
        empty={
          searching ? (
            <Empty
              glyph={SearchX}
              title="No open markets by that name"
              detail="The search looks at event names, such as a team or a racecourse."
            />
          ) : chosen.kind === 'replayed' ? (
            <Empty glyph={Flag} title="Every recorded market has closed" detail="Your results are in History." />
          ) : (
            <Empty glyph={Funnel} title="No markets match; edit filter">
              <Button label={filterId ? 'Edit filter' : 'Create a filter'} testID="edit-filter" onPress={editFilter} />
            </Empty>
          )
        }
      />
      {showOptions && <ListOptionsSheet onClose={() => setShowOptions(false)} />}
    </Screen>
  );
}
