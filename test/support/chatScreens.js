import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import sortBy from 'lodash/sortBy';
import { AccessibilityInfo } from 'react-native';
import { pressButton } from './buttons';
import { backEnd, openApp } from './phone';

/** Creates a convention with the attendees Sam and Priya. */
export async function createChatConvention() {
  const convention = await backEnd.createConvention();
  const [user, otherUser] = await Promise.all(
    ['Sam', 'Priya'].map((displayName) => backEnd.createMember(convention, { displayName })),
  );
  return {
    convention,
    user,
    otherUser,
    getPath: (path) => `/conventions/${convention.id}/${path}`,
  };
}

/** Opens the empty chat of a new convention as Sam. */
export async function openEmptyChat() {
  const arrangement = await createChatConvention();
  const phone = await openApp({ user: arrangement.user, path: arrangement.getPath('chat') });
  await screen.findByText('No messages yet');
  return { ...arrangement, phone };
}

export async function sendMessage(text) {
  fireEvent.changeText(await screen.findByLabelText('Message everyone'), text);
  await screen.findByDisplayValue(text);
  await pressButton('Send');
  await screen.findByText(text);
}

/** Scrolls to the offset `y` in a list that is taller than its window. */
export function scrollMessageList(y) {
  fireEvent.scroll(screen.getByTestId('message-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 390, height: 4000 },
      layoutMeasurement: { width: 390, height: 2000 },
    },
  });
}

export function expectAnnouncement(text) {
  return waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(text),
  );
}

export async function submitNewPost(gameTitle) {
  await pressButton('New post');
  fireEvent.changeText(await screen.findByLabelText('Game (optional)'), gameTitle);
  await pressButton('Post');
}

// A failing matcher on elements prints their React fibers at every poll, which blocks for seconds.
export function waitUntilAbsent(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export async function disconnectPhone(phone) {
  phone.setAirplaneMode(true);
  await screen.findByText(/You’re offline/);
}

export async function listMessageTexts(convention) {
  const messages = await backEnd.listRecords('messages', { conventionId: convention.id });
  return sortBy(messages, 'sentAt').map(({ text }) => text);
}

export async function listOutboxKeys(phone) {
  return (await phone.storage.getAllKeys()).filter((key) => key.startsWith('outbox/'));
}
