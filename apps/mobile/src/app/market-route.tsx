import { type Market, type RunnerId, runnerKey, SPORT } from '@greenbook/domain';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { RelatedMarkets } from '../features/find-markets/related-markets.tsx';
import { MarketScreen } from '../features/market/market-screen.tsx';
import { useRememberMarket } from '../features/recent/use-remember-market.ts';
import { ScoreStrip } from '../features/scores/score-strip.tsx';
import type { Routes } from '../state/routes.ts';
import { MarketGate } from '../trading/markets/market-gate.tsx';

function OpenMarket({ market, runner }: { market: Market; runner: RunnerId | undefined }): ReactElement {
  useRememberMarket(market);
  return (
    <MarketScreen
      market={market}
      runner={runner}
      score={market.sportId === SPORT.soccer ? <ScoreStrip market={market} /> : null}
      related={<RelatedMarkets market={market} />}
    />
  );
}

export function MarketRoute({ route: { params } }: NativeStackScreenProps<Routes, 'Market'>): ReactElement {
  return (
    <MarketGate key={`${params.marketId} ${params.runner && runnerKey(params.runner)}`} marketId={params.marketId}>
      {(market) => <OpenMarket market={market} runner={params.runner} />}
    </MarketGate>
  );
}
