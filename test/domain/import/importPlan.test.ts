import {buildImportPlan} from '@/domain/import/importPlan';

function buildPlan(paths) {
  return buildImportPlan(
    paths.map(path => ({path, name: path.split('/').pop(), uri: path})),
  );
}

function getPaths(files) {
  return files.map(file => file.path);
}

describe('buildImportPlan', () => {
  it.each(['jpg', 'jpeg', 'png', 'heic', 'gif', 'mov', 'mp4', 'm4v'])(
    'accepts the extension %s',
    extension => {
      expect(buildPlan([`a.${extension}`]).mediaFileCount).toBe(1);
    },
  );

  it('skips every other file', () => {
    const plan = buildPlan(['a.heif', 'd.jpg.txt', 'jpg']);

    expect(getPaths(plan.skippedFiles)).toEqual(['a.heif', 'd.jpg.txt', 'jpg']);
  });

  it('groups nested files under their top-level directory', () => {
    const {groups} = buildPlan(['Shop/a.jpg', 'Shop/Vases/Tall/b.jpg']);

    expect(groups).toMatchObject([
      {albumTitle: 'Shop', files: [{name: 'a.jpg'}, {name: 'b.jpg'}]},
    ]);
  });

  it('assigns no album to a root file', () => {
    expect(buildPlan(['a.jpg']).groups[0].albumTitle).toBeNull();
  });

  it('plans no album for a directory without media', () => {
    expect(buildPlan(['Notes/a.txt']).groups).toEqual([]);
  });

  it('merges directories whose names differ only in Unicode form', () => {
    const {groups} = buildPlan(['Cafe\u0301/a.jpg', 'Caf\u00e9/b.jpg']);

    expect(groups.map(group => group.albumTitle)).toEqual(['Caf\u00e9']);
  });

  it.each([
    ['numbers by value', ['2.jpg', '010.jpg', '11.jpg']],
    ['letters without case or accents', ['a.jpg', 'B.jpg', 'éa.jpg', 'ez.jpg']],
    ['a name before its extensions', ['vase.jpg', 'vase 2.jpg', 'vase 10.jpg']],
  ])('orders %s', (_description, expectedPaths) => {
    const {groups} = buildPlan([...expectedPaths].reverse());

    expect(getPaths(groups[0].files)).toEqual(expectedPaths);
  });
});
