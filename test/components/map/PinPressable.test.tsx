import {act, render, screen} from '@testing-library/react-native';

import {PinPressable} from '@/components/map/PinPressable';

jest.useFakeTimers();

/** The pin is drawn at (200, 300) but measures at (0, 0), as it does on iOS. */
function createTouchEvent(offsetX) {
  return {
    nativeEvent: {pageX: 200 + offsetX, pageY: 300},
    currentTarget: {measure: callback => callback(0, 0, 50, 50, 0, 0)},
    persist: jest.fn(),
  };
}

/** Touches a pin, moves through `offsets` and releases. Returns its `onPress`. */
async function touchPin(offsets) {
  const onPress = jest.fn();
  await render(<PinPressable aria-label="1 item" onPress={onPress} />);
  const {props} = screen.getByRole('button');
  await act(() => {
    props.onResponderGrant(createTouchEvent(0));
    offsets.forEach(offset => props.onResponderMove(createTouchEvent(offset)));
    props.onResponderRelease(createTouchEvent(offsets.at(-1)));
  });
  return onPress;
}

describe('PinPressable', () => {
  it('reports a tap during which the finger moves 3 points', async () => {
    expect(await touchPin([3])).toHaveBeenCalledTimes(1);
  });

  it('ignores a pan that starts on it', async () => {
    expect(await touchPin([40])).not.toHaveBeenCalled();
  });

  it('ignores a pan that returns to its start point', async () => {
    expect(await touchPin([40, 0])).not.toHaveBeenCalled();
  });
});
