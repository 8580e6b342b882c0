import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildAttendance,
  buildRetailer,
  buildStockist,
} from '../../../../dev/fakes/api/builders';
import type { FakeApiServer } from '../../../../dev/fakes/api/FakeApiServer';
import { listShopNames, TODAY, TOMORROW } from '../../../test/planFixtures';
import {
  buildServerDay,
  createPlanServer,
  listStopNames,
  listStopRows,
  pickParty,
} from '../../../test/planServer';
import { renderApp } from '../../../test/renderApp';
import {
  pressButton,
  pressControl,
  selectOption,
} from '../../../test/userActions';
import * as suggestVisitsModule from './lib/suggest/suggestVisits';

function listSavedVisits(server: FakeApiServer) {
  return server
    .getRecords('visit')
    .map((visit) => `${visit.date} ${visit.partyId}`)
    .sort();
}

function createSeriesServer() {
  const series = {
    recurrence: 'weekly',
    seriesId: 'series-1',
    seriesStartDate: TODAY,
  } as const;
  return createPlanServer(
    [TODAY, '2027-01-28'].flatMap((date) =>
      buildServerDay(date, ['Anand'], series),
    ),
  );
}

describe('Add visit', () => {
  it('requires a party', async () => {
    await renderApp('/plan', { server: createPlanServer() });
    await pressButton('Add visit');

    await pressButton('Save visit');

    expect(
      screen.getByText('Choose a retailer or a stockist'),
    ).toBeOnTheScreen();
  });

  it('inserts the visit at the chosen stop number', async () => {
    await renderApp('/plan', {
      server: createPlanServer(buildServerDay(TODAY, ['Anand', 'Bala'])),
    });
    await pressButton('Add visit');
    await pressButton(/^Retailer or stockist/);
    await pickParty('Chitra');

    await pressButton('Decrease Stop number');
    await pressButton('Save visit');

    expect(listStopNames()).toEqual(['Anand', 'Chitra', 'Bala']);
  });

  it('opens with the stockist of a link', async () => {
    const server = createPlanServer();
    server.data.stockists = [
      buildStockist({ id: 'stockist-1', name: 'Velan' }),
    ];
    await renderApp('/plan?partyType=stockist&partyId=stockist-1', { server });

    await pressButton('Save visit');

    expect(listStopRows()).toEqual([
      'Velan · Stop 1 · Planned · Next · Stockist',
    ]);
  });

  it.each([
    ['This day already has 30 visits', listShopNames(30)],
    ['This store is already on the plan for that day', ['Anand']],
  ])('saves nothing and says "%s"', async (message, plannedNames) => {
    const { server } = await renderApp('/plan?partyId=Anand', {
      server: createPlanServer(buildServerDay(TODAY, plannedNames)),
    });

    await pressButton('Save visit');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(server.getRecords('visit')).toHaveLength(plannedNames.length);
  });

  it('is undone by one Undo after a double tap on Save', async () => {
    const { server } = await renderApp('/plan?partyId=Anand', {
      server: createPlanServer(),
    });
    fireEvent.press(screen.getByText('Save visit'));
    await pressButton('Save visit');

    await pressButton('Undo');

    expect(listSavedVisits(server)).toEqual([]);
  });

  it('opens the first visit of a series that omits its start date', async () => {
    const server = createPlanServer();
    server.addRecords('attendance', [
      buildAttendance({ date: TOMORROW, status: 'leave' }),
    ]);
    await renderApp(`/plan?date=${TOMORROW}&partyId=Anand`, { server });
    await selectOption('Monthly');

    await pressButton('Save visit');

    expect(screen.getByLabelText('Mon, 22 February')).toBeSelected();
  });

  it('previews the dates of a series', async () => {
    jest.setSystemTime(new Date(2028, 0, 10, 9));
    await renderApp('/plan?date=2028-01-31&partyId=Anand', {
      server: createPlanServer(),
    });

    await selectOption('Monthly');

    expect(
      screen.getByText('3 visits: 31 Jan · 29 Feb · 31 Mar'),
    ).toBeOnTheScreen();
  });
});

