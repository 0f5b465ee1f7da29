import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import { useContainer } from '../../hooks/useContainer';

interface PermissionNoticeProps {
  title: string;
  message: string;
}

export function PermissionNotice(props: PermissionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useContainer().adapters;
  return (
    <Notice isAlert icon="lock-outline" {...props}>
      <TextButton
        icon="cog-outline"
        label={t('compose.openSettings')}
        onPress={() => permissions.openSettings()}
      />
    </Notice>
  );
}
