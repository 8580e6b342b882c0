import { createUseStyles } from '../../theme/createUseStyles';
import { radius, sizes, spacing } from '../../theme/metrics';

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
  items: { flexGrow: 1, paddingHorizontal: spacing.lg },
  // Collapses on a short screen, so that every item fits without scrolling.
  itemGap: { flexGrow: 1, maxHeight: 6 },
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
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.button,
  },
  highlighted: { backgroundColor: colors.onBrandOverlay },
  currentIcon: { backgroundColor: colors.surface },
}));
