import { useIsFocused } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { AppState, Linking } from 'react-native';
import { ScanScreen } from '../../components/sharing/ScanScreen';
import { pressButton } from '../support/buttons';

const mockRouter = { replace: jest.fn() };

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));
jest.mock('expo-router', () => ({ useRouter: () => mockRouter }));
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
}));
jest.mock('../../components/ui/OfflineBanner', () => ({ OfflineBanner: () => null }));

beforeEach(() => useIsFocused.mockReturnValue(true));

function renderScreen(permission) {
  const requestPermission = jest.fn();
  const refreshPermission = jest.fn();
  mockRouter.replace.mockClear();
  useCameraPermissions.mockReturnValue([permission, requestPermission, refreshPermission]);
  render(<ScanScreen />);
  return { requestPermission, refreshPermission };
}

function scanCode(data) {
  fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data });
}

test('explains the camera’s purpose before asking for it', () => {
  const { requestPermission } = renderScreen({ granted: false, status: 'undetermined' });

  expect(screen.getByText(/only to read the code/)).toBeOnTheScreen();
  expect(requestPermission).not.toHaveBeenCalled();
});

test('asks for the camera when the user continues', async () => {
  const { requestPermission } = renderScreen({ granted: false, status: 'undetermined' });

  await pressButton('Continue');

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('after a refusal, asks again while the system allows it', async () => {
  const { requestPermission } = renderScreen({
    granted: false,
    status: 'denied',
    canAskAgain: true,
  });

  await pressButton('Allow camera');

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('offers the system settings after a final refusal', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  renderScreen({ granted: false, status: 'denied', canAskAgain: false });

  await pressButton('Open system settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('reads the permission again when the user returns from the system settings', () => {
  const { refreshPermission } = renderScreen({ granted: false, status: 'denied' });
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  handleAppStateChange('active');

  expect(refreshPermission).toHaveBeenCalledTimes(1);
});

test('releases the camera while another screen covers the scanner', () => {
  useIsFocused.mockReturnValue(false);

  renderScreen({ granted: true });

  expect(screen.queryByTestId('camera')).not.toBeOnTheScreen();
});

test('opens a code once, however often the camera reports it', () => {
  renderScreen({ granted: true });

  scanCode('tablecall://join/K7P2QX');
  scanCode('tablecall://join/K7P2QX');

  expect(mockRouter.replace.mock.calls).toEqual([['/join/K7P2QX', expect.anything()]]);
});

test('says so, and opens nothing, when the code is not Tablecall’s', () => {
  renderScreen({ granted: true });

  scanCode('https://example.test/menu');

  expect(screen.getByText(/That isn’t a Tablecall code/)).toBeOnTheScreen();
  expect(mockRouter.replace).not.toHaveBeenCalled();
});

test('offers a retry when the camera fails to start', async () => {
  renderScreen({ granted: true });
  fireEvent(screen.getByTestId('camera'), 'mountError');

  await pressButton('Try again');

  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});
