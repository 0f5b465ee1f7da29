import type { MediaLimits } from '../services/api/generated';
import { zMediaLimits } from '../services/api/generated/zod.gen';

/** The upload limit that the contract states as the maximum of `name`. */
export function getMediaLimit(name: keyof MediaLimits): number {
  return zMediaLimits.shape[name].maxValue ?? Infinity;
}
