import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LocationMap } from '../../components/Map/LocationMap';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/types';

export function EntryLocationScreen({ route }: ScreenProps<'EntryLocation'>): ReactElement {
  const { name, location } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Screen testID="entry-location" background="surface">
      <ScreenHeader title={name} />
      <LocationMap
        isInteractive
        location={location}
        accessibilityLabel={t('service.entry.map', { name })}
        pinLabel={name}
        style={{ flex: 1, marginBottom: insets.bottom }}
      />
    </Screen>
  );
}
