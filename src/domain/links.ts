export type LinkKind = 'web' | 'phone' | 'email';

/** The host of an http or https URL, without credentials and port; null for any other URL. */
export function getWebHost(url: string): string | null {
  // Browsers read a backslash as a slash, so it ends the authority too.
  const authority = /^https?:\/\/([^/\\?#\s]+)(?:[/\\?#]|$)/i.exec(url)?.[1];
  const host = authority?.slice(authority.lastIndexOf('@') + 1).replace(/:\d*$/, '');
  return host ? host.toLowerCase() : null;
}

/** Null for a URL that the app never opens, such as `javascript:`, `file:` or `intent:`. */
export function getLinkKind(url: string): LinkKind | null {
  if (/^tel:/i.test(url)) {
    return 'phone';
  }
  if (/^mailto:/i.test(url)) {
    return 'email';
  }
  return getWebHost(url) ? 'web' : null;
}
