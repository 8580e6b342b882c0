import { attendanceText } from '../locales/attendance';
import type { Tone } from '../theme/themes';
import type { DayStatus } from '../utils/workingDays';
import type { IconName } from './Icon';

export const ATTENDANCE_APPEARANCE: Record<
  DayStatus,
  { label: string; tone: Tone; icon: IconName }
> = {
  present: {
    label: attendanceText.status.present,
    tone: 'success',
    icon: 'checkmark-circle',
  },
  leave: {
    label: attendanceText.status.leave,
    tone: 'info',
    icon: 'airplane-outline',
  },
  holiday: {
    label: attendanceText.status.holiday,
    tone: 'accent',
    icon: 'sunny-outline',
  },
  weekoff: {
    label: attendanceText.status.weekoff,
    tone: 'neutral',
    icon: 'bed-outline',
  },
};
