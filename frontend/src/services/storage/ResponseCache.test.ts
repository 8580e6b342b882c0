import { MemoryStorage } from '../../../../dev/fakes/MemoryStorage';
import { ResponseCache } from './ResponseCache';

const DAY_MS = 86_400_000;

let storage: MemoryStorage;

beforeEach(() => {
  storage = new MemoryStorage();
});

// Each call uses a new instance, which has nothing in memory, as after a restart.
function writeResponse(
  url: string,
  data: unknown,
  fetchedAtMs = 0,
  userId = 'user-1',
) {
  return new ResponseCache(storage, userId).writeResponse(
    url,
    { data, etag: '"1"', fetchedAtMs },
    JSON.stringify(data),
  );
}

async function readData(url: string, userId = 'user-1') {
  const response = await new ResponseCache(storage, userId).readResponse(url);
  return response?.data;
}

it('stores a large Tamil response in values under 500 kB', async () => {
  const names = Array<string>(40_000).fill('முருகன்மளிகைக்கடை');

  await writeResponse('/retailers', names);

  const byteCounts = [...storage.values.values()].map(
    (value) => new Blob([value]).size,
  );
  expect(Math.max(...byteCounts)).toBeLessThan(500_000);
  expect(await readData('/retailers')).toEqual(names);
});

it('keeps the previous response when a write is interrupted', async () => {
  await writeResponse('/routes', ['old']);
  storage.isWriteFailing = (key) => key.includes('/headers/');

  await expect(writeResponse('/routes', ['new'])).rejects.toThrow();

  expect(await readData('/routes')).toEqual(['old']);
});

it('removes the chunks of a replaced response', async () => {
  await writeResponse('/routes', ['x'.repeat(400_000)]);

  await writeResponse('/routes', ['short']);

  expect(storage.values.size).toBe(2);
});

it('treats a response with a missing chunk as absent', async () => {
  await writeResponse('/routes', ['x'.repeat(400_000)]);

  storage.values.delete('beatbook/users/user-1/responses/chunks/routes#1.1');

  expect(await readData('/routes')).toBeUndefined();
});

describe('evictResponses', () => {
  function evictResponses(nowMs: number) {
    return new ResponseCache(storage, 'user-1').evictResponses(nowMs);
  }

  it.each([
    [35, []],
    [36, undefined],
  ])('leaves a response of %i days as %p', async (ageInDays, expected) => {
    await writeResponse('/routes', []);

    await evictResponses(ageInDays * DAY_MS);

    expect(await readData('/routes')).toEqual(expected);
  });

  it('keeps the 100 newest responses', async () => {
    for (let index = 0; index <= 100; index += 1) {
      await writeResponse(`/retailers/${index}/history`, [index], index);
    }

    await evictResponses(100);

    expect(await readData('/retailers/0/history')).toBeUndefined();
    expect(await readData('/retailers/1/history')).toEqual([1]);
  });

  it("removes another user's responses but not their records", async () => {
    await writeResponse('/routes', [], 0, 'user-2');
    storage.values.set('beatbook/users/user-2/records/visit/visit-1', '{}');

    await evictResponses(0);

    expect([...storage.values.keys()]).toEqual([
      'beatbook/users/user-2/records/visit/visit-1',
    ]);
  });
});
