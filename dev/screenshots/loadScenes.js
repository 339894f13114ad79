import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { DEV_DIRECTORY } from '../paths.js';

const SCENE_DIRECTORY = path.join(DEV_DIRECTORY, 'screenshots', 'scenes');

const SCENE_DEFAULTS = {
  login: 'attendee',
  data: 'demo',
  loading: [],
  failing: [],
  results: {},
  refusals: {},
  isOffline: false,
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
