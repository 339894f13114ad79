import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { useCalendars } from 'expo-localization';
import range from 'lodash/range';
import { AccessibilityInfo } from 'react-native';
import { pressButton } from '../support/buttons';
import {
  createChatConvention,
  disconnectPhone,
  expectAnnouncement,
  scrollMessageList,
  sendMessage,
  waitUntilAbsent,
} from '../support/chatScreens';
import { backEnd, openApp } from '../support/phone';

let convention;
let user;
let otherUser;
let getPath;

beforeEach(async () => {
  ({ convention, user, otherUser, getPath } = await createChatConvention());
});

// The list mounts only the rows in view, so paging is asserted on its data.
function expectListedTexts(expectedTexts) {
  return waitFor(() => {
    const { data } = screen.UNSAFE_getByType(FlashList).props;
    const rows = data.filter(({ message }) => message);
    expect(rows.map(({ message }) => message.text)).toEqual(expectedTexts);
  });
}

function listTexts(firstNumber, lastNumber) {
  return range(firstNumber, lastNumber + 1).map((number) => `Message ${number}`);
}

test('pages back without a gap or repeat while messages arrive and are deleted', async () => {
  const messageIds = await backEnd.createMessages(convention, otherUser, 120);
  await openApp({ user, path: getPath('chat') });
  await expectListedTexts(listTexts(71, 120));

  await pressButton('Show earlier messages');
  await expectListedTexts(listTexts(21, 120));

  const sentAt = Date.now();
  await Promise.all(
    listTexts(121, 180).map((text, index) =>
      backEnd.createMessage(convention, otherUser, { text, sentAt: sentAt + index }),
    ),
  );
  await pressButton('Show earlier messages');
  await expectListedTexts(listTexts(1, 180));

  await convention.organizer.callFunction('deleteMessage', { messageId: messageIds[0] });
  await expectListedTexts(['', ...listTexts(2, 180)]);
  expect(screen.queryByText('Show earlier messages')).toBeNull();
});

test('loads the previous page when the list is scrolled to its start', async () => {
  await backEnd.createMessages(convention, otherUser, 60);
  await openApp({ user, path: getPath('chat') });
  await expectListedTexts(listTexts(11, 60));

  scrollMessageList(0);

  await expectListedTexts(listTexts(1, 60));
});

test('announces a failed previous page, and loads it on retry', async () => {
  const messageIds = await backEnd.createMessages(convention, otherUser, 120);
  await openApp({ user, path: getPath('chat') });
  await pressButton('Show earlier messages');
  await expectListedTexts(listTexts(21, 120));
  // The request fails while the message that is its cursor does not exist.
  const cursorSnapshot = await backEnd.firestore.doc(`messages/${messageIds[20]}`).get();
  await cursorSnapshot.ref.delete();

  await pressButton('Show earlier messages');
  await expectAnnouncement('Couldn’t load earlier messages.');

  await cursorSnapshot.ref.set(cursorSnapshot.data());
  await pressButton('Try again');
  await expectListedTexts(listTexts(1, 120));
});

test('names an organizer and a deleted account', async () => {
  await backEnd.createMessage(convention, convention.organizer);
  await backEnd.createMessage(convention, null);

  await openApp({ user, path: getPath('chat') });

  expect(await screen.findByText('Elena')).toBeOnTheScreen();
  expect(screen.getByText('Organizer')).toBeOnTheScreen();
  expect(screen.getByText('Deleted user')).toBeOnTheScreen();
});

test('marks the tab as unread until the chat is opened', async () => {
  await backEnd.createMessage(convention, otherUser);
  await openApp({ user, path: getPath('looking') });

  fireEvent.press(await screen.findByRole('tab', { name: 'Chat', value: { text: 'Unread' } }));

  await waitFor(() =>
    expect(screen.queryAllByRole('tab', { value: { text: 'Unread' } }).length).toBe(0),
  );
});

