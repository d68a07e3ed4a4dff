import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';

import {OverlayHost} from '@/components/common/OverlayHost';
import {PeekArea} from '@/components/peek/PeekArea';
import {PeekPressable} from '@/components/peek/PeekPressable';
import {AppProviders} from '@/components/root/AppProviders';
import {createAsset} from '@/test/support/createAsset';
import {createTestDevice} from '@/test/support/createTestDevice';
import {createTestServices} from '@/test/support/createTestServices';
import {advanceTime} from '@/test/support/renderApp';

// Reanimated cannot animate the props of jest-expo's mock of the native view.
jest.mock('expo-blur', () => ({
  BlurView: jest.requireActual('react-native').View,
}));

async function renderPeekArea() {
  jest.useFakeTimers();
  const services = createTestServices(createTestDevice());
  const onOpen = jest.fn();
  const getTarget = jest.fn(() => ({
    assets: [createAsset()],
    title: 'Friday, June 26',
    subtitle: '1 item',
    onOpen,
  }));

  function createElement() {
    return (
      <AppProviders services={services}>
        <SafeAreaInsetsContext value={{top: 0, right: 0, bottom: 0, left: 0}}>
          <OverlayHost>
            <PeekArea getTarget={point => getTarget(point)}>
              <PeekPressable />
            </PeekArea>
          </OverlayHost>
        </SafeAreaInsetsContext>
      </AppProviders>
    );
  }

  await render(createElement());
  await advanceTime(0);
  return {services, getTarget, onOpen, createElement};
}

/** `fireGestureHandler` always ends its gesture, so it cannot hold a press. */
async function emitGestureEvent(callbackName, event = {x: 30, y: 10}) {
  await act(() => getByGestureTestId('peek').config[callbackName](event));
  await advanceTime(0);
}

describe('PeekArea', () => {
  it('asks once for the target under the long-press', async () => {
    const {getTarget} = await renderPeekArea();

    await emitGestureEvent('onActivate');

    expect(getTarget.mock.calls).toEqual([[{x: 30, y: 10}]]);
  });

  it('plays a haptic as the pop-up appears', async () => {
    const {services} = await renderPeekArea();

    await emitGestureEvent('onActivate');

    expect(services.haptics.playHaptic.mock.calls).toEqual([['longPress']]);
  });

  it('shows nothing where there is no target', async () => {
    const {getTarget} = await renderPeekArea();
    getTarget.mockReturnValue(null);

    await emitGestureEvent('onActivate');

    expect(screen.queryByTestId('peek')).toBeNull();
  });

  it('does not open when released before 2 s', async () => {
    const {onOpen} = await renderPeekArea();
    await emitGestureEvent('onActivate');
    await advanceTime(1_950);

    await emitGestureEvent('onDeactivate');
    await advanceTime(1_000);

    expect(onOpen).not.toHaveBeenCalled();
  });

  it('opens after 2 s more', async () => {
    const {onOpen} = await renderPeekArea();
    await emitGestureEvent('onActivate');

    await advanceTime(2_000);

    expect(onOpen).toHaveBeenCalledTimes(1);
  });

  it('opens when the finger slides up', async () => {
    const {onOpen} = await renderPeekArea();
    await emitGestureEvent('onActivate');

    await emitGestureEvent('onUpdate', {translationY: -60});
    await advanceTime(100);

    expect(onOpen).toHaveBeenCalledTimes(1);
  });

  it('does not open when the finger moves up by less than 48 points', async () => {
    const {onOpen} = await renderPeekArea();
    await emitGestureEvent('onActivate');

    await emitGestureEvent('onUpdate', {translationY: -47});
    await advanceTime(100);

    expect(onOpen).not.toHaveBeenCalled();
  });

  it('disables its gesture when a second finger lands', async () => {
    await renderPeekArea();

    await fireEvent(screen.getByRole('button'), 'touchStart', {
      nativeEvent: {touches: [{}, {}]},
    });

    expect(getByGestureTestId('peek').config.enabled).toBe(false);
  });

  it('keeps its gesture configuration when getTarget changes', async () => {
    const {createElement} = await renderPeekArea();
    const {config} = getByGestureTestId('peek');

    await screen.rerender(createElement());

    expect(getByGestureTestId('peek').config).toBe(config);
  });
});
