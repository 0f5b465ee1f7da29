import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useContainer } from '../../../hooks/useContainer';
import type { NewsItem } from '../../../services/api/generated';
import { useSheetAction } from '../../../hooks/useSheetAction';

interface RemovalActionsProps {
  draftKey: string;
  item: NewsItem;
  onUnpublish: () => void;
}

export function RemovalActions({ draftKey, item, onUnpublish }: RemovalActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { manage, toasts } = useContainer();
  const [openSheet, setOpenSheet] = useState<'unpublish' | 'delete'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  const deletion = useSheetAction(async () => {
    await manage.news.deleteItem(draftKey, item.id);
    toasts.getState().showSuccess(t('newsEditor.delete.done'));
    closeSheet();
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo('ManagedNews', { status: item.status }));
    }
  });

  function unpublishItem(): void {
    closeSheet();
    onUnpublish();
  }

  return (
    <>
      <ListGroup>
        {item.status === 'published' && (
          <ListRow
            icon="eye-off-outline"
            tone="slate"
            title={t('newsEditor.unpublish.action')}
            onPress={() => setOpenSheet('unpublish')}
          />
        )}
        <ListRow
          isDestructive
          icon="trash-can-outline"
          title={t('newsEditor.delete.action')}
          onPress={() => setOpenSheet('delete')}
        />
      </ListGroup>
      <ConfirmSheet
        isOpen={openSheet === 'unpublish'}
        title={t('newsEditor.unpublish.title')}
        message={t('newsEditor.unpublish.message')}
        confirmLabel={t('newsEditor.unpublish.action')}
        onConfirm={unpublishItem}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isDestructive
        isOpen={openSheet === 'delete'}
        title={t('newsEditor.delete.title')}
        message={t('newsEditor.delete.message')}
        confirmLabel={t('newsEditor.delete.action')}
        isBusy={deletion.isRunning}
        error={deletion.error}
        onConfirm={deletion.run}
        onClose={closeSheet}
      />
    </>
  );
}
