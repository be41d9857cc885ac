import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { FailureScreen } from '@/components/failure-screen';
import { ScreenStack } from '@/components/screen-stack';

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return <FailureScreen failedOperation="render" onRetry={retry} />;
}

export default function RootLayout(): ReactNode {
  return <ScreenStack />;
}
