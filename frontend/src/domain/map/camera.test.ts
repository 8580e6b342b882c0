import { fitRegion, isInRegion } from './camera';

const SIZE = { width: 360, height: 240 };

describe('fitRegion', () => {
  it('centres on the bounds of the positions', () => {
    const positions = [
      { lat: 13, lng: 80 },
      { lat: 13.1, lng: 80.1 },
      { lat: 14, lng: 82 },
    ];

    expect(fitRegion(positions, SIZE)).toMatchObject({ lat: 13.5, lng: 81 });
  });

  it.each([
    ['north to south', { lat: 13.1, lng: 80 }],
    ['east to west', { lat: 13, lng: 80.1 }],
  ])('leaves a margin around positions spread %s', (_direction, position) => {
    const region = fitRegion([{ lat: 13, lng: 80 }, position], SIZE);

    expect(isInRegion(position, region, -0.1)).toBe(true);
  });

  it('limits the zoom for a single position', () => {
    expect(fitRegion([{ lat: 13, lng: 80 }], SIZE).latDelta).toBeCloseTo(
      0.0013,
      4,
    );
  });

  it('widens lngDelta for the aspect ratio and the latitude', () => {
    const { latDelta, lngDelta } = fitRegion([{ lat: 60, lng: 10 }], SIZE);

    expect(lngDelta / latDelta).toBeCloseTo(3);
  });
});
