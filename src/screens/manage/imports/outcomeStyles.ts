import type { IconName } from '../../../components/Icon';
import type { ImportOutcome } from '../../../services/api/generated';
import type { ToneName } from '../../../theme';

export const outcomeStyles: Record<ImportOutcome, { icon: IconName; tone: ToneName }> = {
  added: { icon: 'plus', tone: 'green' },
  changed: { icon: 'pencil-outline', tone: 'blue' },
  unchanged: { icon: 'equal', tone: 'slate' },
  skipped: { icon: 'debug-step-over', tone: 'amber' },
};
