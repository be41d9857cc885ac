import type { ReactNode } from 'react';

import { Row } from './flex';
import { Icon } from './icon';
import { ThemedText } from './themed-text';
import { useAnnouncement } from './use-announcement';

/** Renders nothing without a message. */
export function ErrorMessage({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row role="alert" gap="sm" align="flex-start">
      <Icon name="alert-circle-outline" color="loss" size={24} />
      <ThemedText variant="labelStrong" color="loss">
        {message}
      </ThemedText>
    </Row>
  );
}
