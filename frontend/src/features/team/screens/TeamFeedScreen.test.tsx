import { screen } from '@testing-library/react-native';
import {
  buildAttendance,
  buildInsight,
  buildUser,
} from '../../../../../dev/fakes/api/builders';
import { FakeApiServer } from '../../../../../dev/fakes/api/FakeApiServer';
import {
  buildFeedItem,
  buildTeamMember,
} from '../../../../../dev/fakes/api/figureBuilders';
import { renderApp } from '../../../../test/renderApp';
import { pressButton, selectOption } from '../../../../test/userActions';
import { CardList } from '../../../components/CardList';
import type { TeamFeedItemDto } from '../../../services/api/generatedApi';
import type { FeedRow } from '../lib/feedRows';

const MEERA_INSIGHT = buildFeedItem(
  'Meera',
  buildInsight({
    type: 'stock',
    stockLevel: 'low',
    retailerName: 'Lakshmi Provisions',
    text: 'Four bottles left',
    photoIds: ['photo-1', 'photo-2'],
    createdAt: '2027-01-21T11:12:00',
    receivedAt: '2027-01-21T11:12:00',
  }),
);
const RAVI_ATTENDANCE = buildFeedItem(
  'Ravi',
  buildAttendance({
    date: '2027-01-11',
    markedAt: '2027-01-11T09:32:00',
    receivedAt: '2027-01-21T08:00:00',
    locationMissing: true,
  }),
);
const TWO_PAGES = Array.from({ length: 22 }, () =>
  buildFeedItem(
    'Meera',
    buildAttendance({ receivedAt: '2027-01-21T07:00:00' }),
  ),
);

function renderFeed(
  items: TeamFeedItemDto[] = [MEERA_INSIGHT, RAVI_ATTENDANCE],
) {
  const server = new FakeApiServer();
  server.user = buildUser({ role: 'manager' });
  server.data.team = [buildTeamMember('Meera'), buildTeamMember('Ravi')];
  server.data.teamFeed = ({ type, from, to, userId }) =>
    items.filter(
      (item) =>
        (!type || type === (item.insight?.type ?? 'attendance')) &&
        (!userId || userId === item.userId) &&
        item.date >= (from ?? item.date) &&
        item.date <= (to ?? item.date),
    );
  return renderApp('/team-feed', { server });
}

function getOnlyFeedItem() {
  return screen.getByTestId(/^feed-/);
}

/** Reads the list's items, because only the rows in the viewport are mounted. */
function listFeedItemIds() {
  const rows = screen.UNSAFE_getByType(CardList).props.items as FeedRow[];
  return rows.filter(({ kind }) => kind !== 'day').map(({ key }) => key);
}

describe('Team Feed', () => {
  it('shows an insight with its author, time, retailer and stock level', async () => {
    await renderFeed();

    expect(screen.getByTestId('feed-insight')).toHaveTextContent(
      /Meera.*Low.*11:12 am · Lakshmi Provisions.*Four bottles left/,
    );
  });

  it("opens an insight's photo", async () => {
    await renderFeed();

    await pressButton('Open photo 2');

    expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
  });

  it('shows a record that arrived ten days late without any filter change', async () => {
    await renderFeed();

    expect(
      screen.getByText(
        '11 Jan, 9:32 am · location missing · received 21 Jan, 8:00 am',
      ),
    ).toBeOnTheScreen();
  });

  it('filters by type', async () => {
    await renderFeed();

    await selectOption('Attendance');

    expect(getOnlyFeedItem()).toHaveTextContent(/Ravi/);
  });

  it('filters by person', async () => {
    await renderFeed();
    await pressButton('Filter by person');

    await selectOption('Meera');

    expect(getOnlyFeedItem()).toHaveTextContent(/Meera/);
  });

  it('filters by a preset date range', async () => {
    await renderFeed();
    await pressButton('All dates');

    await selectOption('Last 7 days');

    expect(getOnlyFeedItem()).toHaveTextContent(/Meera/);
  });

  it('filters by a chosen date range', async () => {
    await renderFeed();
    await pressButton('All dates');
    await pressButton(/ 10 January/);
    await pressButton(/ 12 January/);

    await pressButton('Show 10 – 12 Jan');

    expect(getOnlyFeedItem()).toHaveTextContent(/Ravi/);
  });

  it('clears a filter that has no matches', async () => {
    await renderFeed();
    await selectOption('Competitor activity');

    await pressButton('Clear filters');

    expect(screen.getAllByTestId(/^feed-/)).toHaveLength(2);
  });

  it('lists each item once, in order, after Show older', async () => {
    await renderFeed(TWO_PAGES);

    await pressButton('Show older');

    expect(listFeedItemIds()).toEqual(TWO_PAGES.map(({ id }) => id));
  });

  it('neither drops nor repeats an item when a late record shifts the loaded pages', async () => {
    const app = await renderFeed(TWO_PAGES);
    await pressButton('Show older');
    const expectedItems = [RAVI_ATTENDANCE, ...TWO_PAGES];
    app.server.data.teamFeed = expectedItems;

    await app.emitPushMessage({ type: 'team' });

    expect(listFeedItemIds()).toEqual(expectedItems.map(({ id }) => id));
  });

  it('loads a failed page on Try again', async () => {
    const app = await renderFeed(TWO_PAGES);
    app.server.addFault({ path: '/team-feed', status: 500, count: 1 });
    await pressButton('Show older');

    await pressButton('Try again');

    expect(listFeedItemIds()).toHaveLength(22);
  });

  it('replaces Show older with a notice while offline', async () => {
    const app = await renderFeed(TWO_PAGES);

    await app.setDeviceState({ isOnline: false });

    expect(
      screen.getByText('Older entries load when you are online.'),
    ).toBeOnTheScreen();
  });

  it('shows an empty state when the team has recorded nothing', async () => {
    await renderFeed([]);

    expect(screen.getByText('Nothing from the field yet')).toBeOnTheScreen();
  });
});
