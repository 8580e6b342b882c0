import { calculateDistanceKm, findDistanceKm, formatDistance } from './geo';

it.each([
  [
    'one degree of latitude',
    { lat: 13, lng: 80 },
    { lat: 14, lng: 80 },
    111.195,
  ],
  [
    'one degree of longitude at 60° north',
    { lat: 60, lng: 0 },
    { lat: 60, lng: 1 },
    55.597,
  ],
  [
    'a path across the antimeridian',
    { lat: 0, lng: 179.5 },
    { lat: 0, lng: -179.5 },
    111.195,
  ],
])('calculateDistanceKm measures %s', (_description, from, to, expectedKm) => {
  expect(calculateDistanceKm(from, to)).toBeCloseTo(expectedKm, 3);
});

it('findDistanceKm returns null for an item without coordinates', () => {
  expect(
    findDistanceKm({ lat: 13, lng: 80 }, { lat: null, lng: null }),
  ).toBeNull();
});

it.each([
  [0.46, '0.5 km'],
  [12, '12.0 km'],
  [null, '—'],
])('formatDistance formats %s as %s', (distanceKm, expectedText) => {
  expect(formatDistance(distanceKm)).toBe(expectedText);
});
