import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DOUBLE_TAP_TIMEOUT_MS, DoubleTapGuard } from './DoubleTapGuard';
import { SpringPressable } from './SpringPressable';

function renderControl(props = {}) {
  const onPress = jest.fn();
  render(
    <GestureHandlerRootView>
      <DoubleTapGuard>
        <SpringPressable label="Next" onPress={onPress} {...props} />
      </DoubleTapGuard>
    </GestureHandlerRootView>,
  );
  return onPress;
}

function tapAt(pageX) {
  const root = screen.UNSAFE_root.find((node) => node.props.onStartShouldSetResponderCapture);
  root.props.onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY: 0 } });
  fireEvent.press(screen.getByRole('button'));
}

test('ignores a second tap that reaches the control at the same point', () => {
  const onPress = renderControl();
  tapAt(100);
  tapAt(110);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('accepts an immediate tap one touch target away', () => {
  const onPress = renderControl();
  tapAt(100);
  tapAt(144);
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('accepts a tap at the same point after the timeout', () => {
  const onPress = renderControl();
  tapAt(100);
  act(() => jest.advanceTimersByTime(DOUBLE_TAP_TIMEOUT_MS));
  tapAt(100);
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('accepts every tap on a repeatable control', () => {
  const onPress = renderControl({ isRepeatable: true });
  tapAt(100);
  tapAt(100);
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('accepts a press without a touch, as from a screen reader', () => {
  const onPress = renderControl();
  tapAt(100);
  fireEvent.press(screen.getByRole('button'));
  expect(onPress).toHaveBeenCalledTimes(2);
});
