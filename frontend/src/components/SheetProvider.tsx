import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  useEffect,
  useId,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequiredContext } from '../utils/useRequiredContext';

interface SheetStack {
  /** In opening order. */
  sheetIds: string[];
  setSheetIds: Dispatch<SetStateAction<string[]>>;
}

const SheetStackContext = createContext<SheetStack | null>(null);

/** Registers the calling sheet while it is mounted. `isCovered` is true under a sheet opened later. */
export function useSheetStack(): { isCovered: boolean } {
  const { sheetIds, setSheetIds } = useRequiredContext(
    SheetStackContext,
    'SheetStackContext',
  );
  const sheetId = useId();

  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);

  return { isCovered: sheetIds.slice(0, -1).includes(sheetId) };
}

/** Hosts the sheets. While one is open it hides `children` from TalkBack, which ignores `accessibilityViewIsModal`. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  return (
    <SheetStackContext value={{ sheetIds, setSheetIds }}>
      <BottomSheetModalProvider>
        <View
          // A flattened view would re-parent the native screens when the next prop changes.
          collapsable={false}
          importantForAccessibility={
            sheetIds.length > 0 ? 'no-hide-descendants' : 'auto'
          }
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
