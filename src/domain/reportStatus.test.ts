import { getNextStatuses, isReplyRequired } from './reportStatus';

it.each([
  ['received', ['in_progress', 'rejected']],
  ['in_progress', ['done', 'rejected']],
  ['done', []],
  ['rejected', []],
] as const)('lets a report move from %s to %j', (status, expected) => {
  expect(getNextStatuses(status)).toEqual(expected);
});

it('requires a reply for a rejection', () => {
  expect(isReplyRequired('received', 'rejected')).toBe(true);
});

it('requires a reply when the status stays', () => {
  expect(isReplyRequired('done', 'done')).toBe(true);
});

it('requires no reply for progress', () => {
  expect(isReplyRequired('in_progress', 'done')).toBe(false);
});
