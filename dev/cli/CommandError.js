/** An expected failure, which a command reports in one line and without a stack trace. */
export class CommandError extends Error {}
