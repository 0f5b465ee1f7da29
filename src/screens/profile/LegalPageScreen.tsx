import type { ReactElement } from 'react';

import { LinkedText } from '../../components/LinkedText';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLegalPage } from '../../hooks/useLegalPage';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { ScreenProps } from '../../navigation/types';
import { MunicipalityPlaceholder } from './MunicipalityPlaceholder';

export function LegalPageScreen({ route }: ScreenProps<'LegalPage'>): ReactElement {
  const page = useLegalPage(route.params.id);
  const openLink = useOpenLink();

  return (
    <Screen background="surface" testID="legal-page">
      <ScreenHeader title={route.params.title} />
      <ScreenContent>
        {page ? <LinkedText text={page.body} onOpenLink={openLink} /> : <MunicipalityPlaceholder />}
      </ScreenContent>
    </Screen>
  );
}
