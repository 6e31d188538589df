import { makeStyles, radius, space, TARGET } from '../../../ui/theme.ts';

export const useBarStyles = makeStyles((colors) => ({
  bar: { flexDirection: 'row', height: TARGET, paddingRight: 2, backgroundColor: colors.surface },
  related: { flex: 1, minWidth: 0, marginRight: space.xs },
  // The border is the bar's own colour: it spaces the keys and takes nothing from their targets.
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control + 2,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.raised,
  },
  cancel: { width: 56 },
  cancelling: { backgroundColor: colors.lossSoft },
  cashOut: { width: 92 },
  winning: { backgroundColor: colors.accentSoft },
  losing: { backgroundColor: colors.lossSoft },
}));
