import {act, screen} from 'expo-router/testing-library';

import {normalizeAsset} from '@/domain/asset';
import {createWidgetSnapshot} from '@/domain/widget/widgetSnapshot';
import {createRawAsset} from '@/test/support/createAsset';
import {renderApp} from '@/test/support/renderApp';

describe('widget link', () => {
  it('opens Preview on an asset whose id contains slashes', async () => {
    const record = createRawAsset({id: 'ph://9F-1/L0/001'});
    const asset = normalizeAsset(record);
    const snapshot = createWidgetSnapshot([asset], asset.timeMs, () => 'Photo');
    const addListener = jest.spyOn(
      jest.requireMock('expo-linking'),
      'addEventListener',
    );
    await renderApp({assets: [record]});
    const [, openUrl] = addListener.mock.lastCall;

    await act(() =>
      openUrl({url: snapshot.entries[0].stacks[0][0].previewUrl}),
    );

    expect(
      await screen.findByTestId('page-ph://9F-1/L0/001'),
    ).toBeOnTheScreen();
  });
});
