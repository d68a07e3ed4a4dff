import {screen} from 'expo-router/testing-library';
import {Dimensions} from 'react-native';
import {State} from 'react-native-gesture-handler';

import {
  createRecords,
  fireGesture,
  getCurrentAssetId,
  renderPreview,
  runAccessibilityAction,
  runPageAction,
} from '@/test/support/preview';
import {pressButton} from '@/test/support/renderApp';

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
