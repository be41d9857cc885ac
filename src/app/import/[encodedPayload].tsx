import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ImportScreen } from '@/features/sharing/import/import-screen';

export default function ImportRoute(): ReactNode {
  const { encodedPayload, truncated } = useLocalSearchParams<{
    encodedPayload: string;
    truncated?: string;
  }>();
  return (
    <ImportScreen
      key={encodedPayload}
      encodedPayload={encodedPayload}
      hasTruncatedLink={truncated !== undefined}
    />
  );
}
