import {fireEvent, screen} from 'expo-router/testing-library';

import {createRawAsset} from '@/test/support/createAsset';
import {pressButton, renderApp} from '@/test/support/renderApp';

/** Renders the Library with `a`, which is in the album Trip, `b` and `cloud`. */
export async function selectAssets(assetIds, options) {
  const {device} = await renderApp({
    url: '/library',
    assets: ['a', 'b', 'cloud'].map(id =>
      createRawAsset({id, isCloudOnly: id === 'cloud'}),
    ),
    albums: [{id: 'trip', title: 'Trip', kind: 'user', assetIds: ['a']}],
    ...options,
  });
  await pressButton('Select');
  for (const assetId of assetIds) {
    await fireEvent.press(await screen.findByTestId(`thumbnail-${assetId}`));
  }
  return device;
}
