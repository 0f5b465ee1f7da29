import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { categoryStyles } from '../../components/Post/postStyles';
import { Text } from '../../components/Text';
import type { PostCategory } from '../../services/api/generated';
import { useTheme } from '../../theme';

interface CategorySummaryProps {
  category: PostCategory;
  onChange: () => void;
}

export function CategorySummary({ category, onChange }: CategorySummaryProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const changeLabel = (
    <Text variant="label" color="link">
      {t('compose.category.change')}
    </Text>
  );

  return (
    <Card isFlush>
      <ListRow
        {...categoryStyles[category]}
        title={t(`board.categories.${category}.title`)}
        subtitle={t('compose.category.isPublic')}
        detail={isLargeText && changeLabel}
        trailing={!isLargeText && changeLabel}
        onPress={onChange}
      />
    </Card>
  );
}
