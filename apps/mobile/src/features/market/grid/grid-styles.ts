import { StyleSheet } from 'react-native';
import { makeStyles, radius, space, TARGET } from '../../../ui/theme.ts';

const NAME_WIDTH = 104;
const WIDEST_CELL = 72;

/** Undefined where six cells leave no room for a name beside them, which then goes above. */
export function cellWidthFor(screenWidth: number): number | undefined {
  const width = Math.floor((screenWidth - NAME_WIDTH) / 6);
  return width < TARGET ? undefined : Math.min(WIDEST_CELL, width);
}

export const useGridStyles = makeStyles((colors) => ({
  grows: { flex: 1 },
  heads: { flexDirection: 'row', alignItems: 'center', height: 20, paddingLeft: space.s, paddingRight: 2 },
  corner: { position: 'absolute', left: space.s },
  footnote: { padding: space.s },
  head: { paddingHorizontal: space.s },
  row: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    paddingVertical: 2,
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  stacked: { flexDirection: 'column' },
  nameBeside: { flex: 1, height: 52, justifyContent: 'center', paddingLeft: 6, paddingRight: space.xs },
  nameAbove: { flexDirection: 'row', alignItems: 'center', gap: space.s, height: 22, paddingHorizontal: 6 },
  cells: { flexDirection: 'row', minHeight: TARGET + 2 },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control + 1,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  result: { alignItems: 'flex-start', justifyContent: 'center', paddingHorizontal: 6 },
}));
