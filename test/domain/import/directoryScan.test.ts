import {scanDirectory} from '@/domain/import/directoryScan';

function createFileEntries(fileCount) {
  return Array.from({length: fileCount}, (_, index) => ({
    name: `${index}.jpg`,
    uri: `${index}`,
    isDirectory: false,
  }));
}

/** One file inside `depth` nested directories, whose URIs are their depths. */
function scanNestedDirectories(depth) {
  return scanDirectory('0', async uri =>
    Number(uri) < depth
      ? [{name: 'a', uri: String(Number(uri) + 1), isDirectory: true}]
      : createFileEntries(1),
  );
}

describe('scanDirectory', () => {
  it('lists 50,000 files', async () => {
    const scan = await scanDirectory('root', async () =>
      createFileEntries(50_000),
    );

    expect(scan.files.length).toBe(50_000);
  });

  it('refuses 50,001 files without listing another directory', async () => {
    const listEntries = jest.fn(async () => [
      {name: 'More', uri: 'more', isDirectory: true},
      ...createFileEntries(50_001),
    ]);

    const scan = await scanDirectory('root', listEntries);

    expect(scan).toEqual({status: 'refused', exceededLimit: 'fileCount'});
    expect(listEntries).toHaveBeenCalledTimes(1);
  });

  it('lists a file inside 32 nested directories', async () => {
    const scan = await scanNestedDirectories(32);

    expect(scan.files[0].path).toBe(`${'a/'.repeat(32)}0.jpg`);
  });

  it('refuses 33 nested directories', async () => {
    expect(await scanNestedDirectories(33)).toEqual({
      status: 'refused',
      exceededLimit: 'depth',
    });
  });
});
