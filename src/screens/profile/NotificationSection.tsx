import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListGroup } from '../../components/ListGroup';
import { NotificationsDeniedNotice } from '../../components/NotificationsDeniedNotice';
import { SectionTitle } from '../../components/SectionTitle';
import { SwitchRow } from '../../components/SwitchRow';
import { useContainer } from '../../hooks/useContainer';
import { selectIsEditor } from '../../stores/createSessionStore';
import { selectActiveTopics } from '../../stores/notifications/createPreferenceStore';
import { DigestRow } from './DigestRow';
import { ReminderTimeRow } from './ReminderTimeRow';

export function NotificationSection(): ReactElement {
  const { t } = useTranslation();
  const { notifications, session } = useContainer();
  const { preferences, setTopicEnabled } = notifications;
  const topics = useStore(preferences, selectActiveTopics);
  const isSignedIn = useStore(session, state => state.user !== undefined);
  const isEditor = useStore(session, selectIsEditor);

  return (
    <>
      <SectionTitle title={t('notifications.title')} />
      <NotificationsDeniedNotice />
      <ListGroup>
        <SwitchRow
          icon="newspaper-variant-outline"
          tone="amber"
          title={t('notifications.channels.news')}
          subtitle={t('profile.topics.news')}
          value={topics.includes('news')}
          onChange={isEnabled => setTopicEnabled('news', isEnabled)}
        />
        <SwitchRow
          icon="trash-can-outline"
          tone="green"
          title={t('notifications.channels.waste')}
          subtitle={t('profile.topics.waste')}
          value={topics.includes('waste')}
          onChange={isEnabled => setTopicEnabled('waste', isEnabled)}
        />
        {topics.includes('waste') && <ReminderTimeRow />}
        <SwitchRow
          icon="message-reply-text-outline"
          tone="blue"
          title={t('notifications.channels.replies')}
          subtitle={isSignedIn ? undefined : t('profile.topics.repliesSignedOut')}
          value={topics.includes('replies')}
          onChange={isEnabled => setTopicEnabled('replies', isEnabled)}
        />
        {isEditor && <DigestRow />}
      </ListGroup>
    </>
  );
}
