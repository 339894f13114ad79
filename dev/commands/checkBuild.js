import { checkAppBundle } from '../checks/appBundles.js';
import { checkBuiltFunctions } from '../checks/builtFunctions.js';
import { runCommand } from '../cli/runCommand.js';

await runCommand(async (addCleanup) => {
  checkAppBundle('ios');
  checkAppBundle('android');
  await checkBuiltFunctions(addCleanup);
});
