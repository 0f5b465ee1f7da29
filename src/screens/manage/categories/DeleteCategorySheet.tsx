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
import { toCategoryOption } from '../curation/toCategoryOption';
import { useFullDirectory } from '../curation/useFullDirectory';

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
  const { curation } = useContainer();
  const { categories, entries } = useFullDirectory();
  const [targetId, setTargetId] = useState<string>();
  const { run, isRunning, error } = useSheetAction(async () => {
    await curation.deleteCategory(category.id, targetId);
    onDeleted();
  });

  const entryCount = countEntries(entries, category.id);
  const hasEntries = entryCount > 0;
  const targets = categories.filter(({ id }) => id !== category.id);

  function describeConsequence(): string {
    if (!hasEntries) {
      return t('curation.categories.deleteEmpty');
    }
    return targets.length > 0
      ? t('curation.categories.deleteWithEntries', { count: entryCount })
      : t('curation.categories.deleteLast');
  }

  return (
    <Sheet
      isOpen
      title={t('curation.deleteQuestion', { name: category.title })}
      onClose={onClose}
      footer={
        <>
          {error && <FieldError message={error} />}
          <Button
            variant="danger"
            label={t(hasEntries ? 'curation.categories.moveAndDelete' : 'common.delete')}
            disabled={hasEntries && targetId === undefined}
            isBusy={isRunning}
            onPress={run}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">{describeConsequence()}</Text>
      {isWasteCategory(category) && <Notice message={t('curation.categories.deleteWaste')} />}
      {hasEntries && targets.length > 0 && (
        <RadioGroup
          label={t('curation.categories.moveTo')}
          options={targets.map(toCategoryOption)}
          value={targetId}
          onChange={setTargetId}
        />
      )}
    </Sheet>
  );
}
