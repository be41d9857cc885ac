import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useI18n } from '@/lib/i18n/i18n-context';
import { radii, sizes } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

import { Column, Row } from '../ui/flex';
import { Icon } from '../ui/icon';
import { ThemedText } from '../ui/themed-text';
import { Touchable } from '../ui/touchable';

const DIGIT_ROWS = ['123', '456', '789'];
const MAX_KEY_HEIGHT = 78;

type KeypadProps = {
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onBackspace: () => void;
};

export function Keypad({ isDisabled, onDigit, onBackspace }: KeypadProps): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const minHeight = Math.min(
    Math.max(useWindowDimensions().height / 12, sizes.minTouchTarget),
    MAX_KEY_HEIGHT,
  );

  function pressDigit(digit: string): void {
    void selectionAsync();
    onDigit(digit);
  }

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Touchable
        key={digit}
        disabled={isDisabled}
        onPress={() => pressDigit(digit)}
        style={[
          styles.key,
          { minHeight, backgroundColor: colors.surface, borderColor: colors.outline },
        ]}
      >
        <ThemedText variant="title" maxScale={1.6}>
          {digit}
        </ThemedText>
      </Touchable>
    );
  }

  const borderlessKey = [styles.key, { borderColor: colors.transparent }];
  return (
    <Column gap="md" style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits} gap="md">
          {[...digits].map(renderDigitKey)}
        </Row>
      ))}
      <Row gap="md" align="stretch">
        <View style={borderlessKey} />
        {renderDigitKey('0')}
        <Touchable
          aria-label={t('pin.backspace')}
          disabled={isDisabled}
          onPress={onBackspace}
          style={borderlessKey}
        >
          <Icon name="backspace-outline" size={34} />
        </Touchable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  keypad: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  key: {
    flex: 1,
    // Yoga distributes free space on top of the minimum, so the blank cell needs the same one.
    minWidth: sizes.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
  },
});
