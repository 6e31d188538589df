import type { Money, Proviso } from '@greenbook/domain';
import type { Format } from '../../state/format.ts';

/** "or £0.00 on a draw" */
export function provisoWords({ profit, when }: Proviso, format: Format): string {
  return `or ${format.profit(profit)} ${when}`;
}

/** "+£33.33, or £0.00 on a draw", or the figure alone. */
export function withProviso(profit: Money, proviso: Proviso | undefined, format: Format): string {
  return proviso ? `${format.profit(profit)}, ${provisoWords(proviso, format)}` : format.profit(profit);
}
