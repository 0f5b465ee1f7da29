import { useTranslation } from 'react-i18next';

import { useContainer } from './useContainer';

/** Returns a function that shows the system prompt, and then says what its answer means. */
export function useEnableNotifications(): () => Promise<void> {
  const { t } = useTranslation();
  const { notifications, toasts } = useContainer();

  return async () => {
    await notifications.preferences.getState().requestPermission();
    if (notifications.preferences.getState().permission === 'granted') {
      toasts.getState().showSuccess(t('notifications.offer.enabled'));
    } else {
      toasts.getState().showInfo(t('notifications.offer.declined'));
    }
  };
}
