import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useTime } from '../../../hooks/useTime';
import { useAudienceText } from './useAudienceText';
import type { NewsControl } from './useDraftForm';

interface PushSheetProps {
  control: NewsControl;
  onConfirm: () => void;
  onClose: () => void;
}

export function PushSheet({ control, onConfirm, onClose }: PushSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useTime();
  const audienceText = useAudienceText(control);
  const [title, isScheduled, publishAt] = useWatch({
    control,
    name: ['title', 'isScheduled', 'publishAt'],
  });
  const timing = isScheduled ? 'scheduled' : 'now';

  return (
    <Sheet
      isOpen
      title={t(`newsEditor.push.${timing}.title`)}
      onClose={onClose}
      footer={
        <>
          <Button label={t(`newsEditor.push.${timing}.action`)} onPress={onConfirm} />
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <ListGroup>
        <ListRow icon="bell-ring-outline" tone="blue" title={title} subtitle={audienceText} />
        {isScheduled && (
          <ListRow
            icon="clock-outline"
            tone="teal"
            title={t('dates.dayAndTime', { day: formatDay(publishAt.date), time: publishAt.time })}
          />
        )}
      </ListGroup>
      <Text color="textSecondary">{t('newsEditor.push.once')}</Text>
      <Notice icon="timer-sand" message={t('newsEditor.push.lateDelivery')} />
    </Sheet>
  );
}
