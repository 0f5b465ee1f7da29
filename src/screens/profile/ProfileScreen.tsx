import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { TabHeader } from '../../components/TabHeader';
import { useContainer } from '../../hooks/useContainer';
import { useIsScrolled } from '../../hooks/useIsScrolled';
import type { User } from '../../services/api/generated';
import { createStyles, spacing } from '../../theme';
import { AccountCard } from './AccountCard';
import { AccountSection } from './AccountSection';
import { AppSection } from './AppSection';
import { BlockedNotice } from './BlockedNotice';
import { InformationSection } from './InformationSection';
import { MyPostsRow } from './MyPostsRow';
import { NotificationSection } from './NotificationSection';
import { SignInCard } from './SignInCard';
import { VillageRow } from './VillageRow';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useStore(useContainer().session, state => state.user);

  return (
    <Screen testID="profile">
      <TabHeader title={t('common.tabs.profile')} />
      {/* The key returns the view to its top after signing in or out. */}
      <ProfileContent key={user?.id} user={user} />
    </Screen>
  );
}

function ProfileContent({ user }: { user: User | undefined }): ReactElement {
  const styles = useStyles();
  const { isScrolled, scrollProps } = useIsScrolled(spacing.xs);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <ScreenContent
      ref={scrollRef}
      style={[styles.scroll, isScrolled && styles.scrolled]}
      contentContainerStyle={styles.content}
      {...scrollProps}
    >
      {user ? <AccountCard user={user} /> : <SignInCard />}
      {user?.blocked && <BlockedNotice reason={user.blockReason} />}
      <ListGroup>
        {user && <MyPostsRow />}
        <VillageRow />
      </ListGroup>
      <NotificationSection />
      <AppSection />
      <InformationSection />
      {user && <AccountSection />}
    </ScreenContent>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scroll: { borderTopWidth: 1, borderTopColor: colors.background },
  scrolled: { borderTopColor: colors.border },
  content: { paddingTop: spacing.xs },
}));
