import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getTablePath } from '../../domain/links';
import { pressButton } from './buttons';
import { openApp } from './phone';

/** Starts the app at the detail screen of `table`. The options are those of `openApp`. */
export function openTableDetail(user, table, options) {
  return openApp({ user, path: getTablePath(table.conventionId, table.id), ...options });
}

export function openNewTableForm(user, convention, query = '') {
  return openApp({ user, path: `/conventions/${convention.id}/table/new${query}` });
}

/** Presses a button that is disabled until its data has loaded. */
export async function pressEnabledButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function searchGame(text) {
  await pressButton('Choose a game');
  fireEvent.changeText(await screen.findByPlaceholderText('Game name'), text);
}

/** Waits until the section `testId` lists exactly the players whose rows contain `names`. */
export function expectPlayers(testId, names) {
  return waitFor(() => {
    const rows = within(screen.getByTestId(testId)).getAllByTestId('player-row');
    // A failing matcher prints what it received, which takes seconds for rendered elements.
    const rowCount = rows.length;
    expect(rowCount).toBe(names.length);
    names.forEach((name, index) => expect(rows[index]).toHaveTextContent(name, { exact: false }));
  });
}
