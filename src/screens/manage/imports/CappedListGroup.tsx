import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { TextButton } from '../../../components/TextButton';

const PAGE_SIZE = 25;

interface CappedListGroupProps<Item> {
  items: Item[];
  renderRow: (item: Item) => ReactElement;
}

/** A `ListGroup` that mounts further rows only on request, because a file can have thousands. */
export function CappedListGroup<Item>({
  items,
  renderRow,
}: CappedListGroupProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = items.length - visibleCount;

  return (
    <ListGroup>
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={index}>{renderRow(item)}</Fragment>
      ))}
      {hiddenCount > 0 && (
        <TextButton
          icon="chevron-down"
          label={t('imports.showMore', { count: hiddenCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}
