import type { FlagInput, PostInput, ReportStatusInput } from '../../../src/services/api/generated';
import type { PersonId } from '../people';
import type { PictureName } from '../pictures';

export interface DemoPost extends Omit<PostInput, 'mediaId'> {
  author: PersonId;
  createdAt: string;
  picture: PictureName;
  /** Turns the picture into a video of this length. */
  videoSeconds?: number;
  /** At most the number of people in the demo. */
  heartCount: number;
  /** Oldest first. */
  statusChanges?: (ReportStatusInput & { at: string })[];
  flags?: (FlagInput & { by: PersonId })[];
  /** An editor hides the post for this reason. */
  hidingReason?: string;
}
