import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { OptionalDateField } from '@/components/ui/date-field';
import { Sheet } from '@/components/ui/sheet';
import { SheetModal } from '@/components/ui/sheet-modal';
import { TextField } from '@/components/ui/text-field';
import { type Grandchild, type Portfolio } from '@/domain/portfolio/portfolio';
import { removeGrandchild, upsertGrandchild } from '@/domain/portfolio/portfolio-edits';
import { MAX_GRANDCHILD_NAME_LENGTH } from '@/domain/util/limits';
import { useServices } from '@/services/services-context';

import { useEditorContext } from '../../hooks/use-editor-context';
import { usePortfolioEdit } from '../../hooks/use-portfolio-edit';
import { checkNotInFuture } from '../../input/date-validation';
import { isVisiblySameName, validateName } from '../../input/name-validation';

type GrandchildSheetProps = {
  portfolio: Portfolio;
  /** Without one, the sheet adds a grandchild. */
  grandchild?: Grandchild;
  onClose: () => void;
  /** Without it, the sheet offers no deletion. */
  onDeleted?: () => void;
};

export function GrandchildSheet({
  portfolio,
  grandchild,
  onClose,
  onDeleted,
}: GrandchildSheetProps): ReactNode {
  const context = useEditorContext(portfolio);
  const { t } = context.i18n;
  const { crypto } = useServices();
  const { saveEdit, errorMessage } = usePortfolioEdit(portfolio);
  const [grandchildId] = useState(() => grandchild?.id ?? crypto.createUuid());
  const [text, setText] = useState(grandchild?.name ?? '');
  const [birthDate, setBirthDate] = useState(grandchild?.birthDate ?? null);
  const [nameError, setNameError] = useState<string>();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const birthDateError = birthDate ? checkNotInFuture(birthDate, context) : undefined;
  const title = t(grandchild ? 'editor.changeGrandchild' : 'editor.addGrandchild');

  function changeText(newText: string): void {
    setText(newText);
    setNameError(undefined);
  }

  async function saveGrandchild(): Promise<void> {
    const name = validateName(text, MAX_GRANDCHILD_NAME_LENGTH, t);
    if (!name.ok) return setNameError(name.error);
    const duplicate = portfolio.grandchildren.find(
      (other) => other.id !== grandchildId && isVisiblySameName(other.name, name.value),
    );
    if (duplicate) return setNameError(t('editor.nameTaken', { name: duplicate.name }));
    if (birthDateError) return;
    const fields = { id: grandchildId, name: name.value, birthDate };
    if (await saveEdit((current) => upsertGrandchild(current, fields))) onClose();
  }

  async function deleteGrandchild(): Promise<void> {
    if (!(await saveEdit((current) => removeGrandchild(current, grandchildId)))) return;
    onClose();
    onDeleted?.();
  }

  if (grandchild && isConfirmingDeletion) {
    return (
      <SheetModal label={title} onClose={onClose}>
        <ConfirmationSheet
          title={t('editor.deleteNamed', { name: grandchild.name })}
          message={t('editor.deleteGrandchildMessage', {
            count: grandchild.plans.length + grandchild.transactions.length,
          })}
          confirmLabel={t('common.delete')}
          isDestructive
          errorMessage={errorMessage}
          onConfirm={deleteGrandchild}
          onClose={onClose}
        />
      </SheetModal>
    );
  }
  return (
    <SheetModal label={title} onClose={onClose}>
      <Sheet
        title={title}
        onClose={onClose}
        actions={
          <Button
            label={t('common.save')}
            icon="check"
            variant="primary"
            onPress={saveGrandchild}
          />
        }
      >
        <TextField
          label={t('editor.firstName')}
          value={text}
          error={nameError ?? errorMessage}
          onChangeText={changeText}
          onSubmitEditing={saveGrandchild}
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={!grandchild}
        />
        <OptionalDateField
          label={t('editor.birthDate')}
          placeholder={t('editor.noBirthDate')}
          clearLabel={t('editor.removeBirthDate')}
          value={birthDate}
          initialDate={context.today}
          error={birthDateError}
          onChange={setBirthDate}
        />
        {onDeleted && (
          <Button
            label={t('editor.deleteGrandchild')}
            icon="trash-can-outline"
            variant="danger"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )}
      </Sheet>
    </SheetModal>
  );
}
