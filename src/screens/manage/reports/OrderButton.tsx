import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { TextButton } from '../../../components/TextButton';
import type { PostOrder } from '../../../services/api/generated';
import { spacing } from '../../../theme';

const orders: PostOrder[] = ['oldest', 'newest', 'hearts'];

interface OrderButtonProps {
  value: PostOrder;
  onChange: (order: PostOrder) => void;
}

export function OrderButton({ value, onChange }: OrderButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <View style={styles.row}>
      <TextButton
        icon="swap-vertical"
        color="textSecondary"
        label={t(`manage.reports.orders.${value}`)}
        onPress={() => setIsChoosing(true)}
      />
      <ChoiceSheet
        isOpen={isChoosing}
        title={t('manage.reports.order')}
        options={orders.map(order => ({
          value: order,
          label: t(`manage.reports.orders.${order}`),
        }))}
        value={value}
        onChange={onChange}
        onClose={() => setIsChoosing(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: spacing.gutter },
});
