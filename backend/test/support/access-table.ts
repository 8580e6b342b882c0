import { INTEGRATION_API_KEY } from './environment.js';
import type { Fields } from './record-requests.js';
import { TEAM_DATE, TEAM_MONTH, type TeamFixture } from './team-fixture.js';
import { TEST_PASSWORD } from './users.js';

export type Role = 'supervisor' | 'manager';

export interface AccessRow {
  access: Role[] | 'public' | 'apiKey';
  /** A valid request about the team's data. */
  getInput?: (team: TeamFixture) => Fields;
  /** The status of that request for an allowed role in another team. Default: 200, without the team's data. */
  otherTeamStatus?: number;
}

const SUPERVISOR: Role[] = ['supervisor'];
const MANAGER: Role[] = ['manager'];
export const ALL_ROLES: Role[] = ['supervisor', 'manager'];

const date = TEAM_DATE;
const month = TEAM_MONTH;

/** One row per operationId in openapi.json. */
export const ACCESS_TABLE: Record<string, AccessRow> = {
  getHealth: { access: 'public' },
  pingServer: { access: 'public' },
  signIn: {
    access: 'public',
    getInput: ({ supervisor }) => ({
      email: supervisor.email,
      password: TEST_PASSWORD,
    }),
  },
  runImport: {
    access: 'apiKey',
    getInput: ({ supervisor }) => ({
      type: 'routes',
      dryRun: true,
      rows: [{ code: 'R1', name: 'Adyar', supervisorEmail: supervisor.email }],
    }),
  },

  refreshSession: { access: ALL_ROLES },
  signOut: { access: ALL_ROLES, otherTeamStatus: 204 },
  changePassword: {
    access: ALL_ROLES,
    getInput: () => ({
      currentPassword: TEST_PASSWORD,
      newPassword: 'new-password',
    }),
  },
  streamEvents: { access: ALL_ROLES },
  getOverview: { access: ALL_ROLES, getInput: () => ({ month }) },
  getPhoto: {
    access: ALL_ROLES,
    getInput: ({ photoId }) => ({ id: photoId }),
    otherTeamStatus: 404,
  },

  listAttendance: {
    access: SUPERVISOR,
    getInput: () => ({ from: date, to: date }),
  },
  saveAttendance: {
    access: SUPERVISOR,
    getInput: () => ({
      date,
      baseRevision: 1,
      status: 'present',
      markedAt: `${date}T09:00:00+05:30`,
      lat: 13,
      lng: 80,
    }),
  },
  deleteAttendance: {
    access: SUPERVISOR,
    getInput: () => ({ date, baseRevision: 1 }),
  },

  listVisits: {
    access: SUPERVISOR,
    getInput: () => ({ from: date, to: date }),
  },
  saveVisit: {
    access: SUPERVISOR,
    getInput: ({ visit }) => visit,
    otherTeamStatus: 404,
  },
  saveVisits: {
    access: SUPERVISOR,
    getInput: ({ visit }) => ({ visits: [visit] }),
  },
  deleteVisit: {
    access: SUPERVISOR,
    getInput: ({ visit }) => visit,
    otherTeamStatus: 404,
  },

  listInsights: { access: SUPERVISOR },
  saveInsight: {
    access: SUPERVISOR,
    getInput: ({ insight }) => insight,
    otherTeamStatus: 404,
  },
  deleteInsight: {
    access: SUPERVISOR,
    getInput: ({ insight }) => insight,
    otherTeamStatus: 404,
  },

  listStores: { access: SUPERVISOR },
  getStore: {
    access: SUPERVISOR,
    getInput: ({ store }) => store,
    otherTeamStatus: 404,
  },
  saveStore: {
    access: SUPERVISOR,
    getInput: ({ store }) => store,
    otherTeamStatus: 404,
  },
  deleteStore: {
    access: SUPERVISOR,
    getInput: ({ store }) => store,
    otherTeamStatus: 404,
  },

  getRoutes: { access: SUPERVISOR },
  getRetailers: { access: SUPERVISOR },
  getRetailerHistory: {
    access: SUPERVISOR,
    getInput: ({ retailerId }) => ({ id: retailerId }),
    otherTeamStatus: 404,
  },
  getStockists: { access: SUPERVISOR },
  getSalesmen: { access: SUPERVISOR },
  getDistributors: { access: SUPERVISOR },
  getDistributorCredit: {
    access: SUPERVISOR,
    getInput: ({ distributorId }) => ({ id: distributorId }),
    otherTeamStatus: 404,
  },
  getTargets: { access: SUPERVISOR, getInput: () => ({ month }) },

  getTeamFeed: { access: MANAGER },
  getTeam: { access: MANAGER, getInput: () => ({ date }) },
  getTeamAttendance: { access: MANAGER, getInput: () => ({ month }) },
  getTeamVisits: {
    access: MANAGER,
    getInput: ({ supervisor }) => ({ userId: supervisor.id, date }),
    otherTeamStatus: 404,
  },
  getTeamTargets: {
    access: MANAGER,
    getInput: ({ supervisor }) => ({ userId: supervisor.id, month }),
    otherTeamStatus: 404,
  },
};

export function getBearerHeaders({
  token,
}: {
  token: string;
}): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** The credentials with which the row's request succeeds. */
export function getOwnerHeaders(
  { access }: AccessRow,
  team: TeamFixture,
): Record<string, string> {
  if (access === 'public') {
    return {};
  }
  return access === 'apiKey'
    ? { 'X-API-Key': INTEGRATION_API_KEY }
    : getBearerHeaders(team[access[0]]);
}
