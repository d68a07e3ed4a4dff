import {orderAssets} from '@/domain/lock/displayOrder';
import {createAsset} from '@/test/support/createAsset';

function orderFilenames(filenames, order) {
  const assets = filenames.map(filename => createAsset({filename}));
  return orderAssets(Object.freeze(assets), order).map(asset => asset.filename);
}

it('uses the newest-first array without copying it', () => {
  const assets = [createAsset()];

  expect(orderAssets(assets, 'newest')).toBe(assets);
});

it('reverses the assets for oldest first', () => {
  expect(orderFilenames(['b', 'c', 'a'], 'oldest')).toEqual(['a', 'c', 'b']);
});

describe('file name order', () => {
  it.each([
    ['2.jpg', '10.jpg'],
    ['Room 2 item 10.jpg', 'Room 10 item 2.jpg'],
    ['IMG_0009.jpg', 'IMG_10.jpg'],
    ['0.jpg', '01.jpg'],
    ['90071992547409921.jpg', '90071992547409922.jpg'],
    ['apple.jpg', 'Banana.jpg'],
    ['\u00c9clair.jpg', 'Egg.jpg'],
    ['E\u0301clair.jpg', 'Egg.jpg'],
    ['Vase.png', 'Vase 2.jpg'],
    ['作品2.jpg', '作品10.jpg'],
    ['', 'a.jpg'],
  ])('puts "%s" before "%s"', (first, second) => {
    expect(orderFilenames([second, first], 'filename')).toEqual([
      first,
      second,
    ]);
  });

  it('keeps equal names newest first', () => {
    expect(orderFilenames(['a.png', 'A.jpg'], 'filename')).toEqual([
      'a.png',
      'A.jpg',
    ]);
  });
});
