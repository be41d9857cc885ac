import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 400;
const DOUBLE_TAP_RADIUS = 24;

let lastTap: { controlId: string; timeStamp: number; pageX: number; pageY: number } | undefined;

/**
 * Returns the check that a control runs on each press. A stray tap is the second one of a double
 * tap, on a control that the first has revealed or, if `isToggle`, on the same one. A screen
 * reader's press has no position.
 */
export function useStrayTapCheck(isToggle = false): (event?: GestureResponderEvent) => boolean {
  const controlId = useId();
  return (event) => checkTap(controlId, isToggle, event);
}

function checkTap(
  controlId: string,
  isToggle: boolean,
  event: GestureResponderEvent | undefined,
): boolean {
  if (!event?.nativeEvent?.pageY) return false;
  const {
    timeStamp,
    nativeEvent: { pageX, pageY },
  } = event;
  const isStray =
    lastTap !== undefined &&
    (isToggle || lastTap.controlId !== controlId) &&
    Math.abs(timeStamp - lastTap.timeStamp) < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < DOUBLE_TAP_RADIUS;
  if (!isStray) lastTap = { controlId, timeStamp, pageX, pageY };
  return isStray;
}
