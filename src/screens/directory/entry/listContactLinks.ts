import type { IconName } from '../../../components/Icon';
import { getWebHost } from '../../../domain/links';
import { toPhoneUrl } from '../../../domain/phoneNumbers';
import type { DirectoryEntry } from '../../../services/api/generated';

export interface ContactLink {
  kind: 'call' | 'email' | 'website';
  icon: IconName;
  /** The number, the address or the host. */
  text: string;
  url: string;
}

/** A website that is not an http or https address is left out. */
export function listContactLinks({ phone, email, website }: DirectoryEntry): ContactLink[] {
  const links: ContactLink[] = [];
  const host = website && getWebHost(website);
  if (phone) {
    links.push({ kind: 'call', icon: 'phone-outline', text: phone, url: toPhoneUrl(phone) });
  }
  if (email) {
    // A "?" or "&" in the address must not become a header of the message.
    const url = `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
    links.push({ kind: 'email', icon: 'email-outline', text: email, url });
  }
  if (host) {
    links.push({ kind: 'website', icon: 'web', text: host, url: website });
  }
  return links;
}
