import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import sortBy from 'lodash/sortBy';
import { AccessibilityInfo } from 'react-native';
import { addDays } from '../../domain/time';
import { selectDate, selectDateRange, selectTime } from '../support/fields';
import { backEnd, openApp } from '../support/phone';
import { pressButton } from '../support/buttons';

let convention;

beforeEach(async () => {
  convention = await backEnd.createConvention();
});

function openAdmin(subpath = '', user = convention.organizer) {
  return openApp({ user, path: `/conventions/${convention.id}/admin${subpath}` });
}

test('tells an attendee who opens an admin link that it is for organizers', async () => {
  await openAdmin('/members', await backEnd.createMember(convention));

  expect(await screen.findByText('For organizers only')).toBeOnTheScreen();
});

test('offers the import from the overview of a convention without tables', async () => {
  await openAdmin('/overview');

  await pressButton('Import a programme');

  expect(await screen.findByRole('button', { name: 'Choose a CSV file' })).toBeOnTheScreen();
});

describe('deletion', () => {
  beforeEach(async () => {
    await openAdmin();
    await pressButton('Delete convention');
  });

  test('is disabled until the convention’s name is typed', () => {
    expect(screen.getByRole('button', { name: 'Delete for everyone' })).toBeDisabled();
  });

  test('returns to the empty list of conventions', async () => {
    fireEvent.changeText(screen.getByLabelText('Convention name'), 'Harbor Con');
    await pressButton('Delete for everyone');

    expect(await screen.findByText('No conventions yet')).toBeOnTheScreen();
  });
});

describe('overview', () => {
  beforeEach(async () => {
    const players = await backEnd.createMembers(convention, 3);
    await backEnd.createTable(convention, { seats: 1, players });
    await backEnd.createTable(convention, { gameTitle: 'Azul', seats: 3 });
    await openAdmin('/overview');
  });

  test('shows the totals', async () => {
    expect(await screen.findByLabelText('Members: 6, 1 organizer')).toBeOnTheScreen();
    expect(screen.getByLabelText('Seats filled: 25%, 1 of 4 seats')).toBeOnTheScreen();
  });

  test('shows the free seats per hour', async () => {
    expect(await screen.findByLabelText('14:00: 3 of 4 seats free')).toBeOnTheScreen();
  });

  test('shows the longest reserve lists', async () => {
    expect(await screen.findByText('2 in reserve at 1 table')).toBeOnTheScreen();
  });
});

describe('details', () => {
  async function saveChanges() {
    await pressButton('Save changes');
    await screen.findByRole('header', { name: 'Convention admin' });
    return backEnd.getRecord(`conventions/${convention.id}`);
  }

  test('saves a new join code', async () => {
    await openAdmin('/details');

    fireEvent.changeText(await screen.findByLabelText('Join code'), 'meeple');

    expect(await saveChanges()).toMatchObject({ joinCode: 'MEEPLE' });
  });

  test('saves new sign-up times', async () => {
    await openAdmin('/details');

    await selectDate('Opens on', convention.startDate);
    await selectTime('Opens at', 9 * 60);
    await selectDate('Closes on', convention.startDate);
    await selectTime('Closes at', 18 * 60);

    expect(await saveChanges()).toMatchObject({
      signupOpensAt: convention.getInstant('09:00'),
      signupClosesAt: convention.getInstant('18:00'),
    });
  });

  test('saves new dates', async () => {
    const { startDate } = convention;
    const endDate = addDays(convention.endDate, 2);
    await openAdmin('/details');

    await selectDateRange('Dates', startDate, endDate);

    expect(await saveChanges()).toMatchObject({ startDate, endDate });
  });

  test('saves a new name without undoing what another organizer saved meanwhile', async () => {
    const signupOpensAt = convention.getInstant('09:00');
    await openAdmin('/details');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Harbor Con II');
    await convention.organizer.callFunction('updateConvention', {
      conventionId: convention.id,
      signupOpensAt,
    });

    expect(await saveChanges()).toMatchObject({ name: 'Harbor Con II', signupOpensAt });
  });

  test('restores the first name after a rename whose reply was lost', async () => {
    const phone = await openAdmin('/details');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Lake Con');
    phone.proxies.functions.setMode('replies-lost');
    await pressButton('Save changes');
    await screen.findAllByText('Lake Con');
    phone.proxies.functions.setMode('online');
    await screen.findByText(/We couldn’t reach the server/);

    fireEvent.changeText(screen.getByLabelText('Name'), 'Harbor Con');

    expect(await saveChanges()).toMatchObject({ name: 'Harbor Con' });
  });

  test('says how many tables shorter dates would exclude', async () => {
    await backEnd.createTable(convention, { startAt: convention.getInstant('14:00', 2) });
    await openAdmin('/details');

    await selectDateRange('Dates', convention.startDate, convention.startDate);
    await pressButton('Save changes');

    expect(await screen.findByText(/1 table would fall outside these dates/)).toBeOnTheScreen();
  });
});

describe('rooms', () => {
  test('lists an added room', async () => {
    await openAdmin('/rooms');

    await pressButton('Add a room');
    fireEvent.changeText(screen.getByLabelText('Room name'), 'Attic');
    await pressButton('Save room');

    expect(await screen.findByText('Attic')).toBeOnTheScreen();
  });

  test('lists a renamed room under its new name', async () => {
    await openAdmin('/rooms');

    await pressButton('Edit Library');
    await pressButton('Rename');
    fireEvent.changeText(await screen.findByDisplayValue('Library'), 'Quiet Room');
    await pressButton('Save room');

    expect(await screen.findByText('Quiet Room')).toBeOnTheScreen();
  });

  test('saves a new order', async () => {
    await openAdmin('/rooms');

    await pressButton('Move Library up');
    await pressButton('Save order');

    await screen.findByRole('button', { name: 'Add a room' });
    const rooms = await backEnd.listRecords('rooms', { conventionId: convention.id });
    expect(sortBy(rooms, 'order').map((room) => room.name)).toEqual(['Library', 'Room A']);
  });

  test('announces the new position of a moved room', async () => {
    await openAdmin('/rooms');

    await pressButton('Move Library up');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Library is now number 1 of 2',
    );
  });

  test('no longer lists a deleted room', async () => {
    await openAdmin('/rooms');

    await pressButton('Edit Library');
    await pressButton('Delete');
    await pressButton('Delete room');

    await waitFor(() => expect(screen.queryAllByText('Library').length).toBe(0));
  });

  test('says how many tables keep a room from being deleted', async () => {
    await backEnd.createTable(convention);
    await openAdmin('/rooms');

    await pressButton('Edit Room A');
    await pressButton('Delete');
    await pressButton('Delete room');

    expect(await screen.findByText(/This room has 1 table\./)).toBeOnTheScreen();
  });
});
