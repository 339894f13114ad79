import { rm } from 'node:fs/promises';
import path from 'node:path';
import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import { createDemoRecords } from '../seed/demoRecords.js';
import { createSeedContext } from '../seed/seedContext.js';
import { writeRecords } from '../seed/writeRecords.js';
import { TEST_LOGINS } from '../testLogins.js';
import { auditAccessibility } from './auditAccessibility.js';
import { auditLayout } from './auditLayout.js';
import { DATA_VARIANTS } from './dataVariants.js';
import { routeRequests } from './routeRequests.js';
import { createSceneProject } from './sceneProject.js';
import { createIdleWaiter } from './waitForIdle.js';

export const PHONES_BY_WIDTH = {
  390: { height: 844, insets: { top: 47, bottom: 34 } },
  320: { height: 568, insets: { top: 20, bottom: 0 } },
};

// A phone draws no focus ring.
const PHONE_STYLE = '* { outline: none !important; }';
const ACTION_TIMEOUT_MS = 10_000;
const LOAD_QUIET_MS = 900;
// With `loading`, a skeleton does not tell whether the data that should arrive has arrived.
const PARTIAL_LOAD_QUIET_MS = 2500;
const LAYOUT_QUIET_MS = 300;

// Runs in the page. The hosted sign-in pages are not the app, and follow the browser's text size.
function applyFontScale(fontScale) {
  if (globalThis.setFontScale) globalThis.setFontScale(fontScale);
  else document.documentElement.style.fontSize = `${fontScale * 100}%`;
}

async function applyVariant(page, devTools, scene, { width, scheme, fontScale }) {
  const { height, insets } = PHONES_BY_WIDTH[width];
  await page.emulateMedia({ colorScheme: scheme });
  // Chromium drops the scheme's change event if a resize makes the app read the scheme first.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.setViewportSize({ width, height: scene.height ?? height });
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.evaluate(applyFontScale, fontScale);
}

function getVariantName({ scheme, width, fontScale }) {
  return `${scheme}.${width}${fontScale > 1 ? '.large-text' : ''}`;
}

async function auditPage(page, scene, { fontScale }) {
  return [
    ...(fontScale === 1 ? await auditAccessibility(page) : []),
    ...(await auditLayout(page, { allowsSplitWords: scene.data === 'longText' })),
  ];
}

// Runs in the page. expo-localization reads the clock setting here, where browsers omit it.
function setHourCycle(hourCycle) {
  const { resolvedOptions } = Intl.DateTimeFormat.prototype;
  Intl.DateTimeFormat.prototype.resolvedOptions = function getResolvedOptions() {
    return { hourCycle, ...resolvedOptions.call(this) };
  };
}

async function openPage(browserContext, scene, { projectId, callFunction, ids }, reportProblem) {
  const page = await browserContext.newPage();
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => reportProblem(error.stack || error.message));
  page.on('console', (message) => {
    // React logs a render error that an error boundary caught as an Error object.
    const isRenderError = message.type() === 'error' && /^\w*Error\b/.test(message.text());
    if (isRenderError && !scene.hasRenderError) reportProblem(message.text());
  });
  const userId = scene.login && ids.getUserId(TEST_LOGINS[scene.login]?.person ?? scene.login);
  await routeRequests(page, scene, (name, data) => callFunction(userId, name, data));
  await page.addInitScript(setHourCycle, scene.hourCycle);
  await page.addInitScript((screenshotScene) => Object.assign(globalThis, { screenshotScene }), {
    projectId,
    userId,
    pushOptions: scene.pushOptions,
  });
  return page;
}

/** Captures each variant, and returns the `{ message, variantName }` of each fault in it. */
async function capturePage(page, scene, sceneContext, { variants, outputDirectory }) {
  const devTools = await page.context().newCDPSession(page);
  const waitForIdle = createIdleWaiter(page, scene.loading);
  await applyVariant(page, devTools, scene, variants[0]);
  await page.goto(typeof scene.path === 'function' ? scene.path(sceneContext) : scene.path);
  await waitForIdle(scene.loading.length > 0 ? PARTIAL_LOAD_QUIET_MS : LOAD_QUIET_MS);
  if (scene.isOffline) {
    await page.context().setOffline(true);
    await waitForIdle(LOAD_QUIET_MS);
  }
  if (scene.steps) {
    await scene.steps(page, sceneContext);
    await page.mouse.move(0, 0);
    await waitForIdle(LOAD_QUIET_MS);
  }
  const faults = [];
  for (const variant of variants) {
    await applyVariant(page, devTools, scene, variant);
    await waitForIdle(LAYOUT_QUIET_MS);
    const variantName = getVariantName(variant);
    await page.screenshot({
      path: path.join(outputDirectory, scene.feature, `${scene.name}.${variantName}.png`),
      style: PHONE_STYLE,
    });
    const messages = uniq(await auditPage(page, scene, variant));
    faults.push(...messages.map((message) => ({ message, variantName })));
  }
  return faults;
}

function formatFaults(faults) {
  return Object.entries(groupBy(faults, 'message')).map(
    ([message, group]) => `${message} (${group.map(({ variantName }) => variantName).join(', ')})`,
  );
}

/** Captures each variant of `scene` in a project of its own, and returns the problems that it met. */
export async function captureScene(scene, options) {
  const { browser, origin, timezone, scale, outputDirectory } = options;
  const project = createSceneProject();
  const { projectId, firestore } = project;
  const seedContext = createSeedContext({ namespace: projectId, now: Date.now(), timezone });
  const { ids } = seedContext;
  const records = DATA_VARIANTS[scene.data](createDemoRecords(seedContext));
  const conventionPath = `/conventions/${ids.conventionId}`;
  const sceneContext = { ...seedContext, ...ids, conventionPath, records, firestore };
  const problems = new Set();
  const reportProblem = (problem) => problems.add(problem);
  const failureImagePath = path.join(outputDirectory, scene.feature, `${scene.name}.failed.png`);
  await rm(failureImagePath, { force: true });

  const browserContext = await browser.newContext({
    baseURL: origin,
    deviceScaleFactor: scale,
    locale: 'en-GB',
    timezoneId: scene.phoneTimezone ?? timezone,
    reducedMotion: 'reduce',
  });
  const page = await openPage(browserContext, scene, { ...project, ids }, reportProblem);
  try {
    await scene.editRecords?.(records, sceneContext);
    await writeRecords(firestore, records);
    formatFaults(await capturePage(page, scene, sceneContext, options)).forEach(reportProblem);
  } catch (error) {
    reportProblem(error.message);
    await page.screenshot({ path: failureImagePath });
  } finally {
    await browserContext.close();
    await firestore.terminate();
  }
  return [...problems];
}
