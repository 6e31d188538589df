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

/** From the left, for a right thumb. The hedge, which bets at a touch, lies furthest from it. */
const SHARES: [ColumnName, number][] = [
  ['hedge', 6],
  ['back', 7],
  ['price', 6],
  ['lay', 7],
  ['traded', 5],
  ['mine', 6],
];

const NARROWEST_SHARE = TARGET / 6;

function widthFor(shares: typeof SHARES): number {
  return Math.ceil(NARROWEST_SHARE * sumBy(shares, ([, share]) => share));
}

function sharesOf(chosen: readonly LadderColumn[]): typeof SHARES {
  return SHARES.filter(([name]) => (name !== 'hedge' && name !== 'traded') || chosen.includes(name));
}

/** The least width at which every cell that can be tapped is as wide as a thumb. */
export function narrowestLadder(chosen: readonly LadderColumn[]): number {
  return widthFor(sharesOf(chosen.filter((column) => column !== 'traded')));
}

/** Where the chosen columns would make a cell narrower than a thumb, the traded volume gives way. */
export function layColumns(width: number, chosen: readonly LadderColumn[], leftHanded: boolean): Column[] {
  const wanted = sharesOf(chosen);
  const fits = width >= widthFor(wanted);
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
