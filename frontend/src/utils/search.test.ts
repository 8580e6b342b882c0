import { createSearchIndex, filterBySearch } from './search';

const NAMES = [
  'Nilgiri’s Café',
  'K.R. Medicals',
  'Sri Krishna Medicals',
  'முருகன் ஸ்டோர்ஸ்',
];

describe('filterBySearch', () => {
  it.each([
    ['MEDICAL', ['K.R. Medicals', 'Sri Krishna Medicals']],
    ['med  sri', ['Sri Krishna Medicals']],
    ["nilgiri's cafe", ['Nilgiri’s Café']],
    ['nilgiris', ['Nilgiri’s Café']],
    ['முருக', ['முருகன் ஸ்டோர்ஸ்']],
    ['(*', []],
    [' ', NAMES],
  ])('matches the query "%s" to %j', (query, expectedNames) => {
    const index = createSearchIndex(NAMES, (name) => name);

    expect(filterBySearch(index, query)).toEqual(expectedNames);
  });
});
