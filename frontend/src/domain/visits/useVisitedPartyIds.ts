import { useMemo } from 'react';

import {
  getFirstDateOfMonth,
  getLastDateOfMonth,
  type Month,
} from '../../utils/dates';
import { useRecords } from '../records/useRecords';

/** The retailers and stockists with a done visit in `month`, synced or not. */
export function useVisitedPartyIds(month: Month): ReadonlySet<string> {
  const { data: visits } = useRecords('visit', {
    from: getFirstDateOfMonth(month),
    to: getLastDateOfMonth(month),
  });
  return useMemo(
    () =>
      new Set(
        visits
          ?.filter((visit) => visit.status === 'done')
          .map((visit) => visit.partyId),
      ),
    [visits],
  );
}
