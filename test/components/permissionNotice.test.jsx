import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { PermissionNotice } from '../../components/notifications/PermissionNotice';
import { ServicesContext } from '../../context/ServicesContext';
import { createFakePushService } from '../../dev/standIns/pushDevice';
import { createTestQueryClient } from '../support/queryClient';

const DENIED_TITLE = 'Notifications are off in system settings';

function renderNotice(pushOptions) {
  const pushService = createFakePushService(pushOptions);
  render(
    <ServicesContext value={{ pushService }}>
      <QueryClientProvider client={createTestQueryClient()}>
        <PermissionNotice />
      </QueryClientProvider>
    </ServicesContext>,
  );
  return pushService;
}

test('points to the system settings after the user refuses the dialog', async () => {
  renderNotice({ permissionStatus: 'undetermined', permissionAnswer: 'denied' });

  await userEvent.press(await screen.findByRole('button', { name: 'Allow notifications' }));

  expect(await screen.findByText(DENIED_TITLE)).toBeOnTheScreen();
});

test('opens the system settings', async () => {
  renderNotice({ permissionStatus: 'denied' });

  await userEvent.press(await screen.findByRole('button', { name: 'Open system settings' }));

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('disappears when the user returns after allowing notifications there', async () => {
  const pushService = renderNotice({ permissionStatus: 'denied' });
  await screen.findByText(DENIED_TITLE);
  pushService.state.permissionStatus = 'granted';
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;

  act(() => handleAppState('active'));

  await waitFor(() => expect(screen.toJSON()).toBeNull());
});
