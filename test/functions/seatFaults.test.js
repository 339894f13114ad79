import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

// The emulator keeps the locks of the killed process for up to a minute.
const TEST_TIMEOUT_MS = 240_000;

test(
  'keeps every seat and notification through repeats, lost replies and a killed process',
  async () => {
    const args = ['dev/commands/benchmark.js', '--quick', 'faults'];

    const { stdout, stderr } = await promisify(execFile)(process.execPath, args);

    expect(stderr).toBe('');
    expect(stdout).toContain('| 0 violations;');
  },
  TEST_TIMEOUT_MS,
);
