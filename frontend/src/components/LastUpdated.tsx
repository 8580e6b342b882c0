import type { ReactElement } from 'react';

import { useToday } from '../domain/clock/useToday';
import { commonText } from '../locales/common';
import { formatDateTime } from '../utils/dateFormat';
import type { Timestamp } from '../utils/dates';
import { AppText } from './AppText';

export function LastUpdated({
  updatedAt,
}: {
  updatedAt: Timestamp | null;
}): ReactElement | null {
  const today = useToday();
  if (updatedAt === null) {
    return null;
  }
  return (
    <AppText variant="caption" color="secondary">
      {commonText.read.lastUpdated(formatDateTime(updatedAt, today))}
    </AppText>
  );
}
