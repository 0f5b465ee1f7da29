import type { Category, DirectoryEntry, WasteCollection } from '../../src/services/api/generated';
import { buildPage } from '../builders/buildPage';
import type { HttpServer } from './createHttpServer';

export interface DirectoryContent {
  categories?: Category[];
  entries?: DirectoryEntry[];
  collections?: WasteCollection[];
}

export function serveDirectory(
  server: HttpServer,
  { categories = [], entries = [], collections = [] }: DirectoryContent,
): void {
  server.on('GET /categories', buildPage(categories));
  server.on('GET /directory', buildPage(entries));
  server.on('GET /waste-collections', buildPage(collections));
}
