import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import type { OverviewDto } from '../src/overview/dto/overview.dto.js';
import type { User } from '../src/users/user.entity.js';
import { setClock } from './support/clock.js';
import { fetchJson } from './support/reads.js';
import { parseCompanyTime } from './support/stored-records.js';
import { createDistributor, createTarget } from './support/territory.js';
import { useTestServer } from './support/test-server.js';
import {
  createManager,
  createSupervisor,
  type TestUser,
} from './support/users.js';

const server = useTestServer();
let manager: TestUser;
let supervisor: TestUser;

beforeEach(() => setClock('2026-06-10T15:00:00+05:30'));

async function createSupervisorWithTarget(
  values: Partial<User>,
  achievedValue: number,
  targetValue: number,
): Promise<TestUser> {
  const user = await createSupervisor(server, values);
  const distributor = await createDistributor(server, { userId: user.id });
  await createTarget(server, distributor, {
    month: '2026-06',
    achievedValue,
    targetValue,
  });
  return user;
}

beforeAll(async () => {
  manager = await createManager(server, { region: 'South' });
  const managerId = manager.id;
  supervisor = await createSupervisorWithTarget(
    { name: 'Meera', region: 'South', managerId },
    1,
    2,
  );
  await createSupervisorWithTarget(
    { name: 'Farah', region: 'North', managerId },
    10,
    20,
  );
  await createSupervisorWithTarget(
    { name: 'Kiran', region: 'South' },
    100,
    200,
  );
  await createSupervisorWithTarget(
    { name: 'Ravi', region: 'North' },
    1000,
    2000,
  );
});

describe('GET /overview', () => {
  it("gives a supervisor the region's total and their own figures, and no colleague's", async () => {
    expect(await fetchJson(supervisor, '/overview')).toMatchObject({
      month: '2026-06',
      regionName: 'South',
      region: { target: { numerator: 101, denominator: 202 } },
      own: { target: { numerator: 1, denominator: 2 } },
      supervisors: [],
    });
  });

  it('gives a manager the total and rows of their direct reports in any region', async () => {
    expect(await fetchJson(manager, '/overview')).toMatchObject({
      region: { target: { numerator: 101, denominator: 202 } },
      own: { target: { numerator: 11, denominator: 22 } },
      supervisors: [
        { name: 'Farah', target: { numerator: 10, denominator: 20 } },
        {
          name: 'Meera',
          userId: supervisor.id,
          target: { numerator: 1, denominator: 2 },
        },
      ],
    });
  });

  it("leaves managers out of the region's working days", async () => {
    const { region } = await fetchJson<OverviewDto>(manager, '/overview');

    // Meera and Kiran have 8 working days each.
    expect(region.attendance).toEqual({ numerator: 0, denominator: 16 });
  });

  it('returns zeros for a manager without reports', async () => {
    const newManager = await createManager(server, { region: 'East' });

    expect(await fetchJson(newManager, '/overview')).toMatchObject({
      own: { target: { numerator: 0, denominator: 0 } },
      supervisors: [],
    });
  });

  it.each([
    ['2026-05', 1],
    ['2026-06', 0],
  ])(
    'lists a report deactivated in May under %s %i time(s)',
    async (month, rowCount) => {
      const otherManager = await createManager(server, { region: 'West' });
      await createSupervisor(server, {
        region: 'West',
        managerId: otherManager.id,
        isActive: false,
        deactivatedAt: parseCompanyTime('2026-05-20T10:00'),
      });

      const { supervisors } = await fetchJson<OverviewDto>(
        otherManager,
        '/overview',
        { month },
      );

      expect(supervisors).toHaveLength(rowCount);
    },
  );
});
