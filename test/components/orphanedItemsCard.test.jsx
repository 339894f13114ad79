import { render, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { OrphanedItemsCard } from '../../components/chat/OrphanedItemsCard';
import { useOutboxStores } from '../../context/OutboxContext';
import { useMemberships } from '../../hooks/useMemberships';
import { createOutbox } from '../../services/outbox';
import { createStoredMap } from '../../services/storedMap';
import { pressButton } from '../support/buttons';
import { createMemoryStorage } from '../support/memoryStorage';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('../../context/OutboxContext', () => ({ useOutboxStores: jest.fn() }));
jest.mock('../../hooks/useMemberships', () => ({ useMemberships: jest.fn() }));

const MEMBERSHIPS = { data: [{ conventionId: 'current' }] };

function buildMessageItem(conventionId, text, refusalReason = 'not-member') {
  return { id: text, action: 'sendMessage', payload: { conventionId, text }, refusalReason };
}

/** Returns the stored map of the outbox. */
async function renderCard(items, memberships = MEMBERSHIPS) {
  const storedItems = createStoredMap(createMemoryStorage(), 'outbox/');
  await Promise.all(items.map((item) => storedItems.setValue(item.id, item)));
  useOutboxStores.mockReturnValue({ outbox: createOutbox({ storedItems }) });
  useMemberships.mockReturnValue(memberships);
  render(<OrphanedItemsCard />);
  return storedItems;
}

test('shows a refused message of a former convention', async () => {
  await renderCard([buildMessageItem('former', 'See you at 9')]);

  expect(screen.getByText('See you at 9')).toBeOnTheScreen();
});

test.each([
  ['an item of a current convention', buildMessageItem('current', 'Hello'), MEMBERSHIPS],
  ['a pending item', buildMessageItem('former', 'Hello', null), MEMBERSHIPS],
  ['unknown memberships', buildMessageItem('former', 'Hello'), { data: undefined }],
])('renders nothing for %s', async (_, item, memberships) => {
  await renderCard([item], memberships);

  expect(screen.toJSON()).toBeNull();
});

test('copies the text of messages and posts', async () => {
  const payload = { conventionId: 'former', gameTitle: 'Azul', note: 'I can teach.' };
  await renderCard([
    buildMessageItem('former', 'See you at 9'),
    { id: 'post', action: 'createPost', payload, refusalReason: 'not-member' },
  ]);

  await pressButton('Copy');

  expect(setStringAsync).toHaveBeenCalledWith('See you at 9\nAzul: I can teach.');
});

test('discards only the items of former conventions', async () => {
  const storedItems = await renderCard([
    buildMessageItem('former', 'Goodbye'),
    buildMessageItem('current', 'Hello'),
  ]);

  await pressButton('Discard');

  expect(Object.keys(storedItems.store.getState())).toEqual(['Hello']);
});
