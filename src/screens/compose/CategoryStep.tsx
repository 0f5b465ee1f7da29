import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { categoryStyles } from '../../components/Post/postStyles';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { isReportCategory } from '../../domain/posts';
import type { PostCategory } from '../../services/api/generated';
import { zPostCategory } from '../../services/api/generated/zod.gen';

const reportCategories: PostCategory[] = ['defect', 'idea'];
const neighbourCategories = zPostCategory.options.filter(category => !isReportCategory(category));

interface CategoryStepProps {
  selectedCategory: PostCategory | undefined;
  onSelect: (category: PostCategory) => void;
}

export function CategoryStep({ selectedCategory, onSelect }: CategoryStepProps): ReactElement {
  const { t } = useTranslation();

  function renderRow(category: PostCategory): ReactElement {
    return (
      <ListRow
        key={category}
        {...categoryStyles[category]}
        title={t(`board.categories.${category}.title`)}
        subtitle={t(`board.categories.${category}.description`)}
        trailing={category === selectedCategory ? <Icon name="check" color="link" /> : undefined}
        onPress={() => onSelect(category)}
      />
    );
  }

  return (
    <Screen testID="compose">
      <ScreenHeader title={t('board.newPost')} leading={selectedCategory ? 'back' : 'close'} />
      <ScreenContent>
        <Text role="heading" variant="title">
          {t('compose.category.heading')}
        </Text>
        <SectionTitle title={t('compose.category.townHall')} />
        <ListGroup>{reportCategories.map(renderRow)}</ListGroup>
        <SectionTitle title={t('compose.category.neighbours')} />
        <ListGroup>{neighbourCategories.map(renderRow)}</ListGroup>
      </ScreenContent>
    </Screen>
  );
}
