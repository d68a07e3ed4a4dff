import {act, renderHook} from '@testing-library/react-native';

import {useLayoutSize} from '@/hooks/useLayoutSize';

const PORTRAIT_SIZE = {width: 390, height: 844};

/** Emits all of `layouts` before the next render. */
async function emitLayouts(result, ...layouts) {
  const {onLayout} = result.current;
  await act(() => layouts.forEach(layout => onLayout({nativeEvent: {layout}})));
}

async function renderPortraitLayout() {
  const {result} = await renderHook(useLayoutSize);
  await emitLayouts(result, PORTRAIT_SIZE);
  return result;
}

describe('useLayoutSize', () => {
  it('keeps the size of a view that becomes hidden', async () => {
    const result = await renderPortraitLayout();

    await emitLayouts(result, {width: 0, height: 0});

    expect(result.current.size).toEqual(PORTRAIT_SIZE);
  });

  it('ends on the last of two layouts that precede one render', async () => {
    const result = await renderPortraitLayout();

    await emitLayouts(result, {width: 844, height: 390}, PORTRAIT_SIZE);

    expect(result.current.size).toEqual(PORTRAIT_SIZE);
  });
});
