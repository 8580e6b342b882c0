import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { getPhotoKey, type RecordPhoto } from '../domain/photos/recordPhotos';
import { photoText } from '../locales/photos';
import { createUseStyles } from '../theme/createUseStyles';
import { radius, sizes, spacing } from '../theme/metrics';
import { Icon } from './Icon';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';
import { Touchable } from './Touchable';

export const THUMBNAIL_SIZE = 88;

interface PhotoStripProps {
  photos: readonly RecordPhoto[];
  onRemove?: (index: number) => void;
  /** Follows the last thumbnail. */
  children?: ReactNode;
}

/** A row of thumbnails; each opens the full-screen viewer. */
export function PhotoStrip({
  photos,
  onRemove,
  children,
}: PhotoStripProps): ReactElement | null {
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  if (photos.length === 0 && !children) {
    return null;
  }
  return (
    <View style={styles.strip}>
      {photos.map((photo, index) => (
        <View key={getPhotoKey(photo)}>
          <Touchable
            aria-label={photoText.open(index + 1)}
            style={styles.thumbnail}
            onPress={() => setOpenIndex(index)}
          >
            <PhotoImage
              photo={photo}
              size="thumbnail"
              label={photoText.position(index + 1, photos.length)}
              fallback={
                <Icon name="image-outline" size={24} color="secondary" />
              }
            />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={photoText.remove(index + 1)}
              style={styles.removeButton}
              onPress={() => onRemove(index)}
            >
              <View style={styles.removeBadge}>
                <Icon name="close" size={16} color="onBrand" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {children}
      {openIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: radius.input,
    backgroundColor: colors.track,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeBadge: {
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.toast,
  },
}));
