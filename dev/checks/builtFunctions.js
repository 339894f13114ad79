import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { CommandError } from '../cli/CommandError.js';
import { startProcess } from '../cli/processes.js';
import { ADMIN_SDK_VARIABLES } from '../environment.js';
import { ROOT_DIRECTORY } from '../paths.js';

const ENTRY_PATH = 'lib/index.js';

/** Installs and loads the built functions outside the checkout, and returns their number. */
export async function checkBuiltFunctions(addCleanup) {
  const copyDirectory = await mkdtemp(path.join(tmpdir(), 'tablecall-functions-'));
  addCleanup(() => rm(copyDirectory, { recursive: true, force: true }));
  for (const filePath of ['package.json', ENTRY_PATH]) {
    await cp(path.join(ROOT_DIRECTORY, 'functions', filePath), path.join(copyDirectory, filePath));
  }
  const entryPath = path.join(copyDirectory, ENTRY_PATH);

  // esbuild starts each inlined module with a comment that holds its path.
  const devSources = (await readFile(entryPath, 'utf8')).match(/(?<=^\/\/ \.\.\/)(dev|test)\/.*/gm);
  if (devSources) throw new CommandError(`the built functions contain ${devSources.join(', ')}.`);

  const npmArgs = ['install', '--omit=dev', '--no-audit', '--no-fund', '--loglevel=error'];
  const exitCode = await startProcess(addCleanup, 'npm', npmArgs, { cwd: copyDirectory }).exitCode;
  if (exitCode !== 0) throw new CommandError(`npm install exited with code ${exitCode}.`);

  Object.assign(process.env, ADMIN_SDK_VARIABLES);
  return Object.keys(await import(pathToFileURL(entryPath))).length;
}
