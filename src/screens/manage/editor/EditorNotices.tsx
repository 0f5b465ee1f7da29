import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Notice } from '../../../components/Notice';
import { TextButton } from '../../../components/TextButton';
import { useDeliveryText } from '../news/useDeliveryText';
import type { DraftForm } from './useDraftForm';

export function EditorNotices({ draft }: { draft: DraftForm }): ReactElement {
  const { t } = useTranslation();
  const [isDiscarding, setIsDiscarding] = useState(false);

  function discardDraft(): void {
    setIsDiscarding(false);
    draft.discardDraft();
  }

  return (
    <>
      {draft.isRestored && (
        <Notice icon="content-save-edit-outline" message={t('newsEditor.restored')}>
          <TextButton label={t('newsEditor.discard')} onPress={() => setIsDiscarding(true)} />
        </Notice>
      )}
      {draft.base?.pushSent && <DeliveryNotice id={draft.base.id} />}
      <ConfirmSheet
        isDestructive
        isOpen={isDiscarding}
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={discardDraft}
        onClose={() => setIsDiscarding(false)}
      />
    </>
  );
}

function DeliveryNotice({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="blue"
      icon="bell-check-outline"
      title={useDeliveryText(id) ?? t('newsEditor.push.sent')}
      message={t('manage.news.deliveryHint')}
    />
  );
}
