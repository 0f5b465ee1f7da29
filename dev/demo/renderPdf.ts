import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export interface PdfContent {
  title: string;
  introduction: string;
  /** The rows of a two-column table. */
  rows: [string, string][];
}

const margin = 64;
const textColor = '#0F172A';
const mutedColor = '#475569';
const ruleColor = '#E2E8F0';
const accentColor = '#FFB800';

/** Renders one A4 page on the town hall's letterhead. */
export async function renderPdf({ title, introduction, rows }: PdfContent): Promise<File> {
  const document = new PDFDocument({ size: 'A4', margin, lang: 'en', info: { Title: title } });
  document.rect(0, 0, document.page.width, 16).fill(accentColor);
  document.font('Helvetica-Bold').fontSize(11).fillColor(mutedColor);
  document.text('MUNICIPALITY OF AMMERBROOK', { characterSpacing: 1 }).moveDown(2);
  document.fontSize(26).fillColor(textColor).text(title).moveDown(0.5);
  document.font('Helvetica').fontSize(13).text(introduction, { lineGap: 5 }).moveDown();
  document.table({
    data: rows,
    columnStyles: [150, '*'],
    defaultStyle: { border: [0, 0, 1, 0], borderColor: ruleColor, padding: [10, 8, 8, 0] },
  });
  document.end();
  return new File([new Uint8Array(await buffer(document))], `${title}.pdf`, {
    type: 'application/pdf',
  });
}
