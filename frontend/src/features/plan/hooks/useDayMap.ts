import { useMemo, useState } from 'react';

import type { MapPin } from '../../../domain/map/mapPin';
import { useFindParty } from '../../../domain/territory/useFindParty';
import { listStops, type Plan } from '../../../domain/visits/plan';
import { VISIT_APPEARANCE } from '../../../domain/visits/visitAppearance';
import {
  getDisplayStatus,
  type DisplayStatus,
} from '../../../domain/visits/visitStatus';
import { planText } from '../../../locales/plan';
import type { LocalVisit } from '../../../services/sync/recordTypes';
import type { BusinessDate } from '../../../utils/dates';
import { hasCoordinates, type Coordinates } from '../../../utils/geo';
import { joinCaption } from '../../../utils/text';

interface MapStop {
  visit: LocalVisit;
  stopNumber: number;
  status: DisplayStatus;
  /** Null when the party has no coordinates. */
  pin: MapPin | null;
}

interface DayMap {
  stops: MapStop[];
  pins: MapPin[];
  selectedPinId: string | null;
  selectPin: (pinId: string | null) => void;
  /** The selected pin, or else that of the next stop. */
  destination: MapPin | undefined;
}

export function useDayMap(plan: Plan, date: BusinessDate): DayMap {
  const findParty = useFindParty();
  const [selectedPinId, selectPin] = useState<string | null>(null);

  const stops = useMemo(
    () =>
      listStops(plan, date).map((visit, index): MapStop => {
        const stop = {
          visit,
          stopNumber: index + 1,
          status: getDisplayStatus(visit, plan.today),
        };
        const party = findParty(visit.partyType, visit.partyId);
        return {
          ...stop,
          pin: party && hasCoordinates(party) ? createPin(stop, party) : null,
        };
      }),
    [plan, date, findParty],
  );
  const pins = useMemo(() => stops.flatMap((stop) => stop.pin ?? []), [stops]);
  const nextPin = stops.find(
    (stop) => stop.pin && stop.status === 'planned',
  )?.pin;

  return {
    stops,
    pins,
    selectedPinId,
    selectPin,
    destination:
      pins.find((pin) => pin.id === selectedPinId) ?? nextPin ?? pins[0],
  };
}

function createPin(
  { visit, stopNumber, status }: Omit<MapStop, 'pin'>,
  { lat, lng }: Coordinates,
): MapPin {
  const { label, tone } = VISIT_APPEARANCE[status];
  return {
    id: visit.id,
    name: visit.partyName,
    lat,
    lng,
    label: String(stopNumber),
    tone: status === 'planned' ? 'brand' : tone,
    description: joinCaption(planText.row.stop(stopNumber), label),
  };
}
