/** @uses-functions-emulator */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../support/buttons';
import {
  createChatConvention,
  disconnectPhone,
  expectAnnouncement,
  submitNewPost,
} from '../support/chatScreens';
import { selectTime } from '../support/fields';
import { backEnd, openApp } from '../support/phone';
import { waitUntil } from '../support/waitUntil';

let convention;
let user;
let otherUser;
let getPath;

beforeEach(async () => {
  ({ convention, user, otherUser, getPath } = await createChatConvention());
});

function openPosts() {
  return openApp({ user, path: getPath('looking') });
}

test('creates a post with the default window', async () => {
  await openPosts();

  await submitNewPost('Azul');

  expect(await screen.findByText('1 open post')).toBeOnTheScreen();
  expect(screen.getByText('Tomorrow 10:00–12:00')).toBeOnTheScreen();
});

test('shows a post’s game, author, window, players wanted and note', async () => {
  await backEnd.createPost(convention, otherUser, { note: 'I can teach.' });

  await openPosts();

  for (const text of [
    'Azul',
    'Priya',
    'Tomorrow 14:00–16:00',
    '2 players wanted',
    'I can teach.',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('masks profanity in the game and note of another member’s post', async () => {
  await backEnd.createPost(convention, otherUser, {
    gameTitle: 'Shit Happens',
    note: 'No bullshit',
  });

  await openPosts();

  expect(await screen.findByText('S••• Happens')).toBeOnTheScreen();
  expect(screen.getByText('No b•••••••')).toBeOnTheScreen();
});

test('shows a post’s masked words on request', async () => {
  await backEnd.createPost(convention, otherUser, { gameTitle: 'Shit Happens' });
  await openPosts();

  await pressButton('Show hidden words');

  expect(await screen.findByText('Shit Happens')).toBeOnTheScreen();
});

test('announces a pending post', async () => {
  const phone = await openPosts();
  await screen.findByText('No open posts');
  await disconnectPhone(phone);

  await submitNewPost('Azul');

  await expectAnnouncement('Post pending');
});

test('announces a delivered post', async () => {
  await openPosts();
  await screen.findByText('No open posts');

  await submitNewPost('Azul');

  await expectAnnouncement('You have 1 open post');
});

test('refuses an end before the start, beside the field', async () => {
  await openPosts();
  await pressButton('New post');
  await screen.findByText('Until');

  await selectTime('Until', 9 * 60);
  await pressButton('Post');

  expect(await screen.findByText('The end must be after the start.')).toBeOnTheScreen();
  expect(screen.getByText('Check the “Until” time.')).toBeOnTheScreen();
});

test('edits a post, and moves its end with its start', async () => {
  await backEnd.createPost(convention, user);
  await openPosts();
  await pressButton('Options for Azul');
  await pressButton('Edit');
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'I can teach.');

  await selectTime('From', 23 * 60);
  await pressButton('Save changes');

  expect(await screen.findByText('Tomorrow 23:00–01:00 +1')).toBeOnTheScreen();
  expect(screen.getByText('I can teach.')).toBeOnTheScreen();
});

test('closes the user’s own post', async () => {
  await backEnd.createPost(convention, user);
  await openPosts();
  await pressButton('Options for Azul');
  await pressButton('Close post');
  await screen.findByText('Close this post?');

  await pressButton('Close post');

  expect(await screen.findByText('No open posts')).toBeOnTheScreen();
});

test('hides a post when its window passes', async () => {
  const post = await backEnd.createPost(convention, otherUser);
  const phone = await openPosts();
  await screen.findByText('Azul');

  act(() => phone.clock.setNow(post.toAt));

  expect(await screen.findByText('No open posts')).toBeOnTheScreen();
});

test('opens the thread with a note ready to send, and notifies the author', async () => {
  const post = await backEnd.createPost(convention, otherUser);
  await openPosts();

  await pressButton('I’m in');
  expect(await screen.findByDisplayValue('I’m in!')).toBeOnTheScreen();
  expect(screen.getByText('All members can read this thread.')).toBeOnTheScreen();
  await pressButton('Send');

  const notification = await waitUntil(
    async () => (await backEnd.listRecords('notifications', { threadId: post.id }))[0],
  );
  expect(notification).toMatchObject({ userId: otherUser.userId, type: 'thread-message' });
});

test('opens a table form that is filled from the post', async () => {
  await backEnd.createPost(convention, user);
  await openPosts();

  await pressButton('Open a table');

  expect(await screen.findByRole('button', { name: /^Open table · 14:00/ })).toBeOnTheScreen();
});

test('marks the host in a table’s thread', async () => {
  const table = await backEnd.createTable(convention, { host: otherUser });
  await backEnd.createMessage(convention, otherUser, { threadId: table.id, text: 'Running late' });

  await openApp({ user, path: getPath(`thread/${table.id}`) });

  expect(await screen.findByText('Running late')).toBeOnTheScreen();
  expect(screen.getByText('Host')).toBeOnTheScreen();
});

test('explains a link to a thread that does not exist', async () => {
  await openApp({ user, path: getPath(`thread/${backEnd.createId()}`) });

  expect(await screen.findByText('Thread not found')).toBeOnTheScreen();
});

test.each([
  ['thread', 'Open the chat', 'No messages yet'],
  ['post', 'See open posts', 'No open posts'],
])('leads from a missing %s to its tab', async (route, buttonName, expectedText) => {
  await openApp({ user, path: getPath(`${route}/${backEnd.createId()}`) });

  await pressButton(buttonName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
