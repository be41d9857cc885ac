import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { FailureScreen } from '@/components/navigation/failure-screen';
import { ScreenStack } from '@/components/navigation/screen-stack';

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return <FailureScreen failedOperation="render" onRetry={retry} />;
}

export default function RootLayout(): ReactNode {
  return <ScreenStack />;
}
