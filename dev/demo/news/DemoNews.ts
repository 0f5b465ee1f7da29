import type { NewsInput } from '../../../src/services/api/generated';
import type { PictureName } from '../pictures';
import type { PdfContent } from '../renderPdf';

/** A news item, published unless `status` says otherwise. */
export interface DemoNews extends Omit<NewsInput, 'body' | 'status' | 'images' | 'attachments'> {
  /** Each is a paragraph, or a list with one item a line. */
  paragraphs: string[];
  status?: NewsInput['status'];
  pictures?: PictureName[];
  documents?: PdfContent[];
}
