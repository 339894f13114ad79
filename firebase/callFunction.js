import { httpsCallable } from 'firebase/functions';

const DEFAULT_TIMEOUT_MS = 20_000;

/** A failed call. `reason` selects the user's wording, and `details` holds the values for it. */
export class CallError extends Error {
  constructor(message, reason, details = {}) {
    super(message);
    this.name = 'CallError';
    this.reason = reason;
    this.details = details;
  }

  /** True when no reply arrived, so the call may or may not have committed. */
  get isOutcomeUnknown() {
    return this.reason === 'timeout' || this.reason === 'network';
  }
}

function getReason({ code, message, details }) {
  if (details?.reason) return details.reason;
  if (code === 'functions/deadline-exceeded') return 'timeout';
  // A network failure and a server crash share one code. Only the server's message is upper case.
  return code === 'functions/internal' && !message.startsWith('INTERNAL') ? 'network' : 'unknown';
}

/** Calls the callable `name` and returns its result. Rejects with a `CallError`. */
export async function callFunction(functions, name, data, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
  try {
    const result = await httpsCallable(functions, name, { timeout: timeoutMs })(data);
    return result.data;
  } catch (error) {
    throw new CallError(`${name} failed: ${error.message}`, getReason(error), error.details);
  }
}
