import { createOrderVenue, endpointsFor, openLink } from '@greenbook/betfair';
import { stakeRules } from '@greenbook/domain';
import { MemoryJournal } from '@greenbook/engine/testing';
import { NO_LATENCY, openPaperExchange } from '@greenbook/simulator';
import { createStandIn } from '@greenbook/standin';

async function paper(clock, markets) {
  const exchange = await openPaperExchange({
    source: markets.feed,
    market: async (marketId) => markets.market(marketId),
    lineResult: markets.lineResult,
    clock,
    journal: new MemoryJournal(),
    account: { stakeRules: stakeRules('GBP'), discountPercent: 0 },
    startingBalance: 100_000,
    latency: NO_LATENCY,
  });
  return { venue: exchange.venue, voidBet: exchange.voidBet, close: exchange.stop };
}

const betfair =
  ({ streaming, endedBets }) =>
  async (clock, markets) => {
    const standIn = await createStandIn({ clock, source: markets, endedBets });
    let ids = 0;
    const link = openLink({
      fetch: standIn.fetch,
      openSocket: streaming ? standIn.openSocket : undefined,
      clock,
      jurisdiction: 'international',
      endpoints: endpointsFor('international'),
      appKey: 'contract-key',
      token: standIn.issueToken(),
      refreshMs: 200,
      newId: () => `call${++ids}`,
      onSessionExpired() {
        throw new Error('The session expired.');
      },
    });
    return {
      venue: createOrderVenue(link),
      voidBet: standIn.paper.voidBet,
      close() {
        link.close();
        standIn.stop();
      },
    };
  };

/** Each opens a venue with a balance of 1,000 over the given markets. */
export const VENUES = {
  'the paper venue': paper,
  'the Betfair client, streaming': betfair({ streaming: true, endedBets: 'stay' }),
  'the Betfair client, polling an exchange that drops ended bets': betfair({ streaming: false, endedBets: 'vanish' }),
};
