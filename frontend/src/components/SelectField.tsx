import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonText } from '../locales/common';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Field } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { useInputStyles } from './Input.styles';
import { type PressHandler, Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  value: string | null;
  placeholder: string;
  onPress: PressHandler;
  detail?: string;
  icon?: IconName;
  hint?: string;
  error?: string;
  onClear?: () => void;
}

export function SelectField({
  label,
  value,
  placeholder,
  onPress,
  detail,
  icon,
  hint,
  error,
  onClear,
}: SelectFieldProps): ReactElement {
  const inputStyles = useInputStyles();
  const isClearable = onClear !== undefined && value !== null;

  return (
    <Field label={label} hint={hint} error={error}>
      <View>
        <Touchable
          aria-label={`${label}: ${value ?? placeholder}`}
          onPress={onPress}
          style={[
            inputStyles.box,
            styles.row,
            isClearable && inputStyles.withButton,
            Boolean(error) && inputStyles.invalid,
          ]}
        >
          {icon && <Icon name={icon} size={18} color="secondary" />}
          <AppText
            color={value === null ? 'secondary' : 'primary'}
            numberOfLines={2}
            style={styles.value}
          >
            {value ?? placeholder}
          </AppText>
          {detail !== undefined && (
            <AppText variant="caption" color="secondary">
              {detail}
            </AppText>
          )}
          {!isClearable && <Icon name="chevron-forward-outline" size={18} />}
        </Touchable>
        {isClearable && (
          <View style={inputStyles.button}>
            <IconButton
              variant="plain"
              icon="close-circle-outline"
              label={commonText.input.clear(label)}
              onPress={onClear}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  value: { flex: 1 },
});
