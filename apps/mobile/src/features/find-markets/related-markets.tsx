import { isRace, type Market } from '@greenbook/domain';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { type ReactElement, useState } from 'react';
import { sortBy } from 'remeda';
import { useNavigator } from '../../state/routes.ts';
import { useAppStore } from '../../state/store.ts';
import { useOnScreen } from '../../state/use-on-screen.ts';
import { HeldFigure } from '../../trading/cash-out/held-figure.tsx';
import { useDesk } from '../../trading/desk.ts';
import { useMarketsQuery } from '../../trading/markets/market-queries.ts';
import { useNextRaces } from '../../trading/markets/use-next-races.ts';
import { selectPositionIds } from '../../trading/position/positions.ts';
import { Chip } from '../../ui/chip.tsx';
import { ChipRow } from '../../ui/chip-row.tsx';

/** The next race, then the event's other markets, busiest first. */
export function RelatedMarkets({ market }: { market: Market }): ReactElement {
  const { format } = useDesk();
  const navigator = useNavigator();
  const { marketId, sportId, startTime } = market;
  const racing = isRace(market);
  const [next] = useNextRaces(sportId, startTime, useOnScreen());
  const { data } = useMarketsQuery(
    { search: { eventIds: [market.event.id] }, sort: 'volume' },
    { refetchOnMountOrArgChange: 60 },
  );
  // Held markets come first, as they stood on opening, so that no chip moves under a finger.
  const store = useAppStore();
  const [heldAtFirst] = useState(() => selectPositionIds(store.getState()));
  // A racing event is a whole meeting, of which only this race's markets belong here.
  const others = data?.markets.filter(
    (other) => other.marketId !== marketId && (!racing || other.startTime === startTime),
  );

  return (
    <ChipRow>
      {next && (
        <Chip
          glyph={SkipForward}
          label={`${format.time(next.startTime)} ${next.event.venue ?? next.event.name}`}
          aria-label={`Next race: ${format.time(next.startTime)} ${next.event.name}`}
          testID="next-race"
          onPress={() => navigator.replace('Market', { marketId: next.marketId })}
        />
      )}
      {sortBy(others ?? [], (other) => !heldAtFirst.includes(other.marketId)).map((other) => (
        <Chip
          key={other.marketId}
          label={other.name}
          testID={`related-${other.marketId}`}
          onPress={() => navigator.replace('Market', { marketId: other.marketId })}
        >
          <HeldFigure marketId={other.marketId} size="small" />
        </Chip>
      ))}
    </ChipRow>
  );
}
