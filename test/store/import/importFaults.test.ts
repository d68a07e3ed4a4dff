import {noop} from 'es-toolkit/function';
import fc from 'fast-check';

import {
  createImportFixture,
  listAlbumContents,
  listLibraryContents,
  listSourcePaths,
  runImport,
} from '@/test/support/import/importFixture';
import {injectFault} from '@/test/support/import/injectFault';

const FAULT_KINDS = [
  {hasEffect: false, isKill: false},
  {hasEffect: true, isKill: false},
  {hasEffect: false, isKill: true},
  {hasEffect: true, isKill: true},
];

const pathsArbitrary = fc.uniqueArray(
  fc
    .tuple(
      fc.constantFrom('', 'Shop/', 'Shop/Vases/', 'Art/'),
      fc.constantFrom('a.jpg', 'b.png', 'c.mov'),
    )
    .map(segments => segments.join('')),
  {minLength: 1, maxLength: 5},
);

const faultArbitrary = fc.record({
  targetIndex: fc.nat(40),
  hasEffect: fc.boolean(),
  isKill: fc.boolean(),
});

/** A fault in the scan rejects, and no job starts. */
function runFaultyImport(services, {targetIndex, ...faultKind}) {
  return runImport(
    injectFault(services, {
      ...faultKind,
      isTarget: ({callIndex}) => callIndex === targetIndex,
    }),
  ).catch(noop);
}

async function countAdapterCalls(paths, platform) {
  const isTarget = jest.fn(() => false);
  const {services} = createImportFixture(paths, {platform});
  await runImport(injectFault(services, {isTarget}));
  return isTarget.mock.calls.length;
}

/** A source may be gone only if its one asset is in exactly its own album. */
function expectNoLostFile(device, paths) {
  const sourcePaths = listSourcePaths(device);
  for (const path of paths.filter(other => !sourcePaths.includes(other))) {
    const albumTitles = listAlbumContents(device).flatMap(([title, contents]) =>
      contents.filter(content => content === path).map(() => title),
    );
    expect(listLibraryContents(device)).toContain(path);
    expect(albumTitles).toEqual(path.includes('/') ? [path.split('/')[0]] : []);
  }
}

async function expectRecovery(paths, platform, faults) {
  const {device, services} = createImportFixture(paths, {platform});
  for (const fault of faults) {
    await runFaultyImport(services, fault);
    expectNoLostFile(device, paths);
  }

  await runImport(services);

  const albumTitles = device.mediaStore.albums.map(album => album.title);
  expect(listSourcePaths(device)).toEqual([]);
  expectNoLostFile(device, paths);
  expect(listLibraryContents(device)).toEqual([...paths].sort());
  expect(albumTitles).toEqual([...new Set(albumTitles)]);
}

describe.each(['ios', 'android'])(
  'an import on %s loses and duplicates no file',
  platform => {
    it('with each kind of fault at each adapter call', async () => {
      const property = fc.asyncProperty(pathsArbitrary, async paths => {
        const callCount = await countAdapterCalls(paths, platform);
        for (let targetIndex = 0; targetIndex < callCount; targetIndex++) {
          for (const faultKind of FAULT_KINDS) {
            await expectRecovery(paths, platform, [
              {...faultKind, targetIndex},
            ]);
          }
        }
      });

      await fc.assert(property, {seed: 5, numRuns: 10});
    });

    it('with a fault in each of several consecutive jobs', async () => {
      const property = fc.asyncProperty(
        pathsArbitrary,
        fc.array(faultArbitrary, {minLength: 2, maxLength: 6}),
        (paths, faults) => expectRecovery(paths, platform, faults),
      );

      await fc.assert(property, {seed: 5, numRuns: 500});
    });
  },
);
