import type { Unsubscribe } from './Unsubscribe';

/** `unavailable` means that no installed app handles the link or file. */
export type OpenResult = 'opened' | 'unavailable';

export interface SharedText {
  /** The subject, where the receiving app has one. */
  title: string;
  message: string;
  url?: string;
}

/** The system's share sheet. Cancelling it resolves. */
export interface Share {
  shareText: (content: SharedText) => Promise<void>;
  /** `name` is a name of `Files`; the receiver sees its last segment. */
  shareFile: (name: string, mimeType: string) => Promise<void>;
}

export interface FileViewer {
  /** False on Android, where a PDF needs `open` because `WebView` cannot render it. */
  canWebViewRenderPdf: boolean;
  /** Hands a file of `Files`, such as a PDF or an .ics, to the system. */
  open: (name: string, mimeType: string) => Promise<OpenResult>;
}

export interface Links {
  /** Hands a `tel:`, `mailto:`, `http:` or `https:` URL to the system. */
  open: (url: string) => Promise<OpenResult>;
  /** The deep link that launched the app. */
  getInitialUrl: () => Promise<string | null>;
  /** Deep links that arrive while the app runs. */
  subscribe: (listener: (url: string) => void) => Unsubscribe;
}
