import { screen } from '@testing-library/react-native';
import { buildVisit } from '../../../../../dev/fakes/api/builders';
import { FakeApiServer } from '../../../../../dev/fakes/api/FakeApiServer';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/userActions';

describe('Daily report', () => {
  it("shows today's visits only", async () => {
    const server = new FakeApiServer();
    server.addRecords('visit', [
      buildVisit({
        date: '2027-01-21',
        status: 'skipped',
        reason: 'Shop closed',
      }),
      buildVisit({ date: '2027-01-20', status: 'done' }),
    ]);

    await renderApp('/daily-report', { server });

    expect(screen.getByText('0 of 1 done · 1 skipped')).toBeOnTheScreen();
  });

  it('shares an unsynced record while offline', async () => {
    const app = await renderApp('/');
    await app.setDeviceState({ isOnline: false });
    await pressButton('Mark present');
    await app.restartApp('/daily-report');

    await pressButton('Share report');

    expect(app.device.getState().lastSharedText).toContain(
      'Attendance: Present at 11:20 am',
    );
  });

  it('shows an error when shareText rejects', async () => {
    const app = await renderApp('/daily-report');
    jest
      .spyOn(app.adapters.externalApps, 'shareText')
      .mockRejectedValue(new Error('No activity found'));

    await pressButton('Share report');

    expect(
      screen.getByText('Could not share the report. Try again.'),
    ).toBeOnTheScreen();
  });
});
