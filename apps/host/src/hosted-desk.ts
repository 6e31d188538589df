import type { Desk, OpenDesk, PracticeAccount } from '@greenbook/desk';
import { DEFAULT_POLICY, type Journal, type Policy, Signal } from '@greenbook/engine';
import {
  type CallHandlers,
  type DeskInfo,
  type HostState,
  type PaperState,
  type PolicyChanges,
  policyChanges,
} from '@greenbook/host-link';
import { mapValues } from 'remeda';
import type { ServedDesk } from './link/served-desk.ts';

const POLICY = 'v1/policy';
const DESK_ID = 'v1/desk';

type Conditions = Pick<HostState, 'exchange' | 'ntfy' | 'recorder'>;

export interface HostedDeskParts {
  open(policy: Policy): Promise<OpenDesk>;
  /** The host's own records for this mode and account. */
  settings: Journal;
  standIn: boolean;
  newId(): string;
  priceHistory: CallHandlers['priceHistory'];
}

function policyWith(changes: PolicyChanges): Policy {
  return { ...DEFAULT_POLICY, ...mapValues(changes, (value) => value ?? undefined) } as Policy;
}

function stateOf(paper: PracticeAccount): PaperState {
  const awaitingResult = paper.awaitingResult();
  const deadHeats = Object.fromEntries(awaitingResult.map(({ marketId }) => [marketId, paper.deadHeat(marketId)]));
  return { balance: paper.balance(), awaitingResult, deadHeats, unsaved: paper.unsaved(), damaged: paper.damaged };
}

function readsOf({ engine, catalogue, ledger }: Desk) {
  return {
    loadMarket: ({ marketId }) => engine.loadMarket(marketId),
    listMarkets: ({ query, ...options }) => catalogue.listMarkets(query, options),
    countMarkets: ({ query }) => catalogue.countMarkets(query),
    getMarkets: ({ marketIds }) => catalogue.getMarkets(marketIds),
    listSports: ({ query }) => catalogue.listSports(query),
    listCountries: ({ query }) => catalogue.listCountries(query),
    listMarketTypes: ({ query }) => catalogue.listMarketTypes(query),
    listSettledMarkets: (range) => ledger.listSettledMarkets(range),
    listSettledBets: ({ marketId }) => ledger.listSettledBets(marketId),
  } satisfies Partial<CallHandlers>;
}

/** The desk that the host runs, with the policy that binds it. */
export class HostedDesk {
  open!: OpenDesk;
  served!: ServedDesk;
  /** After a reset of practice, which opens a new desk. */
  readonly reopened = new Signal();
  private readonly parts: HostedDeskParts;
  private readonly changed = new Signal();
  private conditions: Conditions = { exchange: 'connected', ntfy: 'off', recorder: 'off' };
  private policy: PolicyChanges = {};
  private changing: Promise<unknown> = Promise.resolve();

  private constructor(parts: HostedDeskParts) {
    this.parts = parts;
  }

  static async open(parts: HostedDeskParts): Promise<HostedDesk> {
    const hosted = new HostedDesk(parts);
    const saved = await parts.settings.load();
    hosted.policy = policyChanges.parse(JSON.parse(saved.get(POLICY) ?? '{}'));
    await hosted.start(saved.get(DESK_ID) ?? (await hosted.newDeskId()));
    return hosted;
  }

  report(conditions: Partial<Conditions>): void {
    this.conditions = { ...this.conditions, ...conditions };
    this.changed.emit();
  }

  private async newDeskId(): Promise<string> {
    const id = this.parts.newId();
    await this.parts.settings.write([[DESK_ID, id]]);
    return id;
  }

  private async start(id: string): Promise<void> {
    const open = await this.parts.open(policyWith(this.policy));
    const { mode, account, feed, paper } = open.desk;
    const info: DeskInfo = { id, mode, account, standIn: this.parts.standIn };
    const practice = (): PracticeAccount => {
      if (!paper) throw new Error('This host is not in practice.');
      return paper;
    };
    open.engine.subscribe(() => this.changed.emit());
    paper?.subscribe(() => this.changed.emit());
    this.open = open;
    this.served = {
      info,
      engine: open.engine,
      feed,
      state: () => ({
        ...this.conditions,
        engine: open.engine.state(),
        paper: paper && stateOf(paper),
      }),
      subscribe: (listener) => this.changed.on(listener),
      calls: {
        ...readsOf(open.desk),
        priceHistory: this.parts.priceHistory,
        setPolicy: (changes) => this.inTurn(() => this.setPolicy(changes)),
        settleLine: ({ marketId, runs }) => practice().settleLine(marketId, runs),
        settleDeadHeat: ({ marketId, tied }) => practice().settleDeadHeat(marketId, tied),
        voidMarket: ({ marketId }) => practice().voidMarket(marketId),
        resetPractice: () => practice() && this.inTurn(() => this.resetPractice()),
      },
    };
    void open.engine.recover();
  }

  private inTurn(change: () => Promise<void>): Promise<void> {
    const changed = this.changing.then(change);
    this.changing = changed.catch(() => undefined);
    return changed;
  }

  private async setPolicy(changes: PolicyChanges): Promise<void> {
    const policy = { ...this.policy, ...changes };
    await this.parts.settings.write([[POLICY, JSON.stringify(policy)]]);
    this.policy = policy;
    this.open.engine.setPolicy(policyWith(policy));
  }

  private async resetPractice(): Promise<void> {
    const id = await this.newDeskId();
    try {
      await this.open.resetPractice();
    } finally {
      this.open.close();
      await this.start(id);
      this.reopened.emit();
    }
  }
}
