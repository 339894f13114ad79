import { PROJECT_ID } from '../../dev/environment.js';
import { createBackEnd } from './createBackEnd.js';

/** The Functions emulator does not serve this project, so no trigger fires in it. */
export const SERVER_PROJECT_ID = `${PROJECT_ID}-server`;

export const backEnd = createBackEnd(SERVER_PROJECT_ID);

/** Asserts that `call` is refused with `reason`, and with `details` if given. */
export async function expectRefusal(call, reason, details = {}) {
  await expect(call).rejects.toMatchObject({ details: { reason, ...details } });
}
