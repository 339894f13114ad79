import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { CommandError } from '../cli/CommandError.js';
import { findExecutable } from '../cli/prerequisites.js';
import { startProcess } from '../cli/processes.js';
import { ADMIN_SDK_VARIABLES, LOOPBACK_HOST, PORTS, PROJECT_ID } from '../environment.js';
import { ROOT_DIRECTORY } from '../paths.js';

// The CLI refuses sources outside its configuration file's directory.
const CONFIG_PATH = path.join(ROOT_DIRECTORY, '.firebase-emulators.json');
const READY_PATTERN = /All emulators ready/;
const LOAD_FAILURE_PATTERN = /Failed to load function definition/;

function createConfig(host) {
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'dev/functions', runtime: 'nodejs24' },
    emulators: {
      auth: { host, port: PORTS.auth },
      firestore: { host, port: PORTS.firestore },
      functions: { host, port: PORTS.functions },
      hub: { host: LOOPBACK_HOST, port: PORTS.hub },
      ui: { enabled: false },
      // The function tests use a second project id, in which no trigger fires.
      singleProjectMode: false,
    },
  };
}

function waitUntilReady({ child, exitCode }, onLogLine) {
  return new Promise((resolve, reject) => {
    let startupLines = [];
    function rejectStartup(reason) {
      console.error(startupLines.join('\n'));
      reject(new CommandError(`${reason}; the emulators' log is above.`));
      startupLines = null;
    }
    function handleLine(line) {
      onLogLine?.(line);
      if (!startupLines) return;
      startupLines.push(line);
      if (LOAD_FAILURE_PATTERN.test(line)) rejectStartup('dev/functions/index.js did not load');
      else if (READY_PATTERN.test(line)) {
        startupLines = null;
        resolve();
      }
    }
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', handleLine);
    }
    exitCode.then(
      (code) => startupLines && rejectStartup(`firebase exited with code ${code}`),
      reject,
    );
  });
}

/** Starts the Firebase emulators on `host`. Resolves to `{ exitCode }` when they accept requests. */
export async function startEmulators(addCleanup, { host, variables, onLogLine }) {
  const firebasePath = findExecutable(['firebase'], 'Run: npm install --global firebase-tools@14');
  await writeFile(CONFIG_PATH, JSON.stringify(createConfig(host), null, 2));
  // The CLI writes its debug logs to the working directory.
  const logDirectory = await mkdtemp(path.join(tmpdir(), 'tablecall-emulators-'));
  addCleanup(() => rm(logDirectory, { recursive: true, force: true }));

  const args = [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--config=${CONFIG_PATH}`,
    `--project=${PROJECT_ID}`,
  ];
  const firebaseProcess = startProcess(addCleanup, firebasePath, args, {
    cwd: logDirectory,
    stdio: ['ignore', 'pipe', 'pipe'],
    // In the terminal's process group the CLI would get Ctrl-C and then our signal, and after a
    // second signal it exits without stopping Java.
    detached: true,
    env: {
      ...process.env,
      ...variables,
      METADATA_SERVER_DETECTION: ADMIN_SDK_VARIABLES.METADATA_SERVER_DETECTION,
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      // These two skip the CLI's version checks, which delay a start without internet access.
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
    },
  });
  await waitUntilReady(firebaseProcess, onLogLine);
  return { exitCode: firebaseProcess.exitCode };
}
