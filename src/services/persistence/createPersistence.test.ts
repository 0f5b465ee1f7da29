import { z } from 'zod';

import { createFakeStorage } from '../../../test/fakes/fakeStorage';
import { createPersistence } from './createPersistence';

const format = { version: 1, schema: z.string() };

function setUpPersistence() {
  const storage = createFakeStorage();
  const onWriteError = jest.fn();
  return { storage, onWriteError, persistence: createPersistence(storage, onWriteError) };
}

it('writes the changes of one tick in one transaction', async () => {
  const { storage, persistence } = setUpPersistence();
  persistence.write('a', format, 'first');
  persistence.write('b', format, 'second');
  await persistence.flush();
  expect(storage.setMany).toHaveBeenCalledTimes(1);
});

it.each([
  ['broken JSON', '{"version":1,'],
  ['another version', '{"version":2,"value":"text"}'],
  ['another shape', '{"version":1,"value":5}'],
])('drops a cached value with %s and keeps the others', async (_, text) => {
  const { storage, persistence } = setUpPersistence();
  storage.values.set('items/bad', text).set('items/good', '{"version":1,"value":"text"}');
  expect(await persistence.readAll('items/', format)).toEqual({ good: 'text' });
  await persistence.flush();
  expect([...storage.values.keys()]).toEqual(['items/good']);
});

it('reports a failed write and repeats it with the next one', async () => {
  const { storage, persistence, onWriteError } = setUpPersistence();
  storage.setMany.mockRejectedValueOnce(new Error('The disk is full'));
  persistence.write('draft', format, 'text');
  await persistence.flush();
  expect(onWriteError).toHaveBeenCalledTimes(1);

  await persistence.flush();
  expect(await persistence.read('draft', format)).toBe('text');
});
