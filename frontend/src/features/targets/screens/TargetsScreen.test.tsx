import { act, screen, within } from '@testing-library/react-native';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import {
  buildAttendance,
  buildDistributor,
  buildRetailer,
  buildRoute,
  buildSalesman,
} from '../../../../../dev/fakes/api/builders';
import { FakeApiServer } from '../../../../../dev/fakes/api/FakeApiServer';
import { buildDistributorTarget } from '../../../../../dev/fakes/api/figureBuilders';
import { renderApp } from '../../../../test/renderApp';
import {
  advanceTime,
  pressButton,
  selectOption,
} from '../../../../test/userActions';
import type { TargetDto } from '../../../services/api/generatedApi';

const KAVERI = buildDistributorTarget('Kaveri', {
  month: '2027-01',
  targetValue: 1800000,
  achievedValue: 936000,
  achievedAsOf: '2027-01-20T18:00:00',
  categories: [
    { category: 'Hair oil', targetValue: 1800000, achievedValue: 935000 },
    { category: 'Foods', targetValue: 0, achievedValue: 1000 },
  ],
});
const PALAR = buildDistributorTarget('Palar', { month: '2027-01', type: 'SD' });

/** The holiday leaves 25 working days in January 2027, 16 of them through the 20th. */
function createServer(targets: TargetDto[]) {
  const server = new FakeApiServer();
  server.data.targets = ({ month }) =>
    targets.filter((target) => target.month === month);
  server.addRecords('attendance', [
    buildAttendance({ date: '2027-01-15', status: 'holiday' }),
  ]);
  return server;
}

function getRow() {
  return within(screen.getByTestId('target-row'));
}

describe('Targets', () => {
  it.each([
    [6500, '65.0%', '#C62016'],
    [6995, '70.0%', '#935700'],
    [10000, '100.0%', '#1F7039'],
  ])('shows %d of 10000 as %s in %s', async (achievedValue, percent, color) => {
    await renderApp('/targets', {
      server: createServer([{ ...KAVERI, targetValue: 10000, achievedValue }]),
    });

    expect(getRow().getByText(percent)).toHaveStyle({ color });
  });

  it('shows a dash for the percentage and the gap of a zero target', async () => {
    await renderApp('/targets', {
      server: createServer([{ ...KAVERI, targetValue: 0 }]),
    });

    expect(getRow().getAllByText('—')).toHaveLength(2);
  });

  it("shows pace against the supervisor's working days", async () => {
    await renderApp('/targets', { server: createServer([KAVERI]) });

    expect(screen.getByText('Behind expected 64%')).toBeOnTheScreen();
    expect(getRow().getByText('Need ₹96,000 a day')).toBeOnTheScreen();
  });

  it('shows no pace for an earlier month', async () => {
    await renderApp('/targets', {
      server: createServer([{ ...KAVERI, month: '2026-12' }]),
    });

    await pressButton('Previous month');

    expect(getRow().getByText('52.0%')).toBeOnTheScreen();
    expect(screen.queryByText(/a day$/)).toBeNull();
  });

  it('shows the time of the sales figures beside the time of the last update', async () => {
    await renderApp('/targets', { server: createServer([KAVERI]) });

    expect(screen.getByText('Sales as of 20 Jan, 6:00 pm')).toBeOnTheScreen();
    expect(screen.getByText('Last updated 11:20 am')).toBeOnTheScreen();
  });

  it('warns when no sales have arrived for two working days', async () => {
    await renderApp('/targets', {
      server: createServer([
        { ...KAVERI, achievedAsOf: '2027-01-18T18:00:00' },
      ]),
    });

    expect(
      screen.getByText(/^No sales have come in since 18 Jan/),
    ).toBeOnTheScreen();
  });

  it('switches to sub-distributors while offline', async () => {
    const app = await renderApp('/targets', {
      server: createServer([KAVERI, PALAR]),
    });
    await app.setDeviceState({ isOnline: false });

    await selectOption('SD');

    expect(getRow().getByText('Palar')).toBeOnTheScreen();
  });

  it('offers the other type when only that one has targets', async () => {
    await renderApp('/targets', { server: createServer([PALAR]) });

    await pressButton('Show SD targets');

    expect(getRow().getByText('Palar')).toBeOnTheScreen();
  });

  it('shows an empty state for a month without targets', async () => {
    await renderApp('/targets', { server: createServer([KAVERI]) });

    await pressButton('Next month');

    expect(screen.getByText('No targets for February')).toBeOnTheScreen();
  });

  it('shows new sales after a push message', async () => {
    const app = await renderApp('/targets', { server: createServer([KAVERI]) });
    app.server.data.targets = [{ ...KAVERI, achievedValue: 1350000 }];

    await app.emitPushMessage({ type: 'targets' });

    expect(getRow().getByText('75.0%')).toBeOnTheScreen();
  });

  it('shows new sales after pull to refresh', async () => {
    const app = await renderApp('/targets', { server: createServer([KAVERI]) });
    app.server.data.targets = [{ ...KAVERI, achievedValue: 1350000 }];
    const refreshControl = screen.UNSAFE_getAllByType(RefreshControl).at(-1);

    act(
      () => void (refreshControl?.props as RefreshControlProps).onRefresh?.(),
    );
    await advanceTime();

    expect(getRow().getByText('75.0%')).toBeOnTheScreen();
  });

  it('loads on Try again after a failed first request', async () => {
    const server = createServer([KAVERI]);
    server.addFault({ path: '/targets', status: 500 });
    await renderApp('/targets', { server });
    server.clearFaults();

    await pressButton('Try again');

    expect(getRow().getByText('Kaveri')).toBeOnTheScreen();
  });
});

