import {
  addDays,
  addMonths,
  eachDayOfInterval,
  endOfMonth,
  getISODay,
  lightFormat,
  parseISO,
  startOfISOWeek,
  startOfMonth,
} from 'date-fns';
import { useState, type ReactElement } from 'react';

interface MonthCalendarProps {
  /** `YYYY-MM-DD`, like `minimumDate` and the argument of `onChange`. */
  value: string;
  minimumDate?: string;
  language: string;
  onChange: (value: string) => void;
}

export function MonthCalendar({
  value,
  minimumDate = '',
  language,
  onChange,
}: MonthCalendarProps): ReactElement {
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value)));
  const days = eachDayOfInterval({ start: month, end: endOfMonth(month) });
  const weekdays = Array.from({ length: 7 }, (_, index) => addDays(startOfISOWeek(month), index));

  return (
    <div className="system-calendar">
      <button aria-label="Previous month" onClick={() => setMonth(addMonths(month, -1))}>
        ‹
      </button>
      <h3>{month.toLocaleDateString(language, { month: 'long', year: 'numeric' })}</h3>
      <button aria-label="Next month" onClick={() => setMonth(addMonths(month, 1))}>
        ›
      </button>
      {weekdays.map(weekday => (
        <small key={weekday.getDay()}>
          {weekday.toLocaleDateString(language, { weekday: 'short' })}
        </small>
      ))}
      {days.map(day => {
        const date = lightFormat(day, 'yyyy-MM-dd');
        return (
          <button
            key={date}
            data-date={date}
            aria-label={day.toLocaleDateString(language, { dateStyle: 'long' })}
            aria-pressed={date === value}
            disabled={date < minimumDate}
            style={{ gridColumn: getISODay(day) }}
            onClick={() => onChange(date)}
          >
            {day.getDate()}
          </button>
        );
      })}
    </div>
  );
}
