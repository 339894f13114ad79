import { assertJavaInstalled, assertNodeVersion, assertPortsFree } from '../cli/prerequisites.js';
import { LOOPBACK_HOST, PORTS } from '../environment.js';
import { startBggServer } from '../standIns/bggServer.js';
import { startIdentityServer } from '../standIns/identity/server.js';
import { startPushServer } from '../standIns/pushServer.js';
import { startEmulators } from './emulators.js';

/**
 * Starts the stand-ins and the emulators, and resolves to `{ exitCode }` when they are ready.
 *
 * @param options.publicHost The address that phones use. Only a LAN address opens the ports to it.
 * @param options.onLogLine Receives each line of the emulators' log.
 */
export async function startBackEnd(addCleanup, { publicHost = LOOPBACK_HOST, onLogLine } = {}) {
  assertNodeVersion();
  assertJavaInstalled();
  await assertPortsFree(PORTS);

  console.log('Starting the emulators and stand-ins...');
  const host = publicHost === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0';
  for (const startServer of [startBggServer, startIdentityServer, startPushServer]) {
    const server = await startServer({ host, publicHost });
    addCleanup(() => server.close());
  }
  const variables = { TABLECALL_PUBLIC_HOST: publicHost };
  return startEmulators(addCleanup, { host, variables, onLogLine });
}
