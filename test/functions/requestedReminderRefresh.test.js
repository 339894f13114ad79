import { gateway, registerDevice } from '../support/pushGateway.js';
import { backEnd } from '../support/server.js';

let convention;
let user;

beforeEach(async () => {
  convention = await backEnd.createConvention();
  user = await backEnd.createMember(convention);
});

function listRequests() {
  return backEnd.listRecords('reminderRefreshes', { userId: user.userId });
}

async function leaveSeat() {
  const table = await backEnd.createTable(convention, { players: [user] });
  await user.callFunction('leaveTable', { tableId: table.id });
}

async function runTrigger() {
  const [{ id }] = await listRequests();
  const data = await backEnd.firestore.doc(`reminderRefreshes/${id}`).get();
  await backEnd.functions.sendRequestedReminderRefresh.run({ data });
}

test('a player who leaves a seat gets a silent push on their other phone', async () => {
  const device = await registerDevice(user);
  await leaveSeat();

  await runTrigger();

  expect(await gateway.listPushes(device)).toEqual([
    { id: convention.id, data: expect.objectContaining({ type: 'own-change' }) },
  ]);
});

test('the trigger deletes its request', async () => {
  await leaveSeat();

  await runTrigger();

  expect(await listRequests()).toEqual([]);
});

test.each([
  ['cancelTable', {}],
  ['updateTable', { gameTitle: 'Azul' }],
])('%s by the host requests a refresh', async (callableName, fields) => {
  const table = await backEnd.createTable(convention, { host: user });

  await user.callFunction(callableName, { tableId: table.id, ...fields });

  expect(await listRequests()).toHaveLength(1);
});

test('a sign-up requests no refresh', async () => {
  const table = await backEnd.createTable(convention);

  await user.callFunction('signUpForTable', { tableId: table.id });

  expect(await listRequests()).toEqual([]);
});

test('leaving the reserve requests no refresh', async () => {
  const seatedPlayer = await backEnd.createMember(convention);
  const table = await backEnd.createTable(convention, { seats: 1, players: [seatedPlayer, user] });

  await user.callFunction('leaveTable', { tableId: table.id });

  expect(await listRequests()).toEqual([]);
});
