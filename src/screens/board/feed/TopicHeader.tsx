import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { IconCircle } from '../../../components/IconCircle';
import { categoryStyles, statusStyles } from '../../../components/Post/postStyles';
import { Text } from '../../../components/Text';
import type { FeedFilter } from '../../../domain/postQuery';
import { isReportCategory } from '../../../domain/posts';
import { useContainer } from '../../../hooks/useContainer';
import type { PostCategory } from '../../../services/api/generated';
import { zReportStatus } from '../../../services/api/generated/zod.gen';
import { spacing } from '../../../theme';

type ReportFilter = Pick<FeedFilter, 'status' | 'order'>;

/** Explains the selected topic, and holds the filters that only reports have. */
export function TopicHeader({
  category,
  ...filter
}: ReportFilter & { category: PostCategory }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.description}>
        <IconCircle size={32} {...categoryStyles[category]} />
        <Text variant="label" color="textSecondary">
          {t(`board.categories.${category}.description`)}
        </Text>
      </View>
      {isReportCategory(category) && <ReportFilters {...filter} />}
    </View>
  );
}

function ReportFilters({ status, order }: ReportFilter): ReactElement {
  const { t } = useTranslation();
  const { refineFilter } = useContainer().board.feed.getState();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const statusOptions = zReportStatus.options.map(value => ({
    value,
    label: t(`board.statuses.${value}`),
    ...statusStyles[value],
  }));

  return (
    <View style={styles.filters}>
      <Chip
        icon="filter-variant"
        label={t(status ? `board.statuses.${status}` : 'board.filter.anyStatus')}
        isSelected={status !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <Chip
        icon="heart-outline"
        tone="pink"
        label={t('board.filter.mostSupported')}
        isSelected={order === 'hearts'}
        onPress={() => refineFilter({ order: order ? undefined : 'hearts' })}
      />
      <ChoiceSheet
        isOpen={isSheetOpen}
        title={t('board.filter.status')}
        options={[
          {
            value: undefined,
            label: t('board.filter.anyStatus'),
            icon: 'filter-variant',
            tone: 'slate',
          },
          ...statusOptions,
        ]}
        value={status}
        onChange={value => refineFilter({ status: value })}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingTop: spacing.md },
  description: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
