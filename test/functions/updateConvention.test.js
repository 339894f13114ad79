import { LIMITS } from '../../domain/limits.js';
import { addDays } from '../../domain/time.js';
import { backEnd, expectRefusal } from '../support/server.js';

let convention;

beforeEach(async () => {
  convention = await backEnd.createConvention();
});

function updateConvention(fields) {
  return convention.organizer.callFunction('updateConvention', {
    conventionId: convention.id,
    ...fields,
  });
}

function getConvention() {
  return backEnd.getRecord(`conventions/${convention.id}`);
}

function createTableAt(time, dayIndex) {
  return backEnd.createTable(convention, { startAt: convention.getInstant(time, dayIndex) });
}

test('changes only the given fields', async () => {
  const before = await getConvention();

  await updateConvention({ name: 'Harbor Con 2' });

  expect(await getConvention()).toEqual({ ...before, name: 'Harbor Con 2' });
});

test('refuses a closing time before the stored opening time', async () => {
  const call = updateConvention({ signupClosesAt: convention.signupOpensAt });

  await expectRefusal(call, 'invalid-field', { field: 'signupClosesAt' });
});

test('refuses an end date too long after the stored start date', async () => {
  const endDate = addDays(convention.startDate, LIMITS.conventionDayCount);

  await expectRefusal(updateConvention({ endDate }), 'invalid-field', { field: 'endDate' });
});

describe('join code', () => {
  let joinCode;

  beforeEach(() => {
    joinCode = backEnd.createId().slice(0, LIMITS.joinCodeLength).toUpperCase();
  });

  test('admits users with the new code', async () => {
    const user = await backEnd.createUser();

    await updateConvention({ joinCode: joinCode.toLowerCase() });

    expect(await user.callFunction('joinConvention', { joinCode })).toEqual({
      conventionId: convention.id,
    });
  });

  test('stops admitting users with the old code', async () => {
    await updateConvention({ joinCode });

    await expectRefusal(backEnd.createMember(convention), 'join-code-unknown');
  });

  test('accepts a repeat', async () => {
    await updateConvention({ joinCode });

    await updateConvention({ joinCode });

    expect(await backEnd.listRecords('joinCodes', { conventionId: convention.id })).toMatchObject([
      { id: joinCode },
    ]);
  });

  test('refuses the code of another convention and saves no other field', async () => {
    const otherConvention = await backEnd.createConvention();
    const before = await getConvention();

    await expectRefusal(
      updateConvention({ name: 'Other', joinCode: otherConvention.joinCode }),
      'join-code-taken',
    );

    expect(await getConvention()).toEqual(before);
  });

  test('gives a code to only one of two conventions that ask at once', async () => {
    const other = await backEnd.createConvention();

    const results = await Promise.allSettled([
      updateConvention({ joinCode }),
      other.organizer.callFunction('updateConvention', { conventionId: other.id, joinCode }),
    ]);

    expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('counts each attempt against the limit on guesses', async () => {
    const takenCode = (await backEnd.createConvention()).joinCode;
    for (let attempt = 0; attempt < LIMITS.wrongJoinCodeCount; attempt += 1) {
      await expectRefusal(updateConvention({ joinCode: takenCode }), 'join-code-taken');
    }

    await expectRefusal(updateConvention({ joinCode: takenCode }), 'join-code-rate-limit');
  });
});

describe('dates and time zone', () => {
  test('refuses shorter dates with the number of tables outside them', async () => {
    await Promise.all([0, 1, 2].map((dayIndex) => createTableAt('14:00', dayIndex)));
    const secondDay = addDays(convention.startDate, 1);

    const call = updateConvention({ startDate: secondDay, endDate: secondDay });

    await expectRefusal(call, 'dates-exclude-tables', { tableCount: 2 });
  });

  test('counts a table that starts within the new dates but ends after them', async () => {
    await createTableAt('04:30', 0);

    const call = updateConvention({ endDate: convention.startDate });

    await expectRefusal(call, 'dates-exclude-tables', { tableCount: 1 });
  });

  test('accepts a last day whose table runs after midnight', async () => {
    await createTableAt('00:30', 0);

    await updateConvention({ endDate: convention.startDate });

    expect(await getConvention()).toMatchObject({ endDate: convention.startDate });
  });

  test('refuses a new time zone with the number of tables', async () => {
    await createTableAt('14:00', 1);

    await expectRefusal(updateConvention({ timezone: 'Europe/Berlin' }), 'timezone-has-tables', {
      tableCount: 1,
    });
  });

  test('ignores cancelled tables', async () => {
    const table = await createTableAt('14:00', 2);
    await table.host.callFunction('cancelTable', { tableId: table.id });
    const changes = { timezone: 'Europe/Berlin', endDate: convention.startDate };

    await updateConvention(changes);

    expect(await getConvention()).toMatchObject(changes);
  });
});
