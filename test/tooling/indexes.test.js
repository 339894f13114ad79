import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { getRequiredIndex, listServedShapes } from './indexRequirements.js';
import { extractQueries } from './queryExtraction.js';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

function readSources(directory) {
  const fileNames = readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true });
  return fileNames
    .filter((fileName) => fileName.endsWith('.js') && !/^(lib|node_modules)\b/.test(fileName))
    .map((fileName) => path.join(directory, fileName))
    .map((filePath) => [filePath, readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8')]);
}

const queries = extractQueries(Object.fromEntries(['firebase', 'functions'].flatMap(readSources)));

test('every query that needs a composite index has one', () => {
  const servedShapes = indexes.flatMap(listServedShapes);

  const uncoveredQueries = queries
    .map((query) => ({ location: query.location, requiredIndex: getRequiredIndex(query) }))
    .filter(({ requiredIndex }) => requiredIndex && !servedShapes.includes(requiredIndex));

  expect(uncoveredQueries).toEqual([]);
});

test('every composite index serves a query', () => {
  const requiredIndexes = queries.map(getRequiredIndex);

  const unusedIndexes = indexes.filter(
    (index) => !listServedShapes(index).some((shape) => requiredIndexes.includes(shape)),
  );

  expect(unusedIndexes).toEqual([]);
});

test('no query uses a field that is exempt from indexing', () => {
  function usesField({ clauses }, { collectionGroup, fieldPath }) {
    const collectionName = clauses[0].name ?? collectionGroup;
    const isFieldUsed = clauses.some(({ field }) => field?.split('.')[0] === fieldPath);
    return collectionName === collectionGroup && isFieldUsed;
  }

  const queriedExemptions = fieldOverrides
    .filter((override) => override.indexes.length === 0)
    .filter((override) => queries.some((query) => usesField(query, override)));

  expect(queriedExemptions).toEqual([]);
});
