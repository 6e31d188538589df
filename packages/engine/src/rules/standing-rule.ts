import { isRace } from '@greenbook/domain';
import type { BetRecord } from '../bets/bet.ts';
import type { Blotter } from '../bets/blotter.ts';
import type { Conditions } from '../markets/conditions.ts';
import type { Directory } from '../markets/directory.ts';
import type { Context } from '../runtime/context.ts';
import { dueAt } from './rule.ts';
import type { Rules } from './rules.ts';

interface StandingRuleParts {
  context: Context;
  blotter: Blotter;
  directory: Directory;
  conditions: Conditions;
  rules: Rules;
}

const opensPosition = ({ purpose }: BetRecord): boolean => purpose === 'entry' || purpose === 'dutch';

/**
 * Gives each race that is traded here a cash-out before the off, as the policy asks. Only a race's first bet arms it,
 * so a rule that the trader removes stays removed.
 */
export class StandingRule {
  private readonly parts: StandingRuleParts;
  private seconds: number;

  constructor(parts: StandingRuleParts) {
    this.parts = parts;
    this.seconds = parts.context.policy.greenRacesSeconds;
    parts.blotter.betChanged.on((bet, before) => {
      if (this.seconds === 0 || before || bet.state !== 'PENDING' || !opensPosition(bet)) return;
      if (parts.blotter.inMarket(bet.marketId).find(opensPosition)?.id === bet.id) this.arm(bet.marketId);
    });
  }

  /** The races that are held follow a change of the setting, also one that was made while the engine was off. */
  followPolicy(): void {
    const { context, blotter, rules } = this.parts;
    const switchedOn = this.seconds === 0;
    this.seconds = context.policy.greenRacesSeconds;
    if (this.seconds === 0) return rules.dropWhere((rule) => rule.standing === true && rule.missedAt === undefined);
    for (const marketId of new Set([...rules.marketIds(), ...blotter.marketIds()])) {
      const isOutdated = rules
        .inMarket(marketId)
        .some((rule) => rule.type === 'cashOutBeforeOff' && rule.seconds !== this.seconds);
      if (isOutdated || (switchedOn && blotter.inMarket(marketId).some(opensPosition))) this.arm(marketId);
    }
  }

  private arm(marketId: string): void {
    const { context, directory, conditions, rules } = this.parts;
    const { market, book } = conditions.prices(marketId);
    const present = rules.inMarket(marketId).find(({ type }) => type === 'cashOutBeforeOff');
    if (!market || !isRace(market) || book?.inPlay || conditions.isDistrusted(marketId)) return;
    if (present && !present.standing) return;
    const rule = { type: 'cashOutBeforeOff', marketId, seconds: this.seconds, standing: true } as const;
    // A bet that is struck after that moment is meant to stand, and greening it at once would only pay the spread.
    if (dueAt(rule, { market, book }) <= context.timeOfDay()) return;
    directory.keep(marketId);
    rules.put({ ...rule, id: present?.id ?? context.ports.newId() });
  }
}
