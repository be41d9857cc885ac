import type { ReactNode } from 'react';

import { ThemedText } from '@/components/ui/themed-text';

/** Smaller than the details of a ListRow, so that a close and its date fit on one line. */
export function DetailLines({ lines }: { lines: (string | null)[] }): ReactNode {
  return lines.filter(Boolean).map((line) => (
    <ThemedText key={line} variant="caption" color="onSurfaceVariant">
      {line}
    </ThemedText>
  ));
}
