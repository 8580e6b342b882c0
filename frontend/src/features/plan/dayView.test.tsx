import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getPositionAtDistance } from '../../../../dev/fakes/positions';
import {
  listShopNames,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../../../test/planFixtures';
import {
  buildServerDay,
  createPlanServer,
  listStopNames,
  listStopRows,
  pickParty,
} from '../../../test/planServer';
import { renderApp } from '../../../test/renderApp';
import {
  advanceTime,
  enterText,
  pressButton,
  selectOption,
} from '../../../test/userActions';
import * as hapticsModule from '../../utils/haptics';
import * as stopBadgeModule from './components/StopBadge';

function createTodayServer() {
  return createPlanServer(buildServerDay(TODAY, ['Anand', 'Bala', 'Chitra']));
}

async function runVisitAction(partyName: string, actionName: string) {
  await pressButton(new RegExp(`^${partyName} · `));
  await pressButton(actionName);
}

describe('Done', () => {
  it.each([
    ['Anand', '11:20 am · at the store'],
    ['Bala', '11:20 am · 2.0 km from the store'],
  ])('shows where the visit to %s was marked', async (partyName, expected) => {
    await renderApp('/plan', { server: createTodayServer() });

    await runVisitAction(partyName, 'Mark done');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('is saved offline and without a fix', async () => {
    const app = await renderApp('/plan', {
      server: createTodayServer(),
      deviceState: { position: null },
    });
    await app.setDeviceState({ isOnline: false });

    await pressButton('Done: Anand');

    expect(listStopRows()[0]).toBe(
      'Anand · Stop 1 · Done · 11:20 am · Pending',
    );
  });

  it('stores a fix that arrives later', async () => {
    const app = await renderApp('/plan', {
      server: createTodayServer(),
      deviceState: { position: null },
    });
    await pressButton('Done: Anand');

    await app.setDeviceState({ position: getPositionAtDistance(0) });

    expect(screen.getByText('11:20 am · at the store')).toBeOnTheScreen();
  });

  it('discards a fix that arrives after Undo', async () => {
    const app = await renderApp('/plan', {
      server: createTodayServer(),
      deviceState: { position: null },
    });
    await pressButton('Done: Anand');
    await pressButton('Undo');

    await app.setDeviceState({ position: getPositionAtDistance(0) });

    expect(app.server.getRecords('visit')[0]).toMatchObject({
      status: 'planned',
      lat: null,
    });
  });

  it('is undone by one Undo after a double tap', async () => {
    await renderApp('/plan', { server: createTodayServer() });
    fireEvent.press(screen.getByLabelText('Done: Anand'));
    await pressButton('Done: Anand');

    await pressButton('Undo');

    expect(screen.getByText('0 of 3 done')).toBeOnTheScreen();
  });

  it('renders only its row and the next one again in a day of 30', async () => {
    // Every row renders one StopBadge.
    const renderSpy = jest.spyOn(stopBadgeModule, 'StopBadge');
    await renderApp('/plan', {
      server: createPlanServer(
        buildServerDay(TODAY, [
          'Anand',
          'Bala',
          'Chitra',
          ...listShopNames(27),
        ]),
      ),
    });
    await advanceTime(1000);
    renderSpy.mockClear();

    await pressButton('Done: Anand');

    expect(
      new Set(renderSpy.mock.calls.map(([props]) => props.stopNumber)),
    ).toEqual(new Set([1, 2]));
  });

  it('reports a failed storage write', async () => {
    await renderApp('/plan', { server: createTodayServer() });
    jest
      .mocked(AsyncStorage.multiSet)
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await pressButton('Done: Anand');

    expect(screen.getByText(/^Could not save on this phone/)).toBeOnTheScreen();
  });
});

describe('the drag handle', () => {
  it.each([
    ['starts a drag while the touch lasts', 'onTouchesDown', 1],
    ['ignores a press that arrives after the touch ended', 'onTouchesUp', 0],
  ] as const)('%s', async (_description, callbackName, expectedDragCount) => {
    // Every drag starts with one haptic.
    const hapticSpy = jest.spyOn(hapticsModule, 'playLightHaptic').mockClear();
    await renderApp(`/plan?date=${TOMORROW}`, {
      server: createPlanServer(buildServerDay(TOMORROW, ['Anand'])),
    });
    const { handlers } = getByGestureTestId('day-drag') as PanGesture;
    const reportTouch = handlers[callbackName] as () => void;
    reportTouch();

    fireEvent(
      screen.getByTestId('drag-handle', { includeHiddenElements: true }),
      'pressIn',
    );
    await advanceTime();

    expect(hapticSpy).toHaveBeenCalledTimes(expectedDragCount);
  });
});

describe('Skip', () => {
  it('refuses a reason of 2 characters after trimming', async () => {
    await renderApp('/plan', { server: createTodayServer() });
    await runVisitAction('Bala', 'Skip');

    await enterText('Reason', ' no ');
    await pressButton('Skip visit');

    expect(
      screen.getByText('Enter a reason of at least 3 characters'),
    ).toBeOnTheScreen();
  });

  it('saves a preset reason', async () => {
    await renderApp('/plan', { server: createTodayServer() });
    await runVisitAction('Bala', 'Skip');

    await selectOption('Shop closed');
    await pressButton('Skip visit');

    expect(listStopRows()[1]).toBe('Bala · Stop 2 · Skipped · Shop closed');
  });
});

describe('Reschedule', () => {
  it('refuses a full day and keeps the original planned', async () => {
    await renderApp('/plan', {
      server: createPlanServer([
        ...buildServerDay(TODAY, ['Anand']),
        ...buildServerDay(TOMORROW, listShopNames(30)),
      ]),
    });
    await runVisitAction('Anand', 'Reschedule');

    await pressButton('Move to 22 Jan');

    expect(
      screen.getByText('This day already has 30 visits'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText(
        'Anand · Stop 1 · Planned · Next · 0.0 km · Class C',
        { includeHiddenElements: true },
      ),
    ).toBeOnTheScreen();
  });

  it('warns that the chosen day is a day off', async () => {
    await renderApp('/plan', { server: createTodayServer() });
    await runVisitAction('Anand', 'Reschedule');

    await pressButton(/^Sun, 24 January/);

    expect(screen.getByText('That day is a week-off')).toBeOnTheScreen();
  });

  it('moves the remaining visits in one step', async () => {
    const { server } = await renderApp('/plan', {
      server: createTodayServer(),
    });
    await pressButton('Done: Anand');
    await pressButton('More actions');
    await pressButton(/Move remaining visits/);

    await pressButton('Move to 22 Jan');

    expect(
      server.getRecords('visit').filter((visit) => visit.status === 'planned'),
    ).toMatchObject([
      { partyId: 'Bala', date: '2027-01-22', slot: 1 },
      { partyId: 'Chitra', date: '2027-01-22', slot: 2 },
    ]);
  });
});

describe('Use nearest order', () => {
  it('reorders the planned stops', async () => {
    await renderApp('/plan', { server: createTodayServer() });

    await pressButton('Use nearest order');

    expect(listStopNames()).toEqual(['Anand', 'Chitra', 'Bala']);
  });

  it.each([
    ['today from the user', TODAY, 'Route is now 7.0 km, was 8.0 km.'],
    [
      'a later day from its first stop',
      TOMORROW,
      'Route is now 2.0 km, was 3.0 km.',
    ],
  ])('measures %s', async (_description, date, expected) => {
    await renderApp(`/plan?date=${date}`, {
      server: createPlanServer(
        buildServerDay(date, ['Anand', 'Bala', 'Chitra']),
      ),
      deviceState: { position: getPositionAtDistance(-5) },
    });

    await pressButton('Use nearest order');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('explains that stops without coordinates cannot be ordered', async () => {
    await renderApp('/plan', {
      server: createPlanServer(buildServerDay(TODAY, listShopNames(2))),
    });

    await pressButton('Use nearest order');

    expect(
      screen.getByText(/^These stores have no saved location/),
    ).toBeOnTheScreen();
  });

  it('restores the order on Undo', async () => {
    await renderApp('/plan', { server: createTodayServer() });
    await pressButton('Use nearest order');

    await pressButton('Undo');

    expect(listStopNames()).toEqual(['Anand', 'Bala', 'Chitra']);
  });

  it('says that the first stop is kept without a fix', async () => {
    await renderApp('/plan', {
      server: createTodayServer(),
      deviceState: { locationAccess: 'denied' },
    });

    await pressButton('Use nearest order');

    expect(
      screen.getByText(/No location, so your first stop stays first/),
    ).toBeOnTheScreen();
  });
});

describe('Visited now', () => {
  it.each([
    [
      'records an unplanned visit',
      ['Bala'],
      'Anand · Stop 1 · Done · 11:20 am · at the store · Unplanned',
    ],
    [
      'completes the planned visit to the party',
      ['Anand'],
      'Anand · Stop 1 · Done · 11:20 am · at the store',
    ],
  ])('%s', async (_description, plannedNames, expected) => {
    await renderApp('/plan', {
      server: createPlanServer(buildServerDay(TODAY, plannedNames)),
    });
    await pressButton('More actions');
    await pressButton(/Visited now/);

    await pickParty('Anand');

    expect(listStopRows()[0]).toBe(expected);
  });
});

describe('a day', () => {
  it.each([
    [YESTERDAY, ['Mark done', 'Skip', 'Reschedule', 'Navigate']],
    [TODAY, ['Mark done', 'Skip', 'Reschedule', 'Navigate', 'Edit', 'Delete']],
    [TOMORROW, ['Skip', 'Reschedule', 'Navigate', 'Edit', 'Delete']],
  ])('dated %s offers %j', async (date, expectedActions) => {
    await renderApp(`/plan?date=${date}`, {
      server: createPlanServer(buildServerDay(date, ['Anand'])),
    });

    await pressButton(/^Anand · /);

    const actions = [
      'Mark done',
      'Skip',
      'Reschedule',
      'Navigate',
      'Edit',
      'Delete',
    ].filter((label) => screen.queryByText(label));
    expect(actions).toEqual(expectedActions);
  });

  it('opens directions to the next stop', async () => {
    const { device } = await renderApp('/plan', {
      server: createTodayServer(),
    });

    await pressButton('Navigate to Anand');

    expect(device.getState().lastDestination?.name).toBe('Anand');
  });

  it('is replaced by the new day at midnight', async () => {
    jest.setSystemTime(new Date(2027, 0, 21, 23, 59, 30));
    await renderApp('/plan', {
      server: createPlanServer([
        ...buildServerDay(TODAY, ['Anand']),
        ...buildServerDay(TOMORROW, ['Bala']),
      ]),
    });

    await advanceTime(60_000);

    expect(listStopNames()).toEqual(['Bala']);
  });

  it('shows its planned visits as missed after midnight', async () => {
    jest.setSystemTime(new Date(2027, 0, 21, 23, 59, 30));
    await renderApp(`/plan?date=${TODAY}`, {
      server: createPlanServer(buildServerDay(TODAY, ['Anand'])),
    });

    await advanceTime(60_000);

    expect(screen.getByText('Missed')).toBeOnTheScreen();
  });

  it('is today when the date parameter is malformed', async () => {
    await renderApp('/plan?date=2027-02-31', { server: createTodayServer() });

    expect(screen.getByText('0 of 3 done')).toBeOnTheScreen();
  });

  it('has numbered stops on the map', async () => {
    await renderApp('/plan', { server: createTodayServer() });
    await pressButton('Show today on the map');

    await pressButton('Pin: Chitra, Stop 3 · Planned');

    expect(
      screen.getByRole('button', { name: 'Navigate to Chitra' }),
    ).toBeOnTheScreen();
  });
});
