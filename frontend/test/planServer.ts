import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  buildRetailer,
  buildRoute,
  buildVisit,
} from '../../dev/fakes/api/builders';
import { FakeApiServer } from '../../dev/fakes/api/FakeApiServer';
import { getPositionAtDistance } from '../../dev/fakes/positions';
import type { VisitDto } from '../src/services/api/generatedApi';
import { buildParty } from './planFixtures';
import { advanceTime } from './userActions';

/** One route whose retailers lie north of the device: Anand at 0 km, Bala at 2 km and Chitra at 1 km. */
export function createPlanServer(visits: VisitDto[] = []) {
  const server = new FakeApiServer();
  server.data.routes = [buildRoute({ id: 'route-1', name: 'Mint Street' })];
  server.data.retailers = Object.entries({ Anand: 0, Bala: 2, Chitra: 1 }).map(
    ([name, distanceKm]) =>
      buildRetailer({ id: name, name, ...getPositionAtDistance(distanceKm) }),
  );
  server.addRecords('visit', visits);
  return server;
}

export function buildServerDay(
  date: string,
  names: readonly string[],
  overrides: Partial<VisitDto> = {},
) {
  return names.map((name, index) =>
    buildVisit({ ...buildParty(name), date, slot: index + 1, ...overrides }),
  );
}

/** The accessible names of the Day view's stops, in order. */
export function listStopRows() {
  return screen
    .queryAllByLabelText(/ · Stop \d+ · /)
    .map((row) => String(row.props.accessibilityLabel));
}

export function listStopNames() {
  return listStopRows().map((label) => label.split(' · ')[0]);
}

export async function pickParty(name: string) {
  fireEvent.press(
    within(screen.getByLabelText(/^Who (will|did) you visit/)).getByText(name),
  );
  await advanceTime();
}
