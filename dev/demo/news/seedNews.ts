import type {
  AttachmentInput,
  BelfryApi,
  NewsImageInput,
} from '../../../src/services/api/generated';
import type { DemoContext } from '../DemoContext';
import { pictureDescriptions, renderPicture, type PictureName } from '../pictures';
import { renderPdf, type PdfContent } from '../renderPdf';
import { archivedNews } from './archivedNews';
import { currentNews } from './currentNews';
import type { DemoNews } from './DemoNews';
import { unpublishedNews } from './unpublishedNews';

async function uploadPicture(api: BelfryApi, name: PictureName): Promise<NewsImageInput> {
  const { data } = await api.uploadMedia({ body: { file: await renderPicture(name) } });
  return { id: data.id, description: pictureDescriptions[name] };
}

async function uploadDocument(api: BelfryApi, content: PdfContent): Promise<AttachmentInput> {
  const { data } = await api.uploadAttachment({ body: { file: await renderPdf(content) } });
  return { id: data.id, name: content.title };
}

async function createItem(api: BelfryApi, item: DemoNews): Promise<void> {
  const { paragraphs, status = 'published', pictures = [], documents = [], ...fields } = item;
  const images = await Promise.all(pictures.map(name => uploadPicture(api, name)));
  const attachments = await Promise.all(documents.map(content => uploadDocument(api, content)));
  await api.createNews({
    body: { ...fields, body: paragraphs.join('\n\n'), status, images, attachments },
  });
}

export async function seedNews({ accounts }: DemoContext): Promise<void> {
  for (const item of [...currentNews, ...archivedNews, ...unpublishedNews].reverse()) {
    await createItem(accounts.editor.api, item);
  }
}
