import { useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';

import type { DatePickerProps } from '../../src/platform/PlatformComponents';
import { useTheme } from '../../src/theme';
import { MonthCalendar } from './MonthCalendar';
import './systemUi.css';

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const { mode, title, language, minimumDate, onConfirm, onCancel } = props;
  const [value, setValue] = useState(props.value);
  const { isDark } = useTheme();

  return createPortal(
    <dialog
      ref={openDialog}
      className="system-dialog"
      aria-label={title}
      style={{ colorScheme: isDark ? 'dark' : 'light' }}
      onClose={onCancel}
    >
      <h2>{title}</h2>
      {mode === 'date' ? (
        <MonthCalendar
          value={value}
          minimumDate={minimumDate}
          language={language}
          onChange={setValue}
        />
      ) : (
        <input
          type="time"
          className="system-time"
          aria-label={title}
          value={value}
          onChange={event => setValue(event.target.value)}
        />
      )}
      <div className="system-actions">
        <button onClick={onCancel}>{props.cancelLabel}</button>
        <button onClick={() => onConfirm(value)} disabled={value === ''}>
          {props.confirmLabel}
        </button>
      </div>
    </dialog>,
    document.body,
  );
}
