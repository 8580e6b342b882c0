import { useState } from 'react';
import {
  reorderItems,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';

import { useToast } from '../../../components/ToastProvider';
import { useLocationTracker } from '../../../domain/location/useLocationTracker';
import { useFindParty } from '../../../domain/territory/useFindParty';
import { listDayVisits, type Plan } from '../../../domain/visits/plan';
import { usePlanWriter } from '../../../domain/visits/usePlanWriter';
import { isPlanned, isStop } from '../../../domain/visits/visitStatus';
import { planText } from '../../../locales/plan';
import type { LocalVisit } from '../../../services/sync/recordTypes';
import type { BusinessDate } from '../../../utils/dates';
import {
  formatDistance,
  hasCoordinates,
  type Coordinates,
} from '../../../utils/geo';
import { findNearestOrder } from '../lib/nearestOrder';
import { calculatePathLengthKm } from '../lib/pathLength';
import { reorderStops } from '../lib/visitChanges';

const text = planText.nearestOrder;

interface DayOrder {
  visits: LocalVisit[];
  /** The length of the path through the planned stops. */
  remainingKm: number;
  moveStop: (event: ReorderableListReorderEvent) => Promise<void>;
  applyNearestOrder: () => Promise<void>;
}

/** Path lengths are measured from `origin`, or from the first planned stop when it is null. */
export function useDayOrder(
  plan: Plan,
  date: BusinessDate,
  origin: Coordinates | null,
): DayOrder {
  const saveWithUndo = usePlanWriter('visit');
  const tracker = useLocationTracker();
  const findParty = useFindParty();
  const showToast = useToast();
  // The list resets a dropped row at once. Without this it would jump back until the storage write resolves.
  const [unsavedOrder, setUnsavedOrder] = useState<LocalVisit[] | null>(null);
  const visits = unsavedOrder ?? listDayVisits(plan, date);
  const stops = visits.filter(isStop);
  const remainingPositions = listPlannedPositions(stops);
  const remainingKm = calculatePathLengthKm(origin, remainingPositions);

  function listPlannedPositions(dayStops: LocalVisit[]): Coordinates[] {
    return dayStops
      .filter(isPlanned)
      .flatMap((visit) => findParty(visit.partyType, visit.partyId) ?? [])
      .filter(hasCoordinates);
  }

  async function moveStop({
    from,
    to,
  }: ReorderableListReorderEvent): Promise<void> {
    const movedStop = stops[from];
    if (!movedStop) {
      return;
    }
    const newIndex = Math.min(to, stops.length - 1);
    const reorderedVisits = reorderItems(visits, from, newIndex);
    const { write } = reorderStops(plan, date, reorderedVisits.filter(isStop));
    setUnsavedOrder(reorderedVisits);
    await saveWithUndo(
      write,
      planText.actions.reordered(movedStop.partyName, newIndex + 1),
    );
    setUnsavedOrder(null);
  }

  async function applyNearestOrder(): Promise<void> {
    if (remainingPositions.length === 0) {
      showToast({ message: text.noCoordinates, tone: 'info' });
      return;
    }
    const { fix } = tracker.getState();
    const orderedStops = findNearestOrder(
      fix,
      stops.map((visit) => ({
        ...findParty(visit.partyType, visit.partyId),
        status: visit.status,
        visit,
      })),
    ).map((stop) => stop.visit);
    const appendFixNote = (message: string): string =>
      fix ? message : `${message} ${text.noFix}`;

    if (orderedStops.every((stop, index) => stop === stops[index])) {
      showToast({ message: appendFixNote(text.unchanged), tone: 'info' });
      return;
    }
    const message = text.applied(
      formatDistance(remainingKm),
      formatDistance(
        calculatePathLengthKm(origin, listPlannedPositions(orderedStops)),
      ),
    );
    await saveWithUndo(
      reorderStops(plan, date, orderedStops).write,
      appendFixNote(message),
    );
  }

  return { visits, remainingKm, moveStop, applyNearestOrder };
}
