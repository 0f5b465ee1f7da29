import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useContainer } from '../../hooks/useContainer';
import { selectIsEditor } from '../../stores/createSessionStore';
import { useSheetAction } from '../../hooks/useSheetAction';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { profile, session, toasts } = useContainer();
  const isEditor = useStore(session, selectIsEditor);
  const isBlocked = useStore(session, state => state.user?.blocked ?? false);
  const { run, isRunning, error } = useSheetAction(async () => {
    await profile.deleteAccount();
    toasts.getState().showSuccess(t('profile.delete.done'));
  });
  const paragraphs = [
    t('profile.delete.message'),
    t('profile.delete.reports'),
    isEditor && t('profile.delete.editor'),
    isBlocked && t('profile.delete.blocked'),
  ];

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('profile.delete.title')}
      message={paragraphs.filter(Boolean).join('\n\n')}
      confirmLabel={t('profile.delete.confirm')}
      cancelLabel={t('profile.delete.cancel')}
      isBusy={isRunning}
      error={error}
      onConfirm={run}
      onClose={onClose}
    />
  );
}
