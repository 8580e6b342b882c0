import { splitIntoChunks } from './splitIntoChunks';

it.each([
  ['abcdefg', ['abc', 'def', 'g']],
  ['abc', ['abc']],
  ['ab🛒c', ['ab', '🛒c']],
  ['a🛒b', ['a🛒', 'b']],
])(
  'splits %s into %j without separating a surrogate pair',
  (text, expected) => {
    expect(splitIntoChunks(text, 3)).toEqual(expected);
  },
);
