import { createUseStyles } from '../theme/createUseStyles';
import { radius, spacing } from '../theme/metrics';

export const useHomeFrameStyles = createUseStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  circles: { overflow: 'hidden' },
  circle: {
    position: 'absolute',
    width: 260,
    height: 260,
    borderRadius: radius.pill,
    backgroundColor: colors.backgroundCircle,
  },
  topCircle: { top: -110, left: -110 },
  bottomCircle: { right: -140, bottom: -60 },
  greeting: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    paddingLeft: 18,
    paddingRight: spacing.md,
  },
  greetingContent: { flex: 1 },
  greetingText: { maxWidth: '100%' },
}));
