import { act, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { useDiscardGuard } from '../../components/ui/useDiscardGuard';
import { pressButton } from '../support/buttons';

function DirtyForm() {
  const discardGuard = useDiscardGuard(true);

  function handleSave() {
    discardGuard.allowRemoval();
    router.dismissTo('/');
  }

  return (
    <>
      <Button label="Close" onPress={() => router.back()} />
      <Button label="Save" onPress={handleSave} />
      <ConfirmSheet {...discardGuard.sheetProps} />
    </>
  );
}

beforeEach(() => {
  renderRouter({
    _layout: () => <Stack />,
    index: () => null,
    'admin/_layout': () => <Stack />,
    'admin/form': DirtyForm,
  });
  act(() => router.push('/admin/form'));
});

test('stays on a dirty form when the user keeps editing', async () => {
  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('leaves a dirty form once the user discards it', async () => {
  await pressButton('Close');
  await pressButton('Discard');

  expect(router.canGoBack()).toBe(false);
});

test('leaves for a screen of a parent stack without asking after a save', async () => {
  await pressButton('Save');

  expect(router.canGoBack()).toBe(false);
});
