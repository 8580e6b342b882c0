import { screen } from '@testing-library/react-native';
import {
  buildInsight,
  buildRetailer,
  buildRoute,
  buildSalesman,
  buildStockist,
  buildVisit,
} from '../../../../../dev/fakes/api/builders';
import { FakeApiServer } from '../../../../../dev/fakes/api/FakeApiServer';
import { getPositionAtDistance } from '../../../../../dev/fakes/positions';
import { renderApp } from '../../../../test/renderApp';
import { listRowTexts } from '../../../../test/rowTexts';
import {
  enterText,
  pressButton,
  pressControl,
  selectOption,
  setAppState,
} from '../../../../test/userActions';

const THIS_MORNING = new Date(2027, 0, 21, 9, 30).toISOString();
const LAST_MONDAY = new Date(2027, 0, 18, 17, 0).toISOString();

function createServer() {
  const server = new FakeApiServer();
  server.data.routes = [
    buildRoute({ id: 'adyar', name: 'Adyar', distributorId: 'kaveri' }),
    buildRoute({ id: 'guindy', name: 'Guindy' }),
  ];
  server.data.retailers = [
    buildRetailer({
      id: 'selvi',
      code: 'R-1',
      name: 'Selvi Stores',
      routeId: 'adyar',
      class: 'B',
      address: '14 Canal Road',
      channel: 'Kirana',
      contactRole: 'Owner',
      lastOrderAt: LAST_MONDAY,
      ...getPositionAtDistance(1.6),
    }),
    buildRetailer({ id: 'kumar', name: 'Kumar Mart', routeId: 'guindy' }),
  ];
  server.data.stockists = [
    buildStockist({
      id: 'balaji',
      name: 'Balaji Agencies',
      town: 'Tambaram',
      stockValue: 250000,
      lastOrderAt: LAST_MONDAY,
    }),
    buildStockist({ name: 'Velan Depot', town: 'Porur' }),
  ];
  server.data.salesmen = ({ month }) =>
    month === '2027-01'
      ? [
          buildSalesman({
            name: 'Arun',
            calls: 80,
            productiveCalls: 52,
            orderValue: 120000,
            activityAsOf: THIS_MORNING,
            lastActiveAt: THIS_MORNING,
          }),
          buildSalesman({ name: 'Bala', lastActiveAt: LAST_MONDAY }),
        ]
      : [
          buildSalesman({
            name: 'Arun',
            month: '2026-12',
            orderValue: 99000,
            activityAsOf: LAST_MONDAY,
          }),
        ];
  server.addRecords('visit', [
    buildVisit({
      partyId: 'selvi',
      date: '2027-01-14',
      status: 'done',
      statusChangedAt: new Date(2027, 0, 14, 12, 10).toISOString(),
    }),
  ]);
  return server;
}

function openScreen(url: string) {
  return renderApp(url, { server: createServer() });
}

function listRowTitles(testID: string) {
  return listRowTexts(testID).map(([title]) => title);
}

describe('Dashboards', () => {
  it.each([
    ['salesmen', 'bal', 'salesman-row', /Bala/],
    ['stockists', 'porur', 'stockist-row', /Velan Depot/],
    ['retailers', 'canal', 'retailer-row', /Selvi Stores/],
  ])('searches %s', async (tab, query, testID, expectedName) => {
    await openScreen(`/dashboards?tab=${tab}`);

    await pressButton('Search');
    await enterText(/^Search by name/, query);

    expect(screen.getByTestId(testID)).toHaveTextContent(expectedName);
  });
});

describe('Salesman dashboard', () => {
  it('shows the counters of the month', async () => {
    await openScreen('/dashboards');

    expect(listRowTexts('salesman-row')[0]).toEqual(
      expect.arrayContaining([
        'Arun',
        'Last active 9:30 am',
        '80',
        '52 · 65.0%',
        '₹1,20,000',
      ]),
    );
  });

  it('shows a missing report as text, not as zeros', async () => {
    await openScreen('/dashboards');

    expect(listRowTexts('salesman-row')[1]).toContain(
      'Nothing reported for January',
    );
  });

  it('lists only inactive salesmen for filter=inactive', async () => {
    await openScreen('/dashboards?tab=salesmen&filter=inactive');

    expect(screen.getByTestId('salesman-row')).toHaveTextContent(
      /Bala.*Inactive/,
    );
  });

  it('shows the month chosen in the picker', async () => {
    await openScreen('/dashboards');

    await pressButton('Previous month');

    expect(screen.getByTestId('salesman-row')).toHaveTextContent(/₹99,000/);
  });

  it('does not show last month’s counters when the month changes offline', async () => {
    const app = await openScreen('/dashboards');
    await app.setDeviceState({ isOnline: false });

    await setAppState('background');
    jest.setSystemTime(new Date(2027, 1, 1, 9));
    await setAppState('active');

    expect(screen.getByText('Feb 2027')).toBeOnTheScreen();
    expect(screen.queryByText('₹1,20,000')).toBeNull();
  });
});

