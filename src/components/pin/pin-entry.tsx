import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { PIN_LENGTH } from '@/domain/lock/pin-attempts';
import { useI18n } from '@/lib/i18n/i18n-context';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

import { Keypad } from './keypad';
import { Column, Spacer } from '../ui/flex';
import { PageTitle } from '../ui/heading';
import { IconTile } from '../ui/icon-tile';
import { useAnnouncement } from '../ui/use-announcement';

type PinEntryProps = {
  title: string;
  /** A hint or an error, shown below the dots. */
  feedback: ReactNode;
  isDisabled?: boolean;
  /** The dots are cleared when it resolves. */
  onComplete: (pin: string) => Promise<void>;
};

export function PinEntry({
  title,
  feedback,
  isDisabled = false,
  onComplete,
}: PinEntryProps): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const input = useRef<OtpInputRef>(null);
  const [pin, setPin] = useState('');
  const progressText = t('pin.progress', { entered: pin.length, total: PIN_LENGTH });
  useAnnouncement(pin === '' ? title : progressText);

  async function submitPin(completePin: string): Promise<void> {
    await onComplete(completePin);
    input.current?.setValue('');
  }

  function appendDigit(digit: string): void {
    if (pin.length < PIN_LENGTH) input.current?.setValue(pin + digit);
  }

  return (
    <>
      <Column gap="md" align="center">
        <IconTile icon="lock-outline" />
        <PageTitle isCentered>{title}</PageTitle>
        <View accessible role="group" aria-label={progressText} style={styles.dots}>
          <View accessibilityElementsHidden importantForAccessibility="no-hide-descendants">
            <OtpInput
              ref={input}
              numberOfDigits={PIN_LENGTH}
              autoFocus={false}
              secureTextEntry
              hideStick
              onTextChange={setPin}
              onFilled={submitPin}
              textInputProps={{
                editable: false,
                showSoftInputOnFocus: false,
                autoComplete: 'off',
                'aria-label': title,
              }}
              theme={{
                containerStyle: styles.dotRow,
                pinCodeContainerStyle: { ...styles.dot, borderColor: colors.outline },
                filledPinCodeContainerStyle: {
                  backgroundColor: colors.accent,
                  borderColor: colors.accent,
                },
                pinCodeTextStyle: styles.hiddenDigit,
              }}
            />
          </View>
        </View>
        <View style={styles.feedback}>{feedback}</View>
      </Column>
      <Spacer />
      <Keypad
        isDisabled={isDisabled}
        onDigit={appendDigit}
        onBackspace={() => input.current?.setValue(pin.slice(0, -1))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  dots: { pointerEvents: 'none', alignSelf: 'stretch', paddingVertical: spacing.xs },
  dotRow: { justifyContent: 'center', gap: spacing.xl },
  dot: {
    width: 28,
    height: 28,
    minWidth: 28,
    minHeight: 28,
    borderRadius: radii.round,
    borderWidth: 2,
  },
  hiddenDigit: { display: 'none' },
  // Reserves two lines, so that the keypad does not move when an error appears.
  feedback: { minHeight: 48, maxWidth: '100%', marginBottom: -spacing.lg },
});
