import { createLifecycle } from './createLifecycle';

it('emits lateSync only after the listeners of sync have settled', async () => {
  const lifecycle = createLifecycle();
  const actual: string[] = [];
  lifecycle.lateSync.subscribe(() => actual.push('directory'));
  lifecycle.sync.subscribe(() => Promise.resolve().then(() => actual.push('news')));

  await lifecycle.sync.emit();

  expect(actual).toEqual(['news', 'directory']);
});
