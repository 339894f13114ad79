import { MINUTE_MS } from '../../domain/time.js';
import { createFunctions } from '../../functions/createFunctions.js';

/** Runs every scheduled function once a minute, because the emulators never fire a schedule. */
export function startScheduledJobs(addCleanup, dependencies) {
  const jobs = Object.entries(createFunctions(dependencies)).filter(
    ([, cloudFunction]) => cloudFunction.__endpoint.scheduleTrigger,
  );

  async function runJobs() {
    for (const [name, job] of jobs) {
      try {
        await job.run({ scheduleTime: new Date().toISOString() });
      } catch (error) {
        console.error(`Scheduled function ${name} failed:`, error);
      }
    }
    timer.refresh();
  }

  const timer = setTimeout(runJobs, MINUTE_MS);
  addCleanup(() => clearTimeout(timer));
}
