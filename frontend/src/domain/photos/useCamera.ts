import { useLocalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAdapters } from '../../device/adapters';
import { createRecordId } from '../../services/sync/createRecordId';
import { useCameraPermission } from './useCameraPermission';
import { useCameraFormHref } from './useCameraRecovery';

export interface CameraOptions {
  /** Must persist the form's draft. */
  onBeforeCamera: () => Promise<void>;
  /** True from the tap until the photo is stored. Saving the form meanwhile would omit the photo. */
  onBusyChange: (isBusy: boolean) => void;
  onPhotoAdded: (photoId: string) => void;
}

interface Camera {
  isDenied: boolean;
  isBusy: boolean;
  hasFailed: boolean;
  takePhoto: () => Promise<void>;
}

export function useCamera({
  onBeforeCamera,
  onBusyChange,
  onPhotoAdded,
}: CameraOptions): Camera {
  const { camera, photoFiles } = useAdapters();
  const cameraFormHref = useCameraFormHref();
  const pathname = usePathname();
  const params = useLocalSearchParams<Record<string, string>>();
  const { permission, requestPermission } = useCameraPermission();
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');

  async function storePhoto(temporaryUri: string | null): Promise<void> {
    if (temporaryUri) {
      const photoId = createRecordId();
      await photoFiles.savePhoto(photoId, temporaryUri);
      onPhotoAdded(photoId);
    }
  }

  async function takePhoto(): Promise<void> {
    setStatus('busy');
    onBusyChange(true);
    try {
      if ((await requestPermission()) === 'granted') {
        await Promise.all([
          onBeforeCamera(),
          cameraFormHref.saveDraft({ pathname, params }),
        ]);
        await storePhoto(await camera.takePhoto());
      }
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
    onBusyChange(false);
    await cameraFormHref.clearDraft();
  }

  const storeRecoveredPhoto = useEffectEvent(storePhoto);

  useEffect(() => {
    camera
      .recoverPendingPhoto()
      .then((temporaryUri) => storeRecoveredPhoto(temporaryUri))
      .catch(() => setStatus('failed'));
  }, [camera]);

  return {
    isDenied: permission === 'denied',
    isBusy: status === 'busy',
    hasFailed: status === 'failed',
    takePhoto,
  };
}
