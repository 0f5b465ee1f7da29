/** "420 kB" or "1.5 MB", with the decimal separator of `language`. */
export function formatFileSize(byteCount: number, language: string): string {
  const kilobyteCount = Math.max(1, Math.round(byteCount / 1000));
  return kilobyteCount < 1000
    ? `${kilobyteCount} kB`
    : `${(kilobyteCount / 1000).toLocaleString(language, { maximumFractionDigits: 1 })} MB`;
}
