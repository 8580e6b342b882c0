import { render, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { BackHandler, Platform, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { advanceTime, pressButton } from '../../test/userActions';
import { TodayContext } from '../domain/clock/useToday';
import type { ApiError } from '../services/api/apiError';
import type { QueryResult } from '../services/api/queryResult';
import { Button } from './Button';
import { MonthPicker } from './MonthPicker';
import { QueryView } from './QueryView';
import { Sheet } from './Sheet';
import type { ToastOptions } from './Toast';
import { ToastProvider, useToast } from './ToastProvider';

const INSETS = { top: 24, right: 0, bottom: 16, left: 0 };
const OFFLINE_ERROR: ApiError = {
  code: 'OFFLINE',
  status: null,
  message: 'No connection',
};
const SERVER_ERROR: ApiError = {
  code: 'INTERNAL_ERROR',
  status: 500,
  message: 'Internal error',
};

function Providers({ children }: PropsWithChildren) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <TodayContext value="2027-01-21">
        <ToastProvider>{children}</ToastProvider>
      </TodayContext>
    </SafeAreaInsetsContext>
  );
}

async function renderComponent(element: Parameters<typeof render>[0]) {
  render(element, { wrapper: Providers });
  await advanceTime();
}

describe('QueryView', () => {
  function renderQuery(overrides: Partial<QueryResult<string>>) {
    const query = {
      data: undefined,
      updatedAt: null,
      error: null,
      isLoading: false,
      isRefreshing: false,
      refresh: jest.fn(),
      ...overrides,
    };
    return renderComponent(
      <QueryView query={query}>{(data) => <Text>{data}</Text>}</QueryView>,
    );
  }

  it('shows a skeleton during the first load', async () => {
    await renderQuery({ isLoading: true });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('refreshes on Try again when nothing is cached', async () => {
    const refresh = jest.fn();
    await renderQuery({ error: SERVER_ERROR, refresh });

    await pressButton('Try again');

    expect(refresh).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['Offline · last updated 9:40 am', OFFLINE_ERROR, '2027-01-21T09:40'],
    [
      'Could not refresh · last updated 20 Jan, 6:05 pm',
      SERVER_ERROR,
      '2027-01-20T18:05',
    ],
  ])(
    'shows cached data under "%s"',
    async (expectedBanner, error, updatedAt) => {
      await renderQuery({ data: 'Kaveri Agencies', error, updatedAt });

      expect(screen.getByText(expectedBanner)).toBeOnTheScreen();
      expect(screen.getByText('Kaveri Agencies')).toBeOnTheScreen();
    },
  );
});

describe('MonthPicker', () => {
  it('steps back across a year boundary', async () => {
    const onChange = jest.fn();
    await renderComponent(<MonthPicker month="2027-01" onChange={onChange} />);

    await pressButton('Previous month');

    expect(onChange).toHaveBeenCalledWith('2026-12');
  });

  it('disables Next month at maxMonth', async () => {
    await renderComponent(
      <MonthPicker month="2027-01" maxMonth="2027-01" onChange={jest.fn()} />,
    );

    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });
});

describe('Toast', () => {
  function SaveButton(options: ToastOptions) {
    const showToast = useToast();
    return <Button label="Save" onPress={() => showToast(options)} />;
  }

  it('disappears within 4 seconds', async () => {
    await renderComponent(<SaveButton message="Saved" />);
    await pressButton('Save');

    await advanceTime(4_000);

    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('still offers Undo after 6 seconds', async () => {
    const onUndo = jest.fn();
    await renderComponent(<SaveButton message="Saved" onUndo={onUndo} />);
    await pressButton('Save');
    await advanceTime(6_000);

    await pressButton('Undo');

    expect(onUndo).toHaveBeenCalledTimes(1);
  });
});

describe('Sheet', () => {
  it('closes on Android Back and consumes the event', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    await renderComponent(
      <Sheet isOpen title="Skip this visit?" onClose={onClose}>
        <Text>Reason</Text>
      </Sheet>,
    );
    platform.restore();

    const isConsumed = addEventListener.mock.lastCall?.[1]({
      type: 'hardwareBackPress',
      timeStamp: 0,
    });

    expect(isConsumed).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
