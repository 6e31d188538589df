import { asUnmatched, fromDecimal, type Money, marketShape, sameRunner } from '@greenbook/domain';
import type { Step } from '@greenbook/strategy';
import type { BetIntent, Leg } from '../api/commands.ts';
import type { Refusal } from '../api/results.ts';
import type { FiringTag } from '../api/strategies.ts';
import type { NewBet } from '../bets/bet.ts';
import type { Dutches } from '../closing/dutches.ts';
import type { Brackets } from '../exits/brackets.ts';
import { judgeBet } from '../gate/check-bet.ts';
import type { Trader } from '../gate/one-click.ts';
import { orderOptions } from '../gate/options.ts';
import type { Conditions } from '../markets/conditions.ts';
import type { Tradable } from '../markets/reason.ts';
import type { Sender } from '../orders/sender.ts';
import { refusal } from '../results.ts';
import type { Context } from '../runtime/context.ts';
import type { Dealings } from './dealings.ts';
import type { RunRecord } from './records.ts';
import { riskOf } from './risk.ts';
import { budgetLeft, type Runs } from './runs.ts';

export type BetStep = Extract<Step, { type: 'bet' | 'dutch' }>;

interface EntriesParts {
  context: Context;
  conditions: Conditions;
  sender: Sender;
  brackets: Brackets;
  dutches: Dutches;
  runs: Runs;
  dealings: Dealings;
  trader(): Trader;
}

/** A strategy's new bets. They pass the same gate as the trader's, and then the strategy's own limits. */
export class StrategyEntries {
  private readonly parts: EntriesParts;

  constructor(parts: EntriesParts) {
    this.parts = parts;
  }

  /** Why one firing's bets may not go. A limit that they would pass halts the strategy, in the market or altogether. */
  refusal(run: RunRecord, { market, book }: Tradable, steps: BetStep[]): Refusal | undefined {
    const { conditions, dealings } = this.parts;
    const { marketId } = market;
    const stakes = steps.flatMap(({ legs }) => legs);
    const closes = dealings.get(run.id, marketId)?.closes ?? [];
    if (stakes.some((stake) => closes.some((close) => sameRunner(close, stake)))) return refusal('CLOSE_UNDER_WAY');
    const legs = stakes.map(
      ({ size, bspLiability, ...leg }): Leg => ({
        ...leg,
        sizing: { mode: 'fixed', amount: bspLiability ?? size },
        ...(bspLiability !== undefined && { atStartingPrice: 'any' }),
      }),
    );
    const intent: BetIntent = { marketId, marketVersion: book.version, origin: 'slip', legs };
    const verdict = judgeBet(this.parts.trader(), conditions.prices(marketId), intent);
    if (verdict.status === 'refused') return verdict;
    // The trader's bet may take the place of an exit to stay within a limit. A strategy's may not.
    if (verdict.status !== 'allowed' || verdict.replaces.length > 0) return refusal('CLOSE_UNDER_WAY');
    const added = stakes.map((stake) => ({ ...asUnmatched(stake), purpose: 'entry' as const }));
    return this.limitRefusal(
      run,
      marketId,
      riskOf(marketShape(market, book), [...dealings.bets(run.id, marketId), ...added]),
    );
  }

  send({ market, book }: Tradable, steps: BetStep[], firing: FiringTag): void {
    const { context, sender, brackets, dutches } = this.parts;
    const { marketId } = market;
    const { persistences } = orderOptions(market, book);
    const inMarketAt = context.timeOfDay() + book.betDelaySeconds * 1000;
    const bets = steps.flatMap((step) => {
      const terms = step.type === 'bet' ? step : undefined;
      const placed = step.legs.map(
        (stake): NewBet => ({
          ...{ ...stake, firing, id: context.ports.newId() },
          purpose: terms ? 'entry' : 'dutch',
          persistence: persistences.find((each) => each === terms?.persistence) ?? 'LAPSE',
          cancelAt: terms?.cancelAfterMs && inMarketAt + terms.cancelAfterMs,
        }),
      );
      if (!terms) dutches.open(marketId, placed);
      // An offset on the losing side, which a setting allows, could lose more than the entry that the limits counted.
      else if (terms.exits) for (const bet of placed) brackets.open(marketId, bet, terms.exits, 'profit');
      return placed;
    });
    sender.send(bets, { marketId, marketVersion: book.version });
  }

  private limitRefusal(run: RunRecord, marketId: string, risk: Money): Refusal | undefined {
    const { context, runs, dealings } = this.parts;
    const { money } = context.ports.format;
    const perMarket = fromDecimal(run.strategy.limits.perMarket ?? Infinity);
    if (risk > perMarket) {
      dealings.change(run.id, marketId, { atLimit: true });
      const message = `Halted in this market: the next bet would risk ${money(risk)} here, and its limit is ${money(perMarket)}.`;
      return refusal('STRATEGY_MARKET_LIMIT', message);
    }
    const left = budgetLeft(run);
    if (risk > left) {
      const why = `its next bet would risk ${money(risk)} in a market, and only ${money(left)} of its loss budget is left.`;
      runs.halt(run.id, why);
      return refusal('STRATEGY_HALTED', 'The strategy has halted.');
    }
    const elsewhere = dealings.atRisk(run.id) - (dealings.get(run.id, marketId)?.risk ?? 0);
    if (risk + elsewhere <= left) return undefined;
    return refusal(
      'STRATEGY_BUDGET_IN_USE',
      'The rest of its loss budget is at risk in markets that are not yet settled.',
    );
  }
}
