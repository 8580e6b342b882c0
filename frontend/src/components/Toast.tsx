import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonText } from '../locales/common';
import { createUseStyles } from '../theme/createUseStyles';
import {
  ANIMATION_DURATION_MS,
  radius,
  sizes,
  spacing,
} from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { type PressHandler, Touchable } from './Touchable';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
const TONE_ICONS = {
  success: 'checkmark-circle',
  info: 'information-circle',
  danger: 'alert-circle',
} as const;

export interface ToastOptions {
  message: string;
  tone?: keyof typeof TONE_ICONS;
  onUndo?: PressHandler;
}

interface ToastProps {
  options: ToastOptions;
  bottomBarHeight: number;
  onHide: () => void;
}

export function Toast({
  options,
  bottomBarHeight,
  onHide,
}: ToastProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, tone = 'success', onUndo } = options;
  const isError = tone === 'danger';
  const color = isError ? 'danger' : 'onBrand';
  const durationMs = onUndo || isError ? LONG_DURATION_MS : SHORT_DURATION_MS;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(options.message);
    const timeoutId = setTimeout(onHide, durationMs);
    return () => clearTimeout(timeoutId);
  }, [durationMs, onHide, options]);

  function undoAction(): void {
    onHide();
    onUndo?.();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[
        styles.container,
        !onUndo && styles.touchTransparent,
        { bottom: insets.bottom + bottomBarHeight + spacing.md },
      ]}
    >
      <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)}>
        <View role="status" style={[styles.toast, isError && styles.error]}>
          <Icon name={TONE_ICONS[tone]} color={color} />
          <AppText variant="label" color={color} style={styles.message}>
            {message}
          </AppText>
          {onUndo && (
            <Touchable onPress={undoAction} style={styles.undo}>
              <AppText variant="label" color={color}>
                {commonText.undo}
              </AppText>
            </Touchable>
          )}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createUseStyles(({ colors, tones }) => ({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  touchTransparent: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.control,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.toast,
  },
  error: {
    borderWidth: 1,
    borderColor: tones.danger.text,
    backgroundColor: tones.danger.tint,
  },
  message: { flex: 1, paddingVertical: spacing.md, paddingRight: spacing.xs },
  undo: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.icon,
    backgroundColor: colors.onBrandOverlay,
  },
}));
