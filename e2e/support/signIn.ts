import type { Backend } from '../../dev/backend/accounts';
import type { App } from './App';

/** Submits `email` on the sign-in screen, and returns the code that arrives by mail. */
export async function requestCode(app: App, backend: Backend, email: string): Promise<string> {
  await app.getByRole('textbox', app.t('auth.email.label')).fill(email);
  return backend.inbox.receiveCode(email, () =>
    app.getByRole('button', app.t('auth.email.submit')).click(),
  );
}

export function enterCode(app: App, code: string): Promise<void> {
  return app.getByRole('textbox', app.t('auth.code.label')).fill(code);
}

/** Goes through the open sign-in screen with an existing or a new address. */
export async function signIn(app: App, backend: Backend, email: string): Promise<void> {
  await enterCode(app, await requestCode(app, backend, email));
}

/** A code of the right length that differs from `code`. */
export function createWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}
