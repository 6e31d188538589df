import { TARGET } from '../../../ui/theme.ts';

/** A tab with room for a name over a price and a profit. */
export const WIDE_TAB = 96;
/** Five or six letters of a name. */
const EASY_TAB = 52;

export interface StripRoom {
  width: number;
  mostRows: number;
  /** Beside the ladder, where more rows cost it nothing. */
  beside: boolean;
}

/** How many tabs go in a row, so that every runner is in view at once. Undefined where they cannot all be. */
export function stripColumns(count: number, room: StripRoom, narrowest = TARGET): number | undefined {
  const { width, mostRows, beside } = room;
  for (let rows = beside ? mostRows : 1; rows <= mostRows; rows++) {
    const columns = Math.ceil(count / rows);
    if (width / columns >= (rows === mostRows ? narrowest : Math.max(narrowest, EASY_TAB))) return columns;
  }
  return undefined;
}
