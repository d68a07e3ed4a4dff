import {
  act,
  fireEvent,
  renderRouter,
  screen,
} from 'expo-router/testing-library';

import {AppProviders} from '@/components/root/AppProviders';
import {createTestDevice} from '@/test/support/createTestDevice';
import {createTestServices} from '@/test/support/createTestServices';

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts the root component. Mounting it again keeps the stores of `services`. */
export async function mountApp(services, url = '/') {
  const app = await renderRouter('./app', {
    initialUrl: url,
    wrapper: ({children}) => (
      <AppProviders services={services}>{children}</AppProviders>
    ),
  });
  await advanceTime(0);
  return app;
}

/**
 * Renders the app on fake timers. Other options go to `createTestDevice`; pass
 * an earlier `device` instead to relaunch on it.
 */
export async function renderApp({
  url = '/',
  now = '2026-06-28T12:00:00',
  device: existingDevice,
  services: serviceOverrides,
  ...deviceOptions
} = {}) {
  jest.useFakeTimers({now: new Date(now)});
  const device = existingDevice ?? createTestDevice(deviceOptions);
  const services = {...createTestServices(device), ...serviceOverrides};
  const app = await mountApp(services, url);
  return {app, device, services};
}

export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', {name}));
}

/** Returns whether the app intercepted Android's back button. */
export async function pressSystemBack(device) {
  const listener = device.backListeners.at(-1);
  await act(() => listener?.());
  return listener !== undefined;
}
