import type { PostCategory, ReportStatus } from '../../services/api/generated';
import type { ToneName } from '../../theme';
import type { IconName } from '../Icon';

interface IconStyle {
  icon: IconName;
  tone: ToneName;
}

export const categoryStyles: Record<PostCategory, IconStyle> = {
  help: { icon: 'hand-heart-outline', tone: 'pink' },
  jobs: { icon: 'briefcase-outline', tone: 'blue' },
  projects: { icon: 'sprout-outline', tone: 'green' },
  leisure: { icon: 'hiking', tone: 'teal' },
  events: { icon: 'calendar-star', tone: 'violet' },
  idea: { icon: 'lightbulb-on-outline', tone: 'amber' },
  defect: { icon: 'alert-outline', tone: 'red' },
};

export const statusStyles: Record<ReportStatus, IconStyle> = {
  received: { icon: 'inbox-arrow-down', tone: 'blue' },
  in_progress: { icon: 'progress-wrench', tone: 'amber' },
  done: { icon: 'check-circle-outline', tone: 'green' },
  rejected: { icon: 'close-circle-outline', tone: 'slate' },
};
