import { act } from '@testing-library/react-native';

/**
 * Sends one touch through `points` to a host element whose page rectangle is `frame`, in React Native's
 * event order. Unlike fireEvent.press, this runs the state machine of Pressable.
 */
export async function performTouch(element, frame, points) {
  const currentTarget = {
    measure: (callback) => callback(0, 0, frame.width, frame.height, frame.x, frame.y),
  };

  function dispatchEvent(handlerName, { x, y }) {
    const event = { currentTarget, nativeEvent: { pageX: x, pageY: y }, persist() {} };
    return act(async () => element.props[handlerName]?.(event));
  }

  await dispatchEvent('onStartShouldSetResponderCapture', points[0]);
  await dispatchEvent('onResponderGrant', points[0]);
  for (const point of points.slice(1)) await dispatchEvent('onResponderMove', point);
  await dispatchEvent('onResponderRelease', points.at(-1));
  await dispatchEvent('onTouchEnd', points.at(-1));
}
