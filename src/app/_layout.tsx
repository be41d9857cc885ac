import type { ReactNode } from 'react';

import { ScreenStack } from '@/components/screen-stack';

export { RenderErrorScreen as ErrorBoundary } from '@/components/render-error-screen';

export default function RootLayout(): ReactNode {
  return <ScreenStack />;
}
