import { createImportRow } from '../support/importRows.js';
import { backEnd } from '../support/server.js';

const NOTE = 'Ring me on 555 0100';

let convention;
let user;
let otherUser;

beforeEach(async () => {
  convention = await backEnd.createConvention();
  [user, otherUser] = await backEnd.createMembers(convention, 2);
});

function getTable({ id }) {
  return backEnd.getRecord(`tables/${id}`);
}

async function createTransferredTable(creator, newHost) {
  const table = await backEnd.createTable(convention, {
    host: creator,
    players: [newHost],
    note: NOTE,
  });
  await creator.callFunction('transferTable', { tableId: table.id, hostId: newHost.userId });
  return table;
}

function importProgrammeNote(note) {
  return convention.organizer.callFunction('importTables', {
    conventionId: convention.id,
    importId: backEnd.createId(),
    fileName: 'programme.csv',
    rows: [createImportRow(convention, { externalId: 'catan-1', note })],
  });
}

test('erases the note of a table that the user hosts', async () => {
  const table = await backEnd.createTable(convention, { host: user, note: NOTE });

  await user.callFunction('deleteAccount');

  expect(await getTable(table)).toMatchObject({ gameTitle: 'Catan', note: null });
});

test('erases the note of a table in a convention that the user has left', async () => {
  const table = await backEnd.createTable(convention, { host: user, note: NOTE });
  await user.callFunction('leaveConvention', { conventionId: convention.id });

  await user.callFunction('deleteAccount');

  expect(await getTable(table)).toMatchObject({ note: null });
});

test('erases the note of a table that the user transferred', async () => {
  const table = await createTransferredTable(user, otherUser);

  await user.callFunction('deleteAccount');

  expect(await getTable(table)).toMatchObject({ status: 'open', note: null });
});

test('advances updatedAt, so that phones replace their cached note', async () => {
  const table = await createTransferredTable(user, otherUser);
  const { updatedAt } = await getTable(table);

  await user.callFunction('deleteAccount');

  expect((await getTable(table)).updatedAt).toBeGreaterThan(updatedAt);
});

test('erases a note that the user wrote on the table of another creator', async () => {
  const table = await createTransferredTable(otherUser, user);
  await user.callFunction('updateTable', { tableId: table.id, note: 'Find me by the door' });

  await user.callFunction('deleteAccount');

  expect(await getTable(table)).toMatchObject({ note: null, noteEditorId: null });
});

test('keeps a note that the next host wrote on the table of the user', async () => {
  const table = await createTransferredTable(user, otherUser);
  await otherUser.callFunction('updateTable', { tableId: table.id, note: 'Beginners welcome' });

  await user.callFunction('deleteAccount');

  expect(await getTable(table)).toMatchObject({ note: 'Beginners welcome' });
});

test('keeps a note that the user imported from a programme', async () => {
  await importProgrammeNote('Beginners welcome');
  await importProgrammeNote('Experts only');

  await convention.organizer.callFunction('deleteAccount');

  expect(await backEnd.listRecords('tables', { conventionId: convention.id })).toMatchObject([
    { note: 'Experts only' },
  ]);
});