describe('a series', () => {
  it('is deleted from this visit on', async () => {
    const { server } = await renderApp('/plan', {
      server: createSeriesServer(),
    });
    await pressButton(/^Anand · /);
    await pressButton('Delete');

    await pressButton(/This and following/);

    expect(listSavedVisits(server)).toEqual([]);
  });

  it('is edited from this visit on', async () => {
    const { server } = await renderApp('/plan', {
      server: createSeriesServer(),
    });
    await pressButton(/^Anand · /);
    await pressButton('Edit');

    await selectOption('This and following');
    await selectOption('Monthly');
    await pressButton('Save visit');

    expect(listSavedVisits(server)).toEqual([
      '2027-01-21 Anand',
      '2027-02-21 Anand',
      '2027-03-21 Anand',
    ]);
  });

  it('is extended in its last month', async () => {
    const { server } = await renderApp('/plan?view=month', {
      server: createSeriesServer(),
    });
    await pressButton('Extend');

    await pressButton('Add 8 visits');

    expect(listSavedVisits(server).at(-1)).toBe('2027-03-25 Anand');
  });
});

describe('the Week and Month views', () => {
  it.each([
    ['Week', /1 visit planned/],
    ['Month', 'Fri, 22 January · 1 visit'],
  ])('%s opens a day', async (view, dayName) => {
    await renderApp('/plan', {
      server: createPlanServer(buildServerDay(TOMORROW, ['Bala'])),
    });
    await selectOption(view);

    await pressButton(dayName);

    expect(listStopNames()).toEqual(['Bala']);
  });
});

describe('Add from a route', () => {
  async function selectAllOnAlmostFullDay() {
    const app = await renderApp('/plan/add-many?routeId=route-1', {
      server: createPlanServer(buildServerDay(TODAY, listShopNames(28))),
    });
    await pressButton('Tick all');
    return app;
  }

  it('shows the remaining capacity', async () => {
    await selectAllOnAlmostFullDay();

    expect(
      screen.getByText('Room for 2 more visits on this day'),
    ).toBeOnTheScreen();
  });

  it('continues on the next working day', async () => {
    const { server } = await selectAllOnAlmostFullDay();

    await pressButton('Add 3 visits on 2 days');

    expect(
      server.getRecords('visit').filter((visit) => visit.date === TOMORROW),
    ).toHaveLength(1);
  });

  it('reports what is left out when it does not continue', async () => {
    await selectAllOnAlmostFullDay();

    await pressControl('checkbox', /Continue on the next working day/);

    expect(screen.getByText(/: 21 Jan is full$/)).toBeOnTheScreen();
  });
});

describe('Suggest visits', () => {
  it('shows the reason for each stop and saves nothing yet', async () => {
    const { server } = await renderApp('/plan/suggest', {
      server: createPlanServer(),
    });

    expect(
      screen.getAllByText('Class C · Never visited · No order this month'),
    ).toHaveLength(3);
    expect(listSavedVisits(server)).toEqual([]);
  });

  it('saves the checked stops and opens their day', async () => {
    await renderApp('/plan', { server: createPlanServer() });
    await pressButton('Suggest visits');
    await pressControl('checkbox', /Chitra/);

    await pressButton('Add 2 visits');

    expect(listStopNames()).toEqual(['Anand', 'Bala']);
  });

  it('keeps the draft when a visit syncs', async () => {
    const app = await renderApp('/plan', {
      server: createPlanServer(buildServerDay(TODAY, ['Anand'])),
    });
    await app.setDeviceState({ isOnline: false });
    await pressButton('Done: Anand');
    await pressButton('Suggest visits');
    const draftSpy = jest.spyOn(suggestVisitsModule, 'suggestVisits');

    await app.setDeviceState({ isOnline: true });

    expect(draftSpy).not.toHaveBeenCalled();
  });

  it('shows the empty state when no retailer is due', async () => {
    const server = createPlanServer();
    server.data.retailers = [
      buildRetailer({ lastVisitedAt: new Date().toISOString() }),
    ];

    await renderApp('/plan/suggest', { server });

    expect(screen.getByText('No stores are due')).toBeOnTheScreen();
  });
});
