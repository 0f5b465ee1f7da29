import { CategoryEditorScreen } from '../../screens/manage/categories/CategoryEditorScreen';
import { CategoryOrderScreen } from '../../screens/manage/categories/CategoryOrderScreen';
import { ManagedCategoriesScreen } from '../../screens/manage/categories/ManagedCategoriesScreen';
import { EntryEditorScreen } from '../../screens/manage/directory/EntryEditorScreen';
import { ManagedDirectoryScreen } from '../../screens/manage/directory/ManagedDirectoryScreen';
import { DirectoryImportScreen } from '../../screens/manage/imports/DirectoryImportScreen';
import { WasteImportScreen } from '../../screens/manage/imports/WasteImportScreen';
import { ManagedWasteScreen } from '../../screens/manage/waste/ManagedWasteScreen';
import type { Category, DirectoryEntry } from '../../services/api/generated';
import type { FeatureRoutes } from '../types';

declare module '../types' {
  interface Routes {
    ManagedDirectory: undefined;
    /** Without `entry`, it edits a new entry, in `categoryId` if that is given. */
    EntryEditor: { entry?: DirectoryEntry; categoryId?: string };
    ManagedCategories: undefined;
    /** Without `category`, it edits a new category. */
    CategoryEditor: { category?: Category };
    CategoryOrder: undefined;
    ManagedWaste: undefined;
    DirectoryImport: undefined;
    WasteImport: { villageId: string };
  }
}

const editorOptions = { animation: 'slide_from_bottom' } as const;

export const managePortalRoutes: FeatureRoutes = {
  isForEditors: true,
  screens: {
    ManagedDirectory: { component: ManagedDirectoryScreen },
    EntryEditor: { component: EntryEditorScreen, options: editorOptions },
    ManagedCategories: { component: ManagedCategoriesScreen },
    CategoryEditor: { component: CategoryEditorScreen, options: editorOptions },
    CategoryOrder: { component: CategoryOrderScreen, options: editorOptions },
    ManagedWaste: { component: ManagedWasteScreen },
    DirectoryImport: { component: DirectoryImportScreen },
    WasteImport: { component: WasteImportScreen },
  },
};
