import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Avatar } from '../../components/Avatar';
import { NotFoundState } from '../../components/NotFoundState';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useContainer } from '../../hooks/useContainer';
import { useTime } from '../../hooks/useTime';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { BlockSection } from './people/BlockSection';
import { getUserName } from './people/getUserName';
import { RoleSection } from './people/RoleSection';

export function PersonScreen({ route }: ScreenProps<'Person'>): ReactElement {
  const { t } = useTranslation();
  const { timeZone, formatDate } = useTime();
  const user = useStore(useContainer().manage.people.list, ({ items }) => items[route.params.id]);

  return (
    <Screen testID="person">
      <ScreenHeader title={t('manage.people.person')} />
      <ScreenContent>
        {user ? (
          <>
            <View style={styles.identity}>
              <Avatar name={getUserName(user)} size={72} />
              <Text role="heading" variant="title" align="center">
                {user.displayName ?? t('manage.people.unnamed')}
              </Text>
              <Text selectable variant="secondary" color="textSecondary" align="center">
                {user.email}
              </Text>
              <Text variant="caption" color="textMuted" align="center">
                {t('manage.people.joined', {
                  date: formatDate(timeZone.toWallClock(user.createdAt).date, 'longDate'),
                })}
              </Text>
            </View>
            <RoleSection user={user} />
            <BlockSection user={user} />
          </>
        ) : (
          <NotFoundState />
        )}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
});
