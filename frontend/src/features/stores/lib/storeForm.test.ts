import {
  createEmptyStoreValues,
  hasUserInput,
  storeFormSchema,
  type StoreFormValues,
} from './storeForm';

const GPS_PIN = { lat: 13, lng: 80, accuracyMeters: 8, isMocked: false };

function listErrorMessages(overrides: Partial<StoreFormValues>) {
  const { error } = storeFormSchema.safeParse({
    ...createEmptyStoreValues(),
    name: 'Velan Stores',
    pin: GPS_PIN,
    routeId: 'route-1',
    ...overrides,
  });
  return error?.issues.map(({ message }) => message) ?? [];
}

describe('storeFormSchema', () => {
  it.each([
    ['3 characters', 'Raj'],
    ['80 characters', 'a'.repeat(80)],
    ['80 surrogate pairs', '🛒'.repeat(80)],
  ])('accepts a name of %s', (_case, name) => {
    expect(listErrorMessages({ name })).toEqual([]);
  });

  it.each([
    [
      'a name of 2 characters after trimming',
      { name: ' SK ' },
      'Enter a name of 3 to 80 characters',
    ],
    [
      'a name of 81 characters',
      { name: 'a'.repeat(81) },
      'Enter a name of 3 to 80 characters',
    ],
    [
      'an address of 301 characters',
      { address: 'a'.repeat(301) },
      'Use at most 300 characters',
    ],
    ['a null pin', { pin: null }, 'Set the GPS pin before saving'],
    [
      'a null routeId',
      { routeId: null },
      'Choose the route this store belongs to',
    ],
  ])('rejects %s', (_case, overrides, expectedMessage) => {
    expect(listErrorMessages(overrides)).toEqual([expectedMessage]);
  });
});

describe('hasUserInput', () => {
  it.each<[boolean, string, Partial<StoreFormValues>]>([
    [
      false,
      'the automatic pin and route',
      { pin: GPS_PIN, routeId: 'route-1' },
    ],
    [true, 'a channel', { channel: 'Kirana' }],
    [true, 'a moved pin', { pin: { ...GPS_PIN, accuracyMeters: null } }],
    [true, 'a chosen route', { routeId: 'route-1', isRouteChosen: true }],
  ])('returns %s for %s', (expected, _case, overrides) => {
    expect(hasUserInput({ ...createEmptyStoreValues(), ...overrides })).toBe(
      expected,
    );
  });
});
