import {registerTaskAsync} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';

import {registerWidgetRefreshTask} from '@/tasks/widgetRefreshTask';
import {createRawAsset} from '@/test/support/createAsset';
import {createTestDevice} from '@/test/support/createTestDevice';
import {createTestServices} from '@/test/support/createTestServices';
import {createTestWidget} from '@/test/support/createTestWidget';

jest.mock('expo-task-manager', () => ({defineTask: jest.fn()}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: {Success: 'success', Failed: 'failed'},
  registerTaskAsync: jest.fn().mockResolvedValue(),
}));

const RECENT_RECORD = createRawAsset({id: 'recent', date: '2026-06-28T09:00'});

function registerTask(deviceOptions) {
  const widget = createTestWidget({assets: [RECENT_RECORD], ...deviceOptions});
  registerWidgetRefreshTask(widget.services);
  return {...widget, runTask: defineTask.mock.lastCall[1]};
}

afterEach(() => jest.clearAllMocks());

describe('widget refresh task', () => {
  it('registers with an interval of 30 minutes', () => {
    registerTask();

    expect(registerTaskAsync).toHaveBeenCalledWith('widget-refresh', {
      minimumInterval: 30,
    });
  });

  it('registers nothing on Android', () => {
    const device = createTestDevice({platform: 'android'});

    registerWidgetRefreshTask(createTestServices(device));

    expect(registerTaskAsync).not.toHaveBeenCalled();
  });

  it('succeeds once the recent assets are published', async () => {
    const {runTask, storage} = registerTask();

    expect(await runTask()).toBe('success');
    expect(storage.getSnapshot().assetIds).toEqual(['recent']);
  });

  it('finds a recent asset behind 300 future-dated ones', async () => {
    const futureRecords = Array.from({length: 300}, (_, index) =>
      createRawAsset({id: `future-${index}`, date: '2076-01-01T12:00'}),
    );
    const {runTask, storage} = registerTask({
      assets: [...futureRecords, RECENT_RECORD],
    });

    await runTask();

    expect(storage.getSnapshot().assetIds).toEqual(['recent']);
  });

  it('clears the widget after access was revoked', async () => {
    const {runTask, storage, device} = registerTask();
    await runTask();
    device.state.setState({permissionStatus: 'denied'});

    await runTask();

    expect(storage.getSnapshot().assetIds).toEqual([]);
  });

  it('reports a failed listing to the system', async () => {
    const {runTask} = registerTask({failingCalls: ['listAssetPage']});

    expect(await runTask()).toBe('failed');
  });
});
