import { findDuplicate } from './findDuplicate';

const STORE = { name: 'Lakshmi Provisions', lat: 13, lng: 80 };
const METERS_PER_LAT_DEGREE = 111_195;

function createShop(name: string, distanceMeters: number) {
  return { name, lat: 13 + distanceMeters / METERS_PER_LAT_DEGREE, lng: 80 };
}

describe('findDuplicate', () => {
  it('reports the distance of a similar shop within 30 m', () => {
    expect(
      findDuplicate(STORE, [createShop('Lakshmi Stores', 29.9)])
        ?.distanceMeters,
    ).toBeCloseTo(29.9);
  });

  it('returns the nearest of several similar shops', () => {
    const shops = [
      createShop('Lakshmi Stores', 20),
      createShop('Laxmi Mart', 10),
    ];

    expect(findDuplicate(STORE, shops)?.shop.name).toBe('Laxmi Mart');
  });

  it.each([
    ['a similar shop 30.1 m north', createShop('Lakshmi Stores', 30.1)],
    ['a similar shop 108 m east', { ...STORE, lng: 80.001 }],
    ['a similar shop without coordinates', { ...STORE, lat: null, lng: null }],
    ['a neighbour with another name', createShop('Kumar Provisions', 2)],
  ])('ignores %s', (_case, shop) => {
    expect(findDuplicate(STORE, [shop])).toBeNull();
  });
});
