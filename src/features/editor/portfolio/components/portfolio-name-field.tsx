import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { DiscardGuard } from '@/components/navigation/discard-guard';
import { TextField } from '@/components/ui/text-field';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { getRevision } from '@/domain/portfolio/version-vector';
import { MAX_PORTFOLIO_NAME_LENGTH } from '@/domain/util/limits';
import { useI18n } from '@/lib/i18n/i18n-context';

import { usePortfolioEdit } from '../../hooks/use-portfolio-edit';
import { validateName } from '../../input/name-validation';

export function PortfolioNameField({ portfolio }: { portfolio: Portfolio }): ReactNode {
  const { t } = useI18n();
  const { saveEdit, errorMessage } = usePortfolioEdit(portfolio);
  const navigation = useNavigation();
  // Null until the user types, so that an untouched field never overwrites an imported name.
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? portfolio.name;
  const name = validateName(text, MAX_PORTFOLIO_NAME_LENGTH, t);

  async function saveName(): Promise<void> {
    if (typedText === null || !name.ok) return;
    const isSaved = await saveEdit((current) => ({ ...current, name: name.value }));
    if (isSaved) setTypedText((latestText) => (latestText === typedText ? null : latestText));
  }

  // Leaving the screen or the app does not always blur the field.
  const saveLatestName = useEffectEvent(() => void saveName());
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => saveLatestName());
    const removeBlurListener = navigation.addListener('blur', () => saveLatestName());
    const removeCloseListener = navigation.addListener('beforeRemove', () => saveLatestName());
    return () => {
      subscription.remove();
      removeBlurListener();
      removeCloseListener();
    };
  }, [navigation]);

  const error = name.ok ? errorMessage : name.error;
  return (
    <>
      <TextField
        label={t('editor.name')}
        value={text}
        error={error}
        onChangeText={setTypedText}
        onBlur={saveName}
        autoCapitalize="words"
        selectTextOnFocus={getRevision(portfolio) === 0}
      />
      <DiscardGuard hasUnsavedInput={error !== undefined && text.trim() !== ''} />
    </>
  );
}
