import { startBackEnd } from '../backEnd/startBackEnd.js';
import { startProcess } from '../cli/processes.js';
import { runCommand } from '../cli/runCommand.js';
import { ROOT_DIRECTORY } from '../paths.js';

await runCommand(async (addCleanup) => {
  console.log('Starting the emulators and stand-ins...');
  await startBackEnd(addCleanup);
  const jestArgs = ['--no', '--', 'jest', ...process.argv.slice(2)];
  return startProcess(addCleanup, 'npx', jestArgs, { cwd: ROOT_DIRECTORY, detached: true })
    .exitCode;
});
