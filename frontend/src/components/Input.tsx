import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  type ComponentType,
  createContext,
  type ReactElement,
  type Ref,
  useContext,
  useState,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, typography } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { useInputStyles } from './Input.styles';

export const IsInSheetContext = createContext(false);

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

// A sheet moves above the keyboard only for its own input, whose ref is a TextInput although it is typed differently.
const SheetTextInput = BottomSheetTextInput as ComponentType<InputProps>;

export function Input({
  isInvalid = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps & { isInvalid?: boolean }): ReactElement {
  const inputStyles = useInputStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const InputComponent = useContext(IsInSheetContext)
    ? SheetTextInput
    : TextInput;

  return (
    <InputComponent
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.brandText}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        inputStyles.box,
        styles.text,
        { color: colors.textPrimary },
        inputProps.multiline && inputStyles.multiline,
        style,
        isFocused && inputStyles.focused,
        isInvalid && inputStyles.invalid,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: on iOS it moves single-line text off centre.
  text: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
});