describe('Distributor', () => {
  function createServerWithBlockers(target = KAVERI) {
    const server = createServer([target]);
    server.data.distributors = [
      buildDistributor({
        id: 'Kaveri',
        creditLimit: 50000,
        outstanding: 60000,
      }),
    ];
    server.data.routes = [
      buildRoute({ id: 'route-1', distributorId: 'Kaveri' }),
    ];
    server.data.retailers = [
      buildRetailer({ routeId: 'route-1', lastOrderAt: null }),
    ];
    server.data.salesmen = [
      buildSalesman({
        distributorId: 'Kaveri',
        lastActiveAt: '2027-01-18T17:00:00',
      }),
    ];
    return server;
  }

  it('shows the projection as a percentage and an amount', async () => {
    await renderApp('/targets/Kaveri', { server: createServer([KAVERI]) });

    expect(screen.getByText('81.3%')).toBeOnTheScreen();
    expect(
      screen.getByText('At this rate the month ends at ₹14,62,500.'),
    ).toBeOnTheScreen();
  });

  it.each([0, 900000])(
    'shows the sales as the headline when a target of %d has no gap',
    async (targetValue) => {
      await renderApp('/targets/Kaveri', {
        server: createServer([{ ...KAVERI, targetValue }]),
      });

      expect(screen.getByText('January sales')).toBeOnTheScreen();
      expect(screen.getByText('₹9,36,000')).toBeOnTheScreen();
    },
  );

  it('labels each category bar with its exact values', async () => {
    await renderApp('/targets/Kaveri', { server: createServer([KAVERI]) });

    expect(
      screen.getByLabelText('Hair oil: ₹9,35,000 of ₹18,00,000, 51.9%'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Foods: ₹1,000, no target')).toBeOnTheScreen();
  });

  it.each([
    ['₹10,000 over credit limit', '/credit?distributorId=Kaveri'],
    [
      '1 retailer not billed',
      '/dashboards?tab=retailers&filter=notBilled&distributorId=Kaveri',
    ],
    [
      '1 salesman inactive',
      '/dashboards?tab=salesmen&filter=inactive&distributorId=Kaveri',
    ],
  ])('opens from "%s" the screen %s', async (title, expectedUrl) => {
    const app = await renderApp('/targets', {
      server: createServerWithBlockers(),
    });
    await pressButton(/Kaveri/);

    await pressButton(new RegExp(title));

    expect(app.getUrl()).toBe(expectedUrl);
  });

  it('shows an empty state without blockers', async () => {
    await renderApp('/targets/Kaveri', { server: createServer([KAVERI]) });

    expect(screen.getByText('Nothing in the way')).toBeOnTheScreen();
  });

  it('shows an error instead of the blockers when the retailers could not be loaded', async () => {
    const server = createServer([KAVERI]);
    server.addFault({ path: '/retailers', status: 500 });

    await renderApp('/targets/Kaveri', { server });

    expect(screen.getByText('Could not load this')).toBeOnTheScreen();
    expect(screen.getByText('By brand category')).toBeOnTheScreen();
  });

  it('shows no blockers for an earlier month', async () => {
    await renderApp('/targets/Kaveri?month=2026-12', {
      server: createServerWithBlockers({ ...KAVERI, month: '2026-12' }),
    });

    expect(screen.getByText('Gap to December target')).toBeOnTheScreen();
    expect(screen.queryByText('What is in the way')).toBeNull();
  });

  it('falls back to the current month when the URL has an invalid one', async () => {
    await renderApp('/targets/Kaveri?month=2027-13', {
      server: createServer([KAVERI]),
    });

    expect(screen.getByText('Gap to January target')).toBeOnTheScreen();
  });

  it('opens the list from a distributor without a target', async () => {
    await renderApp('/targets/unknown', {
      server: createServer([KAVERI]),
    });

    await pressButton('Show all targets');

    expect(getRow().getByText('Kaveri')).toBeOnTheScreen();
  });
});
