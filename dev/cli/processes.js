import { spawn } from 'node:child_process';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { ROOT_DIRECTORY } from '../paths.js';

const STOP_TIMEOUT_MS = 15_000;

function sendSignal(processId, signal) {
  try {
    process.kill(processId, signal);
  } catch (error) {
    if (error.code !== 'ESRCH') throw error;
  }
}

/**
 * Spawns a process and adds its termination to the command's cleanups. With `options.detached`,
 * the rest of its process group is terminated too. `exitCode` is a promise.
 */
export function startProcess(addCleanup, executable, args, options) {
  const child = spawn(executable, args, { stdio: 'inherit', ...options });
  const exitCode = new Promise((resolve, reject) => {
    child.on('error', reject);
    child.on('exit', (code) => resolve(code ?? 1));
  });

  addCleanup(async () => {
    if (child.pid === undefined) return;
    child.kill('SIGTERM');
    await Promise.race([exitCode, setTimeout(STOP_TIMEOUT_MS)]);
    child.kill('SIGKILL');
    if (options.detached) sendSignal(-child.pid, 'SIGKILL');
  });
  return { child, exitCode };
}

/** Like `startProcess`, for the executable of an installed package. */
export function startPackageBinary(addCleanup, name, args, options) {
  const executable = path.join(ROOT_DIRECTORY, 'node_modules', '.bin', name);
  return startProcess(addCleanup, executable, args, { cwd: ROOT_DIRECTORY, ...options });
}
