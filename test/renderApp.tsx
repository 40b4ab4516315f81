import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';
import { App } from '../src/App';
import { TRANSITION_DURATION_MS } from '../src/constants/layout';
import { flushPromises } from './startRuntime';
import { createTestServices } from './testServices';

export const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_PORTRAIT_WINDOW = { width: 820, height: 1180 };
export const TABLET_LANDSCAPE_WINDOW = { width: 1180, height: 820 };

/** Advances Jest's clock by `durationMs`, and applies the renders and database work that follow. */
export async function advanceTime(durationMs = TRANSITION_DURATION_MS) {
  await act(flushPromises);
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(flushPromises);
}

export async function resizeWindow(size) {
  await act(async () => Dimensions.set({ window: { scale: 2, fontScale: 1, ...size } }));
}

const appStateListeners = new Set();

export async function changeAppState(state) {
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
  await advanceTime(0);
}

/** Renders the whole app. Pass the result as `services` to start again on the same storage. */
export async function renderApp({
  services = undefined,
  window = PHONE_WINDOW,
  ...serviceOptions
} = {}) {
  const appServices = services ?? (await createTestServices(serviceOptions));
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  await resizeWindow(window);
  render(<App services={appServices} />);
  await advanceTime();
  return appServices;
}

/** Discards the running app, without letting it store anything more, and starts it again. */
export async function killAndRestartApp(services, options = {}) {
  const { beforeStatement } = services.databaseFile;
  services.databaseFile.beforeStatement = () => new Promise(() => {});
  screen.unmount();
  await flushPromises();
  services.databaseFile.beforeStatement = beforeStatement;
  await renderApp({ ...options, services });
}

/** Presses the control with `role` and accessible name `name`, and waits for the result. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function openTab(name) {
  return pressControl(name, 'tab');
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
