import {createLibraryAsset, expect} from '@/e2e/support/fixtures';

export const CENTER = {x: 195, y: 422};

export const CLOUD_VIDEO = createLibraryAsset('video', '2026-06-26T07:42:00Z', {
  mediaType: 'video',
  uri: '/photos/otters.jpg',
  videoUri: '/clips/otters.mp4',
  duration: 8,
  isCloudOnly: true,
});

/** Rounded to whole points. Adding 0 turns -0 into 0. */
export async function getFrame(locator) {
  const box = await locator.boundingBox();
  return {
    left: Math.round(box.x) + 0,
    top: Math.round(box.y) + 0,
    right: Math.round(box.x + box.width),
    width: Math.round(box.width),
  };
}

/** Also retries if the element is replaced while it is measured. */
export function expectFrame(locator, expectedFrame) {
  return expect(async () =>
    expect(await getFrame(locator)).toMatchObject(expectedFrame),
  ).toPass({timeout: 15_000});
}

/** Waits until the asset is at rest in the pager and centered in the filmstrip. */
export async function expectCurrentAsset(page, assetId) {
  await page.getByRole('button', {name: 'Info'}).tap({trial: true});
  await expectFrame(page.getByTestId(`page-${assetId}`), {
    left: 0,
    top: 0,
    width: 390,
  });
  await expectFrame(page.getByTestId(`filmstrip-${assetId}`), {
    left: 169,
    width: 52,
  });
}
