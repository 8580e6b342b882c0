import { createNativePermission } from './nativePermission';

function createPermission(granted: boolean, canAskAgain: boolean) {
  const getResponse = async () => ({ granted, canAskAgain });
  return createNativePermission(getResponse, getResponse);
}

it.each([
  [true, true, 'granted'],
  [false, true, 'undetermined'],
  [false, false, 'denied'],
])(
  'maps granted %s and canAskAgain %s to %s',
  async (granted, canAskAgain, expectedStatus) => {
    const { getPermission } = createPermission(granted, canAskAgain);

    expect(await getPermission()).toBe(expectedStatus);
  },
);

it('reports denied after a refused prompt although canAskAgain is true', async () => {
  const { getPermission, requestPermission } = createPermission(false, true);

  await requestPermission();

  expect(await getPermission()).toBe('denied');
});
