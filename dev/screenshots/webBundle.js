import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import express from 'express';
import { CommandError } from '../cli/CommandError.js';
import { startPackageBinary } from '../cli/processes.js';
import { LOOPBACK_HOST } from '../environment.js';
import { DEV_DIRECTORY } from '../paths.js';

export async function exportWebBundle(addCleanup, bundleDirectory) {
  const args = ['export', '--platform=web', '--no-minify', `--output-dir=${bundleDirectory}`];
  const expo = startPackageBinary(addCleanup, 'expo', args, { cwd: DEV_DIRECTORY });
  const exitCode = await expo.exitCode;
  if (exitCode !== 0) throw new CommandError(`expo export exited with code ${exitCode}.`);
}

/** Serves the single-page app in `bundleDirectory` on a free port and returns its origin. */
export async function serveWebBundle(addCleanup, bundleDirectory) {
  if (!existsSync(path.join(bundleDirectory, 'index.html'))) {
    throw new CommandError(`${bundleDirectory} has no bundle. Run without --skip-bundle.`);
  }
  const server = express()
    .use(express.static(bundleDirectory))
    .use((request, response) => response.sendFile('index.html', { root: bundleDirectory }))
    .listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  addCleanup(() => server.close());
  return `http://${LOOPBACK_HOST}:${server.address().port}`;
}
