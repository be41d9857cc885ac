import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type { Svg } from 'react-native-svg';

import { Card } from '@/components/ui/card';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useHasPainted } from '@/lib/use-has-painted';
import { fixedColors } from '@/theme/colors';
import { useLayout } from '@/theme/layout';
import { radii, spacing } from '@/theme/metrics';

const MAX_CODE_SIZE = 520;
const MAX_WINDOW_HEIGHT_RATIO = 0.6;
/** Four modules of the smallest code that a share link produces, which is 45 modules wide. */
const QUIET_ZONE_RATIO = 4 / 45;

type QrCodeCardProps = { link: string; onSvgRef: (svg: Svg | null) => void; children: ReactNode };

export function QrCodeCard({ link, onSvgRef, children }: QrCodeCardProps): ReactNode {
  const { t } = useI18n();
  const maxWidth = useLayout().contentWidth - 2 * (spacing.sm + 1);
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;
  const size = Math.floor(Math.min(maxWidth, maxHeight, MAX_CODE_SIZE));
  // Encoding takes longer than a frame, so the screen appears first and the code follows.
  const hasPainted = useHasPainted();

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={t('share.codeLabel')}
        style={[styles.code, { width: size, height: size }]}
      >
        {hasPainted && (
          // A screen has no smudges, so the lowest error correction is enough and gives the largest modules.
          <QRCode
            value={link}
            size={size}
            quietZone={size * QUIET_ZONE_RATIO}
            ecl="L"
            color={fixedColors.qrModule}
            backgroundColor={fixedColors.qrBackground}
            getRef={onSvgRef}
          />
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  code: {
    borderRadius: radii.input,
    overflow: 'hidden',
    backgroundColor: fixedColors.qrBackground,
  },
});
