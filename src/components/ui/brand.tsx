import type { ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';

import { useI18n } from '@/lib/i18n/i18n-context';
import { LEAF_PATH } from '@/lib/tree-geometry';
import { fixedColors } from '@/theme/colors';
import { useLayout } from '@/theme/layout';

import { Row } from './flex';
import { ThemedText } from './themed-text';

/** Markup instead of components, because the printed page embeds it in HTML. */
export const LOGO_SVG = `<svg viewBox="0 0 100 100">
  <rect width="100" height="100" rx="24" fill="${fixedColors.logoBackground}"/>
  <path d="M47 83C47 66 49 57 59 44M47 73C45 66 41 61 34 55" fill="none"
    stroke="${fixedColors.logoLargeLeaf}" stroke-width="4.5" stroke-linecap="round"/>
  <path d="${LEAF_PATH}" transform="translate(55 50) rotate(33) scale(0.95)"
    fill="${fixedColors.logoLargeLeaf}"/>
  <path d="${LEAF_PATH}" transform="translate(39 60) rotate(-50) scale(0.66)"
    fill="${fixedColors.logoSmallLeaf}"/>
</svg>`;

export function Logo({ size }: { size?: number }): ReactNode {
  const { isNarrow } = useLayout();
  const logoSize = size ?? (isNarrow ? 32 : 44);
  return <SvgXml aria-hidden xml={LOGO_SVG} width={logoSize} height={logoSize} />;
}

export function Brand(): ReactNode {
  const { t } = useI18n();
  return (
    <Row gap="sm">
      <Logo />
      <ThemedText variant="heading" maxScale={1}>
        {t('common.appName')}
      </ThemedText>
    </Row>
  );
}
