import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { KeyboardInsetView } from '../../components/chat/KeyboardInsetView';
import { createChatConvention, scrollMessageList } from '../support/chatScreens';
import { backEnd, openApp } from '../support/phone';

// The height that test/support/phoneModules.js gives to every row.
const ROW_HEIGHT = 80;
const MESSAGE_COUNT = 40;

let convention;
let user;
let otherUser;
let getPath;

function setKeyboardVisible(isVisible) {
  useKeyboardState.mockImplementation((select) => select({ isVisible }));
}

beforeEach(async () => {
  ({ convention, user, otherUser, getPath } = await createChatConvention());
  setKeyboardVisible(false);
});

test('the composer is inside the view that avoids the keyboard', async () => {
  await openApp({ user, path: getPath('chat') });
  await screen.findByText('No messages yet');

  const insetView = within(screen.UNSAFE_getByType(KeyboardInsetView));

  expect(insetView.getByLabelText('Message everyone')).toBeOnTheScreen();
});

test('a thread hides its post while the keyboard is visible', async () => {
  const post = await backEnd.createPost(convention, otherUser, { note: 'I can teach.' });
  setKeyboardVisible(true);

  await openApp({ user, path: getPath(`thread/${post.id}`) });

  await screen.findByText('No messages yet');
  expect(screen.queryByText('I can teach.')).toBeNull();
});

describe('the message list', () => {
  const { scrollTo, scrollToEnd } = ScrollView.prototype;

  function resizeList(height) {
    fireEvent(screen.getByTestId('message-list-frame'), 'layout', {
      nativeEvent: { layout: { height } },
    });
  }

  /** FlashList defers each scroll by a timer of 0 ms. */
  function flushScrolls() {
    return act(() => new Promise((resolve) => setTimeout(resolve, 0)));
  }

  beforeEach(async () => {
    await backEnd.createMessages(convention, otherUser, MESSAGE_COUNT);
    await openApp({ user, path: getPath('chat') });
    await screen.findByText(`Message ${MESSAGE_COUNT}`);
  });

  test('opens at the bottom of its newest message', async () => {
    await waitFor(() =>
      expect(scrollTo).toHaveBeenLastCalledWith({
        x: 0,
        y: MESSAGE_COUNT * ROW_HEIGHT,
        animated: false,
      }),
    );
  });

  test('stays at its end when the keyboard shrinks it', async () => {
    resizeList(600);
    scrollToEnd.mockClear();

    resizeList(300);
    await flushScrolls();

    expect(scrollToEnd).toHaveBeenCalledWith({ animated: false });
  });

  test('stays at its end when its rows grow', async () => {
    scrollToEnd.mockClear();

    fireEvent(screen.getByTestId('message-list'), 'contentSizeChange');
    await flushScrolls();

    expect(scrollToEnd).toHaveBeenCalledWith({ animated: false });
  });

  test('does not interrupt a drag when its rows grow', async () => {
    fireEvent(screen.getByTestId('message-list'), 'scrollBeginDrag');
    scrollToEnd.mockClear();

    fireEvent(screen.getByTestId('message-list'), 'contentSizeChange');
    await flushScrolls();

    expect(scrollToEnd).not.toHaveBeenCalledWith({ animated: false });
  });

  test('keeps a scrolled-up position when the keyboard shrinks it', async () => {
    resizeList(600);
    scrollMessageList(1000);
    await screen.findByLabelText('Jump to newest');
    scrollToEnd.mockClear();

    resizeList(300);
    await flushScrolls();

    expect(scrollToEnd).not.toHaveBeenCalledWith({ animated: false });
  });
});
