import { createCatalogue, createPriceFeed } from '@greenbook/betfair';
import { SAMPLE_FIXTURES } from '@greenbook/contract';
import { stakeRules } from '@greenbook/domain';
import { type Account, type Journal, MemoryJournal, type PriceFeed } from '@greenbook/engine';
import { catalogueOf, createGeneratedDay, createReplay, type MarketSource } from '@greenbook/simulator';
import type { Desk } from './desk.ts';
import type { DeskParts, DeskPlan } from './plan.ts';

export const GENERATED_DAY_SEED = 1;
const SIMULATED_ACCOUNT: Account = { stakeRules: stakeRules('GBP'), discountPercent: 0 };

export interface Markets extends Pick<Desk, 'prices' | 'account' | 'catalogue' | 'day' | 'replay'> {
  feed: PriceFeed;
  source?: MarketSource;
  store(name: 'journal' | 'paper' | 'notes'): Journal;
}

export function accountOf(plan: DeskPlan): Account {
  return ('account' in plan && plan.account) || SIMULATED_ACCOUNT;
}

/** Nothing is stored: such markets are gone after a restart, so bets on them could never settle. */
function simulated(source: MarketSource, account = SIMULATED_ACCOUNT): Omit<Markets, 'prices'> {
  return { account, catalogue: catalogueOf(source), feed: source.feed, source, store: () => new MemoryJournal() };
}

export function marketsFor(plan: DeskPlan, { clock, store }: DeskParts): Markets {
  switch (plan.kind) {
    case 'generated': {
      const day = createGeneratedDay({ clock, seed: GENERATED_DAY_SEED, fixtures: SAMPLE_FIXTURES });
      return { ...simulated(day), prices: 'generated', day, store: (name) => store(`${name}:generated`) };
    }
    case 'replay': {
      const replay = createReplay({ recordings: plan.recordings, clock });
      return { ...simulated(replay), prices: 'replay', replay };
    }
    case 'simulated':
      return { ...simulated(plan.source, accountOf(plan)), prices: plan.prices, store };
    case 'live':
    case 'practiceOnExchange':
      return {
        prices: 'exchange',
        account: plan.account,
        catalogue: createCatalogue(plan.link),
        feed: createPriceFeed(plan.link, plan.account),
        store: (name) => store(`${name}:${plan.kind}:${plan.accountId}`),
      };
  }
}
