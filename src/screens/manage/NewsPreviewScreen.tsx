import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import type { FormAttachment } from '../../domain/newsForm/NewsForm';
import { getNewsTimes } from '../../domain/newsForm/newsTimes';
import { useOpenFile } from '../../hooks/useOpenFile';
import { useTime } from '../../hooks/useTime';
import type { ScreenProps } from '../../navigation/types';
import type { NewsItem } from '../../services/api/generated';
import { spacing } from '../../theme';
import { formatFileSize } from '../../utils/formatFileSize';
import { AttachmentRow } from '../news/AttachmentRow';
import { NewsArticle } from '../news/NewsArticle';
import { useFileResolver } from './editor/useFileResolver';

export function NewsPreviewScreen({ route }: ScreenProps<'NewsPreview'>): ReactElement {
  const { t } = useTranslation();
  const { now, timeZone } = useTime();
  const { resolveImage, resolveAttachment } = useFileResolver();
  const { form, publishedAt } = route.params;

  const item: NewsItem = {
    ...getNewsTimes(form, timeZone),
    id: '',
    version: 0,
    status: 'draft',
    title: form.title.trim() || t('manage.news.untitled'),
    teaser: '',
    body: form.body,
    villageIds: form.villageIds,
    pinned: form.pinned,
    sendPush: form.sendPush,
    images: form.images.map(resolveImage),
    imageUrls: [],
    // A file that is not uploaded yet has no URL, so the attachments are listed separately.
    attachments: [],
    pushSent: false,
    updatedAt: publishedAt ?? now.toISOString(),
  };

  return (
    <Screen background="surface" testID="news-preview">
      <ScreenHeader title={t('newsEditor.preview')} subtitle={t('newsEditor.previewHint')} />
      <ScreenContent isFlush>
        <NewsArticle item={item} />
        {form.attachments.length > 0 && (
          <View style={styles.attachments}>
            <SectionTitle title={t('news.attachments')} />
            <ListGroup>
              {form.attachments.map(attachment => (
                <PreviewAttachmentRow
                  key={attachment.id}
                  attachment={resolveAttachment(attachment)}
                />
              ))}
            </ListGroup>
          </View>
        )}
      </ScreenContent>
    </Screen>
  );
}

function PreviewAttachmentRow({ attachment }: { attachment: FormAttachment }): ReactElement {
  const { t, i18n } = useTranslation();
  const openFile = useOpenFile();
  if ('url' in attachment) {
    return <AttachmentRow attachment={attachment} />;
  }
  const { fileName, name, size } = attachment;

  return (
    <ListRow
      icon="file-pdf-box"
      tone="red"
      title={name}
      subtitle={t('news.attachment.details', { size: formatFileSize(size, i18n.language) })}
      onPress={() => openFile({ fileName, mimeType: 'application/pdf', title: name })}
    />
  );
}

const styles = StyleSheet.create({
  attachments: { gap: spacing.md, paddingTop: 20, paddingHorizontal: 20 },
});
