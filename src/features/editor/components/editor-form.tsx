import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View, type ScrollView } from 'react-native';

import { DiscardGuard } from '@/components/navigation/discard-guard';
import { CancelButton } from '@/components/navigation/header-buttons';
import {
  ConflictNotice,
  useConflictConfirmation,
} from '@/components/portfolio/transaction-conflict';
import { Button } from '@/components/ui/button';
import { ErrorMessage } from '@/components/ui/error-message';
import { Column } from '@/components/ui/flex';
import { FormContext } from '@/components/ui/form-context';
import { PageTitle } from '@/components/ui/heading';
import { Page } from '@/components/ui/page';
import { Paragraph } from '@/components/ui/paragraph';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useNavigator } from '@/lib/use-navigator';
import type { PortfolioEdit } from '@/store/portfolio-store';
import { spacing } from '@/theme/metrics';

import { DeleteButton, type DeleteButtonProps } from './delete-button';
import { usePortfolioEdit } from '../hooks/use-portfolio-edit';

type EditorFormProps = {
  portfolio: Portfolio;
  title: string;
  subtitle?: string;
  saveLabel: string;
  /** The form's values. Leaving needs a confirmation once they differ from the first render's. */
  draft: unknown;
  /** What the primary button stores; undefined while a field is invalid. */
  edit: PortfolioEdit | undefined;
  /** Why `edit` is undefined, when no single field is the cause. */
  formError?: string;
  /** Offers to remove the stored entry that the form corrects. */
  removal?: Omit<DeleteButtonProps, 'onDelete'> & { edit: PortfolioEdit };
  children: ReactNode;
};

/** A screen that stores one edit with its primary button, and then closes. */
export function EditorForm(props: EditorFormProps): ReactNode {
  const { portfolio, title, subtitle, saveLabel, draft, edit, removal, children } = props;
  const { saveEdit, errorMessage } = usePortfolioEdit(portfolio);
  const { conflictSheet, saveUnlessConflicting } = useConflictConfirmation();
  const [initialDraft] = useState(JSON.stringify(draft));
  const [isSaved, setIsSaved] = useState(false);
  const [failureCount, setFailureCount] = useState(0);
  const [invalidFields] = useState(new Set<View>());
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  // Closing waits for the render in which the discard guard is off.
  const closeForm = useEffectEvent(useNavigator().goBack);
  useEffect(() => {
    if (isSaved) closeForm();
  }, [isSaved]);

  // Scrolling waits for the render in which the fields show their errors.
  useEffect(() => {
    let firstOffset = Infinity;
    if (failureCount === 0 || !content.current) return;
    for (const field of invalidFields) {
      field.measureLayout(content.current, (_left, top) => {
        firstOffset = Math.min(firstOffset, top);
        scrollView.current?.scrollTo({ y: firstOffset, animated: false });
      });
    }
  }, [failureCount, invalidFields]);

  async function saveAndClose(portfolioEdit: PortfolioEdit): Promise<boolean> {
    const hasSucceeded = await saveEdit(portfolioEdit);
    setIsSaved(hasSucceeded);
    return hasSucceeded;
  }

  async function submitForm(): Promise<void> {
    Keyboard.dismiss();
    if (isSaved) return;
    if (edit) await saveUnlessConflicting([portfolio], edit(portfolio), () => saveAndClose(edit));
    else setFailureCount(failureCount + 1);
  }

  const footer = (
    <>
      <ErrorMessage message={(failureCount > 0 && props.formError) || errorMessage} />
      <Button label={saveLabel} icon="check" variant="primary" onPress={submitForm} />
    </>
  );
  return (
    <Page header={<CancelButton />} footer={footer} scrollRef={scrollView}>
      <View ref={content} collapsable={false} style={{ gap: spacing.lg }}>
        <Column gap="xs">
          <PageTitle>{title}</PageTitle>
          {subtitle !== undefined && <Paragraph variant="label">{subtitle}</Paragraph>}
        </Column>
        <FormContext value={{ hasFailedSubmission: failureCount > 0, invalidFields }}>
          {children}
        </FormContext>
      </View>
      {removal && (
        <DeleteButton {...removal} onDelete={() => saveAndClose(removal.edit)}>
          <ConflictNotice portfolio={portfolio} edit={removal.edit} />
          {removal.children}
        </DeleteButton>
      )}
      {conflictSheet}
      <DiscardGuard hasUnsavedInput={JSON.stringify(draft) !== initialDraft && !isSaved} />
    </Page>
  );
}
