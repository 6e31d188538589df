import { makeStyles, space } from '../../../ui/theme.ts';
import { NAME_ABOVE_HEIGHT } from './grid-layout.ts';

export const useGridStyles = makeStyles((colors) => ({
  grows: { flex: 1 },
  heads: { flexDirection: 'row', alignItems: 'center', height: 20, paddingLeft: space.s, paddingRight: 2 },
  corner: { position: 'absolute', left: space.s },
  footnote: { padding: space.s },
  head: { paddingHorizontal: space.s },
  block: { backgroundColor: colors.surface },
  nameBeside: { height: '100%', justifyContent: 'center', paddingLeft: space.s, paddingRight: space.xs },
  nameAbove: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    height: NAME_ABOVE_HEIGHT,
    marginTop: 2,
    paddingHorizontal: space.s,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  // Fixed, so that a name does not jump as its move comes and goes.
  figures: { flexDirection: 'row', alignItems: 'center', height: 14 },
  shrinks: { flexShrink: 1 },
  cells: { position: 'absolute', flexDirection: 'row' },
  pressed: { flex: 1, outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2, outlineColor: colors.accent },
  result: { alignItems: 'center', paddingHorizontal: 6 },
}));
