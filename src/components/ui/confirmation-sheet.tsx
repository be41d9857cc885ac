import type { ReactNode } from 'react';

import { Button } from './button';
import { ErrorMessage } from './error-message';
import type { IconName } from './icon';
import { Paragraph } from './paragraph';
import { Sheet } from './sheet';
import type { PressHandler } from './touchable';

type ConfirmationSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  closeLabel?: string;
  isDestructive?: boolean;
  confirmIcon?: IconName;
  /** Why the last confirmation failed. */
  errorMessage?: string;
  onConfirm: PressHandler;
  onClose: () => void;
  children?: ReactNode;
};

export function ConfirmationSheet({
  message,
  confirmLabel,
  isDestructive,
  confirmIcon = isDestructive ? 'trash-can-outline' : 'check',
  errorMessage,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactNode {
  const confirmButton = (
    <Button
      label={confirmLabel}
      icon={confirmIcon}
      variant={isDestructive ? 'danger' : 'primary'}
      onPress={onConfirm}
    />
  );
  return (
    <Sheet {...sheetProps} actions={confirmButton}>
      <Paragraph>{message}</Paragraph>
      {children}
      <ErrorMessage message={errorMessage} />
    </Sheet>
  );
}
