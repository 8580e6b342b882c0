import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import {
  buildInsight,
  buildRetailer,
} from '../../../../dev/fakes/api/builders';
import { FakeApiServer } from '../../../../dev/fakes/api/FakeApiServer';
import { renderApp } from '../../../test/renderApp';
import {
  advanceTime,
  enterText,
  pressButton,
  selectOption,
} from '../../../test/userActions';

const TEXT_LABEL = 'What did you see?';
const TEXT = 'Shelf is half empty';

async function fillInsight(options?: Parameters<typeof renderApp>[1]) {
  const app = await renderApp('/insights', options);
  await pressButton('New insight');
  await enterText(TEXT_LABEL, TEXT);
  return app;
}

async function openPendingInsight() {
  const app = await fillInsight();
  await app.setDeviceState({ isOnline: false });
  await pressButton('Save insight');
  await pressButton(new RegExp(TEXT));
  return app;
}

describe('New Insight', () => {
  it('uploads the trimmed text with the current fix', async () => {
    const { server } = await fillInsight();
    await enterText(TEXT_LABEL, '  Wants smaller packs \n');

    await pressButton('Save insight');

    expect(server.getRecords('insight')).toMatchObject([
      {
        type: 'feedback',
        text: 'Wants smaller packs',
        lat: 13.0067,
        lng: 80.257,
        accuracyMeters: 8,
      },
    ]);
  });

  it('saves without waiting for a fix', async () => {
    const { server } = await fillInsight({ deviceState: { position: null } });

    await pressButton('Save insight');

    expect(server.getRecords('insight')).toMatchObject([
      { text: TEXT, lat: null },
    ]);
  });

  it('requires a stock level for the stock type', async () => {
    await fillInsight();
    await selectOption('Stock status');

    await pressButton('Save insight');

    expect(screen.getByText('Choose a stock level')).toBeOnTheScreen();
  });

  it('attaches the retailer chosen in the picker', async () => {
    const server = new FakeApiServer();
    server.data.retailers = [
      buildRetailer({ id: 'retailer-1', name: 'Daily Fresh' }),
    ];
    await fillInsight({ server });

    await pressButton(/^Retailer/);
    await pressButton(/Daily Fresh/);
    await pressButton('Save insight');

    expect(server.getRecords('insight')).toMatchObject([
      { retailerId: 'retailer-1' },
    ]);
  });

  it('hides the camera button after the third photo', async () => {
    await fillInsight();

    await pressButton('Take photo');
    await pressButton('Take photo');
    await pressButton('Take photo');

    expect(screen.getByText('Photos · 3 of 3')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Take photo')).toBeNull();
  });

  it.each([
    [1_000, true],
    [2_000, false],
  ])(
    '%i ms into a compression of 2 s has Save disabled: %s',
    async (elapsedMs, disabled) => {
      const { adapters } = await fillInsight();
      adapters.camera.takePhoto = () =>
        new Promise((resolve) =>
          setTimeout(resolve, 2_000, 'file:///cache/capture.jpg'),
        );
      await pressButton('Take photo');

      await advanceTime(elapsedMs);

      expect(
        screen.getByRole('button', { name: 'Save insight', disabled }),
      ).toBeOnTheScreen();
    },
  );

  it('hides the photo option when the camera permission is denied', async () => {
    await renderApp('/insights/new', {
      deviceState: { cameraPermission: 'denied' },
    });

    expect(screen.getByText('Camera is not allowed')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Take photo')).toBeNull();
  });

  it('stays open with its input and an error when the storage write fails', async () => {
    await fillInsight();
    jest
      .mocked(AsyncStorage.multiSet)
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await pressButton('Save insight');

    expect(screen.getByText(/^Could not save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue(TEXT);
  });
});

describe('insight draft', () => {
  it('is restored after Back', async () => {
    await fillInsight();

    await pressButton('Back');
    await pressButton('New insight');

    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue(TEXT);
  });

  it('reopens with the photo when the app is killed behind the camera', async () => {
    const app = await fillInsight();
    app.adapters.camera.takePhoto = () => new Promise(jest.fn());
    await pressButton('Take photo');
    app.adapters.camera.recoverPendingPhoto = async () =>
      'file:///cache/recovered.jpg';

    await app.restartApp();

    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue(TEXT);
    expect(screen.getByText('Photos · 1 of 3')).toBeOnTheScreen();
  });

  it('is ignored when its insight was saved and the draft could not be cleared', async () => {
    await fillInsight({
      adapters: { crashReporter: { reportError: jest.fn() } },
    });
    jest
      .mocked(AsyncStorage.removeItem)
      .mockRejectedValueOnce(new Error('SQLITE_IOERR'));

    await pressButton('Save insight');
    await pressButton('New insight');

    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('');
  });

  it('is cleared by saving', async () => {
    await fillInsight();

    await pressButton('Save insight');
    await pressButton('New insight');

    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('');
  });
});

describe('Insights list', () => {
  it('shows the empty state without insights', async () => {
    await renderApp('/insights');

    expect(screen.getByText('No insights yet')).toBeOnTheScreen();
  });

  it('filters by type', async () => {
    const server = new FakeApiServer();
    server.addRecords('insight', [
      buildInsight({ type: 'feedback', text: 'Likes the new cap' }),
      buildInsight({ type: 'competitor', text: 'Rival display at the door' }),
    ]);
    await renderApp('/insights', { server });

    await selectOption('Competitor activity');

    expect(screen.getByText('Rival display at the door')).toBeOnTheScreen();
    expect(screen.queryByText('Likes the new cap')).toBeNull();
  });

  it('syncs a refused insight on Retry', async () => {
    const { server } = await fillInsight();
    server.addFault({
      path: '/insights',
      method: 'POST',
      status: 422,
      count: 1,
    });
    await pressButton('Save insight');

    await pressButton('Retry');

    expect(screen.getByText('Synced')).toBeOnTheScreen();
  });
});

describe('Insight detail', () => {
  it('uploads the edited text of a pending insight', async () => {
    const app = await openPendingInsight();

    await pressButton('Edit');
    await enterText(TEXT_LABEL, 'Shelf is completely empty');
    await pressButton('Save insight');
    await app.setDeviceState({ isOnline: true });

    expect(app.server.getRecords('insight')).toMatchObject([
      { text: 'Shelf is completely empty' },
    ]);
  });

  it('deletes a pending insight', async () => {
    await openPendingInsight();

    await pressButton('Delete');

    expect(screen.getByText('No insights yet')).toBeOnTheScreen();
  });

  it('restores a deleted insight on Undo', async () => {
    await openPendingInsight();
    await pressButton('Delete');

    await pressButton('Undo');

    expect(screen.getByText(TEXT)).toBeOnTheScreen();
  });

  it('offers neither Edit nor Delete once the insight is synced', async () => {
    const app = await openPendingInsight();

    await app.setDeviceState({ isOnline: true });

    expect(screen.getByText('Synced')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Edit|Delete)$/)).toBeNull();
  });
});

describe('photo viewer', () => {
  beforeEach(async () => {
    const server = new FakeApiServer();
    server.addRecords('insight', [
      buildInsight({ id: 'insight-1', photoIds: ['photo-1', 'photo-2'] }),
    ]);
    await renderApp('/insights/insight-1', { server });
    await pressButton('Open photo 1');
  });

  it('closes on Android Back', () => {
    fireEvent(screen.getByText('Photo 1 of 2'), 'requestClose');

    expect(screen.queryByText('Photo 1 of 2')).toBeNull();
  });

  it('has a light status bar in the light theme', () => {
    expect(screen.UNSAFE_getAllByType(StatusBar).at(-1)?.props).toEqual({
      style: 'light',
    });
  });

  it('pages through the photos', async () => {
    await pressButton('Next photo');

    expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
  });
});
