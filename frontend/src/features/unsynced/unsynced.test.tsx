import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { Fault } from '../../../../dev/fakes/api/FakeApiServer';
import { renderApp } from '../../../test/renderApp';
import {
  advanceTime,
  enterText,
  pressButton,
  selectOption,
} from '../../../test/userActions';

const INSIGHT_TEXT = 'Wants a bigger display';
const REFUSAL: Fault = { status: 422, code: 'PARTY_NOT_FOUND' };

/** Saves an insight whose first upload meets `fault`, then opens Unsynced records. */
async function openWithInsight(fault: Fault) {
  const app = await renderApp('/insights/new');
  app.server.addFault({
    path: '/insights',
    method: 'POST',
    count: 1,
    ...fault,
  });
  await selectOption('Feedback');
  await enterText('What did you see?', INSIGHT_TEXT);
  await pressButton('Save insight');
  act(() => router.push('/unsynced'));
  await advanceTime();
  return app;
}

it('says that everything is synced when nothing is queued', async () => {
  await renderApp('/unsynced');

  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
});

it('lists a pending record and says that it waits for signal', async () => {
  const app = await openWithInsight({ drop: 'request' });

  await app.setDeviceState({ isOnline: false });

  expect(screen.getByText('1 record waiting for signal')).toBeOnTheScreen();
  expect(screen.getByText('Feedback · Today')).toBeOnTheScreen();
});

it("shows a refusal in the user's words", async () => {
  await openWithInsight(REFUSAL);

  expect(
    screen.getByText('This retailer or stockist no longer exists.'),
  ).toBeOnTheScreen();
});

it.each(['Retry', 'Retry all'])(
  'syncs a failed record on %s',
  async (buttonName) => {
    const { server } = await openWithInsight(REFUSAL);

    await pressButton(buttonName);

    expect(server.getRecords('insight')).toHaveLength(1);
    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  },
);

it('opens the form with the record on Edit', async () => {
  await openWithInsight(REFUSAL);

  await pressButton(new RegExp(INSIGHT_TEXT));
  await pressButton('Edit');

  expect(screen.getByDisplayValue(INSIGHT_TEXT)).toBeOnTheScreen();
});

it.each([
  ['Discard', 'Everything is synced'],
  ['Cancel', INSIGHT_TEXT],
])(
  'answers %s in the discard dialog by showing "%s"',
  async (answer, expectedText) => {
    await openWithInsight(REFUSAL);
    await pressButton(new RegExp(INSIGHT_TEXT));
    await pressButton('Discard');

    await pressButton(answer);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
