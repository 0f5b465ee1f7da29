/* The stand-ins for what a phone's operating system draws over the app. */
.system-dialog,
.system-notifications {
  --surface: light-dark(#fff, #1e293b);
  --muted: light-dark(#f1f5f9, #2b3850);
  --accent: #ffb800;
  --on-accent: #0f172a;

  box-sizing: border-box;
  color: light-dark(#0f172a, #f1f5f9);
  font:
    15px/20px PlusJakartaSans-Medium,
    sans-serif;

  & :is(h2, h3, strong, .system-actions button) {
    font-family: PlusJakartaSans-Bold, sans-serif;
    font-weight: normal;
  }

  & button {
    border: 0;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  & button:active {
    opacity: 0.7;
  }

  & button:disabled {
    opacity: 0.35;
    cursor: default;
  }
}

.system-dialog {
  width: 100%;
  max-width: 480px;
  margin: auto auto 0;
  padding: 24px 16px 34px;
  border: 0;
  border-radius: 24px 24px 0 0;
  background: var(--surface);

  &::backdrop {
    background: rgb(15 23 42 / 55%);
  }

  & h2 {
    margin: 0 0 16px;
    font-size: 20px;
    line-height: 26px;
  }
}

.system-dialog-content:not(:empty) {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 16px;
  background: var(--muted);
  overflow-wrap: anywhere;
  white-space: pre-line;

  & a {
    color: light-dark(#8a5300, #ffcb47);
  }

  & label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 48px;
  }

  & input {
    width: 24px;
    height: 24px;
    accent-color: var(--accent);
  }
}

.system-actions {
  display: flex;
  gap: 12px;
  margin-top: 16px;

  & button {
    flex: 1;
    min-height: 52px;
    border-radius: 14px;
    background: var(--muted);
  }

  & button:last-child {
    background: var(--accent);
    color: var(--on-accent);
  }
}

.system-calendar {
  display: grid;
  grid-template: 48px 28px repeat(6, 48px) / repeat(7, 1fr);
  align-items: center;
  text-align: center;

  & h3 {
    grid-column: span 5;
    margin: 0;
    font-size: 17px;
  }

  & button {
    height: 48px;
    padding: 0;
    border-radius: 14px;
    background: none;
    font-size: 17px;
  }

  & button:not([data-date]) {
    background: var(--muted);
    font-size: 26px;
  }

  & [aria-pressed='true'] {
    background: var(--accent);
    color: var(--on-accent);
  }
}

.system-time {
  display: block;
  margin: 24px auto;
  padding: 16px 24px;
  border: 0;
  border-radius: 16px;
  background: var(--muted);
  color: inherit;
  font:
    40px PlusJakartaSans-Bold,
    sans-serif;
}

.system-notifications {
  position: fixed;
  z-index: 10000;
  inset: 8px 8px auto;
  display: grid;
  gap: 8px;
}

.simulated-phone .system-notifications {
  top: 51px;
}

.system-notification {
  display: grid;
  grid-template-columns: 38px 1fr;
  gap: 2px 12px;
  padding: 14px;
  border-radius: 22px;
  background: var(--surface);
  box-shadow: 0 8px 32px rgb(0 0 0 / 28%);
  overflow-wrap: anywhere;
  text-align: start;

  & img {
    grid-row: span 2;
    align-self: center;
    border-radius: 9px;
  }

  & span {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 3;
  }
}
