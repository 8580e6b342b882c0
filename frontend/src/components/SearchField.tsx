import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonText } from '../locales/common';
import { sizes, spacing } from '../theme/metrics';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { useInputStyles } from './Input.styles';

export interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const inputStyles = useInputStyles();
  const isClearable = props.value !== '';
  return (
    <View>
      <Input
        {...props}
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[isClearable && inputStyles.withButton, styles.input]}
      />
      <View style={styles.icon}>
        <Icon name="search-outline" size={18} color="secondary" />
      </View>
      {isClearable && (
        <View style={inputStyles.button}>
          <IconButton
            variant="plain"
            icon="close-circle-outline"
            label={commonText.search.clear}
            onPress={() => props.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.touchTarget, paddingLeft: 38 },
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: spacing.md,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
