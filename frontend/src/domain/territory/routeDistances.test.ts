import { sortRoutesNearestFirst } from './routeDistances';

const ORIGIN = { lat: 13, lng: 80 };
const ROUTES = [
  { id: 'adyar', name: 'Adyar' },
  { id: 'guindy', name: 'Guindy' },
];

describe('sortRoutesNearestFirst', () => {
  it('measures a route to its nearest retailer', () => {
    const retailers = [
      { routeId: 'adyar', lat: 13.045, lng: 80 },
      { routeId: 'guindy', lat: 13.9, lng: 80 },
      { routeId: 'guindy', lat: 13.018, lng: 80 },
    ];

    const routes = sortRoutesNearestFirst(ROUTES, retailers, ORIGIN);

    expect(
      routes.map(({ item, distanceKm }) => [item.name, distanceKm?.toFixed(1)]),
    ).toEqual([
      ['Guindy', '2.0'],
      ['Adyar', '5.0'],
    ]);
  });

  it('puts a route without located retailers last', () => {
    const retailers = [
      { routeId: 'adyar', lat: null, lng: null },
      { routeId: 'guindy', lat: 13.9, lng: 80 },
    ];

    expect(sortRoutesNearestFirst(ROUTES, retailers, ORIGIN)[1]).toEqual({
      item: { id: 'adyar', name: 'Adyar' },
      distanceKm: null,
    });
  });
});
