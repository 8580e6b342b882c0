import type { Coordinates } from '../../../utils/geo';
import { createSeededRandom } from '../../../utils/seededRandom';
import { optimizeVisitOrder } from './optimizeVisitOrder';
import { calculatePathLengthKm } from './pathLength';

const origin = { lat: 13, lng: 80 };

function generateStops(stopCount: number, seed: number): Coordinates[] {
  const getRandom = createSeededRandom(seed * 1_000_003);
  return Array.from({ length: stopCount }, () => ({
    lat: 12.95 + getRandom() / 10,
    lng: 79.95 + getRandom() / 10,
  }));
}

function findShortestLengthKm(from: Coordinates, stops: Coordinates[]): number {
  if (stops.length === 0) {
    return 0;
  }
  return Math.min(
    ...stops.map(
      (stop) =>
        calculatePathLengthKm(from, [stop]) +
        findShortestLengthKm(
          stop,
          stops.filter((other) => other !== stop),
        ),
    ),
  );
}

describe('optimizeVisitOrder', () => {
  const smallDays = [3, 4, 5, 6, 7, 8].flatMap((stopCount) =>
    [1, 2, 3, 4].map((seed) => ({ stopCount, seed: stopCount * 10 + seed })),
  );

  it.each(smallDays)(
    'matches brute force for $stopCount stops with seed $seed',
    ({ stopCount, seed }) => {
      const [firstStop = origin, ...otherStops] = optimizeVisitOrder(
        origin,
        generateStops(stopCount, seed),
      );

      expect(calculatePathLengthKm(firstStop, otherStops)).toBeCloseTo(
        findShortestLengthKm(firstStop, otherStops),
        6,
      );
    },
  );

  it('finds the shortest path through a grid of 30 stops', () => {
    // On the equator adjacent stops are 1.112 km apart, so 29 legs are at least 32.25 km.
    const stops = Array.from({ length: 30 }, (_, index) => ({
      lat: Math.floor(index / 6) / 100,
      lng: (index % 6) / 100,
    }));

    expect(
      calculatePathLengthKm(
        null,
        optimizeVisitOrder({ lat: 0, lng: 0 }, stops),
      ),
    ).toBeCloseTo(32.25, 2);
  });

  it('starts at the nearest stop even when another start is shorter', () => {
    const stops = [13.05, 12.98, 13.01].map((lat) => ({ lat, lng: 80 }));

    expect(optimizeVisitOrder(origin, stops).map((stop) => stop.lat)).toEqual([
      13.01, 12.98, 13.05,
    ]);
  });

  it('returns the same order for any input order', () => {
    const stops = generateStops(30, 5);

    expect(optimizeVisitOrder(origin, stops.slice().reverse())).toEqual(
      optimizeVisitOrder(origin, stops),
    );
  });

  it('returns every stop once when all share a position', () => {
    const stops = ['a', 'b', 'c', 'd'].map((id) => ({ id, ...origin }));

    expect(optimizeVisitOrder(origin, stops).map((stop) => stop.id)).toEqual([
      'a',
      'b',
      'c',
      'd',
    ]);
  });

  it('does not mutate stops', () => {
    const stops = generateStops(10, 6);

    optimizeVisitOrder(origin, stops);

    expect(stops).toEqual(generateStops(10, 6));
  });

  it.each([0, 1, 2, 30])(
    'returns %i distinct stops for as many',
    (stopCount) => {
      expect(
        new Set(optimizeVisitOrder(origin, generateStops(stopCount, 7))).size,
      ).toBe(stopCount);
    },
  );
});
