import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildAttendance } from '../../../../../dev/fakes/api/builders';
import { FakeApiServer } from '../../../../../dev/fakes/api/FakeApiServer';
import { renderApp } from '../../../../test/renderApp';
import {
  advanceTime,
  pressButton,
  selectOption,
  setAppState,
} from '../../../../test/userActions';
import type { DayStatus } from '../../../utils/workingDays';

function renderMarkedDay(status: DayStatus) {
  const server = new FakeApiServer();
  server.addRecords('attendance', [buildAttendance({ status })]);
  return renderApp('/attendance', { server });
}

describe('Mark present', () => {
  it('saves the date and the fix', async () => {
    const { server } = await renderApp('/attendance', {
      deviceState: { position: { lat: 13.08, lng: 80.27 }, accuracyMeters: 12 },
    });

    await pressButton('Mark present');

    expect(server.getRecords('attendance')).toMatchObject([
      {
        date: '2027-01-21',
        status: 'present',
        lat: 13.08,
        lng: 80.27,
        accuracyMeters: 12,
      },
    ]);
  });

  it('returns to Home, which shows the time', async () => {
    await renderApp('/attendance');

    await pressButton('Mark present');

    expect(screen.getByText('Present · 11:20 am')).toBeOnTheScreen();
  });

  it('sends one request after a triple tap', async () => {
    const { server } = await renderApp('/attendance');
    const button = screen.getByRole('button', { name: 'Mark present' });

    // One act() batch: no render disables the button between the taps.
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();

    expect(
      server.requests.filter(({ method }) => method === 'PUT'),
    ).toHaveLength(1);
  });

  it('asks for the location permission when it was never answered', async () => {
    const { server } = await renderApp('/attendance', {
      deviceState: { locationAccess: 'undetermined' },
    });

    await pressButton('Mark present');

    expect(server.getRecords('attendance')).toMatchObject([
      { accuracyMeters: 8 },
    ]);
  });

  it.each(['denied', 'servicesOff'] as const)(
    'saves without a fix when location access is %s',
    async (locationAccess) => {
      const { server } = await renderApp('/attendance', {
        deviceState: { locationAccess },
      });

      await pressButton('Mark present');

      expect(server.getRecords('attendance')).toMatchObject([
        { status: 'present', lat: null },
      ]);
    },
  );

  it.each([
    ['denied', 'app'],
    ['servicesOff', 'location'],
  ] as const)(
    'with location access %s links to the %s settings',
    async (locationAccess, expectedSettings) => {
      const { device } = await renderApp('/attendance', {
        deviceState: { locationAccess },
      });

      await pressButton('Open Settings');

      expect(device.getState().lastOpenedSettings).toBe(expectedSettings);
    },
  );

  it('stays on the screen with an error when the storage write fails', async () => {
    const app = await renderApp('/attendance');
    jest
      .mocked(AsyncStorage.multiSet)
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await pressButton('Mark present');

    expect(screen.getByText(/^Could not save on this phone/)).toBeOnTheScreen();
    expect(app.getUrl()).toBe('/attendance');
  });
});

