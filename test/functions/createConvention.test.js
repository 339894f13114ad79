import { getMembershipId } from '../../domain/ids.js';
import { JOIN_CODE_ALPHABET } from '../../domain/joinCode.js';
import { backEnd, expectRefusal } from '../support/server.js';

const FIELDS = {
  name: 'Harbor Con',
  startDate: '2030-03-15',
  endDate: '2030-03-17',
  timezone: 'Europe/Helsinki',
  signupOpensAt: Date.parse('2030-03-01T10:00Z'),
  signupClosesAt: Date.parse('2030-03-17T20:00Z'),
};

function buildRequest(fields) {
  return { ...FIELDS, conventionId: backEnd.createId(), roomNames: ['Main Hall'], ...fields };
}

test('stores the convention with an unambiguous join code', async () => {
  const user = await backEnd.createUser();

  const { conventionId, joinCode } = await user.callFunction('createConvention', buildRequest());

  expect(joinCode).toMatch(new RegExp(`^[${JOIN_CODE_ALPHABET}]{6}$`));
  expect(await backEnd.getRecord(`conventions/${conventionId}`)).toMatchObject({
    ...FIELDS,
    joinCode,
  });
});

test('makes the creator the only organizer', async () => {
  const convention = await backEnd.createConvention();
  const { userId } = convention.organizer;

  const membership = await backEnd.getRecord(
    `memberships/${getMembershipId(convention.id, userId)}`,
  );

  expect(membership).toMatchObject({ role: 'organizer', status: 'active', displayName: 'Elena' });
  expect(convention.organizerIds).toEqual([userId]);
});

test('creates the rooms in the given order', async () => {
  const { rooms } = await backEnd.createConvention({ roomNames: ['Library', ' Café ', 'Attic'] });

  expect(rooms.map((room) => room.name)).toEqual(['Library', 'Café', 'Attic']);
});

test('returns the same code and adds no room on a repeat', async () => {
  const user = await backEnd.createUser();
  const request = buildRequest();
  const firstResult = await user.callFunction('createConvention', request);

  const secondResult = await user.callFunction('createConvention', request);

  expect(secondResult).toEqual(firstResult);
  expect(await backEnd.listRecords('rooms', { conventionId: request.conventionId })).toHaveLength(
    1,
  );
});

test('refuses the id of another user’s convention', async () => {
  const convention = await backEnd.createConvention();
  const user = await backEnd.createUser();

  const call = user.callFunction('createConvention', buildRequest({ conventionId: convention.id }));

  await expectRefusal(call, 'id-taken');
});

test('does not reveal the join code to a removed creator who repeats the request', async () => {
  const { id: conventionId, organizer: creator, joinCode } = await backEnd.createConvention();
  const successor = await backEnd.createMember({ joinCode });
  await creator.callFunction('setMemberRole', {
    conventionId,
    userId: successor.userId,
    role: 'organizer',
  });
  await successor.callFunction('removeMember', { conventionId, userId: creator.userId });

  const call = creator.callFunction('createConvention', buildRequest({ conventionId }));

  await expectRefusal(call, 'id-taken');
});

test('refuses a signed-out caller', async () => {
  await expectRefusal(backEnd.callFunction(null, 'createConvention', buildRequest()), 'signed-out');
});

test('refuses a user without a profile', async () => {
  const user = await backEnd.createUser({ hasProfile: false });

  await expectRefusal(user.callFunction('createConvention', buildRequest()), 'profile-missing');
});

test.each([
  ['conventionId', 'a/b'],
  ['name', '  '],
  ['startDate', '2030-02-30'],
  ['endDate', '2030-03-14'],
  ['endDate', '2030-03-29'],
  ['timezone', 'Europe/Atlantis'],
  ['signupOpensAt', FIELDS.signupOpensAt + 1],
  ['signupClosesAt', FIELDS.signupOpensAt],
  ['roomNames', []],
  ['roomNames', ['Café', 'cafe']],
  ['roomNames', ['Hall', 7]],
])('refuses %s %j and names the field', async (field, value) => {
  const call = backEnd.callFunction('anyone', 'createConvention', buildRequest({ [field]: value }));

  await expectRefusal(call, 'invalid-field', { field });
});
