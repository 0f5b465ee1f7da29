import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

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
  const [pendingAction, setPendingAction] = useState<SheetAction>();

  function chooseAction(action: SheetAction): void {
    sheet.onClose();
    if (Platform.OS === 'ios') {
      // A picker that opened now would be presented on the sheet, and dismissed in its place.
      setPendingAction(action);
    } else {
      action.onPress();
    }
  }

  function runPendingAction(): void {
    setPendingAction(undefined);
    pendingAction?.onPress();
  }

  return (
    <Sheet {...sheet} onDismiss={pendingAction && runPendingAction}>
      <ListGroup>
        {actions.map(action => (
          <ListRow
            key={action.title}
            tone="slate"
            trailing={null}
            {...action}
            onPress={() => chooseAction(action)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
