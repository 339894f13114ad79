import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../support/buttons';
import {
  createChatConvention,
  disconnectPhone,
  listMessageTexts,
  listOutboxKeys,
  openEmptyChat,
  sendMessage,
  submitNewPost,
  waitUntilAbsent,
} from '../support/chatScreens';
import { backEnd, openApp } from '../support/phone';
import { waitUntil } from '../support/waitUntil';

function waitForEmptyOutbox(phone) {
  return waitUntil(async () => (await listOutboxKeys(phone)).length === 0);
}

async function expectDeliveredOnce({ convention, phone }, texts) {
  await waitForEmptyOutbox(phone);
  await waitUntilAbsent('Pending');
  expect(await listMessageTexts(convention)).toEqual(texts);
  for (const text of texts) expect(await screen.findAllByText(text)).toHaveLength(1);
}

async function sendMessageAndLoseReply({ convention, phone }, text) {
  phone.setNetworkMode('replies-lost');
  await sendMessage(text);
  await waitUntil(async () => (await listMessageTexts(convention)).length === 1);
  await disconnectPhone(phone);
}

describe('delivers a message exactly once', () => {
  test('when the connection drops before the write', async () => {
    const chat = await openEmptyChat();
    chat.phone.setNetworkMode('stalled');
    await sendMessage('First');
    await disconnectPhone(chat.phone);
    expect(await listMessageTexts(chat.convention)).toEqual([]);

    chat.phone.setAirplaneMode(false);

    await expectDeliveredOnce(chat, ['First']);
  });

  test('when the connection drops between the write and its acknowledgement', async () => {
    const chat = await openEmptyChat();
    await sendMessageAndLoseReply(chat, 'First');
    expect(screen.getByText('Pending')).toBeOnTheScreen();

    chat.phone.setAirplaneMode(false);

    await expectDeliveredOnce(chat, ['First']);
  });

  test('and in order across a restart, whether or not it was already written', async () => {
    const chat = await openEmptyChat();
    await sendMessageAndLoseReply(chat, 'First');
    await sendMessage('Second');
    await sendMessage('Third');
    await chat.phone.closeApp();
    await chat.phone.openApp({ path: chat.getPath('chat') });
    expect(await screen.findAllByText('Pending')).toHaveLength(3);

    chat.phone.setAirplaneMode(false);

    await expectDeliveredOnce(chat, ['First', 'Second', 'Third']);
  });
});

test('creates a post once when its reply is lost', async () => {
  const { convention, user, getPath } = await createChatConvention();
  const listPosts = () => backEnd.listRecords('lfgPosts', { conventionId: convention.id });
  const phone = await openApp({ user, path: getPath('looking') });
  await screen.findByText('No open posts');
  phone.proxies.functions.setMode('replies-lost');
  await submitNewPost('Azul');
  await waitUntil(async () => (await listPosts()).length === 1);

  phone.proxies.functions.setMode('online');
  await waitForEmptyOutbox(phone);

  expect(await listPosts()).toHaveLength(1);
  expect(await screen.findAllByText('Azul')).toHaveLength(1);
});

test('says why a message was refused, and moves its text to the composer for editing', async () => {
  const { convention, phone } = await openEmptyChat();
  await disconnectPhone(phone);
  await sendMessage('Too late');
  await backEnd.setPostingPaused(convention, true);
  phone.setAirplaneMode(false);
  expect(await screen.findByRole('alert', { name: 'Not sent' })).toHaveTextContent(
    /paused posting/,
  );

  await pressButton('Edit');

  await waitUntilAbsent('Not sent');
  expect(screen.getByLabelText('Message everyone')).toHaveDisplayValue('Too late');
});

describe('a refused reply whose post was deleted', () => {
  beforeEach(async () => {
    const { convention, user, otherUser, getPath } = await createChatConvention();
    const post = await backEnd.createPost(convention, otherUser);
    const phone = await openApp({ user, path: getPath('looking') });
    await screen.findByText('Azul');
    await disconnectPhone(phone);
    await pressButton('I’m in');
    await screen.findByDisplayValue('I’m in!');
    await pressButton('Send');
    await pressButton('Back');
    await backEnd.firestore.doc(`lfgPosts/${post.id}`).delete();
    phone.setAirplaneMode(false);
    fireEvent.press(await screen.findByRole('tab', { name: 'Chat' }));
  });

  test('is reachable from the chat', async () => {
    await pressButton('Open thread');

    expect(await screen.findByText('This thread is no longer available.')).toBeOnTheScreen();
    expect(screen.getByText('I’m in!')).toBeOnTheScreen();
  });

  test('stays in the composer when it is edited', async () => {
    await pressButton('Open thread');

    await pressButton('Edit');

    await screen.findByText('Its table or post has been removed.');
    expect(await screen.findByDisplayValue('I’m in!')).toBeOnTheScreen();
  });
});

test('sends a refused post again after it is edited', async () => {
  const { convention, user, getPath } = await createChatConvention();
  const phone = await openApp({ user, path: getPath('looking') });
  await screen.findByText('No open posts');
  await disconnectPhone(phone);
  await submitNewPost('Azul');
  await screen.findByText('Pending');
  await backEnd.setPostingPaused(convention, true);
  phone.setAirplaneMode(false);
  await screen.findByText('Not sent');
  await backEnd.setPostingPaused(convention, false);

  await pressButton('Edit');
  fireEvent.changeText(await screen.findByDisplayValue('Azul'), 'Catan');
  fireEvent.press(await screen.findByRole('button', { name: 'Post', disabled: false }));

  await waitForEmptyOutbox(phone);
  expect(await backEnd.listRecords('lfgPosts', { conventionId: convention.id })).toMatchObject([
    { gameTitle: 'Catan' },
  ]);
});

test('neither shows nor sends one account’s outbox under another account', async () => {
  const { convention, user, otherUser, phone, getPath } = await openEmptyChat();
  await disconnectPhone(phone);
  await sendMessage('From Sam');
  await phone.closeApp();
  phone.setAirplaneMode(false);

  await phone.openApp({ user: otherUser, path: getPath('chat') });
  await screen.findByText('No messages yet');
  await sendMessage('From Priya');
  await waitUntilAbsent('Pending');
  // The listener can show a message before the outbox has read it back and removed it.
  await waitUntil(async () => (await listOutboxKeys(phone)).length === 1);

  expect(await listMessageTexts(convention)).toEqual(['From Priya']);
  expect(await listOutboxKeys(phone)).toEqual([expect.stringContaining(user.userId)]);
});

test('keeps the outbox when the cache is corrupt', async () => {
  const chat = await openEmptyChat();
  const { phone } = chat;
  await disconnectPhone(phone);
  await sendMessage('First');
  await phone.closeApp();
  const cacheKeys = (await phone.storage.getAllKeys()).filter((key) => key.startsWith('cache/v'));
  await phone.storage.multiSet(cacheKeys.map((key) => [key, '{corrupt']));
  phone.setAirplaneMode(false);

  await phone.openApp({ path: chat.getPath('chat') });

  await expectDeliveredOnce(chat, ['First']);
});
