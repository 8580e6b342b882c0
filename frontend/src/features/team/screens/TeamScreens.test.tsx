import { screen } from '@testing-library/react-native';
import {
  buildAttendance,
  buildUser,
} from '../../../../../dev/fakes/api/builders';
import { FakeApiServer } from '../../../../../dev/fakes/api/FakeApiServer';
import {
  buildDistributorTarget,
  buildTeamAttendance,
  buildTeamMember,
  buildTeamVisit,
} from '../../../../../dev/fakes/api/figureBuilders';
import { renderApp } from '../../../../test/renderApp';
import { pressButton, selectOption } from '../../../../test/userActions';

const PRESENT = buildAttendance({
  date: '2027-01-21',
  markedAt: '2027-01-21T09:04:00',
  receivedAt: '2027-01-21T09:04:00',
});
const MEERA = buildTeamMember('Meera', {
  attendance: PRESENT,
  visitCount: 12,
  doneVisitCount: 5,
  insightCount: 2,
  achievedValue: 705,
});
const RAVI = buildTeamMember('Ravi', {
  lastSeenAt: '2027-01-20T18:00:00',
  visitCount: 8,
  achievedValue: 900,
});

function createServer() {
  const server = new FakeApiServer();
  server.user = buildUser({ role: 'manager', name: 'Arjun' });
  server.data.team = [MEERA, RAVI];
  server.data.teamAttendance = [
    buildTeamAttendance('Meera', {
      presentDayCount: 1,
      workingDayCount: 17,
      records: [
        buildAttendance({ date: '2027-01-15', status: 'holiday' }),
        PRESENT,
      ],
    }),
  ];
  return server;
}

describe("Manager's Home", () => {
  it("sums the team's day", async () => {
    await renderApp('/', { server: createServer() });

    expect(screen.getByLabelText('Team today')).toHaveTextContent(
      /Present1\/2Visits done5\/20Insights2/,
    );
  });

  it('lists an unmarked supervisor first, with when their phone was last online', async () => {
    await renderApp('/', { server: createServer() });

    expect(screen.getAllByTestId('team-member')[0]).toHaveTextContent(
      /Ravi.*Not marked · online yesterday/,
    );
  });

  it("shows a present supervisor's time, visit progress and target percentage", async () => {
    await renderApp('/', { server: createServer() });

    expect(screen.getAllByTestId('team-member')[1]).toHaveTextContent(
      /70\.5%.*Present 9:04 am · 5\/12 visits/,
    );
  });

  it('shows an error and no totals when the team could not be loaded', async () => {
    const server = createServer();
    server.addFault({ path: '/team', status: 500 });

    await renderApp('/', { server });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByText('Team today')).toBeNull();
  });

  it('shows an empty state for a manager without supervisors', async () => {
    const server = createServer();
    server.data.team = [];

    await renderApp('/', { server });

    expect(screen.getByText('No supervisors yet')).toBeOnTheScreen();
  });
});

describe('Team attendance', () => {
  it("summarises a supervisor's row for screen readers", async () => {
    await renderApp('/team/attendance', { server: createServer() });

    expect(screen.getByTestId('attendance-row')).toHaveAccessibleName(
      'Meera, 1 of 17 working days, 5.9%, 1 Present, 1 Holiday, 5 Week-off, 16 Not marked',
    );
  });

  it("opens a supervisor's day from their calendar", async () => {
    const app = await renderApp('/team/attendance', { server: createServer() });
    await pressButton(/^Meera/);

    await pressButton(/15 January.*Holiday/);

    expect(app.getUrl()).toBe('/team/Meera?date=2027-01-15');
  });
});

describe('Supervisor', () => {
  function createServerWithTargets() {
    const server = createServer();
    const values = { targetValue: 1800000, achievedValue: 936000 };
    server.data.teamTargets = [
      buildDistributorTarget('Kaveri', {
        ...values,
        achievedAsOf: '2027-01-20T18:00:00',
        categories: [{ category: 'Foods', ...values }],
      }),
    ];
    return server;
  }

  it('shows a done visit with its time and distance from the store', async () => {
    const server = createServer();
    server.data.teamVisits = [
      buildTeamVisit({
        status: 'done',
        statusChangedAt: '2027-01-21T09:42:00',
        lat: 13,
        lng: 80,
        partyLat: 13.01,
        partyLng: 80,
      }),
    ];

    await renderApp('/team/Meera', { server });

    expect(
      screen.getByText('9:42 am · 1.1 km from the store'),
    ).toBeOnTheScreen();
  });

  it("shows the previous day's planned visit as missed", async () => {
    const server = createServer();
    server.data.teamVisits = ({ date }) =>
      date === '2027-01-20'
        ? [buildTeamVisit({ date, status: 'planned' })]
        : [];
    await renderApp('/team/Meera', { server });

    await pressButton('Previous day');

    expect(screen.getByTestId('member-visit')).toHaveTextContent(/Missed/);
  });

  it('keeps showing attendance when the visits could not be loaded', async () => {
    const server = createServer();
    server.addFault({ path: '/team/Meera/visits', status: 500 });

    await renderApp('/team/Meera', { server });

    expect(screen.getByText('Marked 9:04 am')).toBeOnTheScreen();
    expect(screen.getByText('Could not load this')).toBeOnTheScreen();
  });

  it("opens the day's insights in Team Feed", async () => {
    const app = await renderApp('/team/Meera', { server: createServer() });

    await pressButton(/2 insights/);

    expect(app.getUrl()).toBe('/team-feed?userId=Meera&date=2027-01-21');
  });

  it("measures pace against the supervisor's own holidays", async () => {
    await renderApp('/team/Meera', { server: createServerWithTargets() });

    await selectOption('Targets');

    expect(screen.getByText('Behind expected 64%')).toBeOnTheScreen();
  });

  it("shows a distributor's categories in a sheet", async () => {
    await renderApp('/team/Meera', { server: createServerWithTargets() });
    await selectOption('Targets');

    await pressButton(/Kaveri/);

    expect(
      screen.getByLabelText('Foods: ₹9,36,000 of ₹18,00,000, 52.0%'),
    ).toBeOnTheScreen();
  });

  it('names a deactivated supervisor on a date when they were in the team', async () => {
    const server = createServer();
    server.data.team = ({ date }) => (date === '2027-01-11' ? [RAVI] : []);

    await renderApp('/team/Ravi?date=2027-01-11', { server });

    expect(screen.getByRole('heading', { name: 'Ravi' })).toBeOnTheScreen();
  });

  it('shows an empty state for a userId outside the team', async () => {
    await renderApp('/team/unknown', { server: createServer() });

    expect(screen.getByText('Not in your team')).toBeOnTheScreen();
  });
});
