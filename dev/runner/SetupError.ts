/** A problem of the developer's machine or settings. It is printed without a stack trace. */
export class SetupError extends Error {}
