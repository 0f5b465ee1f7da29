import type { Media } from '../../services/api/generated';

const PREPARING = { icon: 'progress-clock', textKey: 'post.media.preparing' } as const;
const UNPLAYABLE = { icon: 'video-off-outline', textKey: 'post.media.unplayable' } as const;

/** Says why the server has no playable file for a video; undefined if it has one. */
export function findVideoNotice(media: Media): typeof PREPARING | typeof UNPLAYABLE | undefined {
  if (media.unplayable) {
    return UNPLAYABLE;
  }
  return media.processing ? PREPARING : undefined;
}
