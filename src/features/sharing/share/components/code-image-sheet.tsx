import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Svg } from 'react-native-svg';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { useI18n } from '@/lib/i18n/i18n-context';

import { REQUIRED_LAYOUT_SCALE, scaleImageSize } from '../render-code-image';
import { CodeImage, type CodeImageContent } from './code-image';

const PREVIEW_SCALE = 0.25;
const LAYOUT_SCALE = REQUIRED_LAYOUT_SCALE ?? PREVIEW_SCALE;

type CodeImageSheetProps = CodeImageContent & {
  onSend: (svg: Svg) => Promise<void>;
  onClose: () => void;
};

export function CodeImageSheet({ onSend, onClose, ...content }: CodeImageSheetProps): ReactNode {
  const { t } = useI18n();
  const svgRef = useRef<Svg>(null);

  async function sendImage(): Promise<void> {
    if (svgRef.current) await onSend(svgRef.current);
    onClose();
  }

  return (
    <Sheet
      title={t('share.image')}
      onClose={onClose}
      actions={
        <Button
          label={t('share.sendImage')}
          icon="send-outline"
          variant="primary"
          onPress={sendImage}
        />
      }
    >
      <Card accessible role="img" aria-label={t('codeImage.label')} style={styles.preview}>
        <View style={styles.frame}>
          <View style={styles.image}>
            <CodeImage {...content} ref={svgRef} scale={LAYOUT_SCALE} />
          </View>
        </View>
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', overflow: 'hidden', paddingHorizontal: 0, paddingVertical: 0 },
  frame: { ...scaleImageSize(PREVIEW_SCALE), alignItems: 'center', justifyContent: 'center' },
  image: { ...scaleImageSize(LAYOUT_SCALE), transform: [{ scale: PREVIEW_SCALE / LAYOUT_SCALE }] },
});
