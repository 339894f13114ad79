import { backEnd, expectRefusal } from '../support/server.js';

let convention;
let organizer;
let author;
let messageId;

beforeEach(async () => {
  convention = await backEnd.createConvention();
  organizer = convention.organizer;
  author = await backEnd.createMember(convention);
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
  async function createAnnouncement(announcementId = backEnd.createId(), text = 'Doors at 9') {
    const data = { messageId: announcementId, conventionId: convention.id, text };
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

  test('stores the edited text of a repeat', async () => {
    const announcementId = await createAnnouncement();

    await createAnnouncement(announcementId, 'Doors at 10');

    expect((await backEnd.getRecord(`messages/${announcementId}`)).text).toBe('Doors at 10');
  });

  test('does not restore a deleted announcement on a repeat', async () => {
    const announcementId = await createAnnouncement();
    await organizer.callFunction('deleteMessage', { messageId: announcementId });

    await createAnnouncement(announcementId);

    expect((await backEnd.getRecord(`messages/${announcementId}`)).text).toBe('');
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