describe('Stockist dashboard', () => {
  it('shows name, town, stock value and last order', async () => {
    await openScreen('/dashboards');

    await selectOption('Stockists');

    expect(listRowTexts('stockist-row')[0]).toEqual(
      expect.arrayContaining([
        'Balaji Agencies',
        'Tambaram',
        '₹2,50,000',
        '18 Jan',
      ]),
    );
  });

  it('opens Add Visit for a stockist', async () => {
    await openScreen('/dashboards?tab=stockists');

    await pressButton('Plan visit to Balaji Agencies');

    expect(screen.getByLabelText(/^Add visit$/i)).toHaveTextContent(
      /Balaji Agencies/,
    );
  });
});

describe('Retailer dashboard', () => {
  it.each([
    ['Not visited', 'Kumar Mart'],
    ['Not billed', 'Kumar Mart'],
    ['Class B', 'Selvi Stores'],
  ])('filters by %s', async (filterName, expectedName) => {
    await openScreen('/dashboards?tab=retailers');

    await pressControl('checkbox', filterName);

    expect(listRowTitles('retailer-row')).toEqual([expectedName]);
  });

  it('filters by route', async () => {
    await openScreen('/dashboards?tab=retailers');

    await pressButton('All routes');
    await pressButton(/Guindy/);

    expect(listRowTitles('retailer-row')).toEqual(['Kumar Mart']);
  });

  it('filters by the distributorId in the URL', async () => {
    await openScreen('/dashboards?tab=retailers&distributorId=kaveri');

    expect(listRowTitles('retailer-row')).toEqual(['Selvi Stores']);
  });

  it('clears filters that match nothing', async () => {
    await openScreen('/dashboards?tab=retailers&filter=notBilled');
    await pressControl('checkbox', 'Class B');

    await pressButton('Show all');

    expect(screen.getAllByTestId('retailer-row')).toHaveLength(2);
  });
});

describe('Retailer', () => {
  it('shows every field', async () => {
    await openScreen('/retailers/selvi');

    expect(listRowTexts('shop-card')).toEqual([
      [
        'Selvi Stores',
        '14 Canal Road',
        'Route: Adyar · R-1',
        'Class B',
        'Kirana',
        'Contact: Owner',
        'Distance',
        '1.6 km',
        'Last order',
        '18 Jan',
        'Last visit',
        '14 Jan',
        'Show on map',
        'Navigate',
      ],
    ]);
  });

  it('selects its pin on the route map', async () => {
    await openScreen('/retailers/selvi');

    await pressButton('Show on map');

    expect(screen.getByLabelText(/^Pin: Selvi Stores/)).toBeSelected();
  });

  it('opens the maps app', async () => {
    const { device } = await openScreen('/retailers/selvi');

    await pressButton('Navigate');

    expect(device.getState().lastDestination?.name).toBe('Selvi Stores');
  });

  it('explains a missing location', async () => {
    await openScreen('/retailers/kumar');

    expect(screen.getByText(/has no saved location/)).toBeOnTheScreen();
  });

  it('lists an unsynced insight in the timeline', async () => {
    const app = await openScreen('/retailers/selvi');
    await app.setDeviceState({ isOnline: false });

    await pressButton('New insight');
    await selectOption('Feedback');
    await enterText('What did you see?', 'Wants smaller packs');
    await pressButton('Save insight');

    expect(listRowTexts('timeline-row')).toContainEqual([
      'Feedback',
      'Today · Wants smaller packs',
      'Pending',
    ]);
  });

  it('lists history older than the records on the phone', async () => {
    const server = createServer();
    const insight = buildInsight({
      text: 'Asked for a shelf strip',
      createdAt: new Date(2026, 2, 5, 12).toISOString(),
    });
    server.data.retailerHistory = [
      {
        kind: 'insight',
        id: insight.id,
        date: '2026-03-05',
        visit: null,
        insight,
      },
    ];

    await renderApp('/retailers/selvi', { server });

    expect(listRowTexts('timeline-row')).toEqual([
      ['Visit done', '14 Jan · 12:10 pm'],
      ['Feedback', '5 Mar 2026 · Asked for a shelf strip'],
    ]);
  });
});
