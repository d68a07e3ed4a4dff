import {getCalendarDate} from '@/domain/dayKey';
import {returnToForeground, startStores} from '@/test/support/startStores';

describe('deviceStore', () => {
  it('moves to the next day within 15 s of midnight', async () => {
    const {deviceStore} = await startStores();
    jest.setSystemTime(new Date('2026-06-29T00:00:00'));

    await jest.advanceTimersByTimeAsync(15_000);

    expect(getCalendarDate(deviceStore.getState().todayKey)).toEqual({
      year: 2026,
      month: 6,
      day: 29,
    });
  });

  it('reads the network state again on foreground', async () => {
    const {device, deviceStore, services} = await startStores({
      isOnline: false,
    });
    jest.spyOn(services.network, 'isOnline').mockResolvedValue(true);

    await returnToForeground(device);

    expect(deviceStore.getState().isOnline).toBe(true);
  });

  it('follows a change of the font scale', async () => {
    const {device, deviceStore} = await startStores();

    device.state.setState({fontScale: 1.5});

    expect(deviceStore.getState().fontScale).toBe(1.5);
  });
});
