import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router, Stack, Tabs } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { useState } from 'react';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';

function pressAndroidBack() {
  fireEvent(screen.getByTestId('modal'), 'requestClose');
}

test('the Android back button closes a sheet', () => {
  const onClose = jest.fn();
  render(<BottomSheet visible title="Filter tables" onClose={onClose} />);

  pressAndroidBack();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  [120, 1],
  [5, 0],
])(
  'a swipe of %i points down a sheet’s header calls onClose %i times',
  (distance, expectedCount) => {
    const onClose = jest.fn();
    render(<BottomSheet visible title="Filter tables" onClose={onClose} />);

    fireEvent(screen.getByRole('header'), 'responderGrant', { nativeEvent: { pageY: 300 } });
    fireEvent(screen.getByRole('header'), 'responderRelease', {
      nativeEvent: { pageY: 300 + distance },
    });

    expect(onClose).toHaveBeenCalledTimes(expectedCount);
  },
);

test('the VoiceOver escape gesture closes a sheet', () => {
  const onClose = jest.fn();
  render(<BottomSheet visible title="Filter tables" onClose={onClose} />);

  fireEvent(screen.getByRole('header'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a full-height sheet has a button that closes it', () => {
  const onClose = jest.fn();
  render(<BottomSheet visible scroll={false} title="Choose a game" onClose={onClose} />);

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a pending confirmation can be neither repeated nor closed', () => {
  const handler = jest.fn();
  render(
    <ConfirmSheet visible pending confirmLabel="Leave" onConfirm={handler} onClose={handler} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Leave' }));
  pressAndroidBack();

  expect(handler).not.toHaveBeenCalled();
});

test('an action runs once, after its sheet has closed', () => {
  const sheetCountsAtPress = [];
  function Menu() {
    const [isOpen, setIsOpen] = useState(true);
    const action = {
      label: 'Report',
      onPress: () => sheetCountsAtPress.push(screen.queryAllByTestId('modal').length),
    };
    return <ActionSheet visible={isOpen} actions={[action]} onClose={() => setIsOpen(false)} />;
  }
  render(<Menu />);

  fireEvent.press(screen.getByRole('button', { name: 'Report' }));

  expect(sheetCountsAtPress).toEqual([0]);
});

test('a sheet closes when another screen opens over its tab', () => {
  const onClose = jest.fn();
  renderRouter({
    _layout: () => <Stack />,
    '(tabs)/_layout': () => <Tabs tabBar={() => null} />,
    '(tabs)/index': () => <BottomSheet visible title="Filter tables" onClose={onClose} />,
    inbox: () => null,
  });

  act(() => router.push('/inbox'));

  expect(onClose).toHaveBeenCalledTimes(1);
});
