import { assertJavaInstalled, assertNodeVersion, assertPortsFree } from '../cli/prerequisites.js';
import { LOOPBACK_HOST, PORTS } from '../environment.js';
import { startEmulators } from './emulators.js';

/**
 * Starts the stand-ins and the emulators, and resolves to `{ exitCode }` when they are ready.
 *
 * @param options.lanHost This computer's LAN address. Without it, everything binds to loopback.
 * @param options.onLogLine Receives each line of the emulators' log.
 */
export async function startBackEnd(addCleanup, { lanHost, onLogLine } = {}) {
  assertNodeVersion();
  assertJavaInstalled();
  await assertPortsFree(PORTS);

  const host = lanHost ? '0.0.0.0' : LOOPBACK_HOST;
  const variables = { TABLECALL_PUBLIC_HOST: lanHost ?? LOOPBACK_HOST };
  return startEmulators(addCleanup, { host, variables, onLogLine });
}
