import { z } from 'zod';

import { getMediaLimit } from '../config/mediaLimits';
import type { Post, PostInput } from '../services/api/generated';
import { zLocation, zMediaType, zPostCategory, zPostText } from '../services/api/generated/zod.gen';
import { getDistanceInMeters, type Coordinates } from './geography';
import { isReportCategory } from './posts';

const draftMediaSchema = z.object({
  type: zMediaType,
  /** A name of `Files`. */
  fileName: z.string(),
  mimeType: z.string(),
  /** The server's id of the uploaded file, which spares a retry the transfer. */
  uploadedId: z.string().optional(),
});

/** The stored format. A field that is added must be optional, or existing drafts are lost. */
export const draftSchema = z.object({
  authorId: z.string(),
  idempotencyKey: z.string(),
  category: zPostCategory.optional(),
  text: z.string(),
  media: draftMediaSchema.optional(),
  /** Undefined while the pin rests at the village centre; null after "No location". */
  pin: z.object({ position: zLocation, source: z.enum(['device', 'manual']) }).nullish(),
});

export type Draft = z.infer<typeof draftSchema>;
export type DraftMedia = z.infer<typeof draftMediaSchema>;
export type CompleteDraft = Draft & Required<Pick<Draft, 'category' | 'media'>>;

export type MediaLimitViolation = 'imageTooLarge' | 'videoTooLarge' | 'videoTooLong';

type MeasuredMedia =
  | { type: 'image'; sizeBytes: number }
  | { type: 'video'; sizeBytes: number; durationSeconds: number };

/** Whether `draft` holds anything that the resident would have to enter again. */
export function hasContent({ text, media, pin }: Draft): boolean {
  return text.trim() !== '' || media !== undefined || pin?.source === 'manual';
}

export function findTextProblem(text: string): 'empty' | 'tooLong' | undefined {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return 'empty';
  }
  return zPostText.safeParse(trimmedText).success ? undefined : 'tooLong';
}

export function findLimitViolation(media: MeasuredMedia): MediaLimitViolation | undefined {
  if (media.type === 'image') {
    return media.sizeBytes > getMediaLimit('imageBytes') ? 'imageTooLarge' : undefined;
  }
  if (media.durationSeconds > getMediaLimit('videoSeconds')) {
    return 'videoTooLong';
  }
  return media.sizeBytes > getMediaLimit('videoBytes') ? 'videoTooLarge' : undefined;
}

export function isComplete(draft: Draft): draft is CompleteDraft {
  return draft.category !== undefined && draft.media !== undefined && !findTextProblem(draft.text);
}

/** A pin outlasts a change of category, but only a report has a location. */
export function getDraftLocation({ category, pin }: Draft): Coordinates | undefined {
  return isReportCategory(category) ? pin?.position : undefined;
}

export function toPostInput(draft: CompleteDraft, mediaId: string): PostInput {
  const { category, text } = draft;
  return { category, text: text.trim(), mediaId, location: getDraftLocation(draft) };
}

/** False if the server has answered with a post that was created from other input. */
export function isCreatedFrom(post: Post, input: PostInput): boolean {
  const hasSameLocation =
    post.location && input.location
      ? getDistanceInMeters(post.location, input.location) < 1
      : post.location === input.location;
  return (
    hasSameLocation &&
    post.category === input.category &&
    post.text === input.text &&
    post.media?.id === input.mediaId
  );
}
