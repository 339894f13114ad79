import { CommandError } from './CommandError.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const INTERRUPTED_EXIT_CODE = 130;

function reportError(error) {
  const isExpected = error instanceof CommandError || String(error.code).includes('PARSE_ARGS');
  console.error(isExpected ? `Error: ${error.message}` : error);
}

/**
 * Runs `command(addCleanup)` until it settles or a stop signal arrives, then runs the added
 * cleanup functions in reverse order and exits with the code that `command` returned.
 */
export async function runCommand(command) {
  const cleanups = [];
  const interruption = new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, () => resolve(INTERRUPTED_EXIT_CODE));
    // Includes EPIPE from a closed output pipe, which must not skip the cleanups either.
    process.on('uncaughtException', (error) => {
      if (error.code !== 'EPIPE') reportError(error);
      resolve(1);
    });
  });

  let exitCode = 1;
  try {
    exitCode = await Promise.race([command((cleanup) => cleanups.push(cleanup)), interruption]);
  } catch (error) {
    reportError(error);
  }
  while (cleanups.length > 0) {
    await Promise.resolve().then(cleanups.pop()).catch(reportError);
  }
  process.exit(exitCode ?? 0);
}
