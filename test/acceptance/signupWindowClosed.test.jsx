import { screen } from '@testing-library/react-native';
import { floorToMinute, MINUTE_MS } from '../../domain/time';
import { backEnd } from '../support/phone';
import { openTableDetail } from '../support/tableScreens';

test('Sign up is disabled with the reason after the window has closed', async () => {
  const signupClosesAt = floorToMinute(Date.now()) - MINUTE_MS;
  const convention = await backEnd.createConvention({ signupClosesAt });
  const table = await backEnd.createTable(convention);

  await openTableDetail(await backEnd.createMember(convention), table);

  expect(await screen.findByText('Sign-up has closed.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign up' })).toBeDisabled();
});
