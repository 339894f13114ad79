import { spawnSync } from 'node:child_process';
import { accessSync, constants } from 'node:fs';
import { createConnection } from 'node:net';
import path from 'node:path';
import { LOOPBACK_HOST } from '../environment.js';
import { CommandError } from './CommandError.js';

function isExecutable(filePath) {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

/** Returns the full path of the first of `names` on the PATH, or throws with `installHint`. */
export function findExecutable(names, installHint) {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = names
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find(isExecutable);
  if (!executablePath) throw new CommandError(`${names[0]} is not on the PATH. ${installHint}`);
  return executablePath;
}

export function assertNodeVersion() {
  if (process.features.require_module) return;
  throw new CommandError(`Node 20.19, 22.12 or later is required, found ${process.version}.`);
}

export function assertJavaInstalled() {
  // macOS has a `java` launcher on the PATH even when no runtime is installed.
  if (spawnSync('java', ['-version']).status === 0) return;
  throw new CommandError('java is not on the PATH. The Firestore emulator needs Java 11 or later.');
}

export function isPortInUse(port) {
  return new Promise((resolve) => {
    const socket = createConnection(port, LOOPBACK_HOST);
    socket.on('error', () => resolve(false));
    socket.on('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

export async function assertPortsFree(portsByName) {
  for (const [name, port] of Object.entries(portsByName)) {
    if (await isPortInUse(port)) {
      throw new CommandError(`port ${port} (${name}) is in use. Stop the process that holds it.`);
    }
  }
}
