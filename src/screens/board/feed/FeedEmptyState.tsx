import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { categoryStyles } from '../../../components/Post/postStyles';
import { isRefined, type FeedFilter } from '../../../domain/postQuery';
import { useContainer } from '../../../hooks/useContainer';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOpenCompose } from '../../../hooks/useOpenCompose';

export function FeedEmptyState({ filter }: { filter: FeedFilter }): ReactElement {
  const { t } = useTranslation();
  const openCompose = useOpenCompose();
  const { category } = filter;
  const action = { label: t('board.writePost'), onPress: () => openCompose(category) };

  if (isRefined(filter)) {
    return <NoMatchesState filter={filter} />;
  }
  if (!category) {
    return (
      <EmptyState
        icon="bulletin-board"
        title={t('board.empty.title')}
        message={t('board.empty.message')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      {...categoryStyles[category]}
      title={t(`board.categories.${category}.emptyTitle`)}
      message={t(`board.categories.${category}.emptyMessage`)}
      action={action}
    />
  );
}

function NoMatchesState({ filter }: { filter: FeedFilter }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { clearRefinements, selectCategory } = useContainer().board.feed.getState();

  return (
    <EmptyState
      icon="magnify"
      title={t('board.noMatches.title')}
      message={t(isOnline ? 'board.noMatches.message' : 'board.noMatches.offlineMessage')}
      action={
        filter.search && filter.category
          ? {
              label: t('board.noMatches.searchAllTopics'),
              onPress: () => selectCategory(undefined),
            }
          : { label: t('board.noMatches.clearFilters'), onPress: clearRefinements }
      }
    />
  );
}
