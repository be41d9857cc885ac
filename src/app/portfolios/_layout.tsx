import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenStack } from '@/components/navigation/screen-stack';
import { DemoFrame } from '@/features/demo/demo-frame';
import { SplitLayout } from '@/features/viewer/portfolio-list/split-layout';

export default function PortfoliosLayout(): ReactNode {
  return (
    <DemoFrame>
      <SplitLayout>
        <ScreenStack>
          <Stack.Screen name="index" options={{ animationTypeForReplace: 'pop' }} />
        </ScreenStack>
      </SplitLayout>
    </DemoFrame>
  );
}
