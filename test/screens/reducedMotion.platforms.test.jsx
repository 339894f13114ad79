import { screen } from '@testing-library/react-native';
import uniq from 'lodash/uniq';
import { useReducedMotion } from 'react-native-reanimated';
import { backEnd, openApp } from '../support/phone';

jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: jest.fn(),
}));

test.each([
  { isMotionReduced: true, expected: 'none' },
  { isMotionReduced: false, expected: 'default' },
])(
  'every stack has the transition "$expected" when reduced motion is $isMotionReduced',
  async ({ isMotionReduced, expected }) => {
    useReducedMotion.mockReturnValue(isMotionReduced);
    const convention = await backEnd.createConvention();

    await openApp({
      user: convention.organizer,
      path: `/conventions/${convention.id}/admin/rooms`,
    });
    await screen.findByText('Library');

    const nativeScreens = screen.UNSAFE_root.findAll(({ props }) => props.stackAnimation);
    expect(uniq(nativeScreens.map(({ props }) => props.stackAnimation))).toEqual([expected]);
  },
);
