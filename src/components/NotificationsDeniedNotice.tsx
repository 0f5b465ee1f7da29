import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useContainer } from '../hooks/useContainer';
import { Notice } from './Notice';
import { TextButton } from './TextButton';

/** Renders nothing unless the resident has denied the permission. */
export function NotificationsDeniedNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { adapters, notifications } = useContainer();
  const isDenied = useStore(notifications.preferences, state => state.permission === 'denied');

  if (!isDenied) {
    return null;
  }
  return (
    <Notice
      icon="bell-off-outline"
      title={t('notifications.denied.title')}
      message={t('notifications.denied.message')}
    >
      <TextButton
        icon="cog-outline"
        label={t('notifications.denied.action')}
        onPress={adapters.permissions.openSettings}
      />
    </Notice>
  );
}
