import {router} from 'expo-router';
import {act, screen} from 'expo-router/testing-library';

import {createRawAsset} from '@/test/support/createAsset';
import {SETTLE_DURATION_MS} from '@/test/support/preview';
import {advanceTime, pressButton, renderApp} from '@/test/support/renderApp';

const READ_DELAY_MS = 150;
const PHOTO = createRawAsset({
  id: 'a',
  date: '2025-08-15T16:18:00',
  filename: 'IMG_4821.JPG',
  width: 4032,
  height: 3024,
  fileSize: 2_400_000,
  exif: {
    '{TIFF}': {Make: 'Canon', Model: 'Canon EOS R5', Software: 'Firmware 1.8'},
    '{Exif}': {
      LensModel: 'RF50mm F1.8 STM',
      FNumber: 7.1,
      ExposureTime: 0.00025,
      ISOSpeedRatings: [1000],
      FocalLength: 50,
    },
  },
});
const OTHER_PHOTO = createRawAsset({id: 'b', exif: {Model: 'Pixel'}});

async function renderInfo(assetFields, deviceOptions) {
  const result = await renderApp({
    url: '/preview?assetId=a',
    assets: [{...PHOTO, ...assetFields}, OTHER_PHOTO],
    ...deviceOptions,
  });
  await advanceTime(SETTLE_DURATION_MS);
  await pressButton('Info');
  await advanceTime(READ_DELAY_MS);
  return result;
}

describe('Info', () => {
  it('shows the date, file, camera and exposure', async () => {
    await renderInfo();

    for (const text of [
      'Friday, August 15, 2025',
      '4:18 PM · IMG_4821.JPG',
      'Canon EOS R5',
      'RF50mm F1.8 STM',
      'f/7.1',
      '1/4000 s',
      '1000',
      '50 mm',
      '4032 × 3024',
      '12 MP · 2.4 MB',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('leaves out missing fields', async () => {
    await renderInfo({exif: {ISOSpeedRatings: 53}});

    expect(screen.getByLabelText('ISO, 53')).toBeOnTheScreen();
    expect(screen.queryByText(/Aperture|Shutter|Focal length/)).toBeNull();
  });

  it('shows the duration and size of a video', async () => {
    await renderInfo({mediaType: 'video', durationMs: 24_000});

    expect(screen.getByText('0:24 · 2.4 MB')).toBeOnTheScreen();
  });

  it('lists every tag under All details', async () => {
    await renderInfo();

    await pressButton('All details');

    expect(screen.getByText('Firmware 1.8')).toBeOnTheScreen();
  });

  it('opens the Library on the day of the asset', async () => {
    await renderInfo();

    await pressButton('Show this day');

    expect(await screen.findByTestId('thumbnail-a')).toBeOnTheScreen();
    expect(screen.queryByTestId('thumbnail-b')).toBeNull();
  });

  it('shows a skeleton while the file is read', async () => {
    await renderInfo({}, {stalledCalls: ['getExif']});

    expect(screen.getByLabelText('Loading camera details')).toBeOnTheScreen();
  });

  it('reads the file again on Retry', async () => {
    const {device} = await renderInfo({}, {failingCalls: ['getExif']});
    device.state.setState({failingCalls: []});

    await pressButton('Retry');

    expect(await screen.findByText('Canon EOS R5')).toBeOnTheScreen();
  });

  it('explains why a cloud-only photo has no camera details offline', async () => {
    await renderInfo({isCloudOnly: true}, {isOnline: false});

    expect(
      screen.getByText('Connect to the internet to see camera details.'),
    ).toBeOnTheScreen();
  });

  it('does not download a cloud-only video', async () => {
    const {services} = await renderInfo({
      mediaType: 'video',
      isCloudOnly: true,
    });

    await advanceTime(2_000);

    expect(await services.assetReader.isCloudOnly('a')).toBe(true);
  });

  it('ignores late details of the previous asset', async () => {
    await renderInfo({isCloudOnly: true});

    await act(() => router.setParams({assetId: 'b'}));
    await advanceTime(2_000);

    expect(screen.getByText('Pixel')).toBeOnTheScreen();
  });
});
