import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../device/adapters';
import { useIsOnline } from '../domain/connectivity/useConnectivity';
import { getPhotoKey, type RecordPhoto } from '../domain/photos/recordPhotos';
import { usePhotoSource } from '../domain/session/usePhotoSource';

interface PhotoImageProps {
  photo: RecordPhoto;
  size: 'thumbnail' | 'full';
  label: string;
  /** Shown when the photo cannot be loaded. */
  fallback: ReactNode;
}

function LoadableImage({
  photo,
  size,
  label,
  fallback,
}: PhotoImageProps): ReactElement {
  const { photoFiles } = useAdapters();
  const getPhotoSource = usePhotoSource();
  const [hasFailed, setHasFailed] = useState(false);
  const [source] = useState(() =>
    'photoId' in photo
      ? { uri: photoFiles.getPhotoUri(photo.photoId) }
      : getPhotoSource(photo.photoUrl, size),
  );

  if (hasFailed) {
    return <View style={styles.fallback}>{fallback}</View>;
  }
  return (
    <Image
      source={source}
      accessibilityLabel={label}
      contentFit={size === 'full' ? 'contain' : 'cover'}
      style={StyleSheet.absoluteFill}
      onError={() => setHasFailed(true)}
    />
  );
}

/** Fills its parent. A failed download is retried when the connection changes. */
export function PhotoImage(props: PhotoImageProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <LoadableImage key={`${getPhotoKey(props.photo)} ${isOnline}`} {...props} />
  );
}

const styles = StyleSheet.create({
  fallback: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
