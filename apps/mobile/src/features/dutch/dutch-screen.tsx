import { canDutch, eventTitle, type Market } from '@greenbook/domain';
import CircleOff from 'lucide-react-native/icons/circle-off';
import { type ReactElement, useState } from 'react';
import { useDesk } from '../../trading/desk.ts';
import { useMarketTrading } from '../../trading/markets/use-market.ts';
import { useBook } from '../../trading/prices/use-book.ts';
import { Screen } from '../../ui/screen.tsx';
import { Empty, Loading } from '../../ui/states.tsx';
import { type Draft, EMPTY_DRAFT } from './draft.ts';
import { DutchForm } from './dutch-form.tsx';
import { DutchProgress } from './dutch-progress.tsx';

export function DutchScreen({ market }: { market: Market }): ReactElement {
  const { format } = useDesk();
  const allowed = useBook(market.marketId, (book) => book && canDutch({ market, book }));
  const latest = useMarketTrading(market.marketId)?.dutches.at(-1);
  const [draft, setDraft] = useState<Draft>(EMPTY_DRAFT);
  // The form shows from New dutch until the next one is sent.
  const [composing, setComposing] = useState(false);
  const header = {
    title: 'Dutch / Book',
    subtitle: `${eventTitle(market, format)} · ${market.name}`,
    testID: 'dutch-screen',
  };

  if (latest && !composing)
    return <DutchProgress header={header} market={market} dutch={latest} onNew={() => setComposing(true)} />;
  if (allowed)
    return (
      <DutchForm header={header} market={market} draft={draft} onDraft={setDraft} onSent={() => setComposing(false)} />
    );
  return (
    <Screen {...header}>
      {allowed === undefined ? (
        <Loading label="Waiting for prices" />
      ) : (
        <Empty
          glyph={CircleOff}
          title="This market cannot be dutched"
          detail="Dutching needs an odds market with exactly one winner. Trade this one from its grid or ladder."
        />
      )}
    </Screen>
  );
}
