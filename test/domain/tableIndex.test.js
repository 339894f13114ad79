import { getTableIndexer } from '../../domain/tableIndex.js';
import { buildTable, CONVENTION, mapTablesById } from '../support/tableRows.js';

const AZUL = buildTable('Azul', { time: '13:00' });
const CATAN = buildTable('Catan', { time: '14:00' });
const ROOT = buildTable('Root', { time: '15:00' });

function indexAfterChange(changedTables) {
  const indexTables = getTableIndexer(CONVENTION.timezone);
  const previousRecords = indexTables(mapTablesById([ROOT, AZUL, CATAN]));
  const records = indexTables(mapTablesById(changedTables));
  return { previousRecords, records, titles: records.map(({ table }) => table.gameTitle) };
}

test('reuses the record of an unchanged table', () => {
  const { previousRecords, records } = indexAfterChange([AZUL, CATAN, { ...ROOT, seatedCount: 1 }]);

  expect(records[0]).toBe(previousRecords[0]);
});

test('moves a table whose start changed', () => {
  const { titles } = indexAfterChange([buildTable('Azul', { time: '14:30' }), CATAN, ROOT]);

  expect(titles).toEqual(['Catan', 'Azul', 'Root']);
});

test('follows added and withdrawn tables', () => {
  const { titles } = indexAfterChange([AZUL, ROOT, buildTable('Hive', { time: '12:00' })]);

  expect(titles).toEqual(['Hive', 'Azul', 'Root']);
});
