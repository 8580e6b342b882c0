import { createPresentRecord, isStatusAllowed } from './attendanceRules';

const TODAY = '2027-01-21';

describe('isStatusAllowed', () => {
  it.each([
    ['present', '2027-01-20', false],
    ['present', '2027-01-21', true],
    ['present', '2027-01-22', false],
    ['holiday', '2027-01-21', true],
    ['holiday', '2027-01-22', false],
    ['leave', '2027-01-20', false],
    ['leave', '2027-01-21', true],
    ['leave', '2027-03-22', true],
    ['leave', '2027-03-23', false],
    ['weekoff', '2027-03-22', true],
    ['weekoff', '2027-03-23', false],
  ] as const)('for %s on %s is %s', (status, date, expected) => {
    expect(isStatusAllowed(status, date, TODAY)).toBe(expected);
  });
});

describe('createPresentRecord', () => {
  it.each(['00:30', '23:30'])('uses the local date at %s', (time) => {
    expect(createPresentRecord(new Date(`2027-01-21T${time}`), null).date).toBe(
      '2027-01-21',
    );
  });

  it('stores the accuracy and mock flag of the fix', () => {
    const fix = {
      lat: 13.0827,
      lng: 80.2707,
      accuracyMeters: 12,
      isMocked: true,
    };

    expect(
      createPresentRecord(new Date('2027-01-21T09:04'), fix),
    ).toMatchObject(fix);
  });
});
