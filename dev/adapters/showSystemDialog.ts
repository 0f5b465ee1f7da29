import { createElement } from './createElement';
import './systemUi.css';

/**
 * Stands in for a sheet of the operating system. Resolves with the pressed one of `actions`, the
 * last of which is the primary one, or with an empty string on Escape.
 */
export function showSystemDialog(
  title: string,
  content: (Node | string)[],
  actions: string[],
): Promise<string> {
  const buttons = actions.map(action => createElement('button', { value: action }, action));
  const dialog = createElement(
    'dialog',
    { className: 'system-dialog', ariaLabel: title },
    createElement('h2', {}, title),
    createElement('div', { className: 'system-dialog-content' }, ...content),
    createElement('form', { method: 'dialog', className: 'system-actions' }, ...buttons),
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}
