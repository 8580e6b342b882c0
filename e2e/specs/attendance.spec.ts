import type { AttendanceDto } from '../../frontend/src/services/api/generatedApi';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import type { TestServer } from '../support/TestServer';

const PRESENT_WITH_TIME = /^Present · \d{1,2}:\d{2}\s[ap]m$/;

async function listAttendance(
  server: TestServer,
  date: string,
): Promise<AttendanceDto[]> {
  const client = await server.createClient('supervisor');
  const response = await client.get<AttendanceDto[]>('/attendance', {
    params: { from: date, to: date },
  });
  return response.data;
}

function getPhoneDate(app: AppDriver): Promise<string> {
  return app.page.evaluate(() => new Date().toLocaleDateString('en-CA'));
}

test('acceptance check 1: Mark present shows Present with the time and stores a location', async ({
  app,
  server,
}) => {
  await app.setDeviceState({ position: { lat: 13.0827, lng: 80.2707 } });
  await app.signIn('supervisor');
  const today = await getPhoneDate(app);

  await app.getButton('Mark present').click();

  await expect(app.getText(PRESENT_WITH_TIME)).toBeVisible();
  await expect
    .poll(() => listAttendance(server, today))
    .toMatchObject([
      { status: 'present', lat: 13.0827, lng: 80.2707, locationMissing: false },
    ]);
});

test('acceptance check 2: Attendance shows the existing status and disables the button', async ({
  app,
  page,
}) => {
  await app.signIn('supervisor');
  await app.getButton('Mark present').click();

  await app.getButton('Open menu').click();
  await app.getButton('Attendance').click();

  await expect(page.getByRole('heading', { name: 'Present' })).toBeVisible();
  await expect(app.getButton('Mark present')).toBeDisabled();
});

test('replaces a synced Leave with Present after it is cancelled offline', async ({
  app,
  page,
  server,
}) => {
  await app.signIn('supervisor');
  const today = await getPhoneDate(app);
  await app.getButton('Not marked').click();
  await page.getByRole('radio', { name: 'Leave' }).click();
  await app.getButton('Mark leave').click();
  await expect
    .poll(() => listAttendance(server, today))
    .toMatchObject([{ status: 'leave' }]);
  await app.setDeviceState({ isOnline: false });

  await app.getButton('Leave').click();
  await app.getButton('Cancel today’s leave').click();
  await app.getButton('Cancel entry').click();
  await app.getButton('Mark present').click();
  await app.getText(PRESENT_WITH_TIME).waitFor();
  await app.setDeviceState({ isOnline: true });

  await expect
    .poll(() => listAttendance(server, today))
    .toMatchObject([{ status: 'present', deletedAt: null }]);
});

const TIME_ZONES = [
  { timezoneId: 'Asia/Kolkata', utcOffset: '+05:30' },
  { timezoneId: 'America/Los_Angeles', utcOffset: '-08:00' },
];

for (const { timezoneId, utcOffset } of TIME_ZONES) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    for (const time of ['00:30', '23:30']) {
      test(`stores Present at ${time} under the local date`, async ({
        app,
        page,
        server,
      }) => {
        const markedAt = `2025-01-21T${time}:00.000${utcOffset}`;
        await page.clock.setFixedTime(markedAt);
        await page.reload();
        await app.signIn('supervisor');

        await app.getButton('Mark present').click();

        await expect
          .poll(() => listAttendance(server, '2025-01-21'))
          .toMatchObject([{ status: 'present', markedAt }]);
      });
    }
  });
}
