import { sumBy } from 'remeda';
import type { LadderColumn } from '../../../state/device.ts';
import { TARGET } from '../../../ui/theme.ts';

export type ColumnName = 'hedge' | 'trail' | 'traded' | 'back' | 'price' | 'lay' | 'mine';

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
  ['trail', 4],
  ['mine', 6],
];

/** A compact row. It is still above the 24 points that a target must have. */
const LOWEST_ROW = 26;
/** Rows shrink, as far as compact ones, to show this many. */
const FEWEST_ROWS = 6;

export function rowsIn(height: number, compact: boolean): number {
  const most = Math.max(1, Math.floor(height / LOWEST_ROW));
  return compact ? most : Math.min(most, Math.max(FEWEST_ROWS, Math.floor(height / TARGET)));
}

const NARROWEST_SHARE = TARGET / 6;

function widthFor(shares: typeof SHARES): number {
  return Math.ceil(NARROWEST_SHARE * sumBy(shares, ([, share]) => share));
}

function sharesOf(chosen: readonly LadderColumn[]): typeof SHARES {
  return SHARES.filter(([name]) => {
    const choice = name === 'trail' ? 'traded' : name;
    return (choice !== 'hedge' && choice !== 'traded') || chosen.includes(choice);
  });
}

/** The least width at which every cell that can be tapped is as wide as a thumb. */
export function narrowestLadder(chosen: readonly LadderColumn[]): number {
  return widthFor(sharesOf(chosen.filter((column) => column !== 'traded')));
}

/** Where the chosen columns would make a cell narrower than a thumb, the trail gives way, and then the traded volume. */
export function layColumns(width: number, chosen: readonly LadderColumn[], leftHanded: boolean): Column[] {
  const wanted = sharesOf(chosen);
  const withoutTrail = wanted.filter(([name]) => name !== 'trail');
  const shown =
    [wanted, withoutTrail].find((each) => width >= widthFor(each)) ??
    withoutTrail.filter(([name]) => name !== 'traded');
  if (leftHanded) shown.reverse();
  const unit = width / sumBy(shown, ([, share]) => share);
  let shares = 0;
  return shown.map(([name, share]) => {
    const x = Math.round(shares * unit);
    shares += share;
    return { name, x, width: Math.round(shares * unit) - x };
  });
}
