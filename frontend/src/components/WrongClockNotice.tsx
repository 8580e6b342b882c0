import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import type { ReactElement } from 'react';

import { useClockOffsetMinutes } from '../domain/connectivity/useConnectivity';
import { navigationText } from '../locales/navigation';
import { Notice } from './Notice';

export function WrongClockNotice(): ReactElement | null {
  const offsetMinutes = useClockOffsetMinutes();
  if (offsetMinutes === 0) {
    return null;
  }
  const duration = formatDistanceStrict(
    0,
    minutesToMilliseconds(offsetMinutes),
  );
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      title={navigationText.wrongClock.title(duration, offsetMinutes > 0)}
      message={navigationText.wrongClock.message}
    />
  );
}
