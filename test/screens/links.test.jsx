import { screen } from '@testing-library/react-native';
import { backEnd, openApp } from '../support/phone';

test('explains a link that matches no screen', async () => {
  const user = await backEnd.createUser();

  await openApp({ user, path: '/no/such/screen' });

  expect(await screen.findByText('This link doesn’t lead anywhere')).toBeOnTheScreen();
});

test('tells a non-member who opens a convention link that they are not in it', async () => {
  const convention = await backEnd.createConvention();
  const user = await backEnd.createUser();

  await openApp({ user, path: `/conventions/${convention.id}/tables` });

  expect(await screen.findByText('You’re not in this convention')).toBeOnTheScreen();
});
