import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { Text } from '../../../components/Text';
import type { ImportCounts } from '../../../services/api/generated';
import { zImportOutcome } from '../../../services/api/generated/zod.gen';
import { spacing, useTheme } from '../../../theme';
import { outcomeStyles } from './outcomeStyles';

export function ImportCountTiles({ counts }: { counts: ImportCounts }): ReactElement {
  const { t, i18n } = useTranslation();
  const { isLargeText } = useTheme();

  return (
    <View style={styles.grid}>
      {zImportOutcome.options.map(outcome => {
        const label = t(`imports.outcomes.${outcome}`);
        return (
          <View
            key={outcome}
            accessible
            role="group"
            aria-label={`${label}: ${counts[outcome]}`}
            style={isLargeText ? styles.fullWidth : styles.halfWidth}
          >
            <Card contentStyle={styles.tile}>
              <IconCircle {...outcomeStyles[outcome]} size={36} />
              <View style={styles.texts}>
                <Text variant="title">{counts[outcome].toLocaleString(i18n.language)}</Text>
                <Text variant="caption" color="textMuted">
                  {label}
                </Text>
              </View>
            </Card>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  fullWidth: { width: '100%' },
  tile: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  texts: { flex: 1 },
});
