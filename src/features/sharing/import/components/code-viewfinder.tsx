import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useIsFocused } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Column } from '@/components/ui/flex';
import { PageTitle } from '@/components/ui/heading';
import { Paragraph } from '@/components/ui/paragraph';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { ViewfinderProps } from '@/services/app-services';
import { useServices } from '@/services/services-context';
import { fixedColors } from '@/theme/colors';
import { radii } from '@/theme/metrics';

import { UnreadableNotice } from './unreadable-notice';
import { useLinkOpener } from '../hooks/use-link-opener';

const CORNER_MARKS =
  'M10 26V16Q10 10 16 10H26M74 10H84Q90 10 90 16V26M90 74V84Q90 90 84 90H74M26 90H16Q10 90 10 84V74';

type SingleResultCameraProps = Pick<ViewfinderProps, 'onUnavailable'> & {
  acceptText: (text: string) => boolean;
};

/** The camera reports a code many times a second. This passes each one on once, until one is accepted. */
function SingleResultCamera({ acceptText, onUnavailable }: SingleResultCameraProps): ReactNode {
  const { Viewfinder } = useServices().scanner;
  const lastScan = useRef({ text: '', isAccepted: false });

  function handleScan(text: string): void {
    if (lastScan.current.isAccepted || lastScan.current.text === text) return;
    lastScan.current = { text, isAccepted: acceptText(text) };
    void impactAsync(ImpactFeedbackStyle.Light);
  }

  return <Viewfinder onScan={handleScan} onUnavailable={onUnavailable} />;
}

export function CodeViewfinder({
  onUnavailable,
}: Pick<ViewfinderProps, 'onUnavailable'>): ReactNode {
  const { t } = useI18n();
  const isFocused = useIsFocused();
  const { openLink, errorMessage } = useLinkOpener('camera');
  return (
    <>
      <Column gap="xs">
        <PageTitle isCentered>{t('scan.title')}</PageTitle>
        {!errorMessage && <Paragraph isCentered>{t('scan.aim')}</Paragraph>}
      </Column>
      <UnreadableNotice message={errorMessage} />
      <View accessible role="img" aria-label={t('scan.viewfinder')} style={styles.frame}>
        {isFocused && <SingleResultCamera acceptText={openLink} onUnavailable={onUnavailable} />}
        <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <Path
            d={CORNER_MARKS}
            fill="none"
            stroke={fixedColors.viewfinderFrame}
            strokeWidth={1.6}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    maxHeight: 440,
    aspectRatio: 1,
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: fixedColors.viewfinderBackground,
  },
});
