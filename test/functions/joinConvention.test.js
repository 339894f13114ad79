import { getMembershipId } from '../../domain/ids.js';
import { LIMITS } from '../../domain/limits.js';
import { MINUTE_MS } from '../../domain/time.js';
import { backEnd, expectRefusal } from '../support/server.js';

// No generated code has a zero.
const UNKNOWN_CODE = '000000';

let convention;
let user;

beforeEach(async () => {
  convention = await backEnd.createConvention();
  user = await backEnd.createUser({ displayName: 'Zoë' });
});

function joinWithCode(joinCode) {
  return user.callFunction('joinConvention', { joinCode });
}

function getMembership({ userId }) {
  return backEnd.getRecord(`memberships/${getMembershipId(convention.id, userId)}`);
}

async function enterWrongCodes(attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await expectRefusal(joinWithCode(UNKNOWN_CODE), 'join-code-unknown');
  }
}

test('adds the user as an attendee', async () => {
  const result = await joinWithCode(convention.joinCode);

  expect(result).toEqual({ conventionId: convention.id });
  expect(await getMembership(user)).toMatchObject({
    role: 'attendee',
    status: 'active',
    displayName: 'Zoë',
    searchName: 'zoe',
    searchPrefixes: ['', 'z', 'zo', 'zoe'],
  });
});

test('accepts a code in lower case with spaces and a hyphen', async () => {
  const code = convention.joinCode.toLowerCase();

  const result = await joinWithCode(` ${code.slice(0, 3)}-${code.slice(3)} `);

  expect(result).toEqual({ conventionId: convention.id });
});

test('leaves the membership unchanged when an organizer enters the code', async () => {
  const membership = await getMembership(convention.organizer);

  await convention.organizer.callFunction('joinConvention', { joinCode: convention.joinCode });

  expect(await getMembership(convention.organizer)).toEqual(membership);
});

test('admits a member who has left', async () => {
  await joinWithCode(convention.joinCode);
  await user.callFunction('leaveConvention', { conventionId: convention.id });

  await joinWithCode(convention.joinCode);

  expect(await getMembership(user)).toMatchObject({ status: 'active' });
});

test('admits the user after one wrong code fewer than the limit', async () => {
  await enterWrongCodes(LIMITS.wrongJoinCodeCount - 1);

  expect(await joinWithCode(convention.joinCode)).toEqual({ conventionId: convention.id });
});

test('refuses even the right code at the limit of wrong codes', async () => {
  await enterWrongCodes(LIMITS.wrongJoinCodeCount);

  await expectRefusal(joinWithCode(convention.joinCode), 'join-code-rate-limit');
});

test('admits the user again when the limit’s window has passed', async () => {
  await enterWrongCodes(LIMITS.wrongJoinCodeCount);
  const windowEndAt = Date.now() + LIMITS.wrongJoinCodeWindowMin * MINUTE_MS;
  jest.spyOn(backEnd.dependencies, 'getNow').mockReturnValue(windowEndAt);

  expect(await joinWithCode(convention.joinCode)).toEqual({ conventionId: convention.id });
});

test('refuses a signed-out caller', async () => {
  const call = backEnd.callFunction(null, 'joinConvention', { joinCode: convention.joinCode });

  await expectRefusal(call, 'signed-out');
});

test('refuses a user whose account deletion has started', async () => {
  await backEnd.setFields(`deletedUsers/${user.userId}`, {});

  await expectRefusal(joinWithCode(convention.joinCode), 'account-deleted');
});

test('refuses a malformed code and names the field', async () => {
  await expectRefusal(joinWithCode('K7/2QX'), 'invalid-field', { field: 'joinCode' });
});
