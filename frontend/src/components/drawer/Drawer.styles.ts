import { createUseStyles } from '../../theme/createUseStyles';
import { radius, spacing } from '../../theme/metrics';

export const useDrawerStyles = createUseStyles(({ colors }) => ({
  overlay: {
    alignItems: 'flex-end',
    overflow: 'hidden',
    paddingRight: spacing.md,
  },
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  panel: {
    flex: 1,
    width: 296,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.brand,
  },
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    margin: spacing.lg,
    marginBottom: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
  items: { gap: spacing.xxs, paddingHorizontal: spacing.lg },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.onBrandOverlay,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.button,
  },
  highlighted: { backgroundColor: colors.onBrandOverlay },
  currentIcon: { backgroundColor: colors.surface },
}));
