import { screen } from '@testing-library/react-native';
import {
  disconnectPhone,
  listMessageTexts,
  openEmptyChat,
  sendMessage,
  waitUntilAbsent,
} from '../support/chatScreens';

test('shows a message sent offline as pending, and delivers it once after reconnecting', async () => {
  const { convention, phone } = await openEmptyChat();
  await disconnectPhone(phone);

  await sendMessage('Anyone up for Azul?');

  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(await listMessageTexts(convention)).toEqual([]);

  phone.setAirplaneMode(false);
  await waitUntilAbsent('Pending');

  expect(screen.getAllByText('Anyone up for Azul?')).toHaveLength(1);
  expect(await listMessageTexts(convention)).toEqual(['Anyone up for Azul?']);
});
