import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { detachNewsForm, mergeNewsForms } from '../../../domain/newsForm/mergeNewsForms';
import { toNewsForm } from '../../../domain/newsForm/NewsForm';
import { useContainer } from '../../../hooks/useContainer';
import { useTime } from '../../../hooks/useTime';
import type { NewsItem } from '../../../services/api/generated';
import type { NewsConflict } from '../../../stores/manage/createNewsWriter';
import type { DraftForm } from './useDraftForm';

interface ConflictSheetProps {
  conflict: NewsConflict;
  draft: DraftForm;
  onClose: () => void;
}

/** Both ways out return to the form unsaved, and neither drops a text. */
export function ConflictSheet({ conflict, draft, onClose }: ConflictSheetProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone, formatMoment } = useTime();
  const { toasts } = useContainer();
  const remoteItem = conflict.outcome === 'changed' ? conflict.item : undefined;

  function mergeVersions(item: NewsItem): void {
    const forms = {
      base: toNewsForm(draft.base, timeZone),
      local: draft.form.getValues(),
      remote: toNewsForm(item, timeZone),
    };
    const mergedForm = mergeNewsForms(forms, t('newsEditor.conflict.separator'));
    // An item that has been published in the meantime has no schedule.
    const isScheduled = mergedForm.isScheduled && item.status !== 'published';
    draft.replaceDraft({ ...mergedForm, isScheduled }, item);
    toasts.getState().showInfo(t('newsEditor.conflict.merged'));
    onClose();
  }

  function continueAsNewItem(): void {
    draft.replaceDraft(detachNewsForm(draft.form.getValues()), undefined);
    toasts.getState().showInfo(t('newsEditor.conflict.detached'));
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={t(`newsEditor.conflict.${conflict.outcome}.title`)}
      onClose={onClose}
      footer={
        <>
          {remoteItem && (
            <Button
              label={t('newsEditor.conflict.merge')}
              onPress={() => mergeVersions(remoteItem)}
            />
          )}
          <Button
            variant={remoteItem ? 'secondary' : 'primary'}
            label={t('newsEditor.conflict.detach')}
            onPress={continueAsNewItem}
          />
        </>
      }
    >
      <Text color="textSecondary">{t(`newsEditor.conflict.${conflict.outcome}.message`)}</Text>
      {remoteItem && (
        <Card>
          <Text variant="caption" color="textMuted">
            {t('newsEditor.conflict.savedAt', { time: formatMoment(remoteItem.updatedAt) })}
          </Text>
          <Text selectable variant="heading">
            {remoteItem.title}
          </Text>
          <Text selectable variant="secondary" color="textSecondary">
            {remoteItem.body}
          </Text>
        </Card>
      )}
    </Sheet>
  );
}
