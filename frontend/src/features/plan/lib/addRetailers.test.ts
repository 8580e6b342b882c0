import { buildRetailer } from '../../../../../dev/fakes/api/builders';
import {
  buildDay,
  buildPlan,
  listShopNames,
} from '../../../../test/planFixtures';
import { addRetailers } from './addRetailers';

const SATURDAY = '2027-01-23';
const retailers = Object.entries({ C: 13.05, A: 13, D: 13.06, B: 13.04 }).map(
  ([name, lat]) => buildRetailer({ name, lat, lng: 80 }),
);
const schedule = {
  date: SATURDAY,
  recurrence: 'none',
  shouldOverflow: true,
} as const;
const almostFullPlan = buildPlan(buildDay(SATURDAY, listShopNames(28)));

describe('addRetailers', () => {
  it('orders the new stops along the shortest path', () => {
    const { addedVisits } = addRetailers(buildPlan(), retailers, schedule);

    expect(addedVisits.map((visit) => visit.partyName)).toEqual([
      'A',
      'B',
      'C',
      'D',
    ]);
  });

  it('continues with adjacent retailers on the next working day', () => {
    const { addedVisits } = addRetailers(almostFullPlan, retailers, schedule);

    expect(
      addedVisits.map((visit) => `${visit.date} ${visit.partyName}`).sort(),
    ).toEqual(['2027-01-23 A', '2027-01-23 B', '2027-01-25 C', '2027-01-25 D']);
  });

  it('reports the excess without shouldOverflow', () => {
    expect(
      addRetailers(almostFullPlan, retailers, {
        ...schedule,
        shouldOverflow: false,
      }).omissions,
    ).toMatchObject([{ reason: 'dayFull' }, { reason: 'dayFull' }]);
  });
});
