import { render, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import {
  advanceTime,
  pressAndroidBackAfter,
  pressButton,
  reportHeight,
} from '../../test/userActions';
import { TodayContext } from '../domain/clock/useToday';
import type { ApiError } from '../services/api/apiError';
import type { QueryResult } from '../services/api/queryResult';
import { Button } from './Button';
import { DatePicker } from './DatePicker';
import { MonthPicker } from './MonthPicker';
import { QueryView } from './QueryView';
import { Sheet, type SheetProps } from './Sheet';
import { SheetProvider } from './SheetProvider';
import { Tile, TileGrid } from './Tile';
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
        <ToastProvider>
          <SheetProvider>{children}</SheetProvider>
        </ToastProvider>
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

describe('DatePicker', () => {
  it('opens on the month of minDate when today precedes it', async () => {
    await renderComponent(
      <DatePicker value={null} minDate="2027-02-01" onChange={jest.fn()} />,
    );

    expect(screen.getByText('February 2027')).toBeOnTheScreen();
  });
});

describe('TileGrid', () => {
  it.each([
    ['one line at 150%', 28.5, '45%'],
    ['two lines at 100%', 38, '100%'],
  ] as const)(
    'with a title of %s (height %d) gives the other tiles a width of %s',
    async (_description, titleHeight, flexBasis) => {
      await renderComponent(
        <TileGrid>
          <Tile icon="map-outline" title="Routes" onPress={jest.fn()} />
          <Tile icon="grid-outline" title="Dashboards" onPress={jest.fn()} />
        </TileGrid>,
      );

      reportHeight(screen.getByText('Dashboards'), titleHeight);

      expect(screen.getByRole('button', { name: 'Routes' })).toHaveStyle({
        flexBasis,
      });
    },
  );
});

describe('Sheet', () => {
  function createSheet(title: string, props: Partial<SheetProps> = {}) {
    return (
      <Sheet isOpen title={title} onClose={jest.fn()} {...props}>
        <Text>Reason</Text>
      </Sheet>
    );
  }

  it('closes on Android Back and consumes the event', async () => {
    const onClose = jest.fn();

    const isConsumed = await pressAndroidBackAfter(() =>
      renderComponent(createSheet('Add visit', { onClose })),
    );

    expect(isConsumed).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['screen', <Text key="screen">Covered</Text>],
    ['sheet', createSheet('Covered')],
  ])(
    'hides the %s behind it from TalkBack',
    async (_description, coveredElement) => {
      await renderComponent(
        <>
          {coveredElement}
          {createSheet('Choose a date')}
        </>,
      );

      // Queries skip the elements that are hidden from screen readers.
      expect(screen.queryByText('Covered')).toBeNull();
      expect(screen.getByText('Choose a date')).toBeOnTheScreen();
    },
  );

  it('exposes the screen again once it has closed', async () => {
    await renderComponent(createSheet('Add visit'));

    screen.rerender(<Text>Journey Plan</Text>);

    expect(screen.getByText('Journey Plan')).toBeOnTheScreen();
  });
});
