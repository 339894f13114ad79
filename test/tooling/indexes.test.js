import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { getRequiredIndex, listServedShapes } from './indexRequirements.js';
import { extractQueries } from './queryExtraction.js';
import { readSources } from './readSources.js';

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
