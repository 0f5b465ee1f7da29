import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing, useTheme } from '../../theme';

interface SubmitControlsProps {
  similarReportCount: number;
  onShowSimilarReports: () => void;
  onSubmit: () => void;
}

/** Points to the similar reports too, because their panel is usually scrolled out of view. */
export function SubmitControls({
  similarReportCount,
  onShowSimilarReports,
  onSubmit,
}: SubmitControlsProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const isOnline = useIsOnline();

  return (
    <>
      {similarReportCount > 0 && (
        <TextButton
          icon="content-duplicate"
          label={t('compose.similar.count', { count: similarReportCount })}
          onPress={() => {
            Keyboard.dismiss();
            onShowSimilarReports();
          }}
          style={styles.similarReports}
        />
      )}
      {!isOnline && (
        <Notice
          isAlert
          icon="cloud-off-outline"
          title={t('compose.offline.title')}
          message={isLargeText ? undefined : t('compose.offline.message')}
        />
      )}
      <Button label={t('compose.submit')} disabled={!isOnline} onPress={onSubmit} />
    </>
  );
}

const styles = StyleSheet.create({
  similarReports: { marginTop: -spacing.md, marginBottom: -spacing.sm },
});
