import type { IconName } from '../../components/Icon';
import { visitText } from '../../locales/visits';
import type { Tone } from '../../theme/themes';
import type { DisplayStatus } from './visitStatus';

export const VISIT_APPEARANCE: Record<
  DisplayStatus,
  { label: string; tone: Tone; icon: IconName }
> = {
  planned: {
    label: visitText.status.planned,
    tone: 'info',
    icon: 'calendar-outline',
  },
  done: {
    label: visitText.status.done,
    tone: 'success',
    icon: 'checkmark-outline',
  },
  skipped: {
    label: visitText.status.skipped,
    tone: 'neutral',
    icon: 'close-outline',
  },
  rescheduled: {
    label: visitText.status.rescheduled,
    tone: 'info',
    icon: 'arrow-redo-outline',
  },
  missed: {
    label: visitText.status.missed,
    tone: 'warning',
    icon: 'alert-outline',
  },
};
