import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme/themes';
import type { Coordinates } from '../../utils/geo';

export interface MapPin extends Coordinates {
  id: string;
  name: string;
  /** Says in words what `tone`, `label` and `icon` show. */
  description: string;
  /** `success` means visited. */
  tone: Tone;
  /** One or two characters, such as a stop number. */
  label?: string;
  icon?: IconName;
}
