import { screen } from '@testing-library/react-native';
import { buildDistributor } from '../../../../../dev/fakes/api/builders';
import { FakeApiServer } from '../../../../../dev/fakes/api/FakeApiServer';
import { buildOrder } from '../../../../../dev/fakes/api/figureBuilders';
import { renderApp } from '../../../../test/renderApp';
import { enterText, pressButton } from '../../../../test/userActions';

const SEARCH_LABEL = 'Distributor, code or order number';
const creditAsOf = '2027-01-21T08:00:00';
const ADYAR = buildDistributor({
  name: 'Adyar Traders',
  code: 'D-1057',
  creditLimit: 600000,
  outstanding: 246000,
  creditAsOf,
});
const KAVERI = buildDistributor({
  id: 'kaveri',
  name: 'Kaveri Agencies',
  code: 'D-1042',
  creditLimit: 50000,
  outstanding: 60000,
  creditAsOf,
  openOrders: [
    buildOrder('SO-20874', {
      value: 58000,
      status: 'dispatched',
      date: '2027-01-16',
    }),
  ],
});

function renderCredit(distributors = [ADYAR, KAVERI], url = '/credit') {
  const server = new FakeApiServer();
  server.data.distributors = distributors;
  return renderApp(url, { server });
}

describe('Credit', () => {
  it('shows negative available credit in red', async () => {
    await renderCredit();

    expect(screen.getByText('−₹10,000')).toHaveStyle({ color: '#C62016' });
  });

  it('lists an over-limit distributor first', async () => {
    await renderCredit();

    expect(screen.getAllByTestId('distributor-credit')[0]).toHaveTextContent(
      /^Kaveri Agencies.*Over limit/,
    );
  });

  it('shows an open order with its date, value and status', async () => {
    await renderCredit([KAVERI]);

    expect(screen.getByTestId('distributor-credit')).toHaveTextContent(
      /SO-20874.*16 Jan.*₹58,000.*Dispatched/,
    );
  });

  it('shows the orders after the third in a sheet', async () => {
    await renderCredit([
      {
        ...KAVERI,
        openOrders: ['SO-1', 'SO-2', 'SO-3', 'SO-4'].map((number) =>
          buildOrder(number),
        ),
      },
    ]);

    await pressButton(/All 4 open orders/);

    expect(screen.getByText('SO-4')).toBeOnTheScreen();
  });

  it('shows no amounts before the first credit import', async () => {
    await renderCredit([buildDistributor({ creditAsOf: null })]);

    expect(
      screen.getByText('The back office has not loaded credit figures yet.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('₹0')).toBeNull();
  });

  it.each(['kaveri', 'D-1042', '20874'])(
    'finds a distributor by "%s"',
    async (searchText) => {
      await renderCredit();
      await pressButton('Search');

      await enterText(SEARCH_LABEL, searchText);

      expect(screen.getByTestId('distributor-credit')).toHaveTextContent(
        /^Kaveri Agencies/,
      );
    },
  );

  it('shows an empty state for a search without matches', async () => {
    await renderCredit();
    await pressButton('Search');

    await enterText(SEARCH_LABEL, 'vaigai');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  it('shows only the distributor that the URL names', async () => {
    await renderCredit([ADYAR, KAVERI], '/credit?distributorId=kaveri');

    expect(screen.getByTestId('distributor-credit')).toHaveTextContent(
      /^Kaveri Agencies/,
    );
  });

  it('clears the distributor filter on Show all distributors', async () => {
    await renderCredit([ADYAR, KAVERI], '/credit?distributorId=kaveri');

    await pressButton('Show all distributors');

    expect(screen.getAllByTestId('distributor-credit')).toHaveLength(2);
  });

  it('shows cached figures under a banner after an offline restart', async () => {
    const app = await renderCredit();
    await app.setDeviceState({ isOnline: false });

    await app.restartApp('/credit');

    expect(screen.getByText(/last updated/i)).toHaveTextContent(
      'Offline · last updated 11:20 am',
    );
    expect(screen.getByText('−₹10,000')).toBeOnTheScreen();
  });

  it('shows an empty state without distributors', async () => {
    await renderCredit([]);

    expect(screen.getByText('No distributors yet')).toBeOnTheScreen();
  });
});
