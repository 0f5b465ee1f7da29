import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useContainer } from '../../../hooks/useContainer';
import { zVisibilityInput } from '../../../services/api/generated/zod.gen';
import { ReasonSheet } from '../ReasonSheet';

interface HideSheetProps {
  postId: string;
  onClose: () => void;
}

export function HideSheet({ postId, onClose }: HideSheetProps): ReactElement {
  const { t } = useTranslation();
  const { manage, toasts } = useContainer();

  async function hidePost(reason: string): Promise<void> {
    await manage.moderation.setVisibility(postId, { visibility: 'hidden', reason });
    toasts.getState().showSuccess(t('manage.flagged.hidden'));
  }

  return (
    <ReasonSheet
      title={t('manage.flagged.hideTitle')}
      message={t('manage.flagged.hideMessage')}
      label={t('manage.flagged.hideReason')}
      confirmLabel={t('manage.flagged.hidePost')}
      schema={zVisibilityInput.shape.reason.unwrap()}
      onSubmit={hidePost}
      onClose={onClose}
    />
  );
}
