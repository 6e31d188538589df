import { type Persistence, runnerKey, type Stake, sameRunner } from '@greenbook/domain';
import type { FundsWatch } from '../account/funds.ts';
import type { DailyLimit } from '../account/loss-limit.ts';
import type { BetIntent, Exits, Placement, Refusal, Verdict } from '../api/intents.ts';
import { type BetRecord, isInDoubt, totalMatched } from '../bets/bet.ts';
import type { Core } from '../core.ts';
import type { Plans } from '../exits/plans.ts';
import type { Conditions, Tradable } from '../markets/conditions.ts';
import { refusal } from '../outcomes.ts';
import type { Cancelling } from './cancelling.ts';
import { confirmation, exitsOn, limitRefusal, riskOf } from './guards.ts';
import { orderOptions } from './options.ts';
import type { Sender } from './sender.ts';
import { sizeLeg } from './sizing.ts';

const BOUNCE_MS = 300;
const MOST_EXIT_TICKS = 50;
/** The exchange accepts or refuses one call's bets together, and a call holds no more. */
const MOST_LEGS = 200;

const PURPOSES = { slip: 'entry', oneClick: 'entry', hedge: 'hedge', dutch: 'dutch' } as const;

interface Allowed extends Tradable {
  status: 'allowed';
  stakes: Stake[];
  persistence: Persistence;
  fillOrKill: boolean;
  /** The exits that a hedge replaces. */
  replaced: BetRecord[];
}

export interface PlacingParts {
  conditions: Conditions;
  sender: Sender;
  cancelling: Cancelling;
  plans: Plans;
  funds: FundsWatch;
  limit: DailyLimit;
}

function cellOf({ marketId, legs }: BetIntent): string {
  return `${marketId} ${legs.map((leg) => `${runnerKey(leg)} ${leg.side} ${leg.price}`).join()}`;
}

/** The trader's own bets, from the tap to the sender. */
export class Placing {
  private readonly core: Core;
  private readonly parts: PlacingParts;
  private recentTaps: { cell: string; at: number }[] = [];

  constructor(core: Core, parts: PlacingParts) {
    this.core = core;
    this.parts = parts;
  }

  check(intent: BetIntent): Verdict {
    const verdict = this.judge(intent);
    return verdict.status === 'allowed' ? { status: 'allowed' } : verdict;
  }

  place(intent: BetIntent): Placement {
    const verdict = this.judge(intent);
    // The trader may have paid money in since the balance was read.
    if (verdict.status === 'refused' && verdict.code === 'INSUFFICIENT_FUNDS') this.parts.funds.outdate();
    if (verdict.status !== 'allowed') return verdict;
    const { book, stakes, persistence, fillOrKill, replaced } = verdict;
    const { marketId, marketVersion, origin, exits } = intent;
    this.recentTaps = [...this.bouncing(), { cell: cellOf(intent), at: this.core.now() }];
    const bets = stakes.map((stake) => ({
      ...stake,
      id: this.core.parts.newId(),
      purpose: PURPOSES[origin],
      persistence,
    }));
    if (exits && origin !== 'hedge') for (const bet of bets) this.parts.plans.open(marketId, bet, exits);
    const first = replaced.length > 0 ? this.makeWay(marketId, replaced) : undefined;
    const { answered } = this.parts.sender.send(bets, { book, marketVersion, fillOrKill, first });
    return { status: 'sent', ids: bets.map(({ id }) => id), answered };
  }

  private bouncing(): { cell: string; at: number }[] {
    return this.recentTaps.filter(({ at }) => Math.abs(this.core.now() - at) < BOUNCE_MS);
  }

