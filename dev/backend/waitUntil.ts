import { setTimeout } from 'node:timers/promises';

const pollIntervalMs = 20;
const timeoutMs = 60_000;

/** Polls `predicate` until it is true. `description` completes "Timed out waiting for …". */
export async function waitUntil(
  description: string,
  predicate: () => boolean | Promise<boolean>,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await predicate())) {
    if (Date.now() > deadline) {
      throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
    }
    await setTimeout(pollIntervalMs);
  }
}
