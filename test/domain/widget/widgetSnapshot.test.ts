import {createWidgetSnapshot} from '@/domain/widget/widgetSnapshot';
import {createAsset} from '@/test/support/createAsset';

function createSnapshot(...assetOverrides) {
  return createWidgetSnapshot(
    assetOverrides.map(overrides => createAsset(overrides)),
    Date.parse('2026-06-28T12:00Z'),
    asset => asset.id,
  );
}

function listEntries(snapshot) {
  return snapshot.entries.map(({startTimeMs, stacks}) => [
    new Date(startTimeMs).toISOString(),
    stacks.flat().map(tile => tile.label),
  ]);
}

function getFirstTile(snapshot) {
  return snapshot.entries[0].stacks[0][0];
}

describe('createWidgetSnapshot', () => {
  it('records the asset ids and the time', () => {
    expect(createSnapshot({id: 'a', date: '2026-06-28T08:00Z'})).toMatchObject({
      assetIds: ['a'],
      generatedAt: '2026-06-28T12:00:00.000Z',
    });
  });

  it('starts an entry at each expiry, ending with an empty one', () => {
    const snapshot = createSnapshot(
      {id: 'a', date: '2026-06-28T08:00Z'},
      {id: 'b', date: '2026-06-26T09:00Z'},
    );

    expect(listEntries(snapshot)).toEqual([
      ['2026-06-28T12:00:00.000Z', ['a', 'b']],
      ['2026-06-29T09:00:00.000Z', ['a']],
      ['2026-07-01T08:00:00.000Z', []],
    ]);
  });

  it('expires assets of equal time in one entry', () => {
    const snapshot = createSnapshot(
      {id: 'b', date: '2026-06-28T08:00Z'},
      {id: 'a', date: '2026-06-28T08:00Z'},
    );

    expect(snapshot.entries).toHaveLength(2);
  });

  it('never shows an asset that expired after it was selected', () => {
    const snapshot = createSnapshot({date: '2026-06-25T11:59Z'});

    expect(listEntries(snapshot)).toEqual([['2026-06-28T12:00:00.000Z', []]]);
  });

  it('links a tile to Preview with the encoded asset id', () => {
    const snapshot = createSnapshot({
      id: 'ph://9F-1/L0/001',
      date: '2026-06-28T08:00Z',
    });

    expect(getFirstTile(snapshot).previewUrl).toBe(
      'vitrine://preview?assetId=ph%3A%2F%2F9F-1%2FL0%2F001',
    );
  });

  it('names a thumbnail with one path segment', () => {
    const snapshot = createSnapshot({
      id: 'ph://9F-1/L0/001',
      date: '2026-06-28T08:00Z',
      modificationTimeMs: 7,
    });

    expect(getFirstTile(snapshot).thumbnailFilename).toBe(
      'ph---9F-1-L0-001-7.jpg',
    );
  });

  it('marks a video', () => {
    const snapshot = createSnapshot({
      mediaType: 'video',
      date: '2026-06-28T08:00Z',
    });

    expect(getFirstTile(snapshot).isVideo).toBe(true);
  });
});
