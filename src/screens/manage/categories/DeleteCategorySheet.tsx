import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/Form/FieldError';
import { Notice } from '../../../components/Notice';
import { RadioGroup } from '../../../components/RadioGroup';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { isWasteCategory } from '../../../domain/categories';
import { countEntries } from '../../../domain/entrySections';
import { useContainer } from '../../../hooks/useContainer';
import { useSheetAction } from '../../../hooks/useSheetAction';
import type { Category } from '../../../services/api/generated';
import { toCategoryOption } from '../portal/toCategoryOption';
import { useFullDirectory } from '../portal/useFullDirectory';

interface DeleteCategorySheetProps {
  category: Category;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteCategorySheet({
  category,
  onDeleted,
  onClose,
}: DeleteCategorySheetProps): ReactElement {
  const { t } = useTranslation();
  const { portalEditing } = useContainer();
  const { categories, entries } = useFullDirectory();
  const [targetId, setTargetId] = useState<string>();
  const { run, isRunning, error } = useSheetAction(async () => {
    await portalEditing.deleteCategory(category.id, targetId);
    onDeleted();
  });

  const entryCount = countEntries(entries, category.id);
  const hasEntries = entryCount > 0;
  const targets = categories.filter(({ id }) => id !== category.id);

  function describeConsequence(): string {
    if (!hasEntries) {
      return t('directoryEditor.categories.deleteEmpty');
    }
    return targets.length > 0
      ? t('directoryEditor.categories.deleteWithEntries', { count: entryCount })
      : t('directoryEditor.categories.deleteLast');
  }

  return (
    <Sheet
      isOpen
      title={t('directoryEditor.deleteQuestion', { name: category.title })}
      onClose={onClose}
      footer={
        <>
          {error && <FieldError message={error} />}
          <Button
            variant="danger"
            label={t(hasEntries ? 'directoryEditor.categories.moveAndDelete' : 'common.delete')}
            disabled={hasEntries && targetId === undefined}
            isBusy={isRunning}
            onPress={run}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">{describeConsequence()}</Text>
      {isWasteCategory(category) && (
        <Notice message={t('directoryEditor.categories.deleteWaste')} />
      )}
      {hasEntries && targets.length > 0 && (
        <RadioGroup
          label={t('directoryEditor.categories.moveTo')}
          options={targets.map(toCategoryOption)}
          value={targetId}
          onChange={setTargetId}
        />
      )}
    </Sheet>
  );
}
