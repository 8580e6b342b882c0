import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  AppState,
  type AppStateStatus,
  BackHandler,
  Platform,
} from 'react-native';

/** Each pass lets one render start the requests and storage reads that the next one displays. */
const RENDER_PASS_COUNT = 6;
const RENDER_PASS_DURATION_MS = 20;

/** Advances the fake clock by `durationMs`, then by the time that pending updates need to render. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let passIndex = 0; passIndex < RENDER_PASS_COUNT; passIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(RENDER_PASS_DURATION_MS));
  }
}

export async function pressControl(
  role: 'button' | 'checkbox' | 'radio',
  name: string | RegExp,
) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function selectOption(name: string | RegExp) {
  return pressControl('radio', name);
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Jest has no layout engine, so a test reports the height of `element` to the nearest `onLayout`. */
export function reportHeight(
  element: Parameters<typeof fireEvent>[0],
  height: number,
) {
  fireEvent(element, 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 100, height } },
  });
}

/** Runs `openOverlay` as on Android, then presses Back. Resolves to whether the overlay consumed it. */
export async function pressAndroidBackAfter(openOverlay: () => Promise<void>) {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openOverlay();
  const handleBack = addEventListener.mock.lastCall?.[1];
  addEventListener.mockRestore();
  platform.restore();
  return act(async () =>
    handleBack?.({ type: 'hardwareBackPress', timeStamp: 0 }),
  );
}

export const appStateListeners = new Set<(appState: AppStateStatus) => void>();

export async function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  act(() => [...appStateListeners].forEach((listener) => listener(appState)));
  await advanceTime();
}
