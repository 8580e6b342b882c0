import {
  getCalendarCaption,
  getCreditCaption,
  getPlanCaption,
  getStoresCaption,
  getTargetsCaption,
} from './tileCaptions';

describe('getTargetsCaption', () => {
  it.each([
    [7, 2, '2 behind pace'],
    [7, 0, 'All on pace'],
    [0, 0, 'None this month'],
  ])(
    'describes %d distributors with %d behind pace as "%s"',
    (distributorCount, behindPaceCount, expected) => {
      expect(getTargetsCaption(distributorCount, behindPaceCount).text).toBe(
        expected,
      );
    },
  );
});

describe('getPlanCaption', () => {
  it.each([
    [12, 7, '7 visits left'],
    [12, 1, '1 visit left'],
    [12, 0, 'Finished for today'],
    [0, 0, 'Plan your day'],
  ])(
    'describes %d visits with %d planned as "%s"',
    (totalCount, plannedCount, expected) => {
      expect(getPlanCaption({ totalCount, plannedCount }).text).toBe(expected);
    },
  );
});

describe('getCreditCaption', () => {
  it.each([
    [1, { text: '1 over limit', tone: 'danger' }],
    [0, { text: 'None over limit' }],
  ])(
    'describes %d distributors over their limit',
    (overLimitCount, expected) => {
      expect(getCreditCaption(overLimitCount)).toEqual(expected);
    },
  );
});

describe('getStoresCaption', () => {
  it('counts pending stores', () => {
    expect(getStoresCaption(['synced', 'pending', 'rejected'])).toEqual({
      text: '1 pending',
    });
  });

  it('counts rejected stores when none is pending', () => {
    expect(getStoresCaption(['synced', 'rejected']).text).toBe('1 rejected');
  });

  it('reports failed uploads before pending stores', () => {
    expect(getStoresCaption(['pending', 'failed'])).toEqual({
      text: '1 failed',
      tone: 'danger',
    });
  });
});

describe('getCalendarCaption', () => {
  it('names the first day off after today', () => {
    const records = [
      { date: '2027-01-21', status: 'present' },
      { date: '2027-01-28', status: 'leave' },
      { date: '2027-01-30', status: 'weekoff' },
    ] as const;

    expect(getCalendarCaption(records, '2027-01-21').text).toBe(
      'Leave on 28 Jan',
    );
  });

  it('ignores past leave', () => {
    expect(
      getCalendarCaption(
        [{ date: '2027-01-20', status: 'leave' }],
        '2027-01-21',
      ).text,
    ).toBe('Plan your leave');
  });
});
