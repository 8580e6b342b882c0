import { beforeEach, describe, expect, it } from 'vitest';
import type { AttendanceStatus } from '../src/attendance/attendance.entity.js';
import { addDays } from '../src/common/dates.js';
import cases from './fixtures/working-day-cases.json' with { type: 'json' };
import { setClock } from './support/clock.js';
import { fetchJson } from './support/reads.js';
import {
  insertAttendance,
  parseCompanyTime,
} from './support/stored-records.js';
import { useTestServer } from './support/test-server.js';
import { createManager, createSupervisor } from './support/users.js';

beforeEach(() => setClock('2026-06-10T15:00:00+05:30'));

const weeklyOffDays = [
  ...new Set(cases.map(({ weeklyOffDay }) => weeklyOffDay)),
];

// The app tests its own implementation of the rule on the same cases.
describe.each(weeklyOffDays)(
  'working days when the weekly off day is %s',
  (weeklyOffDay) => {
    const server = useTestServer({ COMPANY_WEEKLY_OFF_DAY: weeklyOffDay });

    it.each(cases.filter((testCase) => testCase.weeklyOffDay === weeklyOffDay))(
      '$name: $isWorkingDay',
      async ({ date, status, isWorkingDay }) => {
        const manager = await createManager(server);
        // Employed for exactly one day, so that the denominator describes that date alone.
        const user = await createSupervisor(server, {
          managerId: manager.id,
          joinDate: date,
          isActive: false,
          deactivatedAt: parseCompanyTime(`${addDays(date, 1)}T00:00`),
        });
        if (status) {
          await insertAttendance(server, {
            userId: user.id,
            date,
            status: status as AttendanceStatus,
          });
        }

        expect(await fetchJson(manager, '/overview')).toMatchObject({
          own: { attendance: { denominator: Number(isWorkingDay) } },
        });
      },
    );
  },
);
