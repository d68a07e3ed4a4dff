import {normalizeAsset} from '@/domain/asset';
import {createRawAsset} from '@/test/support/createAsset';
import {createTestWidget} from '@/test/support/createTestWidget';
import {flushDeviceEvents} from '@/test/support/startStores';

const RECORDS = [
  createRawAsset({id: 'a', date: '2026-06-28T09:00'}),
  createRawAsset({id: 'b', date: '2026-06-28T08:00'}),
  createRawAsset({id: 'cloud', date: '2026-06-28T07:00', isCloudOnly: true}),
];
const [ASSET_A, ASSET_B, CLOUD_ASSET] = RECORDS.map(normalizeAsset);

function listThumbnailIds(storage) {
  return storage.listThumbnails().map(thumbnail => thumbnail.assetId);
}

describe('widget publisher', () => {
  it('writes a thumbnail of each asset', async () => {
    const {publishAssets, storage} = createTestWidget({assets: RECORDS});

    await publishAssets([ASSET_A, ASSET_B]);

    expect(listThumbnailIds(storage)).toEqual(['a', 'b']);
  });

  it('labels a tile as the app labels its thumbnail', async () => {
    const {publishAssets, storage} = createTestWidget({assets: RECORDS});

    await publishAssets([ASSET_A]);

    expect(storage.getSnapshot().entries[0].stacks[0][0].label).toMatch(
      /^Photo, June 28, 2026, 9:00\sAM$/,
    );
  });

  it('omits an asset until its thumbnail exists', async () => {
    const {publishAssets, storage} = createTestWidget({
      assets: RECORDS,
      stalledCalls: ['writeThumbnail'],
    });

    void publishAssets([ASSET_A]);
    await flushDeviceEvents();

    expect(storage.getSnapshot().assetIds).toEqual([]);
  });

  it('deletes the thumbnail of a removed asset', async () => {
    const {publishAssets, storage} = createTestWidget({assets: RECORDS});
    await publishAssets([ASSET_A, ASSET_B]);

    await publishAssets([ASSET_B]);

    expect(listThumbnailIds(storage)).toEqual(['b']);
  });

  it.each(['failingCalls', 'stalledCalls'])(
    'removes an asset while writeThumbnail is in %s',
    async stateKey => {
      const {publishAssets, storage, device} = createTestWidget({
        assets: RECORDS,
      });
      await publishAssets([ASSET_A]);
      device.state.setState({[stateKey]: ['writeThumbnail']});

      void publishAssets([ASSET_B]);
      await flushDeviceEvents();

      expect(storage.getSnapshot().assetIds).toEqual([]);
    },
  );

  it('shows the other assets when one thumbnail fails', async () => {
    const {publishAssets, storage, device} = createTestWidget({
      assets: RECORDS,
    });
    device.mediaStore.removeRecords(['a']);

    await publishAssets([ASSET_A, ASSET_B]);

    expect(storage.getSnapshot().assetIds).toEqual(['b']);
  });

  it('shows the other assets 10 s after one thumbnail stalls', async () => {
    const {publishAssets, storage} = createTestWidget({assets: RECORDS});
    jest
      .spyOn(storage, 'writeThumbnail')
      .mockReturnValueOnce(new Promise(() => {}));

    void publishAssets([ASSET_A, ASSET_B]);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(storage.getSnapshot().assetIds).toEqual(['b']);
  });

  it('discards a thumbnail that finishes after its asset was removed', async () => {
    const {publishAssets, storage, device} = createTestWidget({
      assets: RECORDS,
      stalledCalls: ['writeThumbnail'],
    });
    const firstPublication = publishAssets([ASSET_A]);
    await flushDeviceEvents();
    await publishAssets([]);

    device.state.setState({stalledCalls: []});
    await firstPublication;

    expect(listThumbnailIds(storage)).toEqual([]);
  });

  it('writes a thumbnail once for overlapping calls', async () => {
    const {publishAssets, storage} = createTestWidget({assets: RECORDS});
    jest.spyOn(storage, 'writeThumbnail');

    await Promise.all([publishAssets([ASSET_A]), publishAssets([ASSET_A])]);

    expect(storage.writeThumbnail).toHaveBeenCalledTimes(1);
  });

  it('resolves after its thumbnails although a later call passes equal assets', async () => {
    const {publishAssets, storage} = createTestWidget({assets: RECORDS});
    const firstPublication = publishAssets([ASSET_A, ASSET_B]);
    void publishAssets([{...ASSET_A}, {...ASSET_B}]);

    await firstPublication;

    expect(storage.getSnapshot().assetIds).toEqual(['a', 'b']);
  });

  it('replaces the thumbnail of an edited asset', async () => {
    const {publishAssets, storage} = createTestWidget({assets: RECORDS});
    await publishAssets([{...ASSET_A, modificationTimeMs: 1}]);

    await publishAssets([{...ASSET_A, modificationTimeMs: 2}]);

    expect(storage.listThumbnailFilenames()).toEqual(['a-2.jpg']);
  });

  it('shows a cloud-only asset without the network', async () => {
    const {publishAssets, storage} = createTestWidget({
      assets: RECORDS,
      isOnline: false,
    });

    await publishAssets([CLOUD_ASSET]);

    expect(storage.getSnapshot().assetIds).toEqual(['cloud']);
  });
});
