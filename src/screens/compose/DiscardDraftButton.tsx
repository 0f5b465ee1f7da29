import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { useContainer } from '../../hooks/useContainer';

export function DiscardDraftButton(): ReactElement {
  const { t } = useTranslation();
  const { discardDraft } = useContainer().compose;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('compose.draft.discard')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={t('compose.draft.discardTitle')}
        message={t('compose.draft.discardMessage')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={discardDraft}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
