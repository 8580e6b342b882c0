import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { commonText } from '../locales/common';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { useInputStyles } from './Input.styles';

// Also applies while the password is shown as plain text.
const PASSWORD_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export interface TextFieldProps extends Omit<InputProps, 'style'> {
  label: string;
  error?: string;
  hint?: string;
  counter?: string;
}

export function TextField({
  label,
  error,
  hint,
  counter,
  secureTextEntry = false,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useInputStyles();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <Field label={label} detail={counter} hint={hint} error={error}>
      <View>
        <Input
          aria-label={label}
          {...(secureTextEntry && PASSWORD_INPUT_PROPS)}
          {...inputProps}
          isInvalid={Boolean(error)}
          secureTextEntry={secureTextEntry && !isPasswordVisible}
          style={secureTextEntry && styles.withButton}
        />
        {secureTextEntry && (
          <View style={styles.button}>
            <IconButton
              variant="plain"
              icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
              label={
                isPasswordVisible
                  ? commonText.input.hidePassword
                  : commonText.input.showPassword
              }
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}
