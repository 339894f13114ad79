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

describe('deleteMessage', () => {
  test.each([
    ['its author', () => author],
    ['an organizer', () => organizer],
  ])('erases the text and advances updatedAt for %s', async (_, getCaller) => {
    await getCaller().callFunction('deleteMessage', { messageId });

    const message = await backEnd.getRecord(`messages/${messageId}`);
    expect(message).toMatchObject({ text: '', deleted: true });
    expect(message.updatedAt).toBeGreaterThan(message.sentAt);
  });

  test('changes nothing on a repeat', async () => {
    await author.callFunction('deleteMessage', { messageId });
    const message = await backEnd.getRecord(`messages/${messageId}`);

    await author.callFunction('deleteMessage', { messageId });

    expect(await backEnd.getRecord(`messages/${messageId}`)).toEqual(message);
  });

  test('refuses an unknown message', async () => {
    const call = organizer.callFunction('deleteMessage', { messageId: backEnd.createId() });

    await expectRefusal(call, 'message-not-found');
  });
});

describe('announcements', () => {
  async function createAnnouncement(announcementId = backEnd.createId()) {
    const data = { messageId: announcementId, conventionId: convention.id, text: 'Doors at 9' };
    return (await organizer.callFunction('createAnnouncement', data)).messageId;
  }

  function unpinAnnouncement(announcementId) {
    const data = { messageId: announcementId, conventionId: convention.id };
    return organizer.callFunction('unpinAnnouncement', data);
  }

  async function getPinnedMessageId() {
    return (await backEnd.getRecord(`conventions/${convention.id}`)).pinnedMessageId;
  }

  test('pins the message and broadcasts it once, despite a repeat', async () => {
    const announcementId = await createAnnouncement();

    await createAnnouncement(announcementId);

    expect(await getPinnedMessageId()).toBe(announcementId);
    expect(await backEnd.listRecords('broadcasts', { conventionId: convention.id })).toMatchObject([
      { type: 'announcement', params: { messageId: announcementId } },
    ]);
  });

  test('refuses the id of another message', async () => {
    await expectRefusal(createAnnouncement(messageId), 'message-id-taken');
  });

  test('unpins the message', async () => {
    await unpinAnnouncement(await createAnnouncement());

    expect(await getPinnedMessageId()).toBeNull();
  });

  test('keeps a newer announcement pinned when an older one is unpinned', async () => {
    const olderId = await createAnnouncement();
    const newerId = await createAnnouncement();

    await unpinAnnouncement(olderId);

    expect(await getPinnedMessageId()).toBe(newerId);
  });

  test('unpins an announcement that is deleted', async () => {
    await organizer.callFunction('deleteMessage', { messageId: await createAnnouncement() });

    expect(await getPinnedMessageId()).toBeNull();
  });
});

describe('reports', () => {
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
});
