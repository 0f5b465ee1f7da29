import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { useAction } from '../../../hooks/useAction';
import { useContainer } from '../../../hooks/useContainer';
import { useOpenFile } from '../../../hooks/useOpenFile';

export function AddToCalendarBar({ entryId }: { entryId: string }): ReactElement {
  const { t } = useTranslation();
  const { directory, toasts } = useContainer();
  const openFile = useOpenFile();
  const label = t('service.events.addToCalendar');

  const addToCalendar = useAction(async () => {
    try {
      const fileName = await directory.downloadEventCalendar(entryId);
      await openFile({ fileName, mimeType: 'text/calendar', title: label });
    } catch {
      toasts.getState().showError(t('service.events.downloadFailed'));
    }
  });

  return (
    <BottomBar>
      <Button
        icon="calendar-plus"
        label={label}
        isBusy={addToCalendar.isRunning}
        onPress={addToCalendar.run}
      />
    </BottomBar>
  );
}
