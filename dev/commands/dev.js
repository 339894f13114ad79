import { parseArgs } from 'node:util';
import { createDevDependencies } from '../backEnd/dependencies.js';
import { startScheduledJobs } from '../backEnd/scheduledJobs.js';
import { startBackEnd } from '../backEnd/startBackEnd.js';
import { findLanAddress } from '../cli/lanAddress.js';
import { assertPortsFree } from '../cli/prerequisites.js';
import { startPackageBinary } from '../cli/processes.js';
import { runCommand } from '../cli/runCommand.js';
import { EXPO_PORT, LOOPBACK_HOST, PORTS } from '../environment.js';
import { DEV_DIRECTORY } from '../paths.js';
import { DEMO_JOIN_CODE } from '../seed/conventionRecords.js';
import { createDemoRecords } from '../seed/demoRecords.js';
import { readProgrammeFile } from '../seed/readProgrammeFile.js';
import { createSeedContext } from '../seed/seedContext.js';
import { writeSeed } from '../seed/writeSeed.js';

const OPTIONS = { lan: { type: 'boolean', default: false }, tables: { type: 'string' } };

// The emulators prefix a function's own output with ">" and a warning with "⚠".
const FUNCTION_OUTPUT_PATTERN = /^\S*(>|⚠\S* +\S*functions)/;
const ROUTINE_LINE_PATTERN = /Callable request verification passed|requested "node" version/;

function printFunctionOutput(line) {
  if (FUNCTION_OUTPUT_PATTERN.test(line) && !ROUTINE_LINE_PATTERN.test(line)) console.log(line);
}

function printSummary({ conventions, tables }, publicHost) {
  console.log(`
${conventions[0].name} has ${tables.length} tables. Its join code is ${DEMO_JOIN_CODE}.
  Browser preview   http://localhost:${EXPO_PORT}
  Test logins       the yellow tab on the left edge of the app
  Sign-in e-mails   http://${publicHost}:${PORTS.identity}/inbox
Press Ctrl-C to stop everything.
`);
}

function startExpo(addCleanup, { isLan, publicHost }) {
  const args = ['start', '--dev-client', `--port=${EXPO_PORT}`, isLan ? '--lan' : '--localhost'];
  return startPackageBinary(addCleanup, 'expo', args, {
    cwd: DEV_DIRECTORY,
    // The project uses no Expo account, and Expo's checks of its own servers fail without internet.
    env: { ...process.env, EXPO_OFFLINE: '1', REACT_NATIVE_PACKAGER_HOSTNAME: publicHost },
  });
}

await runCommand(async (addCleanup) => {
  const { values } = parseArgs({ options: OPTIONS });
  const publicHost = values.lan ? findLanAddress() : LOOPBACK_HOST;
  const seedContext = createSeedContext({
    now: Date.now(),
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    coverOrigin: `http://${publicHost}:${PORTS.bgg}`,
  });
  const records = values.tables
    ? await readProgrammeFile(seedContext, values.tables)
    : createDemoRecords(seedContext);
  await assertPortsFree({ expo: EXPO_PORT });

  const backEnd = await startBackEnd(addCleanup, { publicHost, onLogLine: printFunctionOutput });
  const dependencies = createDevDependencies(publicHost);
  await writeSeed(dependencies, seedContext, records);
  startScheduledJobs(addCleanup, dependencies);
  printSummary(records, publicHost);

  const expo = startExpo(addCleanup, { isLan: values.lan, publicHost });
  return Promise.race([expo.exitCode, backEnd.exitCode]);
});
