import { backEnd, expectRefusal } from '../support/server.js';

let convention;
let organizer;
let author;
let reporter;
let messageId;

beforeEach(async () => {
  convention = await backEnd.createConvention();
  organizer = convention.organizer;
  [author, reporter] = await backEnd.createMembers(convention, 2);
  messageId = await backEnd.createMessage(convention, author, { text: 'Cheap dice here' });
});

function createReport(user, fields) {
  return user.callFunction('createReport', {
    conventionId: convention.id,
    targetKind: 'message',
    targetId: messageId,
    category: 'spam',
    ...fields,
  });
}

async function listReportGroups() {
  const result = await organizer.callFunction('listReports', { conventionId: convention.id });
  return result.reportGroups;
}

test('groups the reports of one target, once per reporter and without their ids', async () => {
  await createReport(reporter, { note: 'Third time' });
  await createReport(reporter, { note: 'Third time' });
  await createReport(organizer, { category: 'other' });

  expect(await listReportGroups()).toEqual([
    {
      targetKind: 'message',
      targetId: messageId,
      createdAt: expect.any(Number),
      target: { authorId: author.userId, title: null, text: 'Cheap dice here' },
      reports: [
        { category: 'spam', note: 'Third time' },
        { category: 'other', note: null },
      ],
    },
  ]);
});

test('lists a reported post and table with their titles', async () => {
  const post = await backEnd.createPost(convention, author);
  const table = await backEnd.createTable(convention);
  await createReport(reporter, { targetKind: 'post', targetId: post.id });
  await createReport(reporter, { targetKind: 'table', targetId: table.id });

  expect((await listReportGroups()).map(({ target }) => target.title)).toEqual(['Azul', 'Catan']);
});

test('keeps no text of a message that was deleted', async () => {
  await createReport(reporter);

  await author.callFunction('deleteMessage', { messageId });

  expect(await listReportGroups()).toMatchObject([{ target: null }]);
});

test('refuses a target in another convention', async () => {
  const otherConvention = await backEnd.createConvention();
  const targetId = await backEnd.createMessage(otherConvention, otherConvention.organizer);

  await expectRefusal(createReport(reporter, { targetId }), 'report-target-not-found');
});

test('refuses the 21st report within ten minutes', async () => {
  for (const targetId of await backEnd.createMessages(convention, author, 20)) {
    await createReport(reporter, { targetId });
  }

  await expectRefusal(createReport(reporter), 'report-limit-reached');
});

test('dismisses the reports of one target, and accepts a repeat', async () => {
  const otherMessageId = await backEnd.createMessage(convention, author);
  await createReport(reporter);
  await createReport(reporter, { targetId: otherMessageId });
  const data = { conventionId: convention.id, targetId: messageId };

  await organizer.callFunction('dismissReports', data);
  await organizer.callFunction('dismissReports', data);

  expect(await listReportGroups()).toMatchObject([{ targetId: otherMessageId }]);
});

describe('of a member', () => {
  function reportAuthor(fields) {
    return createReport(reporter, { targetKind: 'member', targetId: author.userId, ...fields });
  }

  test('lists the member with their display name', async () => {
    const { userId } = await backEnd.createMember(convention, { displayName: 'Finn' });

    await createReport(reporter, { targetKind: 'member', targetId: userId });

    expect(await listReportGroups()).toMatchObject([
      { targetKind: 'member', targetId: userId, target: { title: 'Finn' } },
    ]);
  });

  test('has no target once the member is removed', async () => {
    await reportAuthor();

    await organizer.callFunction('removeMember', {
      conventionId: convention.id,
      userId: author.userId,
    });

    expect(await listReportGroups()).toMatchObject([{ target: null }]);
  });

  test('refuses a user who never joined the convention', async () => {
    const { userId } = await backEnd.createUser();

    await expectRefusal(reportAuthor({ targetId: userId }), 'report-target-not-found');
  });

  test('stores a report of the same member in each convention', async () => {
    const { id: conventionId, joinCode } = await backEnd.createConvention();
    for (const user of [author, reporter]) await user.callFunction('joinConvention', { joinCode });
    await reportAuthor({ conventionId });

    await reportAuthor();

    expect(await listReportGroups()).toHaveLength(1);
  });
});

describe('notifications', () => {
  function listNotifications() {
    const filters = { conventionId: convention.id, type: 'report-received' };
    return backEnd.listRecords('notifications', filters);
  }

  test('name neither the reporter nor the content', async () => {
    await createReport(reporter);

    const [{ params }] = await listNotifications();
    expect(params).toEqual({ conventionName: convention.name, targetKind: 'message' });
  });

  test('reach an organizer once for all reports of one target', async () => {
    const otherReporter = await backEnd.createMember(convention);

    await Promise.all([createReport(reporter), createReport(otherReporter)]);

    expect(await listNotifications()).toMatchObject([{ userId: organizer.userId }]);
  });

  test('skip the organizer who reports', async () => {
    await organizer.callFunction('setMemberRole', {
      conventionId: convention.id,
      userId: reporter.userId,
      role: 'organizer',
    });

    await createReport(organizer);

    expect(await listNotifications()).toMatchObject([{ userId: reporter.userId }]);
  });

  test('are sent again for a report that follows a dismissal', async () => {
    await createReport(reporter);
    const data = { conventionId: convention.id, targetId: messageId };
    await organizer.callFunction('dismissReports', data);

    await createReport(reporter);

    expect(await listNotifications()).toHaveLength(2);
  });
});
