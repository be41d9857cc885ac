import type { ReactNode } from 'react';

import { StorageNotices } from '@/components/portfolio/storage-notices';
import { Brand } from '@/components/ui/brand';
import { Button } from '@/components/ui/button';
import { Column, Row, Spacer } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Page } from '@/components/ui/page';
import { Paragraph } from '@/components/ui/paragraph';
import { ThemedText } from '@/components/ui/themed-text';
import { useI18n } from '@/lib/i18n/i18n-context';
import { routes } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';
import { useTheme } from '@/theme/theme-context';

import { WelcomeIllustration } from './components/welcome-illustration';

/** Above this font scale, the buttons need the whole first screenful. */
const MAX_ILLUSTRATED_SCALE = 1.3;

export function WelcomeScreen({ onStartDemo }: { onStartDemo: () => void }): ReactNode {
  const { t } = useI18n();
  const { openRoute } = useNavigator();
  const hasLargeText = useTheme().fontScale > MAX_ILLUSTRATED_SCALE;
  const subtitle = <Paragraph isCentered>{t('welcome.subtitle')}</Paragraph>;
  return (
    <Page header={<Brand />}>
      <StorageNotices />
      {!hasLargeText && <WelcomeIllustration />}
      <ThemedText role="heading" variant="hero" maxScale={1} isCentered>
        {t('welcome.title')}
      </ThemedText>
      {!hasLargeText && subtitle}
      <Spacer />
      <Column gap="md">
        <Button
          label={t('scan.title')}
          icon="qrcode-scan"
          variant="primary"
          onPress={() => openRoute(routes.scan)}
        />
        <Button
          label={t('welcome.setUp')}
          icon="account-heart-outline"
          onPress={() => openRoute(routes.newPortfolio)}
        />
        <Button
          label={t('welcome.tryDemo')}
          icon="play-circle-outline"
          variant="tonal"
          onPress={onStartDemo}
        />
      </Column>
      {hasLargeText && subtitle}
      <Row gap="xs" justify="center">
        <Icon name="shield-check-outline" color="onSurfaceVariant" size={20} />
        <ThemedText variant="caption" color="onSurfaceVariant" isCentered>
          {t('welcome.promise')}
        </ThemedText>
      </Row>
    </Page>
  );
}
