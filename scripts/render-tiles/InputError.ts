/** A problem that the caller can fix; the command prints its message without a stack trace. */
export class InputError extends Error {}
