import { formatVisitDistance } from './visitDistance';

const store = { lat: 13, lng: 80 };

describe('formatVisitDistance', () => {
  it.each([
    ['55 m away', 13.0005, 8, 'at the store'],
    ['167 m away with an accurate fix', 13.0015, 8, '0.2 km from the store'],
    ['167 m away with a fix accurate to 80 m', 13.0015, 80, 'at the store'],
    [
      '1.1 km away with a fix accurate to 2 km',
      13.01,
      2000,
      '1.1 km from the store',
    ],
  ])('describes a visit %s', (_description, lat, accuracyMeters, expected) => {
    expect(formatVisitDistance({ lat, lng: 80, accuracyMeters }, store)).toBe(
      expected,
    );
  });

  it('returns null without a fix', () => {
    expect(formatVisitDistance({ lat: null, lng: null }, store)).toBeNull();
  });

  it('returns null for a party without coordinates', () => {
    expect(formatVisitDistance(store, { lat: null, lng: null })).toBeNull();
  });
});
