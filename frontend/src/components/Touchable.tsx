import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY } from '../theme/metrics';

/** A handler that may be asynchronous. Its result is ignored, so it must handle its own errors. */
export type PressHandler = () => unknown;

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'disabled'
> {
  onPress: PressHandler;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role with pressed and disabled states. */
export function Touchable({
  onPress,
  isDisabled = false,
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      onPress={() => {
        onPress();
      }}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        isDisabled && !pressableProps['aria-busy'] && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
