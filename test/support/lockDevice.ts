import {createRawAsset} from '@/test/support/createAsset';

export const PASSCODE = '2468';
export const SHOP_SCOPE = {kind: 'album', albumId: 'shop', mediaFilter: 'all'};

/**
 * Options for a device with a passcode, whose source is the album Shop. That
 * holds assets a and b; z is private.
 */
export function createLockDeviceOptions({
  settings,
  parameters,
  storedItems,
  ...overrides
} = {}) {
  return {
    assets: [
      createRawAsset({id: 'z', date: '2026-06-27T10:00:00'}),
      createRawAsset({
        id: 'a',
        date: '2026-06-26T10:00:00',
        filename: 'Vase 10.jpg',
      }),
      createRawAsset({
        id: 'b',
        date: '2026-06-25T10:00:00',
        filename: 'Vase 2.jpg',
      }),
    ],
    albums: [{id: 'shop', title: 'Shop', kind: 'user', assetIds: ['a', 'b']}],
    parameters: {passcode: PASSCODE, ...parameters},
    storedItems: {
      'vitrine.lockSettings': JSON.stringify({
        version: 1,
        state: {
          source: {kind: 'album', albumId: 'shop'},
          idleSec: 10,
          ...settings,
        },
      }),
      ...storedItems,
    },
    ...overrides,
  };
}
