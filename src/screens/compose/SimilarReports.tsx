import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, type FieldHandle } from '../../components/Form/Field';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import type { SimilarReport } from '../../domain/similarReports';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyles, radii, spacing } from '../../theme';
import { SimilarReportRow } from './SimilarReportRow';

const PAGE_SIZE = 3;

interface SimilarReportsProps {
  reports: SimilarReport[];
  ref: Ref<FieldHandle>;
}

export function SimilarReports({ reports, ref }: SimilarReportsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const title = t('compose.similar.title');
  useAnnouncement(title);

  return (
    <Field ref={ref} label={title} labelVariant="hidden">
      <View testID="similar-reports" style={styles.panel}>
        <View>
          <Text role="heading" variant="heading" color="amber">
            {title}
          </Text>
          <Text variant="secondary" color="amber">
            {t('compose.similar.hint')}
          </Text>
        </View>
        {reports.slice(0, shownCount).map(report => (
          <SimilarReportRow key={report.post.id} report={report} />
        ))}
        {reports.length > shownCount && (
          <TextButton
            label={t('compose.similar.showMore')}
            onPress={() => setShownCount(shownCount + PAGE_SIZE)}
          />
        )}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ tones }) => ({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: tones.amber.fill,
  },
}));
