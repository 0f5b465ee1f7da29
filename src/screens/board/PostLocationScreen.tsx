import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LocationMap } from '../../components/Map/LocationMap';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/types';

export function PostLocationScreen({ route }: ScreenProps<'PostLocation'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Screen testID="post-location" background="surface">
      <ScreenHeader title={t('post.location.title')} />
      <LocationMap
        accessibilityLabel={t('post.location.map')}
        pinLabel={t('post.location.pin')}
        isInteractive
        location={route.params}
        style={{ flex: 1, marginBottom: insets.bottom }}
      />
    </Screen>
  );
}