test('keeps a draft across a restart', async () => {
  const phone = await openApp({ user, path: getPath('chat') });
  fireEvent.changeText(await screen.findByLabelText('Message everyone'), 'Half a thought');

  await phone.closeApp();
  await phone.openApp({ path: getPath('chat') });

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('disables sending a message of 1001 characters', async () => {
  await openApp({ user, path: getPath('chat') });

  fireEvent.changeText(await screen.findByLabelText('Message everyone'), 'x'.repeat(1001));

  expect(await screen.findByText('Too long by 1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('says why sending is disabled while posting is paused', async () => {
  await backEnd.setPostingPaused(convention, true);
  await openApp({ user, path: getPath('chat') });

  fireEvent.changeText(await screen.findByLabelText('Message everyone'), 'Hello');

  expect(await screen.findByText('The organizers have paused posting.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

describe('profanity', () => {
  async function openChatWithMessage(author) {
    await backEnd.createMessage(convention, author, { text: 'Shit dice' });
    await openApp({ user, path: getPath('chat') });
  }

  test('is masked in another member’s message', async () => {
    await openChatWithMessage(otherUser);

    expect(await screen.findByRole('button', { name: /^Priya, .*S••• dice$/ })).toBeOnTheScreen();
    expect(screen.queryByText('Shit dice')).toBeNull();
  });

  test('is shown on request', async () => {
    await openChatWithMessage(otherUser);

    await pressButton('Show hidden words');

    expect(await screen.findByText('Shit dice')).toBeOnTheScreen();
  });

  test('is not masked in the user’s own message', async () => {
    await openChatWithMessage(user);

    expect(await screen.findByText('Shit dice')).toBeOnTheScreen();
  });
});

describe('the screen reader', () => {
  let phone;

  beforeEach(async () => {
    phone = await openApp({ user, path: getPath('chat') });
    await screen.findByText('No messages yet');
    AccessibilityInfo.announceForAccessibility.mockClear();
  });

  test('announces a new message, masked', async () => {
    await backEnd.createMessage(convention, otherUser, { text: 'Shit dice' });

    await expectAnnouncement('Priya: S••• dice');
  });

  test('announces a pending message', async () => {
    await disconnectPhone(phone);

    await sendMessage('Hello');

    await expectAnnouncement('Message pending');
  });

  test('announces a delivered message', async () => {
    await sendMessage('Hello');

    await expectAnnouncement('Message sent');
  });
});

describe('a message’s menu', () => {
  async function selectAction(author, action) {
    await backEnd.createMessage(convention, author, { text: 'Cheap dice' });
    await openApp({ user, path: getPath('chat') });
    await pressButton(/^(Priya|You), .*Cheap dice/);
    await pressButton(action);
  }

  test('copies the text', async () => {
    const setStringAsync = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true);

    await selectAction(otherUser, 'Copy');

    await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith('Cheap dice'));
  });

  test('deletes the user’s own message', async () => {
    await selectAction(user, 'Delete');

    await pressButton('Delete message');

    expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
  });

  test('blocks the author and hides their messages', async () => {
    await selectAction(otherUser, 'Block Priya');

    await pressButton('Block');

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  test('reports the message', async () => {
    await selectAction(otherUser, 'Report message');

    await pressButton('Spam');
    await pressButton('Send report');

    await screen.findByText('Report sent');
    expect(await backEnd.listRecords('reports', { userId: user.userId })).toMatchObject([
      { targetKind: 'message', category: 'spam' },
    ]);
  });

  test('reports the author', async () => {
    await selectAction(otherUser, 'Report Priya');

    await pressButton('Harassment');
    await pressButton('Send report');

    await screen.findByText('Report sent');
    expect(await backEnd.listRecords('reports', { userId: user.userId })).toMatchObject([
      { targetKind: 'member', targetId: otherUser.userId },
    ]);
  });
});

describe('an organizer', () => {
  function createReport(targetKind, targetId) {
    const data = { conventionId: convention.id, targetKind, targetId, category: 'spam' };
    return user.callFunction('createReport', data);
  }

  test('opens the reports from the notification of a new one', async () => {
    await createReport('member', otherUser.userId);
    await openApp({ user: convention.organizer, path: '/inbox' });

    await pressButton(/A member was reported/);

    expect(await screen.findByText('Spam · 1')).toBeOnTheScreen();
  });

  test('removes a reported member from the list of reports', async () => {
    await createReport('member', otherUser.userId);
    await openApp({ user: convention.organizer, path: getPath('admin/reports') });

    await pressButton('Remove member');
    await pressButton('Remove from convention');

    expect(await screen.findByText('No reports')).toBeOnTheScreen();
    const membership = await backEnd.getRecord(`memberships/${convention.id}_${otherUser.userId}`);
    expect(membership.status).toBe('removed');
  });

  test('deletes a reported message from the list of reports', async () => {
    const targetId = await backEnd.createMessage(convention, otherUser);
    await createReport('message', targetId);
    await openApp({ user: convention.organizer, path: getPath('admin/reports') });

    await pressButton('Delete message');
    await screen.findByText('Delete this message?');
    fireEvent.press(screen.getAllByRole('button', { name: 'Delete message' }).at(-1));

    expect(await screen.findByText('No reports')).toBeOnTheScreen();
    expect(await backEnd.getRecord(`messages/${targetId}`)).toMatchObject({ deleted: true });
  });

  test('pauses posting', async () => {
    await openApp({ user: convention.organizer, path: getPath('admin/reports') });

    fireEvent(await screen.findByRole('switch', { name: 'Pause posting' }), 'valueChange', true);

    await waitFor(async () => {
      const { postingPaused } = await backEnd.getRecord(`conventions/${convention.id}`);
      expect(postingPaused).toBe(true);
    });
  });

  test('pins an announcement in the chat, and unpins it', async () => {
    await openApp({ user: convention.organizer, path: getPath('admin/announcement') });
    fireEvent.changeText(await screen.findByLabelText('Message'), 'Doors open at 9');
    await pressButton('Send to everyone');
    await screen.findByLabelText('Message everyone');

    await pressButton('Pinned announcement: Doors open at 9');
    await pressButton('Unpin');

    await waitUntilAbsent('Pinned announcement');
    expect(screen.getByText('Doors open at 9')).toBeOnTheScreen();
  });
});

test('names the convention’s zone in the day separator of a phone in another zone', async () => {
  useCalendars.mockReturnValue([{ timeZone: 'America/Los_Angeles', uses24hourClock: true }]);
  const { id, organizer, getInstant } = await backEnd.createConvention({
    timezone: 'Europe/Helsinki',
  });
  await backEnd.createMessage({ id }, organizer, { sentAt: getInstant('20:00') });

  await openApp({ user: organizer, path: `/conventions/${id}/chat`, now: getInstant('21:00') });

  expect(await screen.findByText('Today · Helsinki time')).toBeOnTheScreen();
});
