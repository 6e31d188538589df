// Where a command meets the engine. All that the run must note of it, and check, is done here.
import type { Desk } from '@greenbook/desk';
import type { Action, BetIntent, Command, Result, ResultOf, RuleRequest } from '@greenbook/engine';
import { checkLimits, checkMoveLimits } from './promises/limits.ts';
import { checkCloseResult } from './promises/trader-closes.ts';
import type { SentCommand } from './witness.ts';
import type { World } from './world.ts';

type OnResult = (result: Result) => void;

function notePlace(world: World, { marketId, exits, legs }: BetIntent): OnResult {
  const { witness, clock } = world;
  const at = clock.now();
  return (result) => {
    if (result.status !== 'sent') return;
    result.ids.forEach((id, index) => {
      const leg = legs[index];
      if (leg && !witness.taps.has(id)) witness.taps.set(id, { ...leg, id, at, marketId, exits });
    });
  };
}

/** A market has one rule of each kind, so a new one may replace another. */
function noteRule({ witness, clock }: World, rule: RuleRequest, before: string[], after: string[]): OnResult {
  const seenAt = clock.now();
  for (const id of before) if (!after.includes(id)) witness.removed.add(id);
  const added = after.find((id) => !before.includes(id));
  return ({ status }) => status === 'done' && added && witness.rules.set(added, { ...rule, seenAt });
}

/** Just before the engine takes it. A repeat is judged by its first result, and not by the limits as they now stand. */
function noteAction(world: World, desk: Desk, { command: { action }, touched, deliveries }: SentCommand): OnResult[] {
  const { witness } = world;
  const unmatched = (id: string | undefined) =>
    Object.values(desk.engine.state().trading).flatMap((trading) => trading.unmatched.filter((bet) => bet.id === id));
  const meddleWith = (id: string | undefined) => {
    for (const bet of unmatched(id)) if (bet.parentId) witness.meddled.add(bet.marketId);
  };
  switch (action.type) {
    case 'place':
      return [notePlace(world, action), ...(deliveries === 1 ? [checkLimits(world, desk, action)] : [])];
    case 'close': {
      const close = { ...action };
      const checks = deliveries === 1 && touched ? [checkCloseResult(world, desk, close, touched) as OnResult] : [];
      witness.closes.add(close);
      return [() => witness.closes.delete(close), ...checks];
    }
    case 'move':
      meddleWith(action.bet);
      return unmatched(action.bet).flatMap((bet) => {
        const move = { marketId: bet.marketId, price: action.price };
        witness.moves.add(move);
        const checks = deliveries === 1 ? [checkMoveLimits(world, desk, bet, action.price)] : [];
        return [() => witness.moves.delete(move), ...checks];
      });
    case 'cancel':
      if (action.scope !== 'account' && 'ids' in action.scope) action.scope.ids.forEach(meddleWith);
      else for (const { marketId } of world.markets) witness.meddled.add(marketId);
      return [];
    case 'reduce':
      for (const { marketId } of unmatched(action.bet)) witness.meddled.add(marketId);
      return [];
    case 'setPersistence':
      meddleWith(action.bet);
      return [];
    case 'setStop': {
      const stop = { marketId: action.marketId, ...action.runner, at: world.clock.now() };
      witness.wholeStops.push(stop);
      return [({ status }) => Object.assign(stop, { refused: status === 'refused' })];
    }
    case 'moveStop':
      witness.movedStops.add(action.stopId);
      return [];
    case 'removeStop':
      witness.removed.add(action.stopId);
      return [];
    default:
      return [];
  }
}

/** Hands the engine a command, new or repeated. `desk` is the one in the engine's own process. */
export async function deliver<A extends Action>(
  world: World,
  desk: Desk,
  sent: SentCommand & { command: Command<A> },
): Promise<ResultOf<A>> {
  const { id, action } = sent.command as Command;
  const ruleIds = ({ marketId }: RuleRequest) =>
    desk.engine.state().trading[marketId]?.rules.map((rule) => rule.id) ?? [];
  world.note(() => `  command ${id} ${JSON.stringify(action)}`);
  sent.deliveries++;
  const onResults = noteAction(world, desk, sent);
  const rulesBefore = action.type === 'addRule' ? ruleIds(action.rule) : [];
  const sending = desk.engine.send<A>(sent.command);
  if (action.type === 'addRule') onResults.push(noteRule(world, action.rule, rulesBefore, ruleIds(action.rule)));
  const result = await sending;
  world.note(() => `  result ${id} ${JSON.stringify(result)}`);
  sent.results.push(result);
  for (const onResult of onResults) onResult(result);
  return result;
}
