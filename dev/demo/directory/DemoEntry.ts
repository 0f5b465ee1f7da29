import type { DirectoryEntryInput } from '../../../src/services/api/generated';

/** An entry before its category has an id. */
export type DemoEntry = Omit<DirectoryEntryInput, 'categoryId'>;
