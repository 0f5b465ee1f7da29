import type {
  CategoryInput,
  DirectoryEntryInput,
  DirectoryImportOptions,
  DirectoryImportReport,
  WasteCollectionInput,
  WasteImportOptions,
  WasteImportReport,
} from '../../services/api/generated';
import type { Core } from '../createCore';
import type { Directory } from '../directory/createDirectory';
import type { Waste } from '../directory/createWaste';
import { createFullDirectory, type FullDirectory } from './createFullDirectory';
import { createImportStore, removeImportFile, type ImportStore } from './createImportStore';
import type { SummaryStore } from './createSummaryStore';

/**
 * The maintainer's writes to the directory and the waste calendar. A `save` without an id creates.
 * Each resolves once its list is current.
 */
export interface PortalEditing {
  fullDirectory: FullDirectory;
  saveEntry: (id: string | undefined, body: DirectoryEntryInput) => Promise<void>;
  deleteEntry: (id: string) => Promise<void>;
  saveCategory: (id: string | undefined, body: CategoryInput) => Promise<void>;
  deleteCategory: (id: string, moveTo: string | undefined) => Promise<void>;
  setCategoryOrder: (categoryIds: string[]) => Promise<void>;
  saveWasteCollection: (id: string | undefined, body: WasteCollectionInput) => Promise<void>;
  deleteWasteCollection: (id: string) => Promise<void>;
  createDirectoryImport: () => ImportStore<DirectoryImportOptions, DirectoryImportReport>;
  createWasteImport: (villageId: string) => ImportStore<WasteImportOptions, WasteImportReport>;
}

interface DependentStores {
  directory: Directory;
  waste: Waste;
  summary: SummaryStore;
}

export function createPortalEditing(
  core: Core,
  { directory, waste, summary }: DependentStores,
): PortalEditing {
  const { api, adapters, lifecycle } = core;
  const fullDirectory = createFullDirectory(core);

  /** Also refreshes after a failure, which is often caused by a colleague's change. */
  async function sendWrite<Response>(
    request: Promise<Response>,
    list: FullDirectory | Waste,
  ): Promise<Response> {
    const refreshStores = (): Promise<void> => {
      void summary.getState().refresh();
      if (list === fullDirectory) {
        void directory.refresh();
      }
      return list.refresh();
    };
    const response = await request.catch((cause: unknown) => {
      void refreshStores();
      throw cause;
    });
    await refreshStores();
    return response;
  }

  async function writeDirectory(request: Promise<unknown>): Promise<void> {
    await sendWrite(request, fullDirectory);
  }

  async function writeWaste(request: Promise<unknown>): Promise<void> {
    await sendWrite(request, waste);
  }

  // A file stays behind if the app is killed during an import.
  lifecycle.restore.subscribe(() => void removeImportFile(adapters.files));

  return {
    fullDirectory,
    saveEntry: (id, body) =>
      writeDirectory(id ? api.updateEntry({ path: { id }, body }) : api.createEntry({ body })),
    deleteEntry: id => writeDirectory(api.deleteEntry({ path: { id } })),
    saveCategory: (id, body) =>
      writeDirectory(
        id ? api.updateCategory({ path: { id }, body }) : api.createCategory({ body }),
      ),
    deleteCategory: (id, moveTo) =>
      writeDirectory(api.deleteCategory({ path: { id }, query: { moveTo } })),
    setCategoryOrder: categoryIds =>
      writeDirectory(api.setCategoryOrder({ body: { categoryIds } })),
    saveWasteCollection: (id, body) =>
      writeWaste(
        id
          ? api.updateWasteCollection({ path: { id }, body })
          : api.createWasteCollection({ body }),
      ),
    deleteWasteCollection: id => writeWaste(api.deleteWasteCollection({ path: { id } })),

    createDirectoryImport: () =>
      createImportStore<DirectoryImportOptions, DirectoryImportReport>(core, {
        documentTypes: ['csv', 'xlsx'],
        initialOptions: {},
        clearMapping: ({ categoryId }) => ({ categoryId }),
        preview: request => api.previewDirectoryImport(request),
        apply: request => sendWrite(api.applyDirectoryImport(request), fullDirectory),
      }),
    createWasteImport: villageId =>
      createImportStore<WasteImportOptions, WasteImportReport>(core, {
        documentTypes: ['ics'],
        initialOptions: { villageIds: [villageId] },
        clearMapping: ({ villageIds }) => ({ villageIds }),
        preview: request => api.previewWasteImport(request),
        apply: request => sendWrite(api.applyWasteImport(request), waste),
      }),
  };
}
