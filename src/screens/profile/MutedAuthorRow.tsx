import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useContainer } from '../../hooks/useContainer';
import type { MutedUser } from '../../services/api/generated';
import { spacing, useTheme } from '../../theme';

interface MutedAuthorRowProps {
  author: MutedUser;
  onUnmuted: () => Promise<void>;
}

export function MutedAuthorRow({ author, onUnmuted }: MutedAuthorRowProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { profile, toasts } = useContainer();
  const name = author.displayName;
  const { run, isRunning } = useAction(async () => {
    await profile.unmuteAuthor(author.id);
    await onUnmuted();
    toasts.getState().showSuccess(t('profile.muted.done', { name }));
  });

  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      {!isLargeText && <Avatar name={name} />}
      <Text variant="label" style={!isLargeText && styles.name}>
        {name}
      </Text>
      <Button
        isCompact
        variant="secondary"
        label={t('profile.muted.action')}
        aria-label={t('profile.muted.actionLabel', { name })}
        isBusy={isRunning}
        onPress={run}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingHorizontal: 14, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
