import { createUseStyles } from '../theme/createUseStyles';
import { spacing } from '../theme/metrics';

export const useListRowStyles = createUseStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.surfaceVariant },
  text: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rowWithActions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.lg,
  },
  besideActions: { flex: 1, paddingRight: 0 },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
