import type { DocumentType } from './Pickers';

export const documentMimeTypes: Record<DocumentType, string> = {
  pdf: 'application/pdf',
  ics: 'text/calendar',
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};
