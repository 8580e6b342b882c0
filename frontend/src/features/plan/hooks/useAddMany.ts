import { useState } from 'react';

import { useRouteRetailers } from '../../../domain/territory/useTerritory';
import { listStops, type Plan } from '../../../domain/visits/plan';
import type { PlanChange } from '../../../domain/visits/PlanEditor';
import { usePlanForm } from '../../../domain/visits/usePlanForm';
import type { RetailerDto } from '../../../services/api/generatedApi';
import {
  addRetailers,
  previewRetailers,
  type BulkSchedule,
} from '../lib/addRetailers';
import { describeAddition } from '../lib/describeVisit';
import { returnToPlan } from '../lib/planNavigation';
import { useKeySet } from './useKeySet';
import { usePlanParams } from './usePlanParams';

export interface AddManyForm {
  plan: Plan;
  routeId: string | null;
  selectRoute: (routeId: string) => void;
  schedule: BulkSchedule;
  updateSchedule: (changes: Partial<BulkSchedule>) => void;
  retailers: readonly RetailerDto[];
  /** The parties that already have a visit on the chosen date. */
  plannedIds: ReadonlySet<string>;
  checkedIds: ReadonlySet<string>;
  availableCount: number;
  selectedCount: number;
  isAllSelected: boolean;
  toggleRetailer: (retailerId: string) => void;
  toggleAll: () => void;
  preview: PlanChange;
  isSaving: boolean;
  saveVisits: () => Promise<void>;
}

export function useAddMany(currentPlan: Plan): AddManyForm {
  const params = usePlanParams();
  const { plan, isSaving, submitWrite } = usePlanForm('visit', currentPlan);
  const [routeId, setRouteId] = useState(params.routeId ?? null);
  const [schedule, setSchedule] = useState<BulkSchedule>({
    date: params.plannableDate,
    recurrence: 'none',
    shouldOverflow: true,
  });
  const {
    keys: checkedIds,
    setKeys: setCheckedIds,
    toggleKey: toggleRetailer,
  } = useKeySet();
  const retailers = useRouteRetailers(routeId ?? '');

  const plannedIds = new Set(
    listStops(plan, schedule.date).map((stop) => stop.partyId),
  );
  const availableRetailers = retailers.filter(
    (retailer) => !plannedIds.has(retailer.id),
  );
  const selectedRetailers = availableRetailers.filter((retailer) =>
    checkedIds.has(retailer.id),
  );
  const isAllSelected =
    selectedRetailers.length > 0 &&
    selectedRetailers.length === availableRetailers.length;

  function selectRoute(newRouteId: string): void {
    setRouteId(newRouteId);
    setCheckedIds(new Set());
  }

  async function saveVisits(): Promise<void> {
    const change = addRetailers(plan, selectedRetailers, schedule);
    await submitWrite(change.write, describeAddition(change), () =>
      returnToPlan('day', change.addedVisits[0]?.date ?? schedule.date),
    );
  }

  return {
    plan,
    routeId,
    selectRoute,
    schedule,
    updateSchedule: (changes) => setSchedule({ ...schedule, ...changes }),
    retailers,
    plannedIds,
    checkedIds,
    availableCount: availableRetailers.length,
    selectedCount: selectedRetailers.length,
    isAllSelected,
    toggleRetailer,
    toggleAll: () =>
      setCheckedIds(
        new Set(
          isAllSelected
            ? []
            : availableRetailers.map((retailer) => retailer.id),
        ),
      ),
    preview: previewRetailers(plan, selectedRetailers, schedule),
    isSaving,
    saveVisits,
  };
}
