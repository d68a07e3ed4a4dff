import {router} from 'expo-router';
import {act, screen} from 'expo-router/testing-library';
import {Dimensions} from 'react-native';
import {State} from 'react-native-gesture-handler';

import {
  createRecords,
  fireGesture,
  getCurrentAssetId,
  renderPreview,
  runAccessibilityAction,
  runPageAction,
  SETTLE_DURATION_MS,
} from '@/test/support/preview';
import {
  advanceTime,
  pressButton,
  pressSystemBack,
  renderApp,
} from '@/test/support/renderApp';

describe('a link to an asset', () => {
  it('opens that asset', async () => {
    await renderPreview('B');

    expect(
      screen.getByRole('img', {name: /^Photo, June 26, 2026, 7:41/}),
    ).toBeOnTheScreen();
  });

  it('has the whole library as its scope', async () => {
    await renderPreview('B');

    expect(screen.getByText(/2 of 4/)).toBeOnTheScreen();
  });

  it('accepts a PhotoKit id', async () => {
    await renderPreview('ph://B/L0/001', {
      assets: createRecords(['A', 'ph://B/L0/001']),
    });

    expect(getCurrentAssetId()).toBe('ph://B/L0/001');
  });

  it('withholds the total until the library has loaded', async () => {
    await renderPreview('B', {stalledCalls: ['listAssetPage']});

    expect(screen.getByText(/^7:41\sAM$/)).toBeOnTheScreen();
  });

  it('shows the loading state until the library has loaded', async () => {
    await renderPreview('Z', {stalledCalls: ['listAssetPage']});

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('explains that an asset is missing', async () => {
    await renderPreview('Z');

    expect(screen.getByText("This item isn't available")).toBeOnTheScreen();
  });

  it.each([
    ['Open Settings', {permissionStatus: 'denied'}],
    ['Manage selection', {permissionStatus: 'limited'}],
    ['Retry', {failingCalls: ['listAssetPage']}],
  ])('offers %s on a device with %j', async (name, deviceOptions) => {
    await renderPreview('D', deviceOptions);

    expect(screen.getByRole('button', {name})).toBeOnTheScreen();
  });

  it('returns to the same asset after the user paged away from it', async () => {
    await renderPreview('B');
    await runPageAction('Next');

    await act(() => router.navigate('/preview?assetId=B'));

    expect(getCurrentAssetId()).toBe('B');
  });
});

describe('the second tap of a double tap', () => {
  it('is blocked while Preview opens', async () => {
    await renderApp({assets: createRecords('AB')});

    await act(() => router.navigate('/preview?assetId=B'));
    await advanceTime(250);

    expect(screen.getByTestId('touch-blocker')).toBeOnTheScreen();
  });

  it.each(['Info', 'Edit'])('is blocked after %s', async name => {
    await renderPreview('B');

    await pressButton(name);

    expect(screen.getByTestId('touch-blocker')).toBeOnTheScreen();
  });

  it('is not blocked after 300 ms', async () => {
    await renderPreview('B');
    await pressButton('Info');

    await advanceTime(300);

    expect(screen.queryByTestId('touch-blocker')).toBeNull();
  });
});

describe('a swipe', () => {
  const defaultWindow = Dimensions.get('window');

  // Info is a sheet only at the width of a phone.
  beforeAll(() => Dimensions.set({window: {...defaultWindow, width: 390}}));
  afterAll(() => Dimensions.set({window: defaultWindow}));

  function swipePager({x = 0, y = 0}) {
    const start = {absoluteX: 0, absoluteY: 0};
    const end = {absoluteX: x, absoluteY: y, translationX: x, translationY: y};
    return fireGesture('pager-drag', [
      {state: State.BEGAN, ...start},
      {state: State.ACTIVE, ...end},
      {state: State.END, ...end},
    ]);
  }

  it('to the right shows the previous asset', async () => {
    await renderPreview('B');

    await swipePager({x: 200});

    expect(getCurrentAssetId()).toBe('A');
  });

  it('up opens Info', async () => {
    await renderPreview('B');

    await swipePager({y: -200});

    expect(screen.getByText('Show this day')).toBeOnTheScreen();
  });

  it('down by less than 110 points leaves Preview open', async () => {
    await renderPreview('B');

    await swipePager({y: 109});

    expect(getCurrentAssetId()).toBe('B');
  });

  it('down returns from the Info sheet to the controls', async () => {
    await renderPreview('B');
    await pressButton('Info');

    await swipePager({y: 200});

    expect(screen.getByRole('button', {name: 'Edit'})).toBeOnTheScreen();
  });
});

describe('a screen above Preview', () => {
  it('opens on the asset that was paged to', async () => {
    await renderPreview('B');
    await runPageAction('Next');

    await pressButton('Slideshow');

    expect(await screen.findByTestId('slide-C')).toBeOnTheScreen();
  });

  it('goes back to the asset that was paged to', async () => {
    await renderPreview('B');
    await runPageAction('Next');
    await pressButton('Edit');

    await pressButton('Cancel');

    expect(getCurrentAssetId()).toBe('C');
  });

  it('does not return to a Preview that closed meanwhile', async () => {
    const {device} = await renderPreview('B');
    await act(() => {
      device.backListeners.at(-1)();
      router.navigate('/editor?assetId=B');
    });
    await advanceTime(SETTLE_DURATION_MS);

    await pressButton('Cancel');

    expect(await screen.findByRole('tab', {name: 'Calendar'})).toBeSelected();
  });

  it('can name the asset that Preview was opened on', async () => {
    await renderPreview('B');
    await runPageAction('Next');
    await pressButton('Slideshow');

    await act(() =>
      router.dismissTo({pathname: '/preview', params: {assetId: 'B'}}),
    );

    expect(getCurrentAssetId()).toBe('B');
  });
});

describe('paging', () => {
  it('mounts at most three pages', async () => {
    await renderPreview('A', {assets: createRecords('ABCDEF')});

    await runPageAction('Next');
    await runPageAction('Next');

    const pages = screen.getAllByTestId(/^page-/, {
      includeHiddenElements: true,
    });
    expect(pages.map(page => page.props.testID)).toEqual([
      'page-B',
      'page-C',
      'page-D',
    ]);
  });

  it('offers a screen reader only the actions that apply', async () => {
    await renderPreview('A');

    await runPageAction('Zoom in');

    const {accessibilityActions} = screen.getByTestId('page-A').props;
    expect(accessibilityActions.map(action => action.label)).toEqual([
      'Next',
      'Zoom out',
      'Hide controls',
    ]);
  });

  it('steps through the filmstrip without a gesture', async () => {
    await renderPreview('B');

    await runAccessibilityAction(
      screen.getByRole('adjustable', {name: 'Filmstrip'}),
      'decrement',
    );

    expect(getCurrentAssetId()).toBe('A');
  });

  it('hides the controls on a tap', async () => {
    await renderPreview('B');

    await fireGesture('pager-tap');

    expect(screen.queryByRole('button')).toBeNull();
  });
});

describe('system back', () => {
  it('closes Info first', async () => {
    const {device} = await renderPreview('B');
    await pressButton('Info');

    await pressSystemBack(device);
    await advanceTime(SETTLE_DURATION_MS);

    expect(screen.queryByText('Show this day')).toBeNull();
    expect(getCurrentAssetId()).toBe('B');
  });

  it('closes a linked Preview to the tabs', async () => {
    const {device} = await renderPreview('B');

    await pressSystemBack(device);
    await advanceTime(SETTLE_DURATION_MS);

    expect(await screen.findByRole('tab', {name: 'Calendar'})).toBeSelected();
  });
});
