import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { Post } from '../../../services/api/generated';
import { spacing } from '../../../theme';

export function MapLegend({ reports }: { reports: Post[] }): ReactElement {
  const { t } = useTranslation();
  const ideaCount = reports.filter(report => report.category === 'idea').length;

  return (
    <View style={styles.legend}>
      <View style={styles.entry}>
        <Icon name="map-marker" color="danger" />
        <Text variant="label">
          {t('board.map.defectCount', { count: reports.length - ideaCount })}
        </Text>
      </View>
      <View style={styles.entry}>
        <Icon name="map-marker" color="accent" />
        <Text variant="label">{t('board.map.ideaCount', { count: ideaCount })}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
