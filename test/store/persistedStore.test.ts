import {flushDeviceEvents, startStores} from '@/test/support/startStores';

async function restoreViewPrefs(storedText) {
  const {viewPrefsStore} = await startStores({
    storedItems: {'vitrine.viewPrefs': storedText},
  });
  return viewPrefsStore.getState().values;
}

describe('createPersistedStore', () => {
  it('restores a value after a relaunch', async () => {
    const {device, viewPrefsStore} = await startStores();
    viewPrefsStore.getState().updateValues({gridColumns: 7});

    const relaunchedStores = await startStores({device});

    expect(relaunchedStores.viewPrefsStore.getState().values.gridColumns).toBe(
      7,
    );
  });

  it('reads format version 1', async () => {
    expect(
      await restoreViewPrefs(
        '{"version":1,"state":{"gridColumns":5,"mediaFilter":"live","calendarLevel":"year"}}',
      ),
    ).toMatchObject({
      gridColumns: 5,
      mediaFilter: 'live',
      calendarLevel: 'year',
    });
  });

  it('replaces only the invalid field with its default', async () => {
    expect(
      await restoreViewPrefs(
        '{"version":1,"state":{"gridColumns":99,"mediaFilter":"live"}}',
      ),
    ).toMatchObject({
      gridColumns: 3,
      mediaFilter: 'live',
      calendarLevel: 'day',
    });
  });

  it.each(['{not json', '{"version":1,"state":7}'])(
    'uses the defaults for the record %p',
    async storedText => {
      expect(await restoreViewPrefs(storedText)).toMatchObject({
        gridColumns: 3,
        mediaFilter: 'all',
        calendarLevel: 'day',
      });
    },
  );

  it('tells the user when a write fails', async () => {
    const {device, toastStore, viewPrefsStore} = await startStores();
    jest
      .spyOn(device.storage, 'setItem')
      .mockRejectedValue(new Error('SQLITE_FULL'));

    viewPrefsStore.getState().updateValues({gridColumns: 7});
    await flushDeviceEvents();

    expect(toastStore.getState().toast.message).toBe(
      "Couldn't save this setting for next time",
    );
  });
});
