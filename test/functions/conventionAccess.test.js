import { backEnd, expectRefusal } from '../support/server.js';

const ANY_ID = 'A'.repeat(20);

// Each entry is a callable's name, its valid data, and one invalid field with its value.
const ORGANIZER_CALLABLES = [
  ['updateConvention', { name: 'Other' }, 'timezone', null],
  ['deleteConvention', { name: 'Harbor Con' }, 'name', 7],
  ['createRoom', { roomId: ANY_ID, name: 'Attic' }, 'name', 'x'.repeat(121)],
  ['renameRoom', { roomId: ANY_ID, name: 'Attic' }, 'name', ''],
  ['reorderRooms', { roomIds: [ANY_ID] }, 'roomIds', ['a/b']],
  ['deleteRoom', { roomId: ANY_ID }, 'roomId', 'a/b'],
  ['setMemberRole', { userId: ANY_ID, role: 'organizer' }, 'role', 'owner'],
  ['removeMember', { userId: ANY_ID }, 'userId', 'a/b'],
  ['allowMember', { userId: ANY_ID }, 'userId', undefined],
];
const MEMBER_CALLABLES = [...ORGANIZER_CALLABLES, ['leaveConvention', {}, 'conventionId', 'a/b']];

let convention;
let attendee;
let outsider;

beforeAll(async () => {
  convention = await backEnd.createConvention();
  attendee = await backEnd.createMember(convention);
  outsider = (await backEnd.createConvention()).organizer;
});

function callAs(user, name, data) {
  return backEnd.callFunction(user?.userId, name, { conventionId: convention.id, ...data });
}

describe.each(MEMBER_CALLABLES)('%s', (name, data, field, invalidValue) => {
  test('refuses a signed-out caller', async () => {
    await expectRefusal(callAs(null, name, data), 'signed-out');
  });

  test('refuses the organizer of another convention', async () => {
    await expectRefusal(callAs(outsider, name, data), 'not-member');
  });

  test(`refuses an invalid ${field} and names it`, async () => {
    const call = callAs(convention.organizer, name, { ...data, [field]: invalidValue });

    await expectRefusal(call, 'invalid-field', { field });
  });
});

test.each(ORGANIZER_CALLABLES)('%s refuses an attendee', async (name, data) => {
  await expectRefusal(callAs(attendee, name, data), 'not-organizer');
});
