import { sumBy } from 'remeda';
import type { LadderColumn } from '../../../state/device.ts';
import { TARGET } from '../../../ui/theme.ts';

export type ColumnName = 'hedge' | 'traded' | 'back' | 'price' | 'lay' | 'mine';

export interface Column {
  name: ColumnName;
  x: number;
  width: number;
}

/** The heads, which the canvas shares with the rows. */
export const HEAD_HEIGHT = 24;

/** From the left, for a right thumb: what is only read lies furthest from it. */
const SHARES: [ColumnName, number][] = [
  ['hedge', 6],
  ['traded', 5],
  ['back', 7],
  ['price', 6],
  ['lay', 7],
  ['mine', 6],
];

const NARROWEST_SHARE = TARGET / 6;

/** Where the chosen columns would make a cell narrower than a thumb, the traded volume gives way. */
export function layColumns(width: number, chosen: readonly LadderColumn[], leftHanded: boolean): Column[] {
  const wanted = SHARES.filter(([name]) => (name !== 'hedge' && name !== 'traded') || chosen.includes(name));
  const fits = width >= NARROWEST_SHARE * sumBy(wanted, ([, share]) => share);
  const shown = wanted.filter(([name]) => fits || name !== 'traded');
  if (leftHanded) shown.reverse();
  const unit = width / sumBy(shown, ([, share]) => share);
  let shares = 0;
  return shown.map(([name, share]) => {
    const x = Math.round(shares * unit);
    shares += share;
    return { name, x, width: Math.round(shares * unit) - x };
  });
}
