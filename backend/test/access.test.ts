import { beforeAll, describe, expect, it } from 'vitest';
import { Attendance } from '../src/attendance/attendance.entity.js';
import { Insight } from '../src/insights/insight.entity.js';
import type { SyncedRecord } from '../src/records/synced-record.entity.js';
import { Store } from '../src/stores/store.entity.js';
import { Visit } from '../src/visits/visit.entity.js';
import {
  ACCESS_TABLE,
  ALL_ROLES,
  getBearerHeaders,
  getOwnerHeaders,
} from './support/access-table.js';
import {
  callOperation,
  type OperationResponse,
  OPERATIONS,
} from './support/operations.js';
import {
  createTeamFixture,
  PRIVATE_TEXT,
  type TeamFixture,
} from './support/team-fixture.js';
import { useTestServer } from './support/test-server.js';
import { createManager, createSupervisor } from './support/users.js';

const USER_FACTORIES = { supervisor: createSupervisor, manager: createManager };

const server = useTestServer();

function loadRecords(userId: string): Promise<SyncedRecord[][]> {
  return Promise.all(
    [Attendance, Visit, Insight, Store].map((entity) =>
      server.database.findBy<SyncedRecord>(entity, { userId }),
    ),
  );
}

it('has a row in ACCESS_TABLE for every operation in openapi.json', () => {
  const operationIds = OPERATIONS.map(({ operationId }) => operationId);

  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(operationIds.sort());
});

describe.each(
  OPERATIONS.filter(({ operationId }) => operationId in ACCESS_TABLE),
)('$method $path', (operation) => {
  const row = ACCESS_TABLE[operation.operationId];
  const { access, getInput, otherTeamStatus = 200 } = row;
  let team: TeamFixture;

  beforeAll(async () => {
    team = await createTeamFixture(server);
  });

  function sendRequest(
    headers: Record<string, string>,
  ): Promise<OperationResponse> {
    return callOperation(server, operation, getInput?.(team) ?? {}, headers);
  }

  it('succeeds for its intended caller', async () => {
    // A separate fixture, because this request may change its records.
    const ownTeam = await createTeamFixture(server);

    const { status } = await callOperation(
      server,
      operation,
      getInput?.(ownTeam) ?? {},
      getOwnerHeaders(row, ownTeam),
    );

    expect(status).toBeOneOf([200, 204]);
  });

  if (access === 'public') {
    return;
  }

  it('returns 401 to an anonymous caller', async () => {
    expect(await sendRequest({})).toMatchObject({ status: 401 });
  });

  if (access === 'apiKey') {
    it.each(ALL_ROLES)('returns 401 to a %s', async (role) => {
      expect(await sendRequest(getBearerHeaders(team[role]))).toMatchObject({
        status: 401,
      });
    });
    return;
  }

  it.each(ALL_ROLES.filter((role) => !access.includes(role)))(
    'returns 403 to a %s',
    async (role) => {
      expect(await sendRequest(getBearerHeaders(team[role]))).toMatchObject({
        status: 403,
      });
    },
  );

  it.each(access)(
    "keeps the team's data from another team's %s",
    async (role) => {
      const otherUser = await USER_FACTORIES[role](server);
      const recordsBefore = await loadRecords(team.supervisor.id);

      const { status, text } = await sendRequest(getBearerHeaders(otherUser));

      expect(status).toBe(otherTeamStatus);
      expect(text).not.toContain(PRIVATE_TEXT);
      expect(text).not.toContain(`"${team.supervisor.id}"`);
      expect(await loadRecords(team.supervisor.id)).toEqual(recordsBefore);
    },
  );
});