  private judge(intent: BetIntent): Allowed | Exclude<Verdict, { status: 'allowed' }> {
    const { core } = this;
    const { conditions, funds, limit } = this.parts;
    const cell = cellOf(intent);
    if (this.bouncing().some((tap) => tap.cell === cell)) return { status: 'bounce' };
    const tradable = conditions.tradable(intent.marketId);
    if ('status' in tradable) return tradable;
    const stakes = this.sizeLegs(tradable, intent);
    if ('status' in stakes) return stakes;
    const options = optionsOf(tradable, intent);
    if ('status' in options) return options;

    const bets = core.ledger.inMarket(intent.marketId);
    const replaced = intent.origin === 'hedge' ? stakes.flatMap((stake) => exitsOn(bets, stake)) : [];
    if (replaced.some(isInDoubt)) return refusal('CLOSE_UNDER_WAY');
    const risk = riskOf(
      tradable,
      bets.filter((bet) => !replaced.includes(bet)).concat(replaced.map((bet) => ({ ...bet, sizeRemaining: 0 }))),
      stakes,
    );
    const overLimit = limitRefusal(core, risk, { lossLimitReached: limit.state.reached, funds: funds.current });
    if (overLimit) return overLimit;

    const unconfirmed = intent.origin === 'oneClick' || intent.origin === 'hedge';
    const delayed = conditions.isDistrusted(intent.marketId);
    if (unconfirmed && delayed)
      return { status: 'confirm', message: 'These prices are delayed, and the bet is real. Check it before you bet.' };
    const hold =
      exitsRefusal(intent.exits, delayed) ??
      (unconfirmed ? confirmation(core, tradable, intent, stakes, risk) : undefined);
    return hold ?? { status: 'allowed', ...tradable, ...options, stakes, replaced };
  }

  private sizeLegs(tradable: Tradable, { legs, origin }: BetIntent): Stake[] | Refusal {
    if (legs.length === 0) return refusal('NO_BETS');
    if (legs.length > MOST_LEGS) return refusal('TOO_MANY_INSTRUCTIONS');
    if (origin === 'dutch' && tradable.market.kind === 'LINE') return refusal('NO_DUTCHING');
    const stakes: Stake[] = [];
    for (const leg of legs) {
      const stake = sizeLeg(this.core, tradable, leg, this.parts.funds.funds?.available ?? 0);
      if (!('status' in stake)) stakes.push(stake);
      else if (legs.length === 1) return stake;
      else
        return refusal(
          stake.code,
          `${this.core.directory.runnerName(tradable.market.marketId, leg)}: ${stake.message}`,
        );
    }
    return stakes;
  }

  /** A hedge was sized for the position on screen, so it goes only once the old exits are gone and left that unchanged. */
  private async makeWay(marketId: string, replaced: BetRecord[]): Promise<string | undefined> {
    const { ledger } = this.core;
    const matched = () =>
      totalMatched(ledger.inMarket(marketId).filter((bet) => replaced.some((old) => sameRunner(old, bet))));
    const before = matched();
    await this.parts.cancelling.cancelBets(replaced, 'engine');
    if (replaced.some(({ id }) => ledger.get(id)?.sizeRemaining)) return 'CANCEL_FAILED';
    return matched() === before ? undefined : 'POSITION_CHANGED';
  }
}

/** A default that this market does not allow falls away on a one-click bet; an option chosen in the slip is refused. */
function optionsOf(
  { market, book }: Tradable,
  intent: BetIntent,
): Pick<Allowed, 'persistence' | 'fillOrKill'> | Refusal {
  const allowed = orderOptions(market, book);
  const { persistence = 'LAPSE', fillOrKill = false } = intent;
  if (fillOrKill && allowed.fillOrKill) return { persistence: 'LAPSE', fillOrKill };
  const mayPersist = allowed.persistences.includes(persistence);
  if (intent.origin === 'slip' && fillOrKill) return refusal('FILL_OR_KILL_NOT_OFFERED');
  if (intent.origin === 'slip' && !mayPersist) return refusal('INVALID_PERSISTENCE_TYPE');
  return { persistence: mayPersist ? persistence : 'LAPSE', fillOrKill: false };
}

function exitsRefusal(exits: Exits | undefined, delayed: boolean): Refusal | undefined {
  if (!exits) return undefined;
  const valid = (ticks: number) => Number.isInteger(ticks) && ticks >= 0 && ticks <= MOST_EXIT_TICKS;
  if (!valid(exits.offsetTicks) || !valid(exits.stopTicks)) return refusal('INVALID_TICKS');
  return delayed && exits.stopTicks > 0 ? refusal('DELAYED_PRICES') : undefined;
}
