import { createElement } from './createElement';

/** Opens the browser's file chooser, and resolves with undefined if it is cancelled. */
export function chooseFile(accept: string): Promise<File | undefined> {
  const input = createElement('input', { type: 'file', accept, hidden: true });
  document.body.append(input);

  return new Promise<File | undefined>(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  }).finally(() => input.remove());
}
