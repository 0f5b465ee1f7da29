import { dequal } from 'dequal';

import type { NewsInput, NewsItem, NewsStatus } from '../../services/api/generated';
import type { TimeZone } from '../wallClock';
import { toNewsForm, type NewsForm } from './NewsForm';
import { getNewsTimes } from './newsTimes';

/** `uploadIds` holds the server's id for the id of each local file. */
export function toNewsInput(
  form: NewsForm,
  status: NewsStatus,
  timeZone: TimeZone,
  uploadIds: ReadonlyMap<string, string> = new Map(),
): NewsInput {
  const resolveId = (id: string): string => uploadIds.get(id) ?? id;
  return {
    status,
    title: form.title.trim().replace(/\s+/g, ' '),
    body: form.body.trim(),
    images: form.images.map(({ id, description }) => ({
      id: resolveId(id),
      description: description.trim(),
    })),
    attachments: form.attachments.map(({ id, name }) => ({ id: resolveId(id), name: name.trim() })),
    villageIds: [...form.villageIds].sort(),
    pinned: form.pinned,
    sendPush: form.sendPush,
    ...getNewsTimes(form, timeZone),
  };
}

/** Whether saving `input` would leave `item` as it is. */
export function matchesNewsInput(item: NewsItem, input: NewsInput, timeZone: TimeZone): boolean {
  return dequal(toNewsInput(toNewsForm(item, timeZone), item.status, timeZone), input);
}
