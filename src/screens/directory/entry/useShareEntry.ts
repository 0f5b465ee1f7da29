import { useTranslation } from 'react-i18next';

import { useContainer } from '../../../hooks/useContainer';
import { useTime } from '../../../hooks/useTime';
import type { DirectoryEntry } from '../../../services/api/generated';
import { describeEventTime } from '../describeEventTime';

/** Shares the details as text, which the receiver can read without the app. */
export function useShareEntry(): (entry: DirectoryEntry) => Promise<void> {
  const { t } = useTranslation();
  const { timeZone, formatDate } = useTime();
  const { share } = useContainer().adapters;

  return ({ name, event, address, phone, email, website }) => {
    const eventTime = event && describeEventTime(event, { t, timeZone, formatDate });
    const lines = [name, eventTime?.days, eventTime?.hours, address, phone, email, website];
    return share.shareText({ title: name, message: lines.filter(Boolean).join('\n') });
  };
}
