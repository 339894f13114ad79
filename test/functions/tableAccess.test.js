import { getMembershipId, getSignupId } from '../../domain/ids.js';
import { backEnd, expectRefusal } from '../support/server.js';

const MANAGER_CALLABLES = [
  'updateTable',
  'cancelTable',
  'transferTable',
  'removePlayer',
  'allowPlayer',
  'seatWalkIn',
];
const TABLE_CALLABLES = [
  ...MANAGER_CALLABLES,
  'signUpForTable',
  'leaveTable',
  'switchTable',
  'getContactNote',
];

let users;
let table;
let otherTable;

beforeAll(async () => {
  const convention = await backEnd.createConvention();
  users = { organizer: convention.organizer, outsider: await backEnd.createUser() };
  for (const name of ['host', 'seated', 'reserve', 'bystander', 'removed']) {
    users[name] = await backEnd.createMember(convention, { contactNote: `Note of ${name}` });
  }
  const membershipId = getMembershipId(convention.id, users.removed.userId);
  await backEnd.setFields(`memberships/${membershipId}`, { status: 'removed' });
  const players = [users.seated, users.reserve];
  table = await backEnd.createTable(convention, { host: users.host, seats: 1, players });
  otherTable = await backEnd.createTable(convention);
});

/** Calls `name` with data that is valid for each of TABLE_CALLABLES. */
function callTableFunction(callerId, name, tableId = table.id) {
  const { userId } = users.seated;
  return backEnd.callFunction(callerId, name, {
    tableId,
    fromTableId: otherTable.id,
    toTableId: tableId,
    userId,
    hostId: userId,
    signupId: getSignupId(tableId, userId),
  });
}

describe.each(TABLE_CALLABLES)('%s', (name) => {
  test('refuses a signed-out caller', async () => {
    await expectRefusal(callTableFunction(null, name), 'signed-out');
  });

  test('refuses a non-member', async () => {
    await expectRefusal(callTableFunction(users.outsider.userId, name), 'not-member');
  });

  test('refuses a removed member', async () => {
    await expectRefusal(callTableFunction(users.removed.userId, name), 'not-member');
  });

  test('refuses an unknown table', async () => {
    const call = callTableFunction(users.organizer.userId, name, backEnd.createId());

    await expectRefusal(call, 'table-not-found');
  });
});

test.each(MANAGER_CALLABLES)('%s refuses a seated player', async (name) => {
  await expectRefusal(callTableFunction(users.seated.userId, name), 'not-host');
});

describe('getContactNote', () => {
  function getContactNote(viewer, owner) {
    const data = { tableId: table.id, userId: users[owner].userId };
    return users[viewer].callFunction('getContactNote', data);
  }

  test.each([
    ['host', 'seated'],
    ['host', 'reserve'],
    ['organizer', 'seated'],
    ['seated', 'host'],
  ])('shows the %s user the note of the %s user', async (viewer, owner) => {
    expect(await getContactNote(viewer, owner)).toEqual({ contactNote: `Note of ${owner}` });
  });

  test.each([
    ['reserve', 'host'],
    ['bystander', 'host'],
    ['organizer', 'host'],
    ['seated', 'reserve'],
    ['host', 'bystander'],
    ['organizer', 'bystander'],
  ])('hides from the %s user the note of the %s user', async (viewer, owner) => {
    await expectRefusal(getContactNote(viewer, owner), 'contact-note-hidden');
  });
});
