import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RecordPhoto } from '../domain/photos/recordPhotos';
import { commonText } from '../locales/common';
import { photoText } from '../locales/photos';
import { spacing } from '../theme/metrics';
import { darkTheme } from '../theme/themes';
import { ThemeContext } from '../theme/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { PhotoImage } from './PhotoImage';
import { ZoomView } from './ZoomView';

interface PhotoViewerProps {
  photos: readonly RecordPhoto[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({
  photos,
  initialIndex,
  onClose,
}: PhotoViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  const lastIndex = photos.length - 1;
  const title = photoText.position(index + 1, photos.length);

  function moveIndex(offset: number): void {
    setIndex(Math.min(Math.max(index + offset, 0), lastIndex));
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <ThemeContext value={darkTheme}>
        <GestureHandlerRootView
          style={[
            styles.viewer,
            { paddingTop: insets.top, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.bar}>
            <AppText variant="heading">{title}</AppText>
            <IconButton
              icon="close-outline"
              label={commonText.close}
              onPress={onClose}
            />
          </View>
          <ZoomView key={index} onSwipe={moveIndex}>
            {photo && (
              <PhotoImage
                photo={photo}
                size="full"
                label={title}
                fallback={
                  <AppText align="center" style={styles.bar}>
                    {photoText.loadFailed}
                  </AppText>
                }
              />
            )}
          </ZoomView>
          {photos.length > 1 && (
            <View style={styles.bar}>
              <IconButton
                icon="chevron-back-outline"
                label={photoText.previous}
                isDisabled={index === 0}
                onPress={() => moveIndex(-1)}
              />
              <IconButton
                icon="chevron-forward-outline"
                label={photoText.next}
                isDisabled={index === lastIndex}
                onPress={() => moveIndex(1)}
              />
            </View>
          )}
        </GestureHandlerRootView>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: darkTheme.colors.background },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.lg,
  },
});
