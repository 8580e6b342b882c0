import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { InvalidFieldsContext } from './useScrollToInvalidField';

interface FieldProps {
  label: string;
  /** Shown at the end of the label's line, such as a character count. */
  detail?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function Field({
  label,
  detail,
  hint,
  error,
  children,
}: FieldProps): ReactElement {
  const invalidFields = useContext(InvalidFieldsContext);
  const fieldRef = useRef<View>(null);
  const isInvalid = Boolean(error);

  useEffect(() => {
    const field = fieldRef.current;
    if (!isInvalid || !field) {
      return undefined;
    }
    invalidFields?.add(field);
    return () => {
      invalidFields?.delete(field);
    };
  }, [invalidFields, isInvalid]);

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <View style={styles.line}>
        <AppText variant="fieldLabel" color="secondary" style={styles.text}>
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="secondary">
            {detail}
          </AppText>
        )}
      </View>
      {children}
      {isInvalid && (
        <View role="alert" aria-live="polite" style={styles.line}>
          <Icon name="alert-circle" size={17} color="danger" />
          <AppText variant="captionStrong" color="danger" style={styles.text}>
            {error}
          </AppText>
        </View>
      )}
      {!isInvalid && hint !== undefined && (
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  text: { flex: 1 },
});
