import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { TimeZone } from '../domain/wallClock';
import { createDateFormat, type DateFormat } from '../i18n/createDateFormat';
import { useContainer } from './useContainer';

const MINUTE_MS = 60_000;

export interface Time extends DateFormat {
  /** Advances on each full minute and on each return to the foreground. */
  now: Date;
  /** The municipality's. */
  timeZone: TimeZone;
}

const TimeContext = createContext<Time | null>(null);

export function TimeProvider({ children }: { children: ReactNode }): ReactElement {
  const { adapters, clock, municipality } = useContainer();
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const timeZone = useStore(municipality, state => state.timeZone);
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const updateNow = (): void => setNow(clock.now());
    const timer = setTimeout(updateNow, MINUTE_MS - (now.getTime() % MINUTE_MS));
    const unsubscribe = adapters.appState.subscribe(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [adapters, clock, now]);

  const time = useMemo(
    () => ({ now, timeZone, ...createDateFormat({ t, language, timeZone, now }) }),
    [now, timeZone, t, language],
  );
  return <TimeContext value={time}>{children}</TimeContext>;
}

export function useTime(): Time {
  const time = useContext(TimeContext);
  if (!time) {
    throw new Error('useTime was called outside a TimeProvider');
  }
  return time;
}
