import type { ReactElement } from 'react';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import type { Category } from '../../../services/api/generated';
import { useOpenCategory } from '../useOpenCategory';

export function CategoryCard({ category }: { category: Category }): ReactElement {
  const openCategory = useOpenCategory();
  return (
    <ListGroup>
      <ListRow
        icon={category.icon}
        tone={category.color}
        title={category.title}
        onPress={() => openCategory(category)}
      />
    </ListGroup>
  );
}
