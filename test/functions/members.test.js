import { getMembershipId } from '../../domain/ids.js';
import { deactivateMembership } from '../../functions/members/memberships.js';
import { backEnd, expectRefusal } from '../support/server.js';

let convention;
let organizer;
let member;

beforeEach(async () => {
  convention = await backEnd.createConvention();
  organizer = convention.organizer;
  member = await backEnd.createMember(convention);
});

function changeMember(caller, name, { userId }, fields) {
  return caller.callFunction(name, { conventionId: convention.id, userId, ...fields });
}

function leaveConvention(user) {
  return user.callFunction('leaveConvention', { conventionId: convention.id });
}

function getMembership({ userId }) {
  return backEnd.getRecord(`memberships/${getMembershipId(convention.id, userId)}`);
}

async function getOrganizerIds() {
  return (await backEnd.getRecord(`conventions/${convention.id}`)).organizerIds;
}

describe('setMemberRole', () => {
  test('makes a member an organizer, once on a repeat', async () => {
    await changeMember(organizer, 'setMemberRole', member, { role: 'organizer' });
    await changeMember(organizer, 'setMemberRole', member, { role: 'organizer' });

    expect(await getMembership(member)).toMatchObject({ role: 'organizer' });
    expect(await getOrganizerIds()).toEqual([organizer.userId, member.userId]);
  });

  test('makes an organizer an attendee', async () => {
    await changeMember(organizer, 'setMemberRole', member, { role: 'organizer' });

    await changeMember(member, 'setMemberRole', organizer, { role: 'attendee' });

    expect(await getMembership(organizer)).toMatchObject({ role: 'attendee' });
    expect(await getOrganizerIds()).toEqual([member.userId]);
  });

  test('refuses a member who has left', async () => {
    await leaveConvention(member);

    await expectRefusal(
      changeMember(organizer, 'setMemberRole', member, { role: 'organizer' }),
      'member-not-found',
    );
  });
});

describe('the last organizer', () => {
  test('cannot step down', async () => {
    await expectRefusal(
      changeMember(organizer, 'setMemberRole', organizer, { role: 'attendee' }),
      'last-organizer',
    );
  });

  test('cannot be removed', async () => {
    await expectRefusal(changeMember(organizer, 'removeMember', organizer), 'last-organizer');
  });

  test('cannot leave', async () => {
    await expectRefusal(leaveConvention(organizer), 'last-organizer');
  });

  test('remains when two organizers leave at once', async () => {
    await changeMember(organizer, 'setMemberRole', member, { role: 'organizer' });

    await Promise.allSettled([leaveConvention(organizer), leaveConvention(member)]);

    expect(await getOrganizerIds()).toHaveLength(1);
  });
});

describe.each([
  ['removeMember', 'removed', () => changeMember(organizer, 'removeMember', member)],
  ['leaveConvention', 'left', () => leaveConvention(member)],
])('%s', (_, expectedStatus, endMembership) => {
  test(`sets the status to ${expectedStatus}, also on a repeat`, async () => {
    await endMembership();
    await endMembership();

    expect(await getMembership(member)).toMatchObject({ status: expectedStatus });
  });

  test('takes the organizer role away', async () => {
    await changeMember(organizer, 'setMemberRole', member, { role: 'organizer' });

    await endMembership();

    expect(await getMembership(member)).toMatchObject({ role: 'attendee' });
    expect(await getOrganizerIds()).toEqual([organizer.userId]);
  });

  test('gives the member’s seat to the first reserve', async () => {
    const reserve = await backEnd.createMember(convention);
    const table = await backEnd.createTable(convention, { seats: 1, players: [member, reserve] });

    await endMembership();

    expect(await backEnd.listRecords('signups', { tableId: table.id })).toMatchObject([
      { userId: reserve.userId, kind: 'seated' },
    ]);
  });

  test('cancels the member’s tables', async () => {
    const table = await backEnd.createTable(convention, { host: member });

    await endMembership();

    expect(await backEnd.getRecord(`tables/${table.id}`)).toMatchObject({ status: 'cancelled' });
  });

  test('closes the member’s posts', async () => {
    const { postId } = await member.callFunction('createLfgPost', {
      postId: backEnd.createId(),
      conventionId: convention.id,
      fromAt: convention.getInstant('14:00'),
      toAt: convention.getInstant('16:00'),
      playersWanted: 2,
    });

    await endMembership();

    expect(await backEnd.getRecord(`lfgPosts/${postId}`)).toMatchObject({ status: 'closed' });
  });
});

describe('a removed member', () => {
  beforeEach(() => changeMember(organizer, 'removeMember', member));

  function rejoinConvention() {
    return member.callFunction('joinConvention', { joinCode: convention.joinCode });
  }

  test('is not admitted by the code', async () => {
    await expectRefusal(rejoinConvention(), 'member-removed');
  });

  test('cannot clear the removal by leaving', async () => {
    await expectRefusal(leaveConvention(member), 'not-member');
  });

  test('is admitted after allowMember, whose repeat changes nothing', async () => {
    await changeMember(organizer, 'allowMember', member);
    await rejoinConvention();

    await changeMember(organizer, 'allowMember', member);

    expect(await getMembership(member)).toMatchObject({ status: 'active' });
  });
});

describe('after an interrupted clean-up', () => {
  let table;

  beforeEach(async () => {
    table = await backEnd.createTable(convention, { players: [member] });
    const batch = backEnd.firestore.batch();
    deactivateMembership(backEnd.firestore, batch, await getMembership(member), 'left');
    await batch.commit();
  });

  test('the schedule frees the member’s seat', async () => {
    await backEnd.functions.resumeMemberCleanups.run();

    expect(await backEnd.getSignup(table.id, member.userId)).toBeNull();
  });

  test('the schedule keeps the seat of a member who has rejoined', async () => {
    await member.callFunction('joinConvention', { joinCode: convention.joinCode });

    await backEnd.functions.resumeMemberCleanups.run();

    expect(await backEnd.getSignup(table.id, member.userId)).toMatchObject({ kind: 'seated' });
  });
});
