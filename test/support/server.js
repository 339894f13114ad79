import { createBackEnd } from './createBackEnd.js';

/** Each test file has a project of its own, in which no trigger fires. */
export const backEnd = createBackEnd();

/** Asserts that `call` is refused with `reason`, and with `details` if given. */
export async function expectRefusal(call, reason, details = {}) {
  await expect(call).rejects.toMatchObject({ details: { reason, ...details } });
}
