// The markets whose outcomes are more than one winner.
import { type Price, SPORT } from '@greenbook/domain';
import type { MarketScript, ScriptedMarket } from '@greenbook/simulator';
import type { Terms } from './audit/auditor.ts';
import type { Dice } from './dice.ts';

export interface OtherKind {
  prices: Price[];
  script: MarketScript;
}

export const OTHER_KINDS: [OtherKind, ...OtherKind[]] = [
  { prices: [150, 295], script: { marketType: 'DRAW_NO_BET' } },
  { prices: [300, 340, 500, 600], script: { marketType: 'FIRST_GOAL_SCORER', runnersVoidable: true } },
  { prices: [400, 300, 600, 900, 1200], script: { kind: 'EACH_WAY_4', numberOfWinners: 2 } },
  { prices: [300, 340, 500, 600], script: { marketType: 'WIN', sportId: SPORT.horseRacing, bspMarket: true } },
];

export function termsOf({ market, book }: ScriptedMarket): Terms {
  if (market.kind === 'EACH_WAY_4') return { placeDivisor: 4 };
  if (book.runnersVoidable) return { voids: 'runners' };
  return market.marketType === 'DRAW_NO_BET' ? { voids: 'market' } : {};
}

/** Ends a market in any way that it can end. `active` are the indexes of the runners that are left. */
export function endAnyhow(script: ScriptedMarket, dice: Dice, active: number[]): void {
  const { voids, placeDivisor } = termsOf(script);
  const winner = dice.pick(active) ?? 0;
  const others = active.filter((runner) => runner !== winner);
  if (script.market.kind === 'LINE') return script.close({ line: 100 * dice.int(200, 270) });
  if (voids && dice.chance(30)) return script.close('void');
  for (const runner of voids === 'runners' ? others : []) if (dice.chance(40)) script.removeRunner(runner);
  script.close([winner], placeDivisor ? [dice.pick(others) ?? 0] : []);
}
