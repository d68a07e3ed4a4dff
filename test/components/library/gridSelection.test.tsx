import {act, screen} from 'expo-router/testing-library';

import {AssetGrid} from '@/components/library/AssetGrid';
import {DayHeader} from '@/components/library/DayHeader';
import {Thumbnail} from '@/components/library/Thumbnail';
import {ThumbnailRow} from '@/components/library/ThumbnailRow';
import {createRawAsset} from '@/test/support/createAsset';
import {createRawGridAssets} from '@/test/support/createGridAssets';
import {pressDayButton, pressThumbnail} from '@/test/support/gridQueries';
import {
  advanceTime,
  pressButton,
  pressSystemBack,
  renderApp,
} from '@/test/support/renderApp';

/** Keeps a component's behavior and records each of its renders. */
function mockRenderSpy(componentName) {
  const actualModule = jest.requireActual(
    `@/components/library/${componentName}`,
  );
  return {[componentName]: jest.fn(actualModule[componentName])};
}

jest.mock('@/components/library/AssetGrid', () => mockRenderSpy('AssetGrid'));
jest.mock('@/components/library/DayHeader', () => mockRenderSpy('DayHeader'));
jest.mock('@/components/library/Thumbnail', () => mockRenderSpy('Thumbnail'));
jest.mock('@/components/library/ThumbnailRow', () =>
  mockRenderSpy('ThumbnailRow'),
);

const ASSETS = [
  ...createRawGridAssets({'2026-06-26': 4, '2026-06-25': 2}),
  createRawAsset({id: 'video', date: '2026-06-20T09:00', mediaType: 'video'}),
];

async function startSelection(assets = ASSETS) {
  const renderResult = await renderApp({url: '/library', assets});
  await pressButton('Select');
  return renderResult;
}

function getTitle() {
  return screen.getByRole('heading', {name: /selected$/});
}

describe('grid selection', () => {
  it('replaces the tab bar with the selection actions', async () => {
    await startSelection();

    expect(screen.queryByRole('tab')).toBeNull();
    expect(screen.getByRole('button', {name: 'Delete'})).toBeOnTheScreen();
  });

  it('selects a tapped thumbnail', async () => {
    await startSelection();

    await pressThumbnail('a1');

    expect(screen.getByTestId('thumbnail-a1')).toBeSelected();
  });

  it('deselects a thumbnail on the second tap', async () => {
    await startSelection();
    await pressThumbnail('a1');

    await pressThumbnail('a1');

    expect(getTitle()).toHaveTextContent('0 selected');
  });

  it('plays a haptic on a toggle', async () => {
    const {services} = await startSelection();

    await pressThumbnail('a1');

    expect(services.haptics.playHaptic.mock.calls).toEqual([['selection']]);
  });

  it('selects a day of 5,000 from its header', async () => {
    await startSelection(
      createRawGridAssets({'2026-06-26': 5_000, '2026-06-25': 1}),
    );

    await pressDayButton('Select June 26, 2026');

    expect(getTitle()).toHaveTextContent('5,000 selected');
  });

  it('deselects only that day from its header', async () => {
    await startSelection();
    await pressThumbnail('a0');
    await pressDayButton('Select June 25, 2026');

    await pressDayButton('Deselect June 25, 2026');

    expect(getTitle()).toHaveTextContent('1 selected');
  });

  it('drops assets that a filter hides', async () => {
    await startSelection();
    await pressThumbnail('a0');
    await pressThumbnail('video');

    await pressButton('Videos');
    await pressButton('All');

    expect(getTitle()).toHaveTextContent('1 selected');
    expect(screen.getByTestId('thumbnail-a0')).not.toBeSelected();
  });

  it('drops an asset that is deleted elsewhere', async () => {
    const {device} = await startSelection();
    await pressDayButton('Select June 26, 2026');

    await act(() => device.mediaStore.removeRecords(['a0']));
    await advanceTime(1_000);

    expect(getTitle()).toHaveTextContent('3 selected');
  });

  it('ends on system back', async () => {
    const {device} = await startSelection();

    await pressSystemBack(device);

    expect(screen.getByRole('tab', {name: 'Library'})).toBeSelected();
  });

  it('starts empty after Cancel', async () => {
    await startSelection();
    await pressThumbnail('a0');

    await pressButton('Cancel');
    await pressButton('Select');

    expect(getTitle()).toHaveTextContent('0 selected');
  });

  it('ends with its screen', async () => {
    await renderApp({assets: ASSETS});
    await pressButton('Latest');
    await pressButton('Select');

    await pressButton('Back');
    await pressButton('Latest');

    expect(screen.getByRole('heading', {name: 'Latest'})).toBeOnTheScreen();
  });

  it('renders one thumbnail and its header on a toggle, and not the grid', async () => {
    await startSelection();
    await pressThumbnail('a4');
    jest.clearAllMocks();

    await pressThumbnail('a5');

    expect(Thumbnail).toHaveBeenCalledTimes(1);
    expect(DayHeader).toHaveBeenCalledTimes(1);
    expect(ThumbnailRow).not.toHaveBeenCalled();
    expect(AssetGrid).not.toHaveBeenCalled();
  });
});
