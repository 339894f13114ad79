import { createConventionFixture } from '../../dev/benchmark/fixtures.js';
import { HOUR_MS, MINUTE_MS } from '../../domain/time.js';
import { addBroadcast } from '../../functions/notifications/addBroadcast.js';
import { sendBroadcast } from '../../functions/notifications/broadcasts.js';
import { createImportRow } from '../support/importRows.js';
import { gateway, registerDevice } from '../support/pushGateway.js';
import { backEnd } from '../support/server.js';

let convention;
let startedAt;

beforeEach(async () => {
  convention = await backEnd.createConvention();
  startedAt = Date.now();
});

function setElapsedMinutes(minuteCount) {
  jest.spyOn(backEnd.dependencies, 'getNow').mockReturnValue(startedAt + minuteCount * MINUTE_MS);
}

async function createRecipient(profileFields) {
  const member = await backEnd.createMember(convention, profileFields);
  return { ...member, device: await registerDevice(member) };
}

function listBroadcasts(conventionId = convention.id) {
  return backEnd.listRecords('broadcasts', { conventionId });
}

async function runTriggers(broadcasts) {
  for (const { id } of broadcasts ?? (await listBroadcasts())) {
    await backEnd.functions.sendBroadcast.run({ params: { broadcastId: id } });
  }
}

async function openTable(minuteCount, fields) {
  setElapsedMinutes(minuteCount);
  const table = await backEnd.createTable(convention, { host: convention.organizer, ...fields });
  await runTriggers();
  return table;
}

function runDigestJob(minuteCount) {
  setElapsedMinutes(minuteCount);
  return backEnd.functions.sendDueDigests.run({});
}

async function storeBroadcast(fields) {
  const batch = backEnd.firestore.batch();
  addBroadcast(backEnd.firestore, batch, {
    conventionId: convention.id,
    senderId: null,
    ...fields,
  });
  await batch.commit();
}

test('the first new table is pushed at once', async () => {
  const { device } = await createRecipient();

  const table = await openTable(0);

  expect(await gateway.listPushes(device)).toMatchObject([
    { title: 'New table: Catan', data: { tableId: table.id } },
  ]);
});

test('a new table writes no inbox document', async () => {
  const { userId } = await createRecipient();

  await openTable(0);

  expect(await backEnd.listRecords('notifications', { userId })).toEqual([]);
});

test('skips the host', async () => {
  const host = await createRecipient();

  await openTable(0, { host });

  expect(gateway.requests).toEqual([]);
});

test('skips a member with the toggle off', async () => {
  await createRecipient({ pushNewTables: false });

  await openTable(0);

  expect(gateway.requests).toEqual([]);
});

test('skips a former member', async () => {
  const formerMember = await createRecipient();
  await formerMember.callFunction('leaveConvention', { conventionId: convention.id });

  await openTable(0);

  expect(gateway.requests).toEqual([]);
});

test('a trigger that runs twice pushes once', async () => {
  const { device } = await createRecipient();
  await backEnd.createTable(convention);
  const broadcasts = await listBroadcasts();

  await runTriggers([...broadcasts, ...broadcasts]);

  expect(await gateway.listPushes(device)).toHaveLength(1);
});

test('the tables of the next 10 minutes become one digest at the end of them', async () => {
  const { device } = await createRecipient();
  await openTable(0);
  await openTable(1, { gameTitle: 'Azul' });
  await openTable(9, { gameTitle: 'Coup' });

  await runDigestJob(9);
  expect(await gateway.listTitles(device)).toEqual(['New table: Catan']);

  await runDigestJob(10);
  await runDigestJob(11);
  expect(await gateway.listTitles(device)).toEqual([
    'New table: Catan',
    '2 new tables at Harbor Con',
  ]);
});

test('a table just after a digest waits for the next one', async () => {
  const { device } = await createRecipient();
  await openTable(0);
  await openTable(1, { gameTitle: 'Azul' });
  await runDigestJob(10);

  await openTable(11, { gameTitle: 'Coup' });
  expect(await gateway.listTitles(device)).not.toContain('New table: Coup');

  await runDigestJob(20);
  expect(await gateway.listTitles(device)).toContain('New table: Coup');
});

test('a table after 10 quiet minutes is pushed at once', async () => {
  const { device } = await createRecipient();
  await openTable(0);

  await openTable(10, { gameTitle: 'Azul' });

  expect(await gateway.listTitles(device)).toEqual(['New table: Catan', 'New table: Azul']);
});

test('a host’s digest omits the host’s own tables', async () => {
  await openTable(0);
  const host = await createRecipient();
  await openTable(1, { gameTitle: 'Azul', host });
  await openTable(2, { gameTitle: 'Coup' });

  await runDigestJob(10);

  expect(await gateway.listTitles(host.device)).toEqual(['New table: Coup']);
});

test('a digest omits a table that was cancelled meanwhile', async () => {
  await openTable(0);
  const { device } = await createRecipient();
  const table = await openTable(1, { gameTitle: 'Azul' });
  await table.host.callFunction('cancelTable', { tableId: table.id });

  await runDigestJob(10);

  expect(await gateway.listPushes(device)).toEqual([]);
});

