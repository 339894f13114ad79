import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import { getMembershipId } from '../../domain/ids';
import { getMemberNameFields } from '../../domain/memberNames';
import { selectDateRange } from '../support/fields';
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

test('deletes the convention only after its name is typed', async () => {
  await openAdmin();
  await pressButton('Delete convention');
  expect(screen.getByRole('button', { name: 'Delete for everyone' })).toBeDisabled();

  fireEvent.changeText(screen.getByLabelText('Convention name'), 'Harbor Con');
  await pressButton('Delete for everyone');

  expect(await screen.findByText('No conventions yet')).toBeOnTheScreen();
});

test('shows the totals, the free seats and the reserve lists in the overview', async () => {
  const players = await backEnd.createMembers(convention, 3);
  await backEnd.createTable(convention, { seats: 1, players });
  await backEnd.createTable(convention, { gameTitle: 'Azul', seats: 3 });

  await openAdmin('/overview');

  expect(await screen.findByLabelText('Members: 6, 1 organizer')).toBeOnTheScreen();
  expect(screen.getByLabelText('Seats filled: 25%, 1 of 4 seats')).toBeOnTheScreen();
  expect(screen.getByLabelText('14:00: 3 of 4 seats free')).toBeOnTheScreen();
  expect(screen.getByText('2 in reserve at 1 table')).toBeOnTheScreen();
});

describe('details', () => {
  test('saves a new name without undoing what another organizer saved meanwhile', async () => {
    const signupOpensAt = convention.getInstant('09:00');
    await openAdmin('/details');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Harbor Con II');
    await convention.organizer.callFunction('updateConvention', {
      conventionId: convention.id,
      signupOpensAt,
    });

    await pressButton('Save changes');

    await screen.findByRole('header', { name: 'Convention admin' });
    expect(await backEnd.getRecord(`conventions/${convention.id}`)).toMatchObject({
      name: 'Harbor Con II',
      signupOpensAt,
    });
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

  test('says how many tables keep a room from being deleted', async () => {
    await backEnd.createTable(convention);
    await openAdmin('/rooms');

    await pressButton('Edit Room A');
    await pressButton('Delete');
    await pressButton('Delete room');

    expect(await screen.findByText(/This room has 1 table\./)).toBeOnTheScreen();
  });
});

describe('members', () => {
  function addMembership(displayName) {
    const userId = backEnd.createId();
    return backEnd.setFields(`memberships/${getMembershipId(convention.id, userId)}`, {
      conventionId: convention.id,
      userId,
      role: 'attendee',
      status: 'active',
      ...getMemberNameFields(displayName),
    });
  }

  async function changeMember(displayName, actionLabel, question) {
    await pressButton(displayName);
    await pressButton(actionLabel);
    await screen.findByText(question);
    await pressButton(actionLabel);
    await waitFor(() => expect(screen.queryByText(question)).not.toBeOnTheScreen());
  }

  test('finds a member by the start of the surname, ignoring case and accents', async () => {
    await addMembership('Zoe Émile');
    await openAdmin('/members');
    await screen.findByText('Elena');

    fireEvent.changeText(screen.getByLabelText('Search members'), 'EMI');

    await waitFor(() => expect(screen.queryByText('Elena')).not.toBeOnTheScreen());
    expect(await screen.findByText('Zoe Émile')).toBeOnTheScreen();
  });

  test('loads the next page at the end of the list, without skipping a namesake', async () => {
    const PAGE_SIZE = 30;
    await Promise.all(times(PAGE_SIZE + 1, () => addMembership('Alex')));
    await openAdmin('/members');
    const [firstRow] = await screen.findAllByText('Alex');

    fireEvent(firstRow, 'endReached');

    await screen.findByText('Elena');
    expect(screen.getAllByText('Alex')).toHaveLength(PAGE_SIZE + 1);
  });

  test('shows the new role of a member who is made an organizer', async () => {
    await addMembership('Priya');
    await openAdmin('/members');

    await changeMember(/Priya/, 'Make organizer', 'Make them an organizer?');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Priya' })).toHaveTextContent(/Organizer/),
    );
  });

  test('removes a member and allows them back', async () => {
    await addMembership('Priya');
    await openAdmin('/members');

    await changeMember(/Priya/, 'Remove from convention', 'Remove this member?');
    await screen.findByText('1 member at Harbor Con');
    await pressButton('Removed');
    await changeMember(/Priya/, 'Allow back', 'Allow them back?');

    expect(await screen.findByText('Nobody is removed')).toBeOnTheScreen();
  });
});
