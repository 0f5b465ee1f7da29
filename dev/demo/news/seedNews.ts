import type { AttachmentInput, NewsImageInput } from '../../../src/services/api/generated';
import {
  createNews,
  uploadAttachment,
  uploadMedia,
} from '../../../src/services/api/generated/sdk.gen';
import type { Client } from '../../../src/services/api/generated/client';
import type { DemoContext } from '../DemoContext';
import { pictureDescriptions, renderPicture, type PictureName } from '../pictures';
import { renderPdf, type PdfContent } from '../renderPdf';
import { archivedNews } from './archivedNews';
import { currentNews } from './currentNews';
import type { DemoNews } from './DemoNews';
import { unpublishedNews } from './unpublishedNews';

async function uploadPicture(client: Client, name: PictureName): Promise<NewsImageInput> {
  const { data } = await uploadMedia({ client, body: { file: await renderPicture(name) } });
  return { id: data.id, description: pictureDescriptions[name] };
}

async function uploadDocument(client: Client, content: PdfContent): Promise<AttachmentInput> {
  const { data } = await uploadAttachment({ client, body: { file: await renderPdf(content) } });
  return { id: data.id, name: content.title };
}

async function createItem(client: Client, item: DemoNews): Promise<void> {
  const { paragraphs, status = 'published', pictures = [], documents = [], ...fields } = item;
  const images = await Promise.all(pictures.map(name => uploadPicture(client, name)));
  const attachments = await Promise.all(documents.map(content => uploadDocument(client, content)));
  await createNews({
    client,
    body: { ...fields, body: paragraphs.join('\n\n'), status, images, attachments },
  });
}

export async function seedNews({ accounts }: DemoContext): Promise<void> {
  for (const item of [...currentNews, ...archivedNews, ...unpublishedNews].reverse()) {
    await createItem(accounts.editor.client, item);
  }
}