test('a digest has the current time and room of a table that moved meanwhile', async () => {
  await openTable(0);
  const { device } = await createRecipient();
  const table = await openTable(1, { gameTitle: 'Azul' });
  await table.host.callFunction('updateTable', {
    tableId: table.id,
    startAt: convention.getInstant('18:00'),
    roomId: convention.rooms[1].id,
  });

  await runDigestJob(10);

  expect(await gateway.listPushes(device)).toMatchObject([
    { title: 'New table: Azul', body: expect.stringMatching(/18:00–19:30.* · Library$/) },
  ]);
});

test('a digest that fails is sent by the next run', async () => {
  await openTable(0);
  const { device } = await createRecipient();
  await openTable(1, { gameTitle: 'Azul' });
  const workingConfig = gateway.config;
  gateway.config = { ...workingConfig, token: 'revoked-token' };
  await expect(runDigestJob(10)).rejects.toThrow('digests failed');

  gateway.config = workingConfig;
  await runDigestJob(11);

  expect(await gateway.listTitles(device)).toEqual(['New table: Azul']);
});

describe('an import', () => {
  /** Imports a table for each of `gameTitles`, and returns the data that identifies the import. */
  async function importTables(minuteCount, gameTitles) {
    setElapsedMinutes(minuteCount);
    const data = { conventionId: convention.id, importId: backEnd.createId() };
    const rows = gameTitles.map((gameTitle) => createImportRow(convention, { gameTitle }));
    await convention.organizer.callFunction('importTables', { ...data, fileName: 'a.csv', rows });
    await convention.organizer.callFunction('finishImport', data);
    await runTriggers();
    return data;
  }

  test('is one push with its table count', async () => {
    const { device } = await createRecipient();

    await importTables(0, ['Azul', 'Coup', 'Root']);

    expect(await gateway.listTitles(device)).toEqual(['3 new tables at Harbor Con']);
  });

  test('keeps the stored table count when its broadcast has no importId', async () => {
    const { device } = await createRecipient();
    await storeBroadcast({ type: 'new-tables', params: { tableCount: 483 } });

    await runTriggers();

    expect(await gateway.listTitles(device)).toEqual(['483 new tables at Harbor Con']);
  });

  test('is not pushed when it is undone before the digest', async () => {
    await openTable(0);
    const { device } = await createRecipient();
    const data = await importTables(1, ['Azul', 'Coup']);
    await convention.organizer.callFunction('undoImport', data);

    await runDigestJob(10);

    expect(await gateway.listPushes(device)).toEqual([]);
  });

  test('does not count a table that is cancelled before the digest', async () => {
    await openTable(0);
    const { device } = await createRecipient();
    const { importId } = await importTables(1, ['Azul', 'Coup', 'Root']);
    const [{ id: tableId }] = await backEnd.listRecords('tables', { importId });
    await convention.organizer.callFunction('cancelTable', { tableId });

    await runDigestJob(10);

    expect(await gateway.listTitles(device)).toEqual(['2 new tables at Harbor Con']);
  });
});

test('an announcement reaches a member whose toggles are off, during a digest window', async () => {
  await openTable(0);
  const { device } = await createRecipient({ pushNewTables: false, pushMyGames: false });
  const messageId = backEnd.createId();
  await backEnd.setFields(`messages/${messageId}`, { text: 'Hall B is closed', deleted: false });
  await storeBroadcast({ type: 'announcement', params: { messageId } });

  await runTriggers();

  expect(await gateway.listPushes(device)).toMatchObject([
    { title: 'Announcement from Harbor Con', body: 'Hall B is closed' },
  ]);
});

test('a stale broadcast is deleted without a push', async () => {
  await createRecipient();
  await backEnd.createTable(convention);
  jest.spyOn(backEnd.dependencies, 'getNow').mockReturnValue(Date.now() + 2 * HOUR_MS);

  await runTriggers();

  expect(gateway.requests).toEqual([]);
  expect(await listBroadcasts()).toEqual([]);
});

test('a retry resumes at the page that failed, so that nobody is notified twice', async () => {
  const { conventionId, organizerId, userIds } = await createConventionFixture(
    backEnd.dependencies,
    {
      memberCount: 600,
    },
  );
  await storeBroadcast({
    conventionId,
    senderId: organizerId,
    type: 'new-tables',
    params: { tableCount: 2 },
  });
  const [{ id }] = await listBroadcasts(conventionId);
  const sendToMany = jest
    .fn()
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new Error('gateway is down'));
  const dependencies = { ...backEnd.dependencies, pushService: { sendToMany } };
  await expect(sendBroadcast(dependencies, id)).rejects.toThrow('gateway is down');

  await sendBroadcast(dependencies, id);

  const [firstPage, , retriedPage] = sendToMany.mock.calls.map(([pageUserIds]) => pageUserIds);
  expect([...firstPage, ...retriedPage].sort()).toEqual(userIds.sort());
});
