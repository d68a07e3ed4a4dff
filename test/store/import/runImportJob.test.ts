import {
  createImportFixture,
  listAlbumContents,
  listLibraryContents,
  listSourcePaths,
  runImport,
} from '@/test/support/import/importFixture';

describe.each(['ios', 'android'])('runImportJob on %s', platform => {
  function createFixture(paths, deviceOptions) {
    return createImportFixture(paths, {platform, ...deviceOptions});
  }

  it('fills one album per top-level directory, in natural order', async () => {
    const {device, services} = createFixture([
      'Shop/2.jpg',
      'Shop/10.jpg',
      'Shop/Vases/1.jpg',
      'Art/a.jpg',
      'root.jpg',
    ]);

    await runImport(services);

    expect(listAlbumContents(device)).toEqual([
      ['Art', ['Art/a.jpg']],
      ['Shop', ['Shop/2.jpg', 'Shop/10.jpg', 'Shop/Vases/1.jpg']],
    ]);
  });

  it('imports extensions in any case and leaves the skipped files', async () => {
    const {device, services} = createFixture([
      'A.JPG',
      'b.HeIc',
      'c.MOV',
      'd.jpg.txt',
      'jpg',
    ]);

    const result = await runImport(services);

    expect(result).toMatchObject({importedCount: 3, skippedFiles: {length: 2}});
    expect(listSourcePaths(device)).toEqual(['d.jpg.txt', 'jpg']);
  });

  it('neither counts nor imports hidden files', async () => {
    const {device, services} = createFixture([
      '.DS_Store',
      '._a.jpg',
      '.Trash/old.jpg',
    ]);

    const result = await runImport(services);

    expect(result).toMatchObject({
      importedCount: 0,
      skippedFiles: [],
      failures: [],
    });
    expect(device.importFiles).toHaveLength(3);
  });

  it('reuses an album whose title is the composed form of the directory name', async () => {
    const {device, services} = createFixture(
      ['Cafe\u0301/a.jpg', 'Cafe\u0301/b.jpg'],
      {
        albums: [{id: 'cafe', title: 'Caf\u00e9', kind: 'user', assetIds: []}],
      },
    );

    await runImport(services);

    expect(device.mediaStore.albums).toMatchObject([
      {id: 'cafe', assetIds: {length: 2}},
    ]);
  });

  it('creates a user album for a directory named like a smart album', async () => {
    const {device, services} = createFixture(['a.mov', 'Videos/b.mov']);

    await runImport(services);

    expect(listAlbumContents(device)).toEqual([['Videos', ['Videos/b.mov']]]);
  });

  it.each([
    ['50% off #2', "it's here.jpg"],
    ['写真', 'صورة.jpg'],
  ])('keeps the names %s and %s', async (title, filename) => {
    const {device, services} = createFixture([`${title}/${filename}`]);

    await runImport(services);

    expect(device.mediaStore.albums).toMatchObject([{title}]);
    expect(device.mediaStore.listRecords()).toMatchObject([{filename}]);
  });

  it('leaves an undecodable file and imports the others', async () => {
    const {device, services} = createFixture(['a.jpg', 'b.jpg']);
    device.decodeMedia.mockRejectedValueOnce(new Error('Undecodable'));

    const result = await runImport(services);

    expect(result.failures).toHaveLength(1);
    expect(listSourcePaths(device)).toEqual(['a.jpg']);
    expect(listLibraryContents(device)).toEqual(['b.jpg']);
  });

  it('reports an empty file without creating its album', async () => {
    const {device, services} = createFixture([], {
      importFiles: [{path: 'Shop/a.jpg', uri: 'data:,'}],
    });

    const result = await runImport(services);

    expect(result.failures).toMatchObject([{reason: 'empty'}]);
    expect(device.mediaStore.albums).toEqual([]);
  });

  it.each([
    [['stageFile'], 'unreadable'],
    [['createAlbum'], 'albumNotCreated'],
    [['createAsset', 'createAssetInAlbum'], 'assetNotCreated'],
    [['isInAlbum'], 'notAddedToAlbum'],
    [['deleteFile'], 'sourceNotDeleted'],
  ])(
    'keeps the source when %j fails, with reason %s',
    async (failingCalls, reason) => {
      const {device, services} = createFixture(['Shop/a.jpg'], {failingCalls});

      const result = await runImport(services);

      expect(result.failures).toMatchObject([{reason}]);
      expect(listSourcePaths(device)).toEqual(['Shop/a.jpg']);
    },
  );

  it('keeps the source of an asset that the library does not hold', async () => {
    const {device, services} = createFixture(['a.jpg']);
    services.photoLibrary.createAsset = async () => 'unknown-id';

    await runImport(services);

    expect(listSourcePaths(device)).toEqual(['a.jpg']);
  });

  it('keeps the source when adding its asset to the album is refused', async () => {
    const {device, services} = createFixture(['Shop/a.jpg']);
    services.assetVerifier.isInAlbum = async () => false;
    services.albumLibrary.addAssetsToAlbum = async () => 'cancelled';

    await runImport(services);

    expect(listSourcePaths(device)).toEqual(['Shop/a.jpg']);
  });

  it('keeps a source that is replaced while it imports', async () => {
    const {device, services} = createFixture(['a.jpg']);
    device.mediaStore.subscribeToChanges(() => {
      device.importFiles = [{path: 'a.jpg', uri: 'new content'}];
    });

    const result = await runImport(services);

    expect(result.failures).toMatchObject([{reason: 'sourceChanged'}]);
    expect(listSourcePaths(device)).toEqual(['a.jpg']);
  });

  it('ends when photo access changes', async () => {
    const {device, services} = createFixture(['a.jpg', 'b.jpg', 'c.jpg']);

    const result = await runImport(services, {
      onProgress: ({currentPath}) => {
        if (currentPath === 'b.jpg') {
          device.state.setState({permissionStatus: 'denied'});
        }
      },
    });

    expect(result).toMatchObject({
      outcome: 'accessChanged',
      importedCount: 1,
      failures: [],
      remainingFiles: [{path: 'b.jpg'}, {path: 'c.jpg'}],
    });
  });

  it('ends when the permission status cannot be read', async () => {
    const {services} = createFixture(['a.jpg', 'b.jpg']);
    services.photoPermission.getStatus = () => Promise.reject(new Error('EIO'));

    const result = await runImport(services);

    expect(result.outcome).toBe('libraryUnavailable');
  });
});
