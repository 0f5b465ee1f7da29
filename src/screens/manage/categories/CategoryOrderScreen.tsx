import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { DiscardGuard } from '../../../components/Form/DiscardGuard';
import { FormScreen } from '../../../components/Form/FormScreen';
import { IconButton } from '../../../components/IconButton';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { moveId, sortCategories } from '../../../domain/categoryOrder';
import { useAction } from '../../../hooks/useAction';
import { useCloseWithToast } from '../../../hooks/useCloseWithToast';
import { useContainer } from '../../../hooks/useContainer';
import { useTheme } from '../../../theme';
import { useFullDirectory } from '../portal/useFullDirectory';

export function CategoryOrderScreen(): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { portalEditing } = useContainer();
  const { categories } = useFullDirectory();
  const closeWithToast = useCloseWithToast();
  const [editedIds, setEditedIds] = useState<string[]>([]);

  const sortedCategories = sortCategories(categories, editedIds);
  const ids = sortedCategories.map(category => category.id);
  const isDirty = ids.some((id, index) => id !== categories[index]?.id);
  const { run: save, isRunning } = useAction(async () => {
    await portalEditing.setCategoryOrder(ids);
    closeWithToast(t('directoryEditor.categories.orderSaved'));
  });

  return (
    <FormScreen
      testID="category-order"
      title={t('directoryEditor.categories.orderTitle')}
      leading="close"
      footer={<Button label={t('common.save')} isBusy={isRunning} onPress={save} />}
    >
      <Text variant="secondary" color="textSecondary">
        {t('directoryEditor.categories.orderHint')}
      </Text>
      <ListGroup>
        {sortedCategories.map(({ id, title, icon, color }, index) => (
          <ListRow
            key={id}
            icon={icon}
            tone={color}
            title={title}
            control={
              <View style={!isLargeText && styles.buttonRow}>
                <IconButton
                  icon="arrow-up"
                  label={t('directoryEditor.categories.moveUp', { title })}
                  disabled={index === 0}
                  onPress={() => setEditedIds(moveId(ids, id, index - 1))}
                />
                <IconButton
                  icon="arrow-down"
                  label={t('directoryEditor.categories.moveDown', { title })}
                  disabled={index === ids.length - 1}
                  onPress={() => setEditedIds(moveId(ids, id, index + 1))}
                />
              </View>
            }
          />
        ))}
      </ListGroup>
      <DiscardGuard isActive={isDirty && !isRunning} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  buttonRow: { flexDirection: 'row' },
});
