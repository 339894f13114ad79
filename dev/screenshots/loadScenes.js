import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { DEV_DIRECTORY } from '../paths.js';

const SCENE_DIRECTORY = path.join(DEV_DIRECTORY, 'screenshots', 'scenes');

/**
 * A scene has a `name` and a `path`, which is a URL path or a function of the scene's context.
 *
 * - `login`: a key of TEST_LOGINS or PEOPLE, or null to be signed out.
 * - `data`: a key of DATA_VARIANTS. `editRecords(records, context)` changes it before the write.
 * - `loading`, `failing`: names of the collections and callables that never answer, or that fail.
 *   "memberships by searchName" selects only the queries that are sorted by that field first.
 * - `results`, `refusals`: by callable name, its result, or the `details` of its refusal.
 * - `isOffline`: cuts the network after the page has loaded.
 * - `hasRenderError`: a render error is expected, and does not fail the scene.
 * - `pushOptions`: the options of createFakePushService.
 * - `hourCycle`, `phoneTimezone`: the phone's settings, by default "h23" and the convention's zone.
 * - `height`: replaces the phone's height, to show all of a screen that scrolls.
 * - `steps(page, context)`: Playwright actions to run before the capture.
 */
const SCENE_DEFAULTS = {
  login: 'attendee',
  data: 'demo',
  hourCycle: 'h23',
  loading: [],
  failing: [],
  results: {},
  refusals: {},
  isOffline: false,
  hasRenderError: false,
};

function matchesFilter(feature, sceneName, filter) {
  const [filterFeature, namePrefix = ''] = filter.split('/');
  return filterFeature === feature && sceneName.startsWith(namePrefix);
}

/** Returns the scenes that match any of `filters`: "feature" or "feature/name-prefix". */
export async function loadScenes(filters) {
  const features = (await readdir(SCENE_DIRECTORY)).map((fileName) => path.parse(fileName).name);
  const activeFilters = filters.length > 0 ? filters : features;
  const scenes = [];
  for (const feature of features) {
    if (!activeFilters.some((filter) => filter.split('/')[0] === feature)) continue;
    const module = await import(pathToFileURL(path.join(SCENE_DIRECTORY, `${feature}.js`)));
    scenes.push(
      ...module.default
        .filter(({ name }) => activeFilters.some((filter) => matchesFilter(feature, name, filter)))
        .map((scene) => ({ ...SCENE_DEFAULTS, ...scene, feature })),
    );
  }
  return scenes;
}
