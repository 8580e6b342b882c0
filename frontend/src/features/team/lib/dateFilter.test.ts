import { resolveDateFilter } from './dateFilter';

describe('resolveDateFilter', () => {
  it.each([
    ['all', null],
    ['today', { from: '2027-02-03', to: '2027-02-03' }],
    ['last7Days', { from: '2027-01-28', to: '2027-02-03' }],
    ['thisMonth', { from: '2027-02-01', to: '2027-02-28' }],
  ] as const)('resolves %s to %j', (preset, expected) => {
    expect(resolveDateFilter(preset, '2027-02-03')).toEqual(expected);
  });
});
