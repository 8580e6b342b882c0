import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildAttendance } from '../../../../dev/fakes/api/builders';
import { TOMORROW, YESTERDAY } from '../../../test/planFixtures';
import {
  buildServerDay,
  createPlanServer,
  listStopNames,
} from '../../../test/planServer';
import { renderApp } from '../../../test/renderApp';
import {
  advanceTime,
  pressButton,
  selectOption,
} from '../../../test/userActions';

function getSheetButton(name: string | RegExp) {
  return within(screen.getByLabelText('Plan leave or week-off')).getByLabelText(
    name,
  );
}

async function pressSheetButton(name: string | RegExp) {
  fireEvent.press(getSheetButton(name));
  await advanceTime();
}

function createLeaveServer() {
  const server = createPlanServer();
  server.addRecords('attendance', [
    buildAttendance({ date: '2027-01-28', status: 'leave' }),
  ]);
  return server;
}

describe('Calendar', () => {
  it('gives a day its attendance status and visit count', async () => {
    const server = createPlanServer(
      buildServerDay(YESTERDAY, ['Anand', 'Bala']),
    );
    server.addRecords('attendance', [buildAttendance({ date: YESTERDAY })]);

    await renderApp('/calendar', { server });

    expect(
      screen.getByLabelText('Wed, 20 January · Present · 2 visits'),
    ).toBeOnTheScreen();
  });

  it('counts the days of each status in the legend', async () => {
    await renderApp('/calendar', { server: createLeaveServer() });

    const legendItems = screen.getAllByText(
      /^\d+ (Present|Leave|Holiday|Off)$/,
    );
    expect(legendItems.flatMap((item) => item.children)).toEqual([
      '0 Present',
      '1 Leave',
      '0 Holiday',
      '5 Off',
    ]);
  });

  it('opens the plan of a pressed day', async () => {
    await renderApp('/calendar', {
      server: createPlanServer(buildServerDay(TOMORROW, ['Bala'])),
    });

    await pressButton(/^Fri, 22 January/);

    expect(listStopNames()).toEqual(['Bala']);
  });

  it('plans leave for a range while offline', async () => {
    const app = await renderApp('/calendar');
    await app.setDeviceState({ isOnline: false });
    await pressButton('Plan leave or week-off');

    await pressSheetButton(/^Tue, 26 January/);
    await pressSheetButton(/^Thu, 28 January/);
    await pressButton('Save');

    expect(screen.getByText('Leave on 26 – 28 Jan')).toBeOnTheScreen();
  });

  it('offers days up to 60 days ahead', async () => {
    await renderApp('/calendar');
    await pressButton('Plan leave or week-off');

    await pressSheetButton('Next month');
    await pressSheetButton('Next month');

    expect(getSheetButton('Mon, 22 March')).toBeEnabled();
    expect(getSheetButton('Tue, 23 March')).toBeDisabled();
  });

  it('offers to move the visits that new leave covers', async () => {
    const { server } = await renderApp('/calendar', {
      server: createPlanServer(buildServerDay('2027-01-23', ['Bala'])),
    });
    await pressButton('Plan leave or week-off');
    await pressSheetButton(/^Sat, 23 January/);
    await pressButton('Save');

    await pressButton('Move to 25 Jan');

    expect(server.getRecords('visit')).toMatchObject([
      { date: '2027-01-23', status: 'rescheduled' },
      { date: '2027-01-25', status: 'planned' },
    ]);
  });

  it('changes leave to a week-off', async () => {
    const { server } = await renderApp('/calendar', {
      server: createLeaveServer(),
    });
    await pressButton(/Leave on Thu, 28 Jan/);
    await pressButton('Change');

    await selectOption('Week-off');
    await pressButton('Save');

    expect(server.getRecords('attendance')).toMatchObject([
      { date: '2027-01-28', status: 'weekoff' },
    ]);
  });

  it('removes planned leave', async () => {
    const { server } = await renderApp('/calendar', {
      server: createLeaveServer(),
    });
    await pressButton(/Leave on Thu, 28 Jan/);

    await pressButton('Remove');

    expect(server.getRecords('attendance')).toEqual([]);
  });
});
