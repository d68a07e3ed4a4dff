import {createStores} from '@/store/createStores';
import {restoreStores, startStoreSync} from '@/store/storeLifecycle';
import {createTestDevice} from '@/test/support/createTestDevice';
import {createTestServices} from '@/test/support/createTestServices';

/** Lets debounced change events and the device calls after them complete. */
export async function flushDeviceEvents() {
  await jest.advanceTimersByTimeAsync(500);
}

/** Starts the stores as a launch does, without React and on fake timers. */
export async function startStores({
  device: existingDevice,
  ...deviceOptions
} = {}) {
  jest.useFakeTimers({now: new Date('2026-06-28T12:00:00')});
  const device = existingDevice ?? createTestDevice(deviceOptions);
  const services = createTestServices(device);
  const stores = createStores(services);
  await restoreStores(stores);
  startStoreSync(stores);
  await flushDeviceEvents();
  return {...stores, device, services};
}

export async function returnToForeground(device) {
  device.state.setState({isForeground: false});
  device.state.setState({isForeground: true});
  await flushDeviceEvents();
}
