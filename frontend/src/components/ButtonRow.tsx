import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
} from 'react';
import { StyleSheet, View } from 'react-native';

const ButtonRowContext = createContext(false);

export function useIsInButtonRow(): boolean {
  return useContext(ButtonRowContext);
}

/**
 * Its buttons share the width, and stack when their labels do not fit side by side.
 * A button in a nested column needs a ButtonRow of its own, or Yoga grows it to the screen's height.
 */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ButtonRowContext value>
      <View style={styles.row}>{children}</View>
    </ButtonRowContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
