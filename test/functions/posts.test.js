import times from 'lodash/times.js';
import { backEnd, expectRefusal } from '../support/server.js';

const THREE_TITLES = ['Azul', 'Catan', 'Coup'];

let convention;
let author;

beforeEach(async () => {
  convention = await backEnd.createConvention();
  author = await backEnd.createMember(convention);
});

function setServerTime(time) {
  jest.spyOn(backEnd.dependencies, 'getNow').mockReturnValue(convention.getInstant(time));
}

function listActivePosts() {
  return backEnd.listRecords('lfgPosts', { conventionId: convention.id, status: 'active' });
}

describe('createLfgPost', () => {
  test('stores an active post with null for blank fields', async () => {
    const post = await backEnd.createPost(convention, author, { gameTitle: ' ' });

    expect(post).toMatchObject({
      userId: author.userId,
      gameTitle: null,
      note: null,
      toAt: convention.getInstant('16:00'),
      status: 'active',
    });
  });

  test('refuses a fourth active post and states the limit', async () => {
    await backEnd.createPosts(convention, author, THREE_TITLES);

    await expect(backEnd.createPost(convention, author)).rejects.toMatchObject({
      message: expect.stringContaining('3 active posts'),
      details: { reason: 'post-limit-reached' },
    });
  });

  test('leaves three active posts after five simultaneous creations', async () => {
    const results = await Promise.allSettled(
      times(5, () => backEnd.createPost(convention, author)),
    );

    const reasons = results.map((result) => result.reason?.details.reason).filter(Boolean);
    expect(reasons).toEqual(['post-limit-reached', 'post-limit-reached']);
    expect(await listActivePosts()).toHaveLength(3);
  });

  test('does not count a post whose window has passed', async () => {
    await backEnd.createPosts(convention, author, THREE_TITLES);
    setServerTime('16:00');

    const post = await backEnd.createPost(convention, author, {
      toAt: convention.getInstant('18:00'),
    });

    expect(post.status).toBe('active');
  });

  test('does not count a closed post', async () => {
    const [firstPost] = await backEnd.createPosts(convention, author, THREE_TITLES);
    await author.callFunction('closeLfgPost', { postId: firstPost.id });

    await backEnd.createPost(convention, author);

    expect(await listActivePosts()).toHaveLength(3);
  });

  test('accepts a repeat of the third post, also during a pause', async () => {
    const [, , { id: postId }] = await backEnd.createPosts(convention, author, THREE_TITLES);
    await backEnd.setPostingPaused(convention, true);

    await backEnd.createPost(convention, author, { postId });

    expect(await listActivePosts()).toHaveLength(3);
  });

  test('refuses the id of another user’s post', async () => {
    const { id: postId } = await backEnd.createPost(convention, convention.organizer);

    await expectRefusal(backEnd.createPost(convention, author, { postId }), 'post-id-taken');
  });

  test('refuses the id of a table, whose thread it would take over', async () => {
    const { id: postId } = await backEnd.createTable(convention);

    await expectRefusal(backEnd.createPost(convention, author, { postId }), 'post-id-taken');
  });

  test.each([1, 10])('accepts a playersWanted of %i', async (playersWanted) => {
    const post = await backEnd.createPost(convention, author, { playersWanted });

    expect(post.playersWanted).toBe(playersWanted);
  });

  test.each([0, 11])('refuses a playersWanted of %i', async (playersWanted) => {
    const call = backEnd.createPost(convention, author, { playersWanted });

    await expectRefusal(call, 'invalid-field', { field: 'playersWanted' });
  });

  test('refuses a toAt that is not after fromAt', async () => {
    const call = backEnd.createPost(convention, author, { toAt: convention.getInstant('14:00') });

    await expectRefusal(call, 'invalid-field', { field: 'toAt' });
  });

  test('refuses a window that has passed', async () => {
    setServerTime('16:00');

    await expectRefusal(backEnd.createPost(convention, author), 'post-window-passed');
  });

  test('refuses an attendee while posting is paused', async () => {
    await backEnd.setPostingPaused(convention, true);

    await expectRefusal(backEnd.createPost(convention, author), 'posting-paused');
  });
});

describe('updateLfgPost', () => {
  function updatePost(post, fields) {
    const data = backEnd.buildPostData(convention, { postId: post.id, ...fields });
    return author.callFunction('updateLfgPost', data);
  }

  test('stores the new fields, and accepts a repeat', async () => {
    const post = await backEnd.createPost(convention, author, { note: 'I have the box.' });

    await updatePost(post, { playersWanted: 4 });
    await updatePost(post, { playersWanted: 4 });

    expect(await listActivePosts()).toEqual([{ ...post, playersWanted: 4, note: null }]);
  });

  test('cannot revive a post whose window has passed', async () => {
    const post = await backEnd.createPost(convention, author);
    setServerTime('16:00');

    await expectRefusal(
      updatePost(post, { toAt: convention.getInstant('18:00') }),
      'post-inactive',
    );
  });

  test('refuses an attendee while posting is paused', async () => {
    const post = await backEnd.createPost(convention, author);
    await backEnd.setPostingPaused(convention, true);

    await expectRefusal(updatePost(post, { note: 'Changed' }), 'posting-paused');
  });
});

test('closeLfgPost lets an organizer close any post, and accepts a repeat', async () => {
  const { id: postId } = await backEnd.createPost(convention, author);

  await convention.organizer.callFunction('closeLfgPost', { postId });
  await convention.organizer.callFunction('closeLfgPost', { postId });

  expect(await backEnd.getRecord(`lfgPosts/${postId}`)).toMatchObject({ status: 'closed' });
});

test('expirePosts marks only the posts whose window has passed', async () => {
  const currentPost = await backEnd.createPost(convention, author);
  const passedPost = await backEnd.createPost(convention, author);
  await backEnd.setFields(`lfgPosts/${passedPost.id}`, { toAt: Date.now() - 1 });

  await backEnd.functions.expirePosts.run();

  expect(await listActivePosts()).toEqual([currentPost]);
  expect(await backEnd.getRecord(`lfgPosts/${passedPost.id}`)).toMatchObject({ status: 'expired' });
});
