import { Stack } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useTheme } from '@/theme/theme-context';

function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

/** Each screen draws its own header, because the system's header buttons are too small. */
export function ScreenStack({ children }: { children?: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const animation = useIsMotionReduced() ? 'none' : 'default';
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        // iOS would treat a drag on the chart as the back gesture. The edge swipe remains.
        fullScreenGestureEnabled: false,
        animation,
        contentStyle: { backgroundColor: colors.background },
      }}
    >
      {children}
    </Stack>
  );
}
