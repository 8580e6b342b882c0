import { createUseStyles } from '../theme/createUseStyles';
import { radius, spacing } from '../theme/metrics';

export const useSheetStyles = createUseStyles(({ colors }) => ({
  container: { pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.inputBorder,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headerText: { flex: 1 },
  section: {
    gap: 14,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  tall: { flex: 1 },
}));
