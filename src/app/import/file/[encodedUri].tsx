import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReceivedFileScreen } from '@/features/sharing/import/received-file-screen';

export default function ReceivedFileRoute(): ReactNode {
  const { encodedUri } = useLocalSearchParams<{ encodedUri: string }>();
  return <ReceivedFileScreen key={encodedUri} encodedUri={encodedUri} />;
}
