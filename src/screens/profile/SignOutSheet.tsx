import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAction } from '../../hooks/useAction';
import { useContainer } from '../../hooks/useContainer';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { profile, toasts } = useContainer();
  const { run, isRunning } = useAction(async () => {
    await profile.signOut();
    toasts.getState().showSuccess(t('profile.signOut.done'));
  });

  return (
    <ConfirmSheet
      isOpen
      title={t('profile.signOut.title')}
      message={t('profile.signOut.message')}
      confirmLabel={t('profile.signOut.action')}
      isBusy={isRunning}
      onConfirm={run}
      onClose={onClose}
    />
  );
}
