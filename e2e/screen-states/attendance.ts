import type { FakeDeviceState } from '../../dev/fakes/FakeDevice';
import type { AppDriver } from '../support/AppDriver';
import { createReadStates } from '../support/readStates';
import type { ScreenState } from '../support/screenStates';

async function openAttendance(
  app: AppDriver,
  deviceState: Partial<FakeDeviceState> = {},
): Promise<void> {
  await app.setDeviceState(deviceState);
  await app.signIn('supervisor');
  await app.openScreen('/attendance');
  await app.getText('Attendance').waitFor();
}

async function openMarkedLeave(app: AppDriver): Promise<void> {
  await openAttendance(app);
  await app.page.getByRole('radio', { name: 'Leave' }).click();
  await app.getButton('Mark leave').click();
  await app.getButton('Leave').click();
}

export const screenStates: ScreenState[] = [
  {
    name: 'attendance-not-marked',
    isPrimary: true,
    open: ({ app }) => openAttendance(app),
  },
  {
    name: 'attendance-location-denied',
    open: ({ app }) => openAttendance(app, { locationAccess: 'denied' }),
  },
  {
    name: 'attendance-location-off',
    open: ({ app }) => openAttendance(app, { locationAccess: 'servicesOff' }),
  },
  {
    name: 'attendance-locating',
    open: async ({ app }) => {
      await openAttendance(app, {
        locationAccess: 'undetermined',
        position: null,
      });
      await app.getButton('Mark present').click();
      await app.getButton('Save without location').waitFor();
    },
  },
  {
    name: 'attendance-present',
    open: async ({ app }) => {
      await openAttendance(app);
      await app.getButton('Mark present').click();
      await app.getButton(/^Present/).click();
      await app.getText('Uploaded').waitFor();
    },
  },
  {
    name: 'attendance-pending-without-location',
    open: async ({ app }) => {
      await openAttendance(app, { locationAccess: 'denied' });
      await app.setDeviceState({ isOnline: false });
      await app.getButton('Mark present').click();
      await app.getButton(/^Present/).click();
    },
  },
  {
    name: 'attendance-failed',
    open: async ({ app, page }) => {
      const twoDaysMs = 48 * 60 * 60_000;
      await page.clock.setSystemTime(Date.now() + twoDaysMs);
      await page.reload();
      await openAttendance(app);
      await app.getButton('Mark present').click();
      await app.getButton('Present · Failed').click();
    },
  },
  { name: 'attendance-leave', open: ({ app }) => openMarkedLeave(app) },
  {
    name: 'attendance-cancel-dialog',
    isPrimary: true,
    open: async ({ app }) => {
      await openMarkedLeave(app);
      await app.getButton('Cancel today’s leave').click();
    },
  },
  ...createReadStates({
    name: 'attendance',
    role: 'supervisor',
    url: '/attendance',
    apiPath: '/attendance',
  }),
];
