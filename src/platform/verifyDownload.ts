interface Download {
  status: number;
  contentType: string | undefined;
  sizeBytes: number;
  /** Undefined if neither the caller nor the response names a size. */
  expectedSizeBytes: number | undefined;
}

/** Throws unless `download` meets the contract of `Files.download`. */
export function verifyDownload(name: string, download: Download): void {
  const { status, contentType, sizeBytes, expectedSizeBytes } = download;
  if (status !== 200) {
    throw new Error(`Download of ${name} has status ${status}, expected 200`);
  }
  if (contentType?.toLowerCase().startsWith('text/html')) {
    throw new Error(`Download of ${name} has content type ${contentType}`);
  }
  if (expectedSizeBytes !== undefined && sizeBytes !== expectedSizeBytes) {
    throw new Error(`Download of ${name} has ${sizeBytes} bytes, expected ${expectedSizeBytes}`);
  }
}
