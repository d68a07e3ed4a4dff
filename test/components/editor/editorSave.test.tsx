import {router} from 'expo-router';
import {act, screen} from 'expo-router/testing-library';

import {createRawAsset} from '@/test/support/createAsset';
import {SETTLE_DURATION_MS} from '@/test/support/preview';
import {
  advanceTime,
  pressButton,
  pressSystemBack,
  renderApp,
} from '@/test/support/renderApp';

const ORIGINAL = createRawAsset({id: 'a', date: '2020-05-04T10:00:00'});
const DEVICE_OPTIONS = {
  now: '2026-06-28T12:00:00',
  assets: [ORIGINAL, createRawAsset({id: 'b', date: '2019-01-01T10:00:00'})],
  albums: [{id: 'trip', title: 'Trip', kind: 'user', assetIds: ['a']}],
};
const COPY_LABEL = /^Photo, June 28, 2026, 12:00/;

async function rotateInEditor() {
  await advanceTime(SETTLE_DURATION_MS);
  await pressButton('Edit');
  await advanceTime(0);
  await pressButton('Rotate');
}

async function renderUnsavedEdit(options) {
  const result = await renderApp({
    ...DEVICE_OPTIONS,
    url: '/preview?assetId=a',
    ...options,
  });
  await rotateInEditor();
  return result;
}

function getCopyPage() {
  return screen.getByTestId(/^page-created/);
}

describe('saving an edit', () => {
  it.each(['ios', 'android'])(
    'returns to Preview on a copy dated now on %s',
    async platform => {
      await renderUnsavedEdit({platform});

      await pressButton('Save copy');

      expect(getCopyPage()).toHaveAccessibleName(COPY_LABEL);
    },
  );

  it('returns to Preview on the copy from an album', async () => {
    await renderApp({...DEVICE_OPTIONS, url: '/albums'});
    await pressButton(/^Trip/);
    await pressButton(/^Photo, May 4, 2020/);
    await rotateInEditor();

    await pressButton('Save copy');

    expect(getCopyPage()).toHaveAccessibleName(COPY_LABEL);
  });

  it('returns to Preview on the copy from a past day', async () => {
    await renderApp({...DEVICE_OPTIONS, url: '/library?dayKey=18386'});
    await pressButton(/^Photo, May 4, 2020/);
    await rotateInEditor();

    await pressButton('Save copy');

    expect(getCopyPage()).toHaveAccessibleName(COPY_LABEL);
  });

  it('keeps a scope that contains the copy', async () => {
    await renderApp({
      ...DEVICE_OPTIONS,
      now: '2020-05-04T12:00:00',
      url: '/library?dayKey=18386',
    });
    await pressButton(/^Photo, May 4, 2020/);
    await rotateInEditor();

    await pressButton('Save copy');

    expect(screen.getByText(/1 of 2/)).toBeOnTheScreen();
  });

  it('disables Cancel until it has finished', async () => {
    await renderUnsavedEdit({stalledCalls: ['createAsset']});

    await pressButton('Save copy');

    expect(screen.getByRole('button', {name: 'Cancel'})).toBeDisabled();
  });

  it('creates one asset for a double tap', async () => {
    const {device} = await renderUnsavedEdit({stalledCalls: ['renderEdit']});

    await pressButton('Save copy');
    await pressButton('Save copy');
    await act(() => device.state.setState({stalledCalls: []}));

    expect(device.mediaStore.listRecords()).toHaveLength(3);
  });

  it.each(['renderEdit', 'createAsset'])(
    'reports a failure of %s and keeps the edit',
    async methodName => {
      await renderUnsavedEdit({failingCalls: [methodName]});

      await pressButton('Save copy');

      expect(screen.getByText("Couldn't save edit")).toBeOnTheScreen();
      expect(screen.getByText('800 × 1200')).toBeOnTheScreen();
    },
  );

  it('ignores Android back until it has finished', async () => {
    const {device} = await renderUnsavedEdit({stalledCalls: ['createAsset']});
    await pressButton('Save copy');

    const isIntercepted = await pressSystemBack(device);

    expect(isIntercepted).toBe(true);
    expect(screen.queryByText('Discard this edit?')).toBeNull();
  });

  it('stays on a screen that was opened meanwhile', async () => {
    const {device} = await renderUnsavedEdit({stalledCalls: ['createAsset']});
    await pressButton('Save copy');
    await act(() => router.dismissTo('/settings'));

    await act(() => device.state.setState({stalledCalls: []}));

    expect(screen.getByRole('tab', {name: 'Settings'})).toBeSelected();
  });
});
