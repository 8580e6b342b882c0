import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonText } from '../locales/common';
import { ANIMATION_DURATION_MS, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { IsInSheetContext } from './Input';
import { useSheetStyles } from './Sheet.styles';
import { useSheetStack } from './SheetProvider';
import { useHideToastOnMount } from './ToastProvider';
import { useAndroidBack } from './useAndroidBack';

const TALL_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** `content` grows with its children, then scrolls. `tall` fills the screen and holds a SheetList. */
  size?: 'content' | 'tall';
  /** Rendered in a portal, outside the screen's contexts. */
  children: ReactNode;
}

// Unmounting closes the modal with its animation. Its dismiss() is not used, because it blocks a later present().
export function Sheet({
  isOpen,
  ...sheetProps
}: SheetProps): ReactElement | null {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

export function SheetSection({ children }: PropsWithChildren): ReactElement {
  const styles = useSheetStyles();
  return <View style={styles.section}>{children}</View>;
}

function OpenSheet({
  onClose,
  title,
  subtitle,
  size = 'content',
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const styles = useSheetStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const { isCovered } = useSheetStack();
  const isTall = size === 'tall';

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => Keyboard.dismiss();
  }, []);
  useAndroidBack(onClose);
  useHideToastOnMount();

  function handleDismiss(): void {
    // onDismiss also fires after unmounting, when onClose could close the sheet that was opened next.
    if (modalRef.current) {
      onClose();
    }
  }

  const content = (
    <View
      role="dialog"
      aria-label={title}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      onAccessibilityEscape={onClose}
      // The content outlives OpenSheet while it slides out; a second tap must not repeat its action.
      onStartShouldSetResponderCapture={() => modalRef.current === null}
      style={[
        isTall && styles.tall,
        { paddingBottom: insets.bottom + spacing.xs },
      ]}
    >
      <View style={[styles.section, styles.header]}>
        <View style={styles.headerText}>
          <AppText
            role="heading"
            variant="title"
            color="title"
            numberOfLines={2}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="secondary" numberOfLines={3}>
              {subtitle}
            </AppText>
          )}
        </View>
        {isTall && (
          <IconButton
            icon="close-outline"
            label={commonText.close}
            onPress={onClose}
          />
        )}
      </View>
      <IsInSheetContext value>
        {isTall ? children : <SheetSection>{children}</SheetSection>}
      </IsInSheetContext>
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // By default the whole sheet is one "adjustable" element, which hides its controls from screen readers.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.xl}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      animationConfigs={ANIMATION_CONFIG}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      {isTall ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          {content}
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

/** Keeps VoiceOver inside the sheet. */
function SheetContainer({ children }: PropsWithChildren): ReactElement {
  const styles = useSheetStyles();
  return (
    <View
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      {children}
    </View>
  );
}

function SheetBackdrop({
  style,
  ...backdropProps
}: BottomSheetBackdropProps): ReactElement {
  const styles = useSheetStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={commonText.dismiss}
      style={[style, styles.backdrop]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useSheetStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useSheetStyles();
  return <View style={styles.handle} />;
}
