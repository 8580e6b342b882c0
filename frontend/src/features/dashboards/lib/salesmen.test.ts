import { buildSalesman } from '../../../../../dev/fakes/api/builders';
import {
  calculateProductivePercent,
  sortSalesmen,
  sumActivity,
} from './salesmen';

const SALESMEN = [
  buildSalesman({
    name: 'Chandru',
    calls: 90,
    productiveCalls: 9,
    orderValue: 100,
    lastActiveAt: '2027-01-10T10:00:00Z',
  }),
  buildSalesman({ name: 'Bala' }),
  buildSalesman({
    name: 'Arun',
    calls: 10,
    productiveCalls: 9,
    orderValue: 500,
    lastActiveAt: '2027-01-20T10:00:00Z',
  }),
];

describe('sortSalesmen', () => {
  it.each([
    ['orderValue', ['Arun', 'Chandru', 'Bala']],
    ['calls', ['Chandru', 'Arun', 'Bala']],
    ['productiveShare', ['Arun', 'Chandru', 'Bala']],
    ['lastActive', ['Bala', 'Chandru', 'Arun']],
    ['name', ['Arun', 'Bala', 'Chandru']],
  ] as const)('sorts by %s', (sortKey, expectedOrder) => {
    expect(sortSalesmen(SALESMEN, sortKey).map(({ name }) => name)).toEqual(
      expectedOrder,
    );
  });
});

describe('sumActivity', () => {
  it('gives a team share that divides sums', () => {
    expect(calculateProductivePercent(sumActivity(SALESMEN))).toBe(18);
  });
});
