import { beforeEach, describe, expect, it } from 'vitest';
import {
  type Distributor,
  DistributorType,
} from '../src/distributors/distributor.entity.js';
import type { TargetDto } from '../src/targets/dto/target.dto.js';
import { setClock } from './support/clock.js';
import { fetchJson } from './support/reads.js';
import { createDistributor, createTarget } from './support/territory.js';
import { useTestServer } from './support/test-server.js';
import { createSupervisor, type TestUser } from './support/users.js';

const server = useTestServer();
let user: TestUser;
let distributor: Distributor;

beforeEach(async () => {
  // Still 31 May in UTC.
  setClock('2026-06-01T00:30:00+05:30');
  user = await createSupervisor(server);
  distributor = await createDistributor(server, {
    userId: user.id,
    name: 'Kaveri Agencies',
  });
});

describe('GET /targets', () => {
  it("sums a distributor's categories without floating-point error", async () => {
    const values = {
      month: '2026-05',
      updatedAt: new Date('2026-05-21T04:00:00Z'),
    };
    await createTarget(server, distributor, {
      ...values,
      category: 'Foods',
      targetValue: 350,
      achievedValue: 0.1,
      achievedAsOf: new Date('2026-05-19T15:00:00Z'),
    });
    await createTarget(server, distributor, {
      ...values,
      category: 'Hair oil',
      targetValue: 700,
      achievedValue: 0.2,
      achievedAsOf: new Date('2026-05-20T15:00:00Z'),
    });

    expect(await fetchJson(user, '/targets?month=2026-05')).toEqual([
      {
        distributor: {
          id: distributor.id,
          code: distributor.code,
          name: 'Kaveri Agencies',
          type: 'DD',
        },
        month: '2026-05',
        targetValue: 1050,
        achievedValue: 0.3,
        achievedAsOf: '2026-05-20T15:00:00.000Z',
        updatedAt: '2026-05-21T04:00:00.000Z',
        categories: [
          { category: 'Hair oil', targetValue: 700, achievedValue: 0.2 },
          { category: 'Foods', targetValue: 350, achievedValue: 0.1 },
        ],
      },
    ]);
  });

  it('returns a zero target with a negative achievement', async () => {
    await createTarget(server, distributor, {
      month: '2026-06',
      targetValue: 0,
      achievedValue: -250,
    });

    expect(await fetchJson(user, '/targets')).toMatchObject([
      { targetValue: 0, achievedValue: -250 },
    ]);
  });

  it("defaults month to the current month in the company's time zone", async () => {
    await createTarget(server, distributor, {
      month: '2026-05',
      targetValue: 500,
    });
    await createTarget(server, distributor, {
      month: '2026-06',
      targetValue: 600,
    });

    expect(await fetchJson(user, '/targets')).toMatchObject([
      { month: '2026-06', targetValue: 600 },
    ]);
  });

  it.each([
    { query: { type: 'DD' }, expectedTypes: ['DD'] },
    { query: { type: 'SD' }, expectedTypes: ['SD'] },
    { query: {}, expectedTypes: ['DD', 'SD'] },
  ])(
    'returns $expectedTypes for the query $query',
    async ({ query, expectedTypes }) => {
      const subDistributor = await createDistributor(server, {
        userId: user.id,
        name: 'Palar Trading',
        type: DistributorType.SubDistributor,
      });
      await createTarget(server, distributor, { month: '2026-06' });
      await createTarget(server, subDistributor, { month: '2026-06' });

      const targets = await fetchJson<TargetDto[]>(user, '/targets', query);

      expect(targets.map((target) => target.distributor.type)).toEqual(
        expectedTypes,
      );
    },
  );

  it("omits another user's targets", async () => {
    const otherUser = await createSupervisor(server);
    await createTarget(server, distributor, { month: '2026-06' });

    expect(await fetchJson(otherUser, '/targets')).toEqual([]);
  });

  it.each([
    ['month', '2026-13'],
    ['month', '2026-06-01'],
    ['type', 'XX'],
  ])('returns 422 when %s is %s', async (field, value) => {
    const response = await user.http.get('/targets').query({ [field]: value });

    expect(response).toMatchObject({
      status: 422,
      body: { fieldErrors: [{ field }] },
    });
  });
});
