import { createDeferred } from '../../../test/createDeferred';
import { createPhone } from '../../../test/createPhone';
import { buildErrorReply } from '../../../test/servers/createHttpServer';
import type { WasteImportReport } from '../../services/api/generated';

const PREVIEW_ROUTE = 'POST /manage/imports/waste/preview';
const APPLY_ROUTE = 'POST /manage/imports/waste/apply';

function buildReport(added: number): WasteImportReport {
  return { summaries: [], rows: [], counts: { added, changed: 0, unchanged: 0, skipped: 0 } };
}

async function startImport(sizeBytes = 1000) {
  const phone = createPhone();
  phone.storeSession({ role: 'maintainer' });
  phone.server.on(PREVIEW_ROUTE, buildReport(1));
  phone.server.on(APPLY_ROUTE, buildReport(1));
  phone.adapters.documentPicker.pickDocument.mockResolvedValue({
    status: 'picked',
    file: { uri: 'file:///cache/a.ics', fileName: 'a.ics', mimeType: 'text/calendar', sizeBytes },
  });
  const container = await phone.launch();
  const store = container.portalEditing.createWasteImport('millfield');
  await store.getState().pickFile();
  return { phone, container, store, storedFiles: phone.adapters.files.storedSizes };
}

describe('an import', () => {
  it('refuses a file over the limit without uploading it', async () => {
    const { phone, container } = await startImport(5 * 2 ** 20 + 1);

    expect(container.toasts.getState().toast?.message).toBe('This file is larger than 5 MB.');
    expect(phone.server.getRequests(PREVIEW_ROUTE)).toEqual([]);
  });

  it('ignores a preview that a later one has superseded', async () => {
    const { phone, store } = await startImport();
    const firstRequest = createDeferred<void>();
    const firstReply = createDeferred<WasteImportReport>();
    phone.server.on(PREVIEW_ROUTE, () => {
      firstRequest.resolve();
      return firstReply.promise;
    });
    const firstPreview = store.getState().updatePreview();
    await firstRequest.promise;

    phone.server.on(PREVIEW_ROUTE, buildReport(3));
    await store.getState().updatePreview();
    firstReply.resolve(buildReport(2));
    await firstPreview;

    expect(store.getState()).toMatchObject({ preview: buildReport(3), previewError: undefined });
  });

  it('resets the encoding and the mapping for another file', async () => {
    const { store } = await startImport();
    const options = { villageIds: ['ashgrove'], mappings: [{ text: 'Paper', types: [] }] };
    await store.getState().updatePreview({ options, encoding: 'windows-1252' });

    await store.getState().pickFile();

    expect(store.getState().encoding).toBe('utf-8');
    expect(store.getState().options).toEqual({ villageIds: ['ashgrove'] });
  });

  it('keeps the file for a retry if applying fails', async () => {
    const { phone, store, storedFiles } = await startImport();
    phone.server.on(APPLY_ROUTE, buildErrorReply(500));

    await expect(store.getState().apply()).rejects.toThrow();

    expect(storedFiles.size).toBe(1);
  });

  it.each(['apply', 'dispose'] as const)('removes the file on %s', async action => {
    const { store, storedFiles } = await startImport();

    await store.getState()[action]();

    expect(storedFiles.size).toBe(0);
  });

  it('removes the file of an interrupted import at the next launch', async () => {
    const { phone, storedFiles } = await startImport();

    await phone.launch();

    expect(storedFiles.size).toBe(0);
  });
});
