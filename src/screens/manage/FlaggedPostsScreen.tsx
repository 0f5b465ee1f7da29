import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useContainer } from '../../hooks/useContainer';
import type { FlagQueue } from '../../stores/manage/createModeration';
import { FilterChips } from './FilterChips';
import { FlaggedPostCard } from './flagged/FlaggedPostCard';
import { HideSheet } from './flagged/HideSheet';
import { ManagedList } from './ManagedList';

export function FlaggedPostsScreen(): ReactElement {
  const { t } = useTranslation();
  const { moderation, summary } = useContainer().manage;
  const pendingCount = useStore(summary, state => state.summary?.flaggedPostCount);
  const [queue, setQueue] = useState<FlagQueue>('pending');
  const [selectedId, setSelectedId] = useState<string>();

  return (
    <Screen testID="flagged-posts">
      <ScreenHeader title={t('manage.flagged.title')} />
      <FilterChips<FlagQueue>
        label={t('manage.flagged.filter')}
        options={[
          { value: 'pending', label: t('manage.flagged.queues.pending'), count: pendingCount },
          { value: 'hidden', label: t('manage.flagged.queues.hidden') },
        ]}
        value={queue}
        onChange={setQueue}
      />
      <ManagedList
        store={moderation.list}
        query={queue}
        getId={({ post }) => post.id}
        renderItem={item => (
          <FlaggedPostCard {...item} onHide={() => setSelectedId(item.post.id)} />
        )}
        emptyState={
          <EmptyState
            icon={queue === 'pending' ? 'check-circle-outline' : 'eye-off-outline'}
            tone={queue === 'pending' ? 'green' : 'slate'}
            title={t(`manage.flagged.empty.${queue}.title`)}
            message={t(`manage.flagged.empty.${queue}.message`)}
          />
        }
      />
      {selectedId && <HideSheet postId={selectedId} onClose={() => setSelectedId(undefined)} />}
    </Screen>
  );
}
