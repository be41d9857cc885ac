import { useIsFocused } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';
import { Modal } from 'react-native';

import { HiddenScreenContext } from './hidden-screen-context';

const InsideModalContext = createContext(false);

type SheetModalProps = { label: string; onClose: () => void; children: ReactNode };

/**
 * The native modal of a Sheet. iOS cannot open a modal while another one closes, so sheets that
 * replace each other are wrapped in one SheetModal, which they then share.
 */
export function SheetModal({ label, onClose, children }: SheetModalProps): ReactNode {
  const isScreenHidden = use(HiddenScreenContext);
  const isScreenFocused = useIsFocused();
  if (use(InsideModalContext)) return children;
  return (
    <Modal
      aria-label={label}
      visible={isScreenFocused && !isScreenHidden}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <InsideModalContext value>{children}</InsideModalContext>
    </Modal>
  );
}
