import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { useI18n } from '@/lib/i18n/i18n-context';
import { fixedColors } from '@/theme/colors';
import { useLayout } from '@/theme/layout';
import { radii, spacing } from '@/theme/metrics';

import { LinkCode } from './link-code';
import { MethodCard } from './method-card';

const MAX_CODE_SIZE = 520;
const MAX_WINDOW_HEIGHT_RATIO = 0.5;
/** Four modules of the smallest code that a share link produces, which is 45 modules wide. */
const QUIET_ZONE_RATIO = 4 / 45;

type QrCodeCardProps = {
  /** While it is undefined, the code's area is blank. */
  link: string | undefined;
  revisionLabel: string;
  /** Undefined when there is no share to record. */
  onConfirmScan: (() => void) | undefined;
};

export function QrCodeCard({ link, revisionLabel, onConfirmScan }: QrCodeCardProps): ReactNode {
  const { t } = useI18n();
  const maxWidth = useLayout().contentWidth - 2 * (spacing.lg + 1);
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;
  const size = Math.floor(Math.min(maxWidth, maxHeight, MAX_CODE_SIZE));

  return (
    <MethodCard
      icon="qrcode"
      title={t('share.nearbyTitle')}
      instructions={t('share.nearbyInstructions')}
    >
      <Column gap="sm" align="center">
        <View
          accessible
          role="img"
          aria-label={t('share.codeLabel')}
          style={[styles.code, { width: size, height: size }]}
        >
          {link !== undefined && (
            <LinkCode link={link} size={size} quietZone={size * QUIET_ZONE_RATIO} />
          )}
        </View>
        <Badge label={revisionLabel} />
      </Column>
      {onConfirmScan && (
        <Button
          label={t('share.confirmScan')}
          icon="check"
          variant="tonal"
          onPress={onConfirmScan}
        />
      )}
    </MethodCard>
  );
}

const styles = StyleSheet.create({
  code: {
    borderRadius: radii.input,
    overflow: 'hidden',
    backgroundColor: fixedColors.qrBackground,
  },
});
