import { render, screen } from '@testing-library/react-native';
import { ImportSummary } from '../../components/imports/ImportSummary';
import { ServicesContext } from '../../context/ServicesContext';
import { createTestClock } from '../support/testClock';

function renderSummary(minutesOfDay) {
  const preview = {
    createdRows: minutesOfDay.map((minuteOfDay) => ({ minuteOfDay, startAt: Infinity })),
    updatedRows: [],
    rejectedRows: [],
    newRoomNames: [],
    ignoredHeadings: [],
  };
  render(
    <ServicesContext value={{ clock: createTestClock() }}>
      <ImportSummary preview={preview} />
    </ServicesContext>,
  );
}

test('warns of the tables that start between midnight and 08:00', () => {
  renderSummary([0, 360, 480, 870]);

  expect(screen.getByText('2 tables between midnight and 08:00')).toBeOnTheScreen();
});

test('has no warning for tables that start by day', () => {
  renderSummary([480, 870]);

  expect(screen.queryByText(/between midnight/)).toBeNull();
});
