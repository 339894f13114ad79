import { getRequiredIndex } from './indexRequirements.js';
import { extractQueries } from './queryExtraction.js';

function listRequiredIndexes(source, otherSources) {
  const queries = extractQueries({ 'main.js': source, ...otherSources });
  return queries.map(getRequiredIndex).filter(Boolean);
}

test.each([
  `firestore.collection('tables').where('a', '==', 1).where('b', 'in', [1, 2])`,
  `firestore.collection('tables').where('a', '>', 1).orderBy('a')`,
  `firestore.collection('tables').where('a', '==', 1).orderBy(FieldPath.documentId())`,
])('requires no composite index for %s', (source) => {
  expect(listRequiredIndexes(source)).toEqual([]);
});

test('traces a chain through a variable and an imported function', () => {
  const helper = `export function queryOpen() {
    return firestore.collection('tables').where('status', '==', 'open');
  }`;
  const source = `import { queryOpen } from './helper.js';
    const open = queryOpen();
    open.where('endAt', '<', 1).limit(5);`;

  expect(listRequiredIndexes(source, { 'helper.js': helper })).toEqual([
    'tables where (status) order by endAt ASCENDING',
  ]);
});

test('requires an index for each form of a query with an optional filter', () => {
  const source = `query(collection(firestore, 'memberships'), ...[
    where('status', '==', 'active'), role && where('role', '==', role), orderBy('name', 'desc'),
  ].filter(Boolean));`;

  expect(listRequiredIndexes(source)).toEqual([
    'memberships where (status) order by name DESCENDING',
    'memberships where (role, status) order by name DESCENDING',
  ]);
});

test('rejects a sorted query whose collection cannot be traced', () => {
  const source = `export function readNewest({ base }) { return base.orderBy('sentAt').get(); }`;

  expect(() => listRequiredIndexes(source)).toThrow('the sorted query at main.js:1');
});
