import { LIMITS } from '../../domain/limits.js';
import { createImportRow } from '../support/importRows.js';
import { backEnd, expectRefusal } from '../support/server.js';

/** Imports one row for each item of `rowFields`, as the organizer. */
async function importRows(convention, rowFields, importId = backEnd.createId()) {
  const { organizer, id: conventionId } = convention;
  const rows = rowFields.map((fields) => createImportRow(convention, fields));
  const data = { conventionId, importId };
  const { refusedRows } = await organizer.callFunction('importTables', {
    ...data,
    fileName: 'a.csv',
    rows,
  });
  const { tableCount } = await organizer.callFunction('finishImport', data);
  return { data, refusedRows, tableCount };
}

function listTables(convention) {
  return backEnd.listRecords('tables', { conventionId: convention.id, withdrawn: false });
}

let convention;
beforeEach(async () => {
  convention = await backEnd.createConvention();
});

describe('importTables', () => {
  test('creates a table without a personal host', async () => {
    await importRows(convention, [{ note: 'Teaching' }]);

    expect(await listTables(convention)).toMatchObject([
      {
        gameTitle: 'Catan',
        roomId: convention.rooms[0].id,
        hostId: null,
        note: 'Teaching',
        status: 'open',
      },
    ]);
  });

  test('creates each missing room once, whatever its case', async () => {
    await importRows(convention, [
      { roomName: 'Café' },
      { roomName: 'CAFE', seats: 5 },
      { roomName: 'library' },
    ]);

    const rooms = await backEnd.listRecords('rooms', { conventionId: convention.id });
    expect(rooms.map(({ name }) => name).sort()).toEqual(['Café', 'Library', 'Room A']);
  });

  test('adds nothing on a second import', async () => {
    await importRows(convention, [{}]);

    const { tableCount } = await importRows(convention, [{}]);

    expect(tableCount).toBe(0);
    expect(await listTables(convention)).toHaveLength(1);
  });

  test('creates two tables for two identical rows', async () => {
    await importRows(convention, [{ occurrenceIndex: 0 }, { occurrenceIndex: 1 }]);

    expect(await listTables(convention)).toHaveLength(2);
  });

  test('updates the table of a changed row with an Id, and tells its player', async () => {
    await importRows(convention, [{ externalId: 'A1' }]);
    const [{ id: tableId }] = await listTables(convention);
    const player = await backEnd.createMember(convention);
    await player.callFunction('signUpForTable', { tableId });
    const startAt = convention.getInstant('16:00');

    await importRows(convention, [{ externalId: 'A1', startAt }]);

    expect(await listTables(convention)).toMatchObject([{ id: tableId, startAt, seatedCount: 1 }]);
    expect(await backEnd.listRecords('notifications', { userId: player.userId })).toMatchObject([
      { type: 'table-changed' },
    ]);
  });

  test('keeps an edit made in the app when the row is unchanged', async () => {
    await importRows(convention, [{ externalId: 'A1' }]);
    const [{ id: tableId }] = await listTables(convention);
    await convention.organizer.callFunction('updateTable', { tableId, seats: 6 });

    await importRows(convention, [{ externalId: 'A1' }]);

    expect(await listTables(convention)).toMatchObject([{ seats: 6 }]);
  });

  test('keeps the note when the changed file has no Note column', async () => {
    await importRows(convention, [{ externalId: 'A1', note: 'Teaching' }]);

    await importRows(convention, [{ externalId: 'A1', seats: 5 }]);

    expect(await listTables(convention)).toMatchObject([{ seats: 5, note: 'Teaching' }]);
  });

  test.each([
    ['CATAN', 13],
    ['Azul', null],
  ])(
    'without a BoardGameGeek id column, the title %s leaves gameBggId %p',
    async (gameTitle, gameBggId) => {
      await importRows(convention, [{ externalId: 'A1', gameBggId: 13 }]);

      await importRows(convention, [{ externalId: 'A1', gameTitle }]);

      expect(await listTables(convention)).toMatchObject([{ gameTitle, gameBggId }]);
    },
  );

  test('reports a changed row whose table is cancelled', async () => {
    await importRows(convention, [{ externalId: 'A1' }]);
    const [{ id: tableId }] = await listTables(convention);
    await convention.organizer.callFunction('cancelTable', { tableId });

    const { refusedRows } = await importRows(convention, [{}, { externalId: 'A1', seats: 5 }]);

    expect(refusedRows).toEqual([{ rowIndex: 1, reason: 'table-cancelled' }]);
  });

  test('requests one push for an import, also when its calls are repeated', async () => {
    const { data } = await importRows(convention, [{ seats: 3 }, { seats: 4 }]);

    await importRows(convention, [{ seats: 3 }, { seats: 4 }], data.importId);

    expect(await backEnd.listRecords('broadcasts', { conventionId: convention.id })).toMatchObject([
      { type: 'new-tables', params: { tableCount: 2 } },
    ]);
  });

  test('refuses a row outside the convention', async () => {
    const rowFields = [{ startAt: convention.getInstant('14:00', 3) }];

    await expectRefusal(importRows(convention, rowFields), 'import-outside-convention');
  });

  test('refuses rows that need more than 200 rooms', async () => {
    const rowFields = Array.from({ length: 199 }, (_, index) => ({ roomName: `Hall ${index}` }));

    await expectRefusal(importRows(convention, rowFields), 'room-limit');
  });

  test('refuses rows past the table limit, counting earlier imports', async () => {
    jest.replaceProperty(LIMITS, 'tableCount', 2);
    await importRows(convention, [{ seats: 3 }, { seats: 4 }]);

    await expectRefusal(importRows(convention, [{ seats: 5 }]), 'table-limit-reached');
  });

  test('counts a table that a host opened between two imports towards the limit', async () => {
    jest.replaceProperty(LIMITS, 'tableCount', 2);
    await importRows(convention, [{ seats: 3 }]);
    await backEnd.createTable(convention);

    await expectRefusal(importRows(convention, [{ seats: 5 }]), 'table-limit-reached');
  });

  test('does not count an undone import towards the table limit', async () => {
    jest.replaceProperty(LIMITS, 'tableCount', 2);
    const { data } = await importRows(convention, [{ seats: 3 }, { seats: 4 }]);
    await convention.organizer.callFunction('undoImport', data);

    expect(await importRows(convention, [{ seats: 5 }])).toMatchObject({ tableCount: 1 });
  });

  test('names the row and field of an invalid value', async () => {
    await expect(importRows(convention, [{}, { seats: 21 }])).rejects.toThrow(
      'rows.1.seats must be an integer from 1 to 20, received 21',
    );
  });
});

