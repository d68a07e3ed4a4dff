import {act, renderHook} from '@testing-library/react-native';

import {useScopeTitle} from '@/hooks/useScopeTitle';
import {ServicesContext} from '@/hooks/useServices';
import {StoresContext} from '@/hooks/useStores';
import {createRawAsset} from '@/test/support/createAsset';
import {flushDeviceEvents, startStores} from '@/test/support/startStores';

jest.mock('expo-router', () => ({useIsFocused: () => true}));

it('keeps the title of an album that is no longer listed', async () => {
  const {services, ...stores} = await startStores({
    assets: [createRawAsset({id: 'a'})],
    albums: [{id: 'trip', title: 'Trip', kind: 'user', assetIds: ['a']}],
  });
  const {result} = await renderHook(
    () => useScopeTitle({kind: 'album', albumId: 'trip', mediaFilter: 'all'}),
    {
      wrapper: ({children}) => (
        <ServicesContext value={services}>
          <StoresContext value={stores}>{children}</StoresContext>
        </ServicesContext>
      ),
    },
  );
  await act(flushDeviceEvents);

  await act(() => stores.albumStore.setState({albums: []}));

  expect(result.current).toBe('Trip');
});
