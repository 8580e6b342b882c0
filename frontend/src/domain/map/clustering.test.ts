import fc from 'fast-check';
import {
  clusterItems,
  findExpansionRegion,
  getClusterSpacing,
} from './clustering';

const SIZE = { width: 360, height: 240 };
const SPACING = 0.01;
const SHOP = { lat: 13, lng: 80 };

const positionsArbitrary = fc.array(
  fc.record({
    lat: fc.double({ min: 13, max: 13.05, noNaN: true }),
    lng: fc.double({ min: 80, max: 80.05, noNaN: true }),
  }),
  { minLength: 20, maxLength: 60 },
);

describe('clusterItems', () => {
  it.each([
    [0.1, [3]],
    [0.01, [2, 1]],
    [0.001, [1, 1, 1]],
  ])('at latSpacing %d forms clusters of %j', (latSpacing, expectedSizes) => {
    const shops = [SHOP, { lat: 12.998, lng: 79.998 }, { lat: 13.05, lng: 80 }];

    expect(
      clusterItems(shops, latSpacing).map(({ members }) => members.length),
    ).toEqual(expectedSizes);
  });

  it('puts every item in exactly one cluster', () => {
    fc.assert(
      fc.property(positionsArbitrary, (positions) => {
        const members = clusterItems(positions, SPACING).flatMap(
          (cluster) => cluster.members,
        );

        expect(members).toHaveLength(positions.length);
        expect(new Set(members).size).toBe(positions.length);
      }),
    );
  });

  it('keeps markers from overlapping', () => {
    fc.assert(
      fc.property(positionsArbitrary, (positions) => {
        const gaps = clusterItems(positions, SPACING).flatMap(
          (first, index, clusters) =>
            clusters
              .slice(index + 1)
              .map((second) =>
                Math.max(
                  Math.abs(first.lat - second.lat),
                  Math.abs(first.lng - second.lng),
                ),
              ),
        );

        expect(Math.min(...gaps)).toBeGreaterThan(0.0099);
      }),
    );
  });
});

describe('getClusterSpacing', () => {
  it('ignores the small change of latDelta that a pan causes', () => {
    const region = { ...SHOP, latDelta: 0.02, lngDelta: 0.03 };

    expect(getClusterSpacing({ ...region, latDelta: 0.02001 }, SIZE)).toBe(
      getClusterSpacing(region, SIZE),
    );
  });
});

describe('findExpansionRegion', () => {
  it('centres on members that a closer zoom separates', () => {
    const region = findExpansionRegion(
      { ...SHOP, members: [SHOP, { lat: 13.002, lng: 80 }] },
      SIZE,
    );

    expect(region?.lat).toBeCloseTo(13.001, 6);
  });

  it.each([
    ['at one coordinate', SHOP],
    ['5 m apart', { lat: 13.000045, lng: 80 }],
  ])('returns null for members %s', (_case, neighbor) => {
    expect(
      findExpansionRegion({ ...SHOP, members: [SHOP, neighbor] }, SIZE),
    ).toBeNull();
  });
});
