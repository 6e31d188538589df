import type { DailyLimit } from './account/loss-limit.ts';
import type { Action } from './api/commands.ts';
import type { ActionResult, Refusal, Result } from './api/results.ts';
import type { Dutches } from './closing/dutches.ts';
import type { TraderCloses } from './closing/trader-closes.ts';
import type { StopEdits } from './exits/stop-edits.ts';
import type { GateMemory } from './gate/gate-memory.ts';
import type { Amending } from './orders/amending.ts';
import type { Cancelling } from './orders/cancelling.ts';
import type { Placing } from './orders/placing.ts';
import { DONE, failure } from './results.ts';
import type { Rules } from './rules/rules.ts';
import type { Context } from './runtime/context.ts';
import type { Strategies } from './strategies/strategies.ts';

interface ActionParts {
  strategies: Strategies;
  context: Context;
  placing: Placing;
  traderCloses: TraderCloses;
  cancelling: Cancelling;
  amending: Amending;
  stopEdits: StopEdits;
  rules: Rules;
  dutches: Dutches;
  limit: DailyLimit;
  gateMemory: GateMemory;
}

/** Hands an action to the part that carries it out. */
export function act(parts: ActionParts, action: Action): Result | Promise<Result> {
  const { context, placing, traderCloses, cancelling, amending, stopEdits, rules, dutches, limit, gateMemory } = parts;
  /** For a change that sends nothing, and is done once it is stored. */
  const saved = async (refused?: Refusal | void): Promise<ActionResult> =>
    refused ?? ((await context.store.commit()) ? DONE : failure('NOT_SAVED'));
  switch (action.type) {
    case 'place':
      return placing.place(action);
    case 'close':
      return traderCloses.close(action);
    case 'cancel':
      return cancelling.cancel(action.scope);
    case 'reduce':
      return amending.reduce(action.bet, action.size);
    case 'move':
      return amending.move(action);
    case 'setPersistence':
      return amending.setPersistence(action.bet, action.persistence);
    case 'setStop':
      return saved(stopEdits.set(action.marketId, action.runner, action.trigger, action.trailing));
    case 'moveStop':
      return saved(stopEdits.move(action.stopId, action.trigger));
    case 'removeStop':
      return saved(stopEdits.remove(action.stopId));
    case 'addRule':
      return saved(rules.add(action.rule));
    case 'removeRule':
      return saved(rules.dropWhere(({ id }) => id === action.ruleId));
    case 'forgetDutch':
      return saved(dutches.dropWhere(({ id }) => id === action.dutchId));
    case 'startStrategy':
      return saved(parts.strategies.start(action.strategyId, action.strategy));
    case 'stopStrategy':
      return saved(parts.strategies.stop(action.strategyId));
    case 'forgetStrategy':
      return saved(parts.strategies.forget(action.strategyId));
    case 'setLossLimit':
      return saved(limit.set(action.limit ?? undefined));
    case 'setHalted':
      return saved(gateMemory.setHalted(action.halted));
  }
}
