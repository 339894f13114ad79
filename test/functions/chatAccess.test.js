import { backEnd, expectRefusal } from '../support/server.js';

// For each callable: a field to invalidate, and the refusal for an attendee who wrote nothing.
const CALLABLES = [
  ['createLfgPost', 'playersWanted', null],
  ['updateLfgPost', 'postId', 'not-author'],
  ['closeLfgPost', 'postId', 'not-author'],
  ['deleteMessage', 'messageId', 'not-author'],
  ['createAnnouncement', 'text', 'not-organizer'],
  ['unpinAnnouncement', 'messageId', 'not-organizer'],
  ['createReport', 'category', null],
  ['listReports', 'conventionId', 'not-organizer'],
  ['dismissReports', 'targetId', 'not-organizer'],
  ['setPostingPaused', 'postingPaused', 'not-organizer'],
];

let users;
let validData;

beforeAll(async () => {
  const convention = await backEnd.createConvention();
  const [author, attendee] = await backEnd.createMembers(convention, 2);
  const { organizer: otherOrganizer } = await backEnd.createConvention();
  const post = await backEnd.createPost(convention, author);
  users = { attendee, otherOrganizer, organizer: convention.organizer };
  validData = {
    ...backEnd.buildPostData(convention, { postId: post.id }),
    messageId: await backEnd.createMessage(convention, author),
    text: 'Hello',
    targetKind: 'post',
    targetId: post.id,
    category: 'spam',
    postingPaused: true,
  };
});

describe.each(CALLABLES)('%s', (name, field) => {
  test('refuses a signed-out caller', async () => {
    await expectRefusal(backEnd.callFunction(null, name, validData), 'signed-out');
  });

  test('refuses the organizer of another convention', async () => {
    await expectRefusal(users.otherOrganizer.callFunction(name, validData), 'not-member');
  });

  test(`names an invalid ${field}`, async () => {
    const call = users.organizer.callFunction(name, { ...validData, [field]: ['a/b'] });

    await expectRefusal(call, 'invalid-field', { field });
  });
});

test.each(CALLABLES.filter(([, , reason]) => reason))(
  '%s refuses an attendee who is not the author',
  async (name, _, reason) => {
    await expectRefusal(users.attendee.callFunction(name, validData), reason);
  },
);

test('updateLfgPost refuses an organizer who is not the author', async () => {
  await expectRefusal(users.organizer.callFunction('updateLfgPost', validData), 'not-author');
});
