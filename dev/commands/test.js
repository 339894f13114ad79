import { startBackEnd } from '../backEnd/startBackEnd.js';
import { startPackageBinary } from '../cli/processes.js';
import { runCommand } from '../cli/runCommand.js';

await runCommand(async (addCleanup) => {
  await startBackEnd(addCleanup);
  // Detached, so that the cleanup also terminates Jest's workers.
  return startPackageBinary(addCleanup, 'jest', process.argv.slice(2), { detached: true }).exitCode;
});
