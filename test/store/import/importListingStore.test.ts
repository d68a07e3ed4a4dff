import {createImportListingStore} from '@/store/import/importListingStore';

const FILE_ENTRY = {name: 'a.jpg', uri: 'a.jpg', isDirectory: false};

/** The first scan, which finds one file, is pending until `finishScan`. */
function startSlowScan() {
  let resolveEntries;
  const listEntries = jest
    .fn(async () => [])
    .mockReturnValueOnce(new Promise(resolve => (resolveEntries = resolve)));
  const {getState} = createImportListingStore({importDirectory: {listEntries}});
  const completion = getState().loadListing('file:///first/');

  function finishScan() {
    resolveEntries([FILE_ENTRY]);
    return completion;
  }

  return {getState, finishScan};
}

describe('importListingStore', () => {
  it('discards a scan that ends after a later one', async () => {
    const {getState, finishScan} = startSlowScan();
    await getState().loadListing('file:///second/');

    await finishScan();

    expect(getState().listing.plan.mediaFileCount).toBe(0);
  });

  it('discards a scan that ends after the listing is cleared', async () => {
    const {getState, finishScan} = startSlowScan();
    getState().clearListing();

    await finishScan();

    expect(getState().listing).toEqual({status: 'loading'});
  });
});
