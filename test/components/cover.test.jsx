import { fireEvent, render, screen } from '@testing-library/react-native';
import { Cover } from '../../components/ui/Cover';

function renderFailedCover() {
  render(<Cover title="Catan" uri="https://example.test/catan.jpg" />);
  fireEvent(screen.getByTestId('cover-image'), 'error', { nativeEvent: { error: 'HTTP 404' } });
}

test('a cover that fails to load falls back to the placeholder', () => {
  renderFailedCover();

  expect(screen.getByTestId('cover-placeholder')).toBeOnTheScreen();
});

test('a recycled row loads its new cover after a failure', () => {
  renderFailedCover();

  screen.rerender(<Cover title="Azul" uri="https://example.test/azul.jpg" />);

  expect(screen.getByTestId('cover-image')).toBeOnTheScreen();
});
