import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMarkPresent } from '../domain/attendance/useMarkPresent';
import { attendanceText } from '../locales/attendance';
import { spacing } from '../theme/metrics';
import { hasCoordinates } from '../utils/geo';
import { playLightHaptic } from '../utils/haptics';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { useToast } from './ToastProvider';
import { useSaveAction } from './useSaveAction';

interface MarkPresentButtonProps {
  /** Where "Save without location" appears. It must not take the position of the button that was just tapped. */
  skipPosition: 'above' | 'below';
  isDisabled?: boolean;
  onMarked?: () => void;
}

export function MarkPresentButton({
  skipPosition,
  isDisabled,
  onMarked,
}: MarkPresentButtonProps): ReactElement {
  const { phase, markPresent, skipLocation } = useMarkPresent();
  const runSave = useSaveAction();
  const showToast = useToast();
  const isLocating = phase === 'locating';

  async function savePresent(): Promise<void> {
    const record = await markPresent();
    if (record) {
      playLightHaptic();
      showToast({
        message: hasCoordinates(record)
          ? attendanceText.presentSaved
          : attendanceText.presentSavedWithoutLocation,
      });
      onMarked?.();
    }
  }

  return (
    <View style={[styles.column, skipPosition === 'above' && styles.reversed]}>
      <ButtonRow>
        <Button
          icon="location-outline"
          label={
            isLocating
              ? attendanceText.location.locating
              : attendanceText.markStatus.present
          }
          isDisabled={isDisabled}
          isLoading={phase !== 'idle'}
          onPress={() => runSave(savePresent)}
        />
      </ButtonRow>
      {isLocating && (
        <ButtonRow>
          <Button
            variant="text"
            size="compact"
            label={attendanceText.location.skip}
            onPress={skipLocation}
          />
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', gap: spacing.xs },
  reversed: { flexDirection: 'column-reverse' },
});
