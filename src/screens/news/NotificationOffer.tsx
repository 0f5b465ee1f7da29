import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { InvitationCard } from '../../components/InvitationCard';
import { useContainer } from '../../hooks/useContainer';
import { useEnableNotifications } from '../../hooks/useEnableNotifications';

/** Offers notifications once a first item has been read, until the resident has answered. */
export function NotificationOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { news, notifications } = useContainer();
  const enableNotifications = useEnableNotifications();
  const hasReadNews = useStore(news.store, state => state.readIds.length > 0);
  const isUnanswered = useStore(
    notifications.preferences,
    state => state.permission === 'undetermined' && !state.isOfferDismissed,
  );

  if (!hasReadNews || !isUnanswered) {
    return null;
  }
  return (
    <InvitationCard
      icon="bell-ring-outline"
      title={t('notifications.offer.title')}
      message={t('notifications.offer.message')}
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
