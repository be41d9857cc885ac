import { useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { sizes } from '@/theme/metrics';

import { useStrayTapCheck } from './use-stray-tap-check';

/** While a promise that it returns is pending, further presses are ignored. */
export type PressHandler = () => void | Promise<unknown>;

type TouchableProps = Omit<PressableProps, 'onPress' | 'style'> & {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
};

export function Touchable({ onPress, style, disabled, ...props }: TouchableProps): ReactNode {
  const isPending = useRef(false);
  const isStrayTap = useStrayTapCheck(props['aria-checked'] !== undefined);

  function handlePress(event?: GestureResponderEvent): void {
    if (isPending.current || isStrayTap(event)) return;
    const promise = onPress();
    if (!promise) return;
    isPending.current = true;
    void promise.finally(() => {
      isPending.current = false;
    });
  }

  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.minTouchTarget, minWidth: sizes.minTouchTarget },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
