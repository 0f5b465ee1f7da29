import type { Media } from '../../../services/api/generated';

const MIN_ASPECT_RATIO = 1;
const MAX_ASPECT_RATIO = 2.2;

/** The media's own ratio, limited so that the text below stays on the first screen. */
export function getMediaAspectRatio({ width, height }: Media): number {
  return Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}
