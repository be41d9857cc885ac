import type { ReactNode } from 'react';
import QRCode from 'react-native-qrcode-svg';

import { fixedColors } from '@/theme/colors';

type LinkCodeProps = { link: string; size: number; quietZone?: number };

/** The lowest error correction level gives the largest modules, and suffices for an unprinted code. */
export function LinkCode({ link, ...sizeProps }: LinkCodeProps): ReactNode {
  return (
    <QRCode
      {...sizeProps}
      value={link}
      ecl="L"
      color={fixedColors.qrModule}
      backgroundColor={fixedColors.qrBackground}
    />
  );
}
