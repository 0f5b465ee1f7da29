import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { useMunicipality } from '../../../hooks/useMunicipality';
import type { NewsItem } from '../../../services/api/generated';
import { useAudienceText } from './useAudienceText';
import type { NewsControl } from './useDraftForm';
import { VillagesRow } from './VillagesRow';
import { WallClockField } from './WallClockField';

interface PublishingOptionsProps {
  control: NewsControl;
  base: NewsItem | undefined;
}

export function PublishingOptions({ control, base }: PublishingOptionsProps): ReactElement {
  const { t } = useTranslation();
  const municipality = useMunicipality();
  const audienceText = useAudienceText(control);

  return (
    <ListGroup>
      {!base?.firstPublishedAt && (
        <OptionRow
          control={control}
          name="sendPush"
          icon="bell-ring-outline"
          tone="blue"
          title={t('newsEditor.push.title')}
          subtitle={audienceText}
        />
      )}
      <VillagesRow control={control} />
      <OptionRow
        control={control}
        name="pinned"
        icon="pin-outline"
        tone="amber"
        title={t('newsEditor.pin.title')}
      >
        <WallClockField
          control={control}
          name="pinnedUntil"
          dateLabel={t('newsEditor.pin.lastDay')}
        />
      </OptionRow>
      <OptionRow
        control={control}
        name="isUrgent"
        icon="alert-outline"
        tone="red"
        title={t('newsEditor.alert.title')}
        subtitle={t('newsEditor.alert.description')}
      >
        <WallClockField
          control={control}
          name="urgentUntil"
          dateLabel={t('newsEditor.alert.date')}
          timeLabel={t('newsEditor.alert.time')}
        />
      </OptionRow>
      {base?.status !== 'published' && (
        <OptionRow
          control={control}
          name="isScheduled"
          icon="clock-outline"
          tone="teal"
          title={t('newsEditor.later.title')}
        >
          <WallClockField
            control={control}
            name="publishAt"
            dateLabel={t('newsEditor.later.date')}
            timeLabel={t('newsEditor.later.time')}
            hint={municipality && t('newsEditor.later.timeZone', { name: municipality.name })}
          />
        </OptionRow>
      )}
    </ListGroup>
  );
}

interface OptionRowProps extends Omit<ComponentProps<typeof SwitchRow>, 'value' | 'onChange'> {
  control: NewsControl;
  name: 'pinned' | 'isUrgent' | 'sendPush' | 'isScheduled';
  /** Shown while the option is on. */
  children?: ReactNode;
}

function OptionRow({ control, name, children, ...row }: OptionRowProps): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <>
      <SwitchRow value={value} onChange={onChange} {...row} />
      {value && children}
    </>
  );
}
