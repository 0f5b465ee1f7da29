import { emptyNewsForm, type FormImage, type NewsForm } from '../../src/domain/newsForm/NewsForm';
import { buildId } from './buildId';

export function buildNewsForm(overrides: Partial<NewsForm> = {}): NewsForm {
  return { ...emptyNewsForm, title: 'Council meeting', body: 'All are welcome.', ...overrides };
}

export function buildLocalImage(): FormImage {
  const id = buildId();
  return { id, fileName: `news-drafts/${id}.jpg`, width: 1200, height: 800, description: '' };
}
