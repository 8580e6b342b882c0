import { sortNearestFirst } from './nearestFirst';

const ORIGIN = { lat: 13, lng: 80 };

function listSortedNames(...parameters: Parameters<typeof sortNearestFirst>) {
  return sortNearestFirst(...parameters).map(({ item }) => item.name);
}

describe('sortNearestFirst', () => {
  it('orders by the unrounded distance', () => {
    const shops = [
      { name: 'Anand', lat: 13.0091, lng: 80 },
      { name: 'Balaji', lat: 13.009, lng: 80 },
    ];

    expect(listSortedNames(shops, ORIGIN)).toEqual(['Balaji', 'Anand']);
  });

  it('puts items without coordinates last, by name', () => {
    const shops = [
      { name: 'Balaji', lat: null, lng: null },
      { name: 'Anand', lat: null, lng: null },
      { name: 'Velan', lat: 14, lng: 80 },
    ];

    expect(listSortedNames(shops, ORIGIN)).toEqual([
      'Velan',
      'Anand',
      'Balaji',
    ]);
  });

  it('orders by name when origin is null', () => {
    const shops = [
      { name: 'Velan', ...ORIGIN },
      { name: 'anand', lat: 14, lng: 80 },
    ];

    expect(listSortedNames(shops, null)).toEqual(['anand', 'Velan']);
  });
});
