import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { FailureState } from '../../components/FailureState';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/SkeletonRows';
import { Text } from '../../components/Text';
import { useContainer } from '../../hooks/useContainer';
import { useRemoteData } from '../../hooks/useRemoteData';
import { MutedAuthorRow } from './MutedAuthorRow';

export function MutedAuthorsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen testID="muted-authors">
      <ScreenHeader title={t('profile.muted.title')} />
      <ScreenContent>
        <MutedAuthors />
      </ScreenContent>
    </Screen>
  );
}

function MutedAuthors(): ReactElement {
  const { t } = useTranslation();
  const { data: authors, error, reload } = useRemoteData(useContainer().profile.listMutedAuthors);

  if (!authors) {
    return error ? <FailureState error={error} onRetry={reload} /> : <SkeletonRows />;
  }
  if (authors.length === 0) {
    return (
      <EmptyState
        icon="account-off-outline"
        tone="slate"
        title={t('profile.muted.emptyTitle')}
        message={t('profile.muted.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Text variant="secondary" color="textSecondary">
        {t('profile.muted.message')}
      </Text>
      <ListGroup>
        {authors.map(author => (
          <MutedAuthorRow key={author.id} author={author} onUnmuted={reload} />
        ))}
      </ListGroup>
    </>
  );
}
