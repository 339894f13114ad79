import { startBackEnd } from '../backEnd/startBackEnd.js';
import { runCommand } from '../cli/runCommand.js';

await runCommand(async (addCleanup) => {
  const backEnd = await startBackEnd(addCleanup, { onLogLine: console.log });
  console.log('Back end ready. Press Ctrl-C to stop it.');
  return backEnd.exitCode;
});
