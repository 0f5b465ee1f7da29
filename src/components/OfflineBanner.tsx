import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from './Notice';

interface OfflineBannerProps {
  /** What is shown and how old it is: "Showing news saved today at 08:20". */
  message?: string;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner(props: OfflineBannerProps): ReactElement {
  const { t } = useTranslation();
  return <Notice isAlert icon="cloud-off-outline" title={t('common.offline')} {...props} />;
}
