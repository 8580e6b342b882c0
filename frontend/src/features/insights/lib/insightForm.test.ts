import {
  createEmptyValues,
  insightFormSchema,
  toEditableFields,
} from './insightForm';

it.each([
  ['4 characters', 'abcd', false],
  ['4 characters and spaces', '  abcd  ', false],
  ['4 astral code points', '🛒🛒🛒🛒', false],
  ['5 characters', 'abcde', true],
  ['1000 astral code points', '🛒'.repeat(1000), true],
  ['1001 characters', 'a'.repeat(1001), false],
])('validates text of %s', (_description, text, expectedIsValid) => {
  const result = insightFormSchema.safeParse({
    ...createEmptyValues(undefined),
    text,
  });

  expect(result.success).toBe(expectedIsValid);
});

it('drops stockLevel when type is not stock', () => {
  const fields = toEditableFields({
    ...createEmptyValues(undefined),
    type: 'other',
    stockLevel: 'low',
  });

  expect(fields.stockLevel).toBeNull();
});
