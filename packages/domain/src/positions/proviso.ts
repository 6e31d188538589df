import { VOID_WORDS } from '../markets/void-rules.ts';
import type { Money } from '../money/units.ts';
import type { Position } from './position.ts';

/** A result that the figure quoted for a position leaves out: 0 "on a draw". */
export interface Proviso {
  profit: Money;
  when: string;
}

/** Undefined where the quoted figure covers every outcome, and only then may it be called locked in. */
export function provisoOf({ worst, best, ifStands, voids, awaitsStartingPrice }: Position): Proviso | undefined {
  if (awaitsStartingPrice) return { profit: worst, when: 'at the worst SP' };
  if (voids === undefined) return undefined;
  if (voids !== 'absent') return { profit: 0, when: VOID_WORDS[voids] };
  return { profit: worst < ifStands.worst ? worst : best > ifStands.best ? best : 0, when: VOID_WORDS[voids] };
}
