import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createStyles, spacing, useTheme } from '../../theme';
import { AlertLabel } from './AlertLabel';
import type { NewsCardProps } from './NewsCard';

export function AlertCard({ item, onPress }: NewsCardProps): ReactElement {
  const { isLargeText } = useTheme();
  const styles = useStyles();

  return (
    <Card onPress={onPress} style={styles.card} contentStyle={styles.content}>
      <View style={styles.texts}>
        {item.urgentUntil && <AlertLabel urgentUntil={item.urgentUntil} color="onDanger" />}
        <Text variant="heading" color="onDanger">
          {item.title}
        </Text>
        <Text variant="secondary" color="onDanger" numberOfLines={2}>
          {item.teaser}
        </Text>
      </View>
      {!isLargeText && <Icon name="chevron-right" color="onDanger" />}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderWidth: 0, backgroundColor: colors.danger },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: 14 },
  texts: { flex: 1, gap: spacing.xs },
}));
