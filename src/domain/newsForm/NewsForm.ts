import { z } from 'zod';

import type { NewsItem } from '../../services/api/generated';
import {
  zAttachment,
  zAttachmentInput,
  zNewsBody,
  zNewsImage,
  zNewsImageInput,
  zNewsTitle,
} from '../../services/api/generated/zod.gen';
import type { TimeZone, WallClock } from '../wallClock';

/** A picked file that is not yet part of the stored item. `fileName` is a name of `Files`. */
const zLocalFile = z.object({ id: z.string(), fileName: z.string() });
const zFormImage = z.union([
  zNewsImage,
  zNewsImage.pick({ width: true, height: true, description: true }).extend(zLocalFile.shape),
]);
const zFormAttachment = z.union([
  zAttachment,
  zAttachment.pick({ name: true, size: true }).extend(zLocalFile.shape),
]);
/** `date` and `time` are empty until they are chosen. */
const zWallClock = z.object({ date: z.string(), time: z.string() });

/** Any state of the editor, valid or not. */
export const zNewsForm = z.object({
  title: z.string(),
  body: z.string(),
  images: z.array(zFormImage),
  attachments: z.array(zFormAttachment),
  villageIds: z.array(z.string()),
  pinned: z.boolean(),
  pinnedUntil: zWallClock,
  isUrgent: z.boolean(),
  urgentUntil: zWallClock,
  sendPush: z.boolean(),
  isScheduled: z.boolean(),
  publishAt: zWallClock,
});

/** The text limits of the API. `findTimeProblems` checks the times. */
export const zValidNewsForm = zNewsForm.extend({
  title: z.string().trim().pipe(zNewsTitle),
  body: z.string().trim().pipe(zNewsBody),
  images: zNewsForm.shape.images.refine(images =>
    images.every(image => zNewsImageInput.safeParse(image).success),
  ),
  attachments: zNewsForm.shape.attachments.refine(attachments =>
    attachments.every(
      ({ id, name }) => zAttachmentInput.safeParse({ id, name: name.trim() }).success,
    ),
  ),
});

export type NewsForm = z.infer<typeof zNewsForm>;
export type FormImage = z.infer<typeof zFormImage>;
export type FormAttachment = z.infer<typeof zFormAttachment>;
export type LocalFile = z.infer<typeof zLocalFile>;

export const emptyNewsForm: NewsForm = {
  title: '',
  body: '',
  images: [],
  attachments: [],
  villageIds: [],
  pinned: false,
  // The editor chooses only the day of this one.
  pinnedUntil: { date: '', time: '23:59' },
  isUrgent: false,
  urgentUntil: { date: '', time: '' },
  sendPush: false,
  isScheduled: false,
  publishAt: { date: '', time: '' },
};

export function isLocalFile<File extends { id: string }>(file: File): file is File & LocalFile {
  return 'fileName' in file;
}

/** The form that edits `item`, or the empty form without one. */
export function toNewsForm(item: NewsItem | undefined, timeZone: TimeZone): NewsForm {
  if (!item) {
    return emptyNewsForm;
  }
  const toWallClock = (instant: string | undefined): WallClock | undefined =>
    instant ? timeZone.toWallClock(instant) : undefined;
  // An item that has been published keeps its date, which is not a schedule.
  const hasOwnDate =
    item.status === 'published' || (item.status === 'draft' && item.firstPublishedAt !== undefined);
  const publishAt = hasOwnDate ? undefined : toWallClock(item.publishAt);

  return {
    title: item.title,
    body: item.body,
    images: item.images,
    attachments: item.attachments,
    villageIds: item.villageIds,
    pinned: item.pinned,
    pinnedUntil: (item.pinned && toWallClock(item.pinnedUntil)) || emptyNewsForm.pinnedUntil,
    isUrgent: item.urgentUntil !== undefined,
    urgentUntil: toWallClock(item.urgentUntil) ?? emptyNewsForm.urgentUntil,
    sendPush: item.sendPush,
    isScheduled: publishAt !== undefined,
    publishAt: publishAt ?? emptyNewsForm.publishAt,
  };
}
