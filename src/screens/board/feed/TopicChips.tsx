import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ChipRow } from '../../../components/ChipRow';
import { categoryStyles } from '../../../components/Post/postStyles';
import { useContainer } from '../../../hooks/useContainer';
import { zPostCategory } from '../../../services/api/generated/zod.gen';

export function TopicChips(): ReactElement {
  const { t } = useTranslation();
  const { feed } = useContainer().board;
  const selectedCategory = useStore(feed, state => state.category);
  const unseenAt = useStore(feed, state => state.unseenAt);
  const categoryOptions = zPostCategory.options.map(category => ({
    value: category,
    label: t(`board.categories.${category}.title`),
    isNew: unseenAt[category] !== undefined,
    ...categoryStyles[category],
  }));

  return (
    <ChipRow
      label={t('board.topics')}
      background="surface"
      options={[{ value: undefined, label: t('board.allTopics') }, ...categoryOptions]}
      value={selectedCategory}
      onChange={feed.getState().selectCategory}
    />
  );
}
