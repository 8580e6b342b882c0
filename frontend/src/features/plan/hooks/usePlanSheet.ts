import { router } from 'expo-router';
import { useState } from 'react';

import { useFindParty } from '../../../domain/territory/useFindParty';
import { toVisitParty } from '../../../domain/visits/createPlannedVisit';
import type { OpenSheet, PlanSheet } from '../lib/planSheet';
import { usePlanParams } from './usePlanParams';

interface PlanSheetState {
  sheet: PlanSheet | null;
  openSheet: OpenSheet;
  closeSheet: () => void;
}

/** A link that names a party opens Add visit with that party. */
export function usePlanSheet(): PlanSheetState {
  const { partyType, partyId } = usePlanParams();
  const findParty = useFindParty();
  const [sheet, setSheet] = useState<PlanSheet | null>(null);

  const linkedParty = partyId ? findParty(partyType, partyId) : null;
  if (linkedParty) {
    return {
      sheet: { type: 'add', party: toVisitParty(linkedParty) },
      openSheet: setSheet,
      closeSheet: () =>
        router.setParams({ partyType: undefined, partyId: undefined }),
    };
  }
  return { sheet, openSheet: setSheet, closeSheet: () => setSheet(null) };
}
