import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Field, type FieldHandle } from '../../components/Form/Field';
import type { IconName } from '../../components/Icon';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { getMediaLimit } from '../../config/mediaLimits';
import type { Draft } from '../../domain/draft';
import { useContainer } from '../../hooks/useContainer';
import { MediaPreview } from './MediaPreview';
import { PermissionNotice } from './PermissionNotice';
import { SectionAction } from './SectionAction';
import { usePickMedia, type MediaSource } from './usePickMedia';

const BYTES_PER_MEGABYTE = 1024 * 1024;

const limits = {
  seconds: getMediaLimit('videoSeconds'),
  videoMegabytes: getMediaLimit('videoBytes') / BYTES_PER_MEGABYTE,
  imageMegabytes: getMediaLimit('imageBytes') / BYTES_PER_MEGABYTE,
};

const sources: { source: MediaSource; icon: IconName }[] = [
  { source: 'photo', icon: 'camera-outline' },
  { source: 'video', icon: 'video-outline' },
  { source: 'gallery', icon: 'image-outline' },
];

interface MediaFieldProps {
  draft: Draft;
  showsErrors: boolean;
  ref: Ref<FieldHandle>;
}

export function MediaField({ draft, showsErrors, ref }: MediaFieldProps): ReactElement {
  const { t } = useTranslation();
  const { removeMedia } = useContainer().compose.drafts.getState();
  const { pickMedia, activeSource, problem } = usePickMedia(draft.authorId);
  const label = t('compose.media.label');

  if (draft.media) {
    return (
      <Field ref={ref} label={label} labelVariant="hidden">
        <SectionTitle
          title={label}
          trailing={
            <SectionAction
              label={t('compose.media.remove')}
              onPress={() => removeMedia(draft.authorId)}
            />
          }
        />
        <Card isFlush>
          <MediaPreview media={draft.media} />
        </Card>
      </Field>
    );
  }

  function getError(): string | undefined {
    if (problem && problem.kind !== 'denied') {
      return t(`compose.media.problems.${problem.kind}`, limits);
    }
    return showsErrors ? t('compose.media.missing') : undefined;
  }

  return (
    <Field
      ref={ref}
      label={label}
      labelVariant="hidden"
      hint={t('compose.media.hint', limits)}
      error={getError()}
      isFocused={problem !== undefined}
    >
      <SectionTitle
        title={label}
        trailing={
          <Text variant="caption" color="textMuted">
            {t('compose.media.required')}
          </Text>
        }
      />
      <ButtonRow>
        {sources.map(({ source, icon }) => (
          <Button
            key={source}
            isCompact
            variant="secondary"
            icon={icon}
            label={t(`compose.media.sources.${source}`)}
            isBusy={source === activeSource}
            onPress={() => pickMedia(source)}
          />
        ))}
      </ButtonRow>
      {problem?.kind === 'denied' && (
        <PermissionNotice
          title={t(`compose.media.denied.${problem.permission}`)}
          message={t('compose.media.denied.message')}
        />
      )}
    </Field>
  );
}
