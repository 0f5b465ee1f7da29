import BlobUtil from 'react-native-blob-util';

const STALL_TIMEOUT_MS = 15_000;

interface DownloadResponse {
  status: number;
  contentType: string | undefined;
  contentLength: number | undefined;
}

/** Streams the body to `path`, whatever the status. A failure can leave a partial file there. */
export async function downloadToPath(url: string, path: string): Promise<DownloadResponse> {
  // Without compression, Content-Length is the size on disk.
  const request = BlobUtil.config({ path }).fetch('GET', url, { 'Accept-Encoding': 'identity' });

  // On Android, blob-util has no read timeout for downloads to a file.
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => void request.cancel(), STALL_TIMEOUT_MS);
  }
  restartStallTimer();

  try {
    const info = (await request.progress(restartStallTimer)).info();
    const headers = info.headers as Record<string, string>;
    const contentLength = getHeader(headers, 'content-length');
    return {
      status: info.status,
      contentType: getHeader(headers, 'content-type'),
      contentLength: contentLength === undefined ? undefined : Number(contentLength),
    };
  } finally {
    clearTimeout(stallTimer);
  }
}

function getHeader(headers: Record<string, string>, lowerCaseName: string): string | undefined {
  return Object.entries(headers).find(([name]) => name.toLowerCase() === lowerCaseName)?.[1];
}
