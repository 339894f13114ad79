import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/buttons';
import { createChatConvention, disconnectPhone, submitNewPost } from '../support/chatScreens';
import { backEnd, openApp } from '../support/phone';

const LIMIT_MESSAGE = 'You can have up to 3 open posts. Close one to post another.';

async function openThreeOwnPosts() {
  const { convention, user, getPath } = await createChatConvention();
  await backEnd.createPosts(convention, user, ['Azul', 'Catan', 'Coup']);
  const phone = await openApp({ user, path: getPath('looking') });
  await screen.findByText('3 open posts');
  return { convention, phone };
}

test('states the limit in the form for a fourth post', async () => {
  await openThreeOwnPosts();

  await pressButton('New post');

  expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
});

test('shows the server’s refusal of a fourth post that was written offline', async () => {
  const { convention, phone } = await openThreeOwnPosts();
  await disconnectPhone(phone);
  await submitNewPost('Wingspan');
  await screen.findByText('Pending');

  phone.setAirplaneMode(false);

  expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('Wingspan')).toBeOnTheScreen();
  expect(await backEnd.listRecords('lfgPosts', { conventionId: convention.id })).toHaveLength(3);
});
