import { fireEvent, screen } from '@testing-library/react-native';
import sortBy from 'lodash/sortBy';
import { selectDate, selectDateRange, selectTime } from '../support/fields';
import { backEnd, openApp } from '../support/phone';
import { pressButton } from '../support/buttons';
import { waitUntil } from '../support/waitUntil';

test('keeps a wrong code and says that no convention has it', async () => {
  await openApp({ user: await backEnd.createUser() });

  fireEvent.changeText(await screen.findByLabelText('Join code'), '000-000');
  await pressButton('Join');

  expect(await screen.findByText(/No convention has this code/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Join code')).toHaveDisplayValue('000000');
});

test('returns to the empty list after the user leaves their convention', async () => {
  const convention = await backEnd.createConvention();
  const user = await backEnd.createMember(convention);
  await openApp({ user, path: `/conventions/${convention.id}/tables` });

  await pressButton('Convention menu');
  await pressButton('Leave convention');
  await screen.findByText('Leave this convention?');
  await pressButton('Leave convention');

  expect(await screen.findByText('No conventions yet')).toBeOnTheScreen();
});

test('offers the member list to the only organizer, who cannot leave', async () => {
  const convention = await backEnd.createConvention();
  await openApp({ user: convention.organizer, path: `/conventions/${convention.id}/tables` });

  await pressButton('Convention menu');
  await pressButton('Leave convention');
  await pressButton('Choose a member');

  expect(await screen.findByRole('header', { name: 'Members' })).toBeOnTheScreen();
});

describe('new convention', () => {
  const NOW = Date.parse('2030-03-12T13:20+02:00');
  let user;
  let phone;

  beforeEach(async () => {
    user = await backEnd.createUser();
    phone = await openApp({ user, path: '/conventions/new', now: NOW });
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Harbor Con');
  });

  function listConventions() {
    return backEnd.listRecords('conventions', { creatorId: user.userId });
  }

  async function submitForm() {
    await pressButton('Create convention');
    await screen.findByRole('button', { name: 'Convention menu' });
    const [convention] = await listConventions();
    return convention;
  }

  test('opens sign-up now and closes it when the last day ends in the chosen zone', async () => {
    await selectDateRange('Dates', '2030-03-22', '2030-03-24');
    await pressButton('Time zone');
    fireEvent.changeText(screen.getByLabelText('Search cities'), 'new york');
    await pressButton(/New York/);

    expect(await submitForm()).toMatchObject({
      startDate: '2030-03-22',
      endDate: '2030-03-24',
      timezone: 'America/New_York',
      signupOpensAt: NOW,
      signupClosesAt: Date.parse('2030-03-25T05:00-04:00'),
    });
  });

  test('keeps a chosen closing time when the dates change', async () => {
    await selectDate('Closes on', '2030-03-20');
    await selectTime('Closes at', 18 * 60);
    await selectDateRange('Dates', '2030-03-22', '2030-03-24');

    expect(await submitForm()).toMatchObject({
      signupClosesAt: Date.parse('2030-03-20T18:00+02:00'),
    });
  });

  test('creates the named rooms and skips a blank one', async () => {
    await pressButton('Add a room');
    fireEvent.changeText(await screen.findByLabelText('Room 2'), 'Library');
    await pressButton('Add a room');

    const convention = await submitForm();

    const rooms = await backEnd.listRecords('rooms', { conventionId: convention.id });
    expect(sortBy(rooms, 'order').map((room) => room.name)).toEqual(['Main Hall', 'Library']);
  });

  test('states the limit when the dates span more than 14 days', async () => {
    await selectDateRange('Dates', '2030-03-12', '2030-03-26');

    expect(await screen.findByText('A convention can last up to 14 days.')).toBeOnTheScreen();
  });

  describe('after a lost reply', () => {
    beforeEach(async () => {
      phone.proxies.functions.setMode('replies-lost');
      await pressButton('Create convention');
      await waitUntil(async () => (await listConventions()).length > 0);
      phone.proxies.functions.setMode('online');
      await screen.findByText(/We couldn’t reach the server/);
    });

    test('saves the values of the next attempt', async () => {
      fireEvent.changeText(screen.getByLabelText('Name'), 'Lake Con');

      expect(await submitForm()).toMatchObject({ name: 'Lake Con' });
    });

    test('disables the rooms, which the next attempt cannot change', () => {
      expect(screen.getByLabelText('Room 1')).toBeDisabled();
    });
  });

  test('asks before discarding what was typed', async () => {
    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
