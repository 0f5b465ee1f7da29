import { useTranslation } from 'react-i18next';

import { useAction } from '../../../hooks/useAction';
import { useContainer } from '../../../hooks/useContainer';
import type { Post } from '../../../services/api/generated';

/** Restores a hidden post, or keeps a flagged one that is still visible. */
export function useShowPost({ id, visibility }: Post): ReturnType<typeof useAction<[]>> {
  const { t } = useTranslation();
  const { manage, toasts } = useContainer();

  return useAction(async () => {
    await manage.moderation.setVisibility(id, { visibility: 'visible' });
    toasts
      .getState()
      .showSuccess(t(`manage.flagged.${visibility === 'hidden' ? 'restored' : 'kept'}`));
  });
}
