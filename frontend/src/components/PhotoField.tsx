import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAdapters } from '../device/adapters';
import {
  listRecordPhotos,
  removeRecordPhoto,
} from '../domain/photos/recordPhotos';
import { useCamera, type CameraOptions } from '../domain/photos/useCamera';
import { commonText } from '../locales/common';
import { photoText } from '../locales/photos';
import type { PhotoFields } from '../services/sync/recordTypes';
import { createUseStyles } from '../theme/createUseStyles';
import { radius } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Field } from './Field';
import { Icon } from './Icon';
import { Notice } from './Notice';
import { PhotoStrip, THUMBNAIL_SIZE } from './PhotoStrip';
import { Touchable } from './Touchable';

interface PhotoFieldProps extends Omit<CameraOptions, 'onPhotoAdded'> {
  value: PhotoFields;
  maxCount: number;
  onChange: (value: PhotoFields) => void;
}

export function PhotoField({
  value,
  maxCount,
  onChange,
  ...cameraOptions
}: PhotoFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { externalApps } = useAdapters();
  const camera = useCamera({
    ...cameraOptions,
    onPhotoAdded: (photoId) =>
      onChange({ ...value, photoIds: [...value.photoIds, photoId] }),
  });
  const photos = listRecordPhotos(value);

  if (camera.isDenied && photos.length === 0) {
    return (
      <Notice
        tone="neutral"
        icon="camera-outline"
        title={photoText.cameraDeniedTitle}
        message={photoText.cameraDeniedMessage}
        action={{
          label: commonText.location.openSettings,
          onPress: externalApps.openAppSettings,
        }}
      />
    );
  }
  return (
    <Field
      label={photoText.fieldLabel(photos.length, maxCount)}
      error={camera.hasFailed ? photoText.takeFailed : undefined}
    >
      <PhotoStrip
        photos={photos}
        // The new photo is appended to the `value` of the tap, which would revert a removal.
        onRemove={
          camera.isBusy
            ? undefined
            : (index) => onChange(removeRecordPhoto(value, index))
        }
      >
        {!camera.isDenied && photos.length < maxCount && (
          <Touchable
            aria-label={photoText.take}
            aria-busy={camera.isBusy}
            isDisabled={camera.isBusy}
            style={styles.cameraButton}
            onPress={camera.takePhoto}
          >
            {camera.isBusy ? (
              <ActivityIndicator aria-hidden color={colors.brandText} />
            ) : (
              <Icon name="camera-outline" size={24} color="brand" />
            )}
          </Touchable>
        )}
      </PhotoStrip>
    </Field>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  cameraButton: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
}));
