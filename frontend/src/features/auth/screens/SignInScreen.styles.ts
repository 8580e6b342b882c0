import { createUseStyles } from '../../../theme/createUseStyles';
import { radius, spacing } from '../../../theme/metrics';

export const useSignInStyles = createUseStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.brand },
  circles: { overflow: 'hidden' },
  circle: {
    position: 'absolute',
    borderRadius: radius.pill,
    backgroundColor: colors.onBrandOverlay,
    opacity: 0.7,
  },
  topCircle: { top: -70, left: -90, width: 320, height: 320 },
  sideCircle: { top: 190, right: -110, width: 260, height: 260 },
  content: { flexGrow: 1, justifyContent: 'flex-end', padding: spacing.md },
  brand: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  appName: {
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    fontSize: 36,
    lineHeight: 44,
  },
  card: { gap: spacing.md, padding: 20, borderRadius: radius.sheet },
}));
