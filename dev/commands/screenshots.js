import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import times from 'lodash/times.js';
import { listTimezones, toZonedMoment } from '../../domain/time.js';
import { startBackEnd } from '../backEnd/startBackEnd.js';
import { launchChromium } from '../cli/chromium.js';
import { CommandError } from '../cli/CommandError.js';
import { isPortInUse } from '../cli/prerequisites.js';
import { runCommand } from '../cli/runCommand.js';
import { PORTS } from '../environment.js';
import { DEV_DIRECTORY, ROOT_DIRECTORY } from '../paths.js';
import { captureScene, PHONES_BY_WIDTH } from '../screenshots/captureScene.js';
import { loadScenes } from '../screenshots/loadScenes.js';
import { exportWebBundle, serveWebBundle } from '../screenshots/webBundle.js';

const SCHEMES = ['light', 'dark'];
const WIDTHS = Object.keys(PHONES_BY_WIDTH).reverse();
const FONT_SCALES = ['1', '2'];
const AFTERNOON_HOUR = 13;
const PROBLEM_LINE_COUNT = 4;

const OPTIONS = {
  scheme: { type: 'string', multiple: true, default: SCHEMES },
  width: { type: 'string', multiple: true, default: WIDTHS },
  'font-scale': { type: 'string', multiple: true, default: FONT_SCALES },
  scale: { type: 'string', default: '2' },
  output: { type: 'string', default: path.join(ROOT_DIRECTORY, 'screenshots') },
  bundle: { type: 'string', default: path.join(DEV_DIRECTORY, 'dist') },
  'bundle-only': { type: 'boolean', default: false },
  'skip-bundle': { type: 'boolean', default: false },
};

function assertChoices(optionName, values, choices) {
  const invalidValue = values.find((value) => !choices.includes(value));
  if (invalidValue === undefined) return;
  throw new CommandError(`--${optionName} must be ${choices.join(' or ')}, got "${invalidValue}".`);
}

// The server's clock cannot be set, so the scenes take place where it is early afternoon now.
function findAfternoonTimezone(now) {
  const supportedTimezones = new Set(Intl.supportedValuesOf('timeZone'));
  return listTimezones().find(
    (timezone) =>
      supportedTimezones.has(timezone) && toZonedMoment(now, timezone).hours() === AFTERNOON_HOUR,
  );
}

// The scheme does not change the layout, so large text is captured in the first scheme only.
function listVariants(fontScales, widths, schemes) {
  return fontScales.flatMap((fontScale) =>
    widths.flatMap((width) =>
      (fontScale === 1 ? schemes : [schemes[0]]).map((scheme) => ({ fontScale, width, scheme })),
    ),
  );
}

async function captureAndReport(scene, options) {
  const problems = await captureScene(scene, options).catch((error) => [error.stack]);
  console.log(`${problems.length > 0 ? 'FAILED' : 'ok'} ${scene.feature}/${scene.name}`);
  for (const problem of problems) {
    console.log(problem.split('\n', PROBLEM_LINE_COUNT).join('\n').replace(/^/gm, '    '));
  }
  return problems.length === 0;
}

/** Captures `scenes`, one on each processor at a time, and returns the number that succeeded. */
async function captureScenes(scenes, options) {
  const remainingScenes = scenes.values();
  let capturedCount = 0;
  async function captureRemainingScenes() {
    for (const scene of remainingScenes) {
      if (await captureAndReport(scene, options)) capturedCount += 1;
    }
  }
  await Promise.all(times(availableParallelism(), captureRemainingScenes));
  return capturedCount;
}

await runCommand(async (addCleanup) => {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  assertChoices('scheme', values.scheme, SCHEMES);
  assertChoices('width', values.width, WIDTHS);
  assertChoices('font-scale', values['font-scale'], FONT_SCALES);
  assertChoices('scale', [values.scale], ['1', '2', '3']);
  const bundleDirectory = path.resolve(values.bundle);
  if (values['bundle-only']) return exportWebBundle(addCleanup, bundleDirectory);

  const scenes = await loadScenes(positionals);
  if (scenes.length === 0) throw new CommandError(`no scene matches "${positionals.join(' ')}".`);
  const browser = await launchChromium(addCleanup);
  if (!values['skip-bundle']) await exportWebBundle(addCleanup, bundleDirectory);
  const origin = await serveWebBundle(addCleanup, bundleDirectory);
  if (!(await isPortInUse(PORTS.hub))) await startBackEnd(addCleanup);

  const options = {
    browser,
    origin,
    timezone: findAfternoonTimezone(Date.now()),
    scale: Number(values.scale),
    outputDirectory: path.resolve(values.output),
    variants: listVariants(
      values['font-scale'].map(Number),
      values.width.map(Number),
      values.scheme,
    ),
  };
  const capturedCount = await captureScenes(scenes, options);
  console.log(`Captured ${capturedCount} of ${scenes.length} scenes in ${options.outputDirectory}`);
  return capturedCount === scenes.length ? 0 : 1;
});
