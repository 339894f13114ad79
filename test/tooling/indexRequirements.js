import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains', 'array-contains-any'];

function isEquality({ kind, option }) {
  return kind === 'where' && EQUALITY_OPERATORS.includes(option);
}

// Firestore sorts by the `orderBy` fields, then by the other inequality fields, then by id.
function listSortFields(clauses) {
  const explicitFields = clauses
    .filter(({ kind }) => kind === 'orderBy')
    .map(({ field, option }) => ({ field, order: option === 'desc' ? 'DESCENDING' : 'ASCENDING' }));
  const order = explicitFields.at(-1)?.order ?? 'ASCENDING';
  const inequalityFields = clauses
    .filter((clause) => clause.kind === 'where' && !isEquality(clause))
    .map(({ field }) => field)
    .sort()
    .map((field) => ({ field, order }));
  return uniqBy([...explicitFields, ...inequalityFields], 'field').filter(
    ({ field }) => field !== '__name__',
  );
}

function formatIndex(collectionName, equalityFields, sortFields) {
  const sortText = sortFields.map(({ field, order }) => `${field} ${order}`).join(', ');
  return `${collectionName} where (${[...equalityFields].sort().join(', ')}) order by ${sortText}`;
}

/** Describes the composite index that `query` needs. Null when single-field indexes serve it. */
export function getRequiredIndex({ location, clauses }) {
  const sortFields = listSortFields(clauses);
  if (sortFields.length === 0) return null;
  if (!clauses.every(({ name, field }) => name ?? field)) {
    throw new Error(`the sorted query at ${location} has a part that cannot be traced`);
  }
  const equalityFields = uniq(clauses.filter(isEquality).map(({ field }) => field));
  if (equalityFields.length === 0 && sortFields.length === 1) return null;
  return formatIndex(clauses[0].name, equalityFields, sortFields);
}

/** Describes each query shape that `index`, an entry of firestore.indexes.json, serves. */
export function listServedShapes({ collectionGroup, fields }) {
  const indexFields = fields.map(({ fieldPath, order }) => ({ field: fieldPath, order }));
  return indexFields.map((_, equalityCount) =>
    formatIndex(
      collectionGroup,
      indexFields.slice(0, equalityCount).map(({ field }) => field),
      indexFields.slice(equalityCount),
    ),
  );
}
