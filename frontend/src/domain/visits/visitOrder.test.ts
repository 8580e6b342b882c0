import { sortVisits } from './visitOrder';

describe('sortVisits', () => {
  it('puts rescheduled originals after the stops', () => {
    const visits = sortVisits([
      { id: 'a', slot: 1, status: 'rescheduled' },
      { id: 'b', slot: 2, status: 'done' },
      { id: 'c', slot: 1, status: 'planned' },
    ]);

    expect(visits.map((visit) => visit.id)).toEqual(['c', 'b', 'a']);
  });

  it('orders equal slots by id', () => {
    const visits = sortVisits([
      { id: 'b', slot: 1, status: 'planned' },
      { id: 'a', slot: 1, status: 'planned' },
    ]);

    expect(visits.map((visit) => visit.id)).toEqual(['a', 'b']);
  });
});
