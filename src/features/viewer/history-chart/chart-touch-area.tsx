import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

/** Below Android's touch slop of 8 points, at which a scroll view intercepts the touch. */
const MIN_DRAG_DISTANCE = 4;

type ChartTouchAreaProps = {
  spokenLabel: string;
  /** `x` is relative to this view. It is null when the page scrolls instead. */
  onTouch: (x: number | null) => void;
  children: ReactNode;
};

/**
 * The inner view responds to a new touch, and lets the page's scroll view take a vertical drag.
 * The outer view takes over once the drag is horizontal, and then keeps it.
 */
export function ChartTouchArea({ spokenLabel, onTouch, children }: ChartTouchAreaProps): ReactNode {
  const start = useRef({ pageX: 0, pageY: 0, locationX: 0 });

  function startTouch({ nativeEvent: { pageX, pageY, locationX } }: GestureResponderEvent): void {
    start.current = { pageX, pageY, locationX };
    onTouch(locationX);
  }

  function isHorizontalDrag({ nativeEvent }: GestureResponderEvent): boolean {
    const distance = Math.abs(nativeEvent.pageX - start.current.pageX);
    return (
      distance >= MIN_DRAG_DISTANCE && distance > Math.abs(nativeEvent.pageY - start.current.pageY)
    );
  }

  return (
    <View
      testID="chart-drag-area"
      onMoveShouldSetResponder={isHorizontalDrag}
      // Returning true blocks the native scroll view on Android.
      onResponderGrant={() => true}
      onResponderTerminationRequest={() => false}
      onResponderMove={({ nativeEvent }) =>
        onTouch(start.current.locationX + nativeEvent.pageX - start.current.pageX)
      }
    >
      <View
        accessible
        role="img"
        aria-label={spokenLabel}
        onStartShouldSetResponder={() => true}
        onResponderGrant={startTouch}
        onResponderTerminate={() => onTouch(null)}
      >
        <View style={styles.drawing}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps locationX relative to the chart instead of the touched child.
  drawing: { pointerEvents: 'none' },
});
