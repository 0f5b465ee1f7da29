/** The last segment of a slash-separated `path`. */
export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
