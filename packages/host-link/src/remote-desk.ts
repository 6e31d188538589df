import type { Desk, PracticeAccount } from '@greenbook/desk';
import { commandSender } from '@greenbook/engine';
import type { DeskInfo } from './frames.ts';
import type { HostLink } from './host-link.ts';

function practiceAccount(link: HostLink): PracticeAccount {
  return {
    balance: () => link.host?.paper?.balance ?? 0,
    awaitingResult: () => link.host?.paper?.awaitingResult ?? [],
    deadHeat: (marketId) => link.host?.paper?.deadHeats[marketId],
    damaged: link.host?.paper?.damaged ?? [],
    unsaved: () => link.host?.paper?.unsaved ?? false,
    settleLine: (marketId, runs) => link.call('settleLine', { marketId, runs }),
    settleDeadHeat: (marketId, tied) => link.call('settleDeadHeat', { marketId, tied }),
    voidMarket: (marketId) => link.call('voidMarket', { marketId }),
    subscribe: (listener) => link.subscribe(listener),
  };
}

/** The host's desk, which screens trade through as they do through one of their own. */
export function remoteDesk(link: HostLink, { mode, account }: DeskInfo, newId: () => string): Desk {
  return {
    id: newId(),
    mode,
    prices: 'exchange',
    account,
    engine: link,
    send: commandSender(link, newId, () => link.feed.timeOfDay()),
    feed: link.feed,
    catalogue: {
      listMarkets: (query, options) => link.call('listMarkets', { query, ...options }),
      countMarkets: (query) => link.call('countMarkets', { query }),
      getMarkets: (marketIds) => link.call('getMarkets', { marketIds }),
      listSports: (query) => link.call('listSports', { query }),
      listCountries: (query) => link.call('listCountries', { query }),
      listMarketTypes: (query) => link.call('listMarketTypes', { query }),
    },
    ledger: {
      listSettledMarkets: ({ from, to }) => link.call('listSettledMarkets', { from, to }),
      listSettledBets: (marketId) => link.call('listSettledBets', { marketId }),
    },
    paper: mode === 'practice' ? practiceAccount(link) : undefined,
  };
}
