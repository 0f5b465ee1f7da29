import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { hasCompletedSignIn } from '../../domain/hasCompletedSignIn';
import { useFormatAddress } from '../../hooks/useFormatAddress';
import type { User } from '../../services/api/generated';
import { spacing, useTheme } from '../../theme';

export function AccountCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const formatAddress = useFormatAddress();

  function editName(): void {
    // The sign-in screen resumes at the step that asks for the name and the consent.
    navigation.navigate(hasCompletedSignIn(user) ? 'EditName' : 'SignIn');
  }

  return (
    <Card contentStyle={styles.content}>
      {!isLargeText && <Avatar name={user.displayName ?? user.email} size={52} />}
      <View style={styles.texts}>
        <Text variant="heading">{user.displayName ?? t('profile.name.missing')}</Text>
        <Text variant="secondary" color="textSecondary">
          {formatAddress(user.email)}
        </Text>
        {user.role !== 'resident' && (
          <Badge
            tone="blue"
            icon="shield-edit-outline"
            label={t(`profile.roles.${user.role}`)}
            style={styles.role}
          />
        )}
      </View>
      <IconButton
        variant="muted"
        icon="pencil-outline"
        label={t('profile.name.edit')}
        onPress={editName}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  texts: { flex: 1 },
  role: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
