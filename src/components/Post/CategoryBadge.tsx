import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostCategory } from '../../services/api/generated';
import { Badge } from '../Badge';
import { categoryStyles } from './postStyles';

export function CategoryBadge({ category }: { category: PostCategory }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`board.categories.${category}.title`)} {...categoryStyles[category]} />;
}
