import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { subscribeToTableChanges } from '../../firebase/tableChanges.js';
import { getClientFirestore } from '../support/rules.js';
import { backEnd } from '../support/server.js';

let convention;
beforeEach(async () => {
  convention = await backEnd.createConvention();
});

/** Returns `{ titles, cursor }` of the first call to `onChanges`. */
function readChanges(startCursor, firestore = getClientFirestore(convention.organizer)) {
  return new Promise((resolve, reject) => {
    const unsubscribe = subscribeToTableChanges(firestore, convention.id, startCursor, {
      onChanges(tables, cursor) {
        unsubscribe();
        resolve({ titles: tables.map((table) => table.gameTitle).sort(), cursor });
      },
      onError: reject,
    });
  });
}

function createTables(gameTitles) {
  const host = convention.organizer;
  return Promise.all(
    gameTitles.map((gameTitle) => backEnd.createTable(convention, { host, gameTitle })),
  );
}

test('reads every table without a cursor', async () => {
  await createTables(['Azul', 'Catan']);

  expect((await readChanges(null)).titles).toEqual(['Azul', 'Catan']);
});

test('reads only the tables that changed after the cursor', async () => {
  const [azul] = await createTables(['Azul', 'Catan']);
  const { cursor } = await readChanges(null);

  await backEnd.setTableFields(azul.id, { seats: 3 });

  expect((await readChanges(cursor)).titles).toEqual(['Azul']);
});

test('reads nothing and keeps the cursor when no table changed', async () => {
  await createTables(['Azul', 'Catan']);
  const { cursor } = await readChanges(null);

  expect(await readChanges(cursor)).toEqual({ titles: [], cursor });
});

test('ignores the empty snapshot that the SDK emits offline', async () => {
  await createTables(['Azul']);
  const firestore = getClientFirestore(convention.organizer);
  await disableNetwork(firestore);

  const changes = readChanges(null, firestore);
  await enableNetwork(firestore);

  expect((await changes).titles).toEqual(['Azul']);
});
