import type { ReactElement } from 'react';

import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import type { RowProps } from './RowContent';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction extends RowProps {
  onPress: () => unknown;
}

interface ActionSheetProps extends Pick<SheetProps, 'isOpen' | 'title' | 'onClose'> {
  actions: readonly SheetAction[];
}

/** A menu. It calls `onClose` and then the chosen action. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheet}>
      <ListGroup>
        {actions.map(action => (
          <ListRow
            key={action.title}
            tone="slate"
            trailing={null}
            {...action}
            onPress={() => {
              sheet.onClose();
              action.onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
