import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { DEFAULT_BOTTOM_BAR_HEIGHT } from './bottomBarHeight';
import { useBodyPadding } from './useBodyPadding';
import {
  InvalidFieldsContext,
  useScrollToInvalidField,
} from './useScrollToInvalidField';

const FIELD_ERROR_HEIGHT = 40;

interface FormBodyProps {
  submitCount: number;
  children: ReactNode;
}

export function FormBody({
  submitCount,
  children,
}: FormBodyProps): ReactElement {
  const bodyPadding = useBodyPadding();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { invalidFields, contentRef } = useScrollToInvalidField(
    scrollRef,
    submitCount,
  );

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={DEFAULT_BOTTOM_BAR_HEIGHT + FIELD_ERROR_HEIGHT}
      keyboardShouldPersistTaps="handled"
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, bodyPadding]}
      >
        <InvalidFieldsContext value={invalidFields}>
          {children}
        </InvalidFieldsContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14 },
});
