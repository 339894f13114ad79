import path from 'node:path';
import { checkAppBundle } from '../checks/appBundles.js';
import { checkBuiltFunctions } from '../checks/builtFunctions.js';
import { runCommand } from '../cli/runCommand.js';
import { ROOT_DIRECTORY } from '../paths.js';

await runCommand(async (addCleanup) => {
  for (const platform of ['ios', 'android']) {
    const byteCount = checkAppBundle(path.join(ROOT_DIRECTORY, 'dist'), platform);
    console.log(`The ${platform} bundle has ${byteCount} bytes, none from dev/ or test/.`);
  }
  const functionCount = await checkBuiltFunctions(addCleanup);
  console.log(`${functionCount} functions load from a copy outside the checkout.`);
});
