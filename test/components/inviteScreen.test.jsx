import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo, Share } from 'react-native';
import { InviteScreen } from '../../components/sharing/InviteScreen';
import { ConventionContext } from '../../context/ConventionContext';
import { pressButton } from '../support/buttons';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-router', () => ({ useRouter: () => ({}) }));
jest.mock('../../components/ui/OfflineBanner', () => ({ OfflineBanner: () => null }));

const CONVENTION = {
  name: 'Harbor Con',
  startDate: '2027-03-12',
  endDate: '2027-03-14',
  joinCode: 'K7P2QX',
};

function Invite({ joinCode = CONVENTION.joinCode }) {
  return (
    <ConventionContext value={{ convention: { ...CONVENTION, joinCode }, isOrganizer: false }}>
      <InviteScreen />
    </ConventionContext>
  );
}

function copyJoinCode() {
  return fireEventAsync.press(screen.getByRole('button', { name: 'Copy code' }));
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<Invite />);
});

test('copies the join code alone', async () => {
  await copyJoinCode();

  expect(setStringAsync.mock.calls).toEqual([['K7P2QX']]);
});

test('announces that the join code was copied', async () => {
  await copyJoinCode();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Join code copied');
});

test('offers to copy again after the join code changes', async () => {
  await copyJoinCode();

  screen.rerender(<Invite joinCode="M4T9WZ" />);

  expect(screen.getByRole('button', { name: 'Copy code' })).toBeOnTheScreen();
});

test('shares the link in `message`, because Android ignores `url`', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});

  await pressButton('Share invitation');

  expect(shareSpy).toHaveBeenCalledWith({
    message: expect.stringContaining('tablecall://join/K7P2QX'),
  });
});

test('does not offer the poster to an attendee', () => {
  expect(screen.queryByText('Print a poster')).not.toBeOnTheScreen();
});
