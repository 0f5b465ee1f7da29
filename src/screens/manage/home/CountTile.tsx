import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { Text } from '../../../components/Text';
import { createStyles, spacing, type ToneName } from '../../../theme';

interface CountTileProps {
  icon: IconName;
  tone: ToneName;
  count: number;
  label: string;
  onPress: () => void;
}

export function CountTile({ icon, tone, count, label, onPress }: CountTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Card
      aria-label={`${count} ${label}`}
      onPress={onPress}
      style={styles.tile}
      contentStyle={styles.content}
    >
      <IconCircle icon={icon} tone={tone} size={36} />
      <Text variant="display" style={styles.count}>
        {count}
      </Text>
      <Text variant="caption" color="textMuted" style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  tile: isLargeText ? {} : { flex: 1 },
  content: isLargeText
    ? { flexDirection: 'row', alignItems: 'center', gap: spacing.md }
    : { paddingVertical: 14, paddingLeft: spacing.md, paddingRight: spacing.xs },
  count: { marginTop: isLargeText ? 0 : 6 },
  label: { flexShrink: 1 },
}));
