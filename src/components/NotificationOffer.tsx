import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useContainer } from '../hooks/useContainer';
import { useEnableNotifications } from '../hooks/useEnableNotifications';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { InvitationCard } from './InvitationCard';

/** Offers notifications until the resident has answered. */
export function NotificationOffer({ message }: { message: string }): ReactElement | null {
  const { t } = useTranslation();
  const { notifications } = useContainer();
  const enableNotifications = useEnableNotifications();
  const isUnanswered = useStore(
    notifications.preferences,
    state => state.permission === 'undetermined' && !state.isOfferDismissed,
  );

  if (!isUnanswered) {
    return null;
  }
  return (
    <InvitationCard
      icon="bell-ring-outline"
      title={t('notifications.offer.title')}
      message={message}
    >
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label={t('notifications.offer.dismiss')}
          onPress={() => notifications.preferences.setState({ isOfferDismissed: true })}
        />
        <Button isCompact label={t('notifications.offer.accept')} onPress={enableNotifications} />
      </ButtonRow>
    </InvitationCard>
  );
}