describe('Mark present without a fix', () => {
  async function startLocating() {
    const app = await renderApp('/attendance', {
      deviceState: { position: null },
    });
    await pressButton('Mark present');
    return app;
  }

  it('uses a fix that arrives within 10 seconds', async () => {
    const app = await startLocating();

    await advanceTime(8_000);
    await app.setDeviceState({ position: { lat: 13.08, lng: 80.27 } });

    expect(app.server.getRecords('attendance')).toMatchObject([
      { lat: 13.08, lng: 80.27 },
    ]);
  });

  it('counts the 10 seconds from the tap, not from opening the screen', async () => {
    await renderApp('/attendance', { deviceState: { position: null } });
    await advanceTime(8_000);

    await pressButton('Mark present');
    await advanceTime(8_000);

    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
  });

  it('saves without a fix after 10 seconds', async () => {
    const { server } = await startLocating();

    await advanceTime(10_000);

    expect(server.getRecords('attendance')).toMatchObject([{ lat: null }]);
  });

  it('saves without a fix at once when the user chooses to', async () => {
    const { server } = await startLocating();

    await pressButton('Save without location');

    expect(server.getRecords('attendance')).toMatchObject([{ lat: null }]);
  });

  it('saves without a fix at once when the app goes to the background', async () => {
    const { server } = await startLocating();

    await setAppState('background');

    expect(server.getRecords('attendance')).toMatchObject([{ lat: null }]);
  });

  it('keeps waiting while the permission prompt puts the app in the background', async () => {
    const { adapters, server } = await renderApp('/attendance', {
      deviceState: { locationAccess: 'undetermined' },
    });
    adapters.location.requestAccess = () => new Promise(jest.fn());
    await pressButton('Mark present');

    await setAppState('background');

    expect(server.getRecords('attendance')).toEqual([]);
  });

  it('continues after the user goes back to Home', async () => {
    await startLocating();

    await pressButton('Back');
    await advanceTime(10_000);

    expect(screen.getByText('Present · 11:20 am')).toBeOnTheScreen();
  });

  it('keeps the date of the tap when the wait crosses midnight', async () => {
    const { server } = await renderApp('/attendance', {
      deviceState: { position: null },
    });
    jest.setSystemTime(new Date(2027, 0, 21, 23, 59, 57));

    await pressButton('Mark present');
    await advanceTime(10_000);

    expect(server.getRecords('attendance')).toMatchObject([
      { date: '2027-01-21' },
    ]);
  });
});

describe('a day off', () => {
  it.each([
    ['Leave', 'Mark leave', 'leave'],
    ['Holiday', 'Mark holiday', 'holiday'],
    ['Week-off', 'Mark week-off', 'weekoff'],
  ])(
    'saves %s without a location',
    async (optionLabel, buttonLabel, status) => {
      const { server } = await renderApp('/attendance');

      await selectOption(optionLabel);
      await pressButton(buttonLabel);

      expect(server.getRecords('attendance')).toMatchObject([
        { date: '2027-01-21', status, lat: null },
      ]);
    },
  );

  it('is removed by Undo', async () => {
    const { server } = await renderApp('/attendance');
    await selectOption('Leave');
    await pressButton('Mark leave');

    await pressButton('Undo');

    expect(server.getRecords('attendance')).toEqual([]);
  });

  it('allows Mark present once its cancellation is confirmed', async () => {
    await renderMarkedDay('leave');

    await pressButton('Cancel today’s leave');
    await pressButton('Cancel entry');

    expect(screen.getByRole('button', { name: 'Mark present' })).toBeEnabled();
  });

  it('stays when its cancellation is declined', async () => {
    const { server } = await renderMarkedDay('leave');

    await pressButton('Cancel today’s leave');
    await pressButton('Keep it');

    expect(server.getRecords('attendance')).toMatchObject([
      { status: 'leave' },
    ]);
  });
});

describe('a marked day', () => {
  it.each([
    ['present', 'Present'],
    ['leave', 'Leave'],
    ['holiday', 'Holiday'],
    ['weekoff', 'Week-off'],
  ] as const)(
    'shows the status %s and disables Mark present',
    async (status, expectedHeading) => {
      await renderMarkedDay(status);

      expect(
        screen.getByRole('heading', { name: expectedHeading }),
      ).toBeOnTheScreen();
      expect(
        screen.getByRole('button', { name: 'Mark present' }),
      ).toBeDisabled();
    },
  );

  it('offers no way to cancel Present', async () => {
    await renderMarkedDay('present');

    expect(screen.queryByRole('button', { name: /^Cancel/ })).toBeNull();
  });

  it('uploads a refused record again on Retry', async () => {
    const { server } = await renderApp('/');
    server.addFault({
      method: 'PUT',
      status: 422,
      code: 'ATTENDANCE_DATE_NOT_STARTED',
      count: 1,
    });
    await pressButton('Mark present');
    await pressButton('Present · Failed');

    await pressButton('Retry');

    expect(screen.getByText('Uploaded')).toBeOnTheScreen();
  });
});
