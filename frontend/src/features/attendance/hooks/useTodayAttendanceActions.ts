import { router, useNavigation } from 'expo-router';

import { useConfirm } from '../../../components/ConfirmProvider';
import { useToast } from '../../../components/ToastProvider';
import { useSaveAction } from '../../../components/useSaveAction';
import { createDayOffRecord } from '../../../domain/attendance/attendanceRules';
import { useRecordActions } from '../../../domain/records/useRecordActions';
import { attendanceText } from '../../../locales/attendance';
import type { BusinessDate } from '../../../utils/dates';
import type { DayOffStatus } from '../../../utils/workingDays';

interface TodayAttendanceActions {
  markDayOff: (status: DayOffStatus) => Promise<void>;
  cancelDayOff: (status: DayOffStatus) => Promise<void>;
  retryUpload: () => Promise<void>;
  returnToHome: () => void;
}

export function useTodayAttendanceActions(
  today: BusinessDate,
): TodayAttendanceActions {
  const navigation = useNavigation();
  const { saveRecord, deleteRecord, retryRecord } = useRecordActions();
  const confirmAction = useConfirm();
  const runSave = useSaveAction();
  const showToast = useToast();

  function returnToHome(): void {
    // The user may have opened another screen while waiting for a fix.
    if (navigation.isFocused()) {
      router.dismissTo('/');
    }
  }

  function deleteTodayRecord(): Promise<void> {
    return runSave(() => deleteRecord('attendance', today));
  }

  function markDayOff(status: DayOffStatus): Promise<void> {
    return runSave(async () => {
      await saveRecord(
        'attendance',
        createDayOffRecord(status, today, new Date()),
      );
      showToast({
        message: attendanceText.dayOffSaved(attendanceText.status[status]),
        onUndo: deleteTodayRecord,
      });
      returnToHome();
    });
  }

  async function cancelDayOff(status: DayOffStatus): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `${attendanceText.cancelStatus[status]}?`,
      message: attendanceText.cancelDialog.message,
      confirmLabel: attendanceText.cancelDialog.confirm,
      cancelLabel: attendanceText.cancelDialog.keep,
    });
    if (isConfirmed) {
      await deleteTodayRecord();
    }
  }

  function retryUpload(): Promise<void> {
    return runSave(() => retryRecord('attendance', today));
  }

  return { markDayOff, cancelDayOff, retryUpload, returnToHome };
}