test('previewImport sorts rows into new and changed', async () => {
  await importRows(convention, [{ externalId: 'A1' }, { externalId: 'A2' }]);
  const rows = [{ externalId: 'A1' }, { externalId: 'A2', seats: 5 }, { roomName: 'Attic' }].map(
    (fields) => createImportRow(convention, fields),
  );

  const preview = await convention.organizer.callFunction('previewImport', {
    conventionId: convention.id,
    rows,
  });

  expect(preview).toEqual({
    createdRowIndexes: [2],
    updatedRowIndexes: [1],
    newRoomNames: ['Attic'],
  });
});

test('listImports lists the newest import first', async () => {
  const first = await importRows(convention, [{ seats: 3 }]);
  const second = await importRows(convention, [{ seats: 4 }]);

  const { imports } = await convention.organizer.callFunction('listImports', {
    conventionId: convention.id,
  });

  expect(imports).toMatchObject([
    { importId: second.data.importId, fileName: 'a.csv' },
    { importId: first.data.importId, fileName: 'a.csv' },
  ]);
});

describe('undoImport', () => {
  test('withdraws only the tables of that import that nobody has joined', async () => {
    const { data } = await importRows(convention, [
      { gameTitle: 'Joined' },
      { gameTitle: 'Empty' },
    ]);
    await importRows(convention, [{ gameTitle: 'Later import' }]);
    const joinedTable = (await listTables(convention)).find(
      ({ gameTitle }) => gameTitle === 'Joined',
    );
    await convention.organizer.callFunction('signUpForTable', { tableId: joinedTable.id });

    await convention.organizer.callFunction('undoImport', data);

    const titles = (await listTables(convention)).map(({ gameTitle }) => gameTitle);
    expect(titles.sort()).toEqual(['Joined', 'Later import']);
  });

  test('lets the same rows be imported again', async () => {
    const { data } = await importRows(convention, [{}]);
    await convention.organizer.callFunction('undoImport', data);

    await importRows(convention, [{}]);

    expect(await listTables(convention)).toMatchObject([{ status: 'open' }]);
  });
});

describe.each(['previewImport', 'importTables', 'finishImport', 'listImports', 'undoImport'])(
  '%s',
  (name) => {
    test.each([
      ['signed-out', async () => ({ userId: null })],
      ['not-member', () => backEnd.createUser()],
      ['not-organizer', () => backEnd.createMember(convention)],
    ])('refuses a caller with %s', async (reason, createCaller) => {
      const { userId } = await createCaller();
      const data = {
        conventionId: convention.id,
        importId: backEnd.createId(),
        fileName: 'a.csv',
        rows: [createImportRow(convention)],
      };

      await expectRefusal(backEnd.callFunction(userId, name, data), reason);
    });
  },
);
