import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';
import { AccessibilityInfo } from 'react-native';
import { getMembershipId } from '../../domain/ids';
import { getMemberNameFields } from '../../domain/memberNames';
import { pressButton } from '../support/buttons';
import { backEnd, openApp } from '../support/phone';

let convention;

beforeEach(async () => {
  convention = await backEnd.createConvention();
});

function openMembers() {
  return openApp({
    user: convention.organizer,
    path: `/conventions/${convention.id}/admin/members`,
  });
}

function addMembership(displayName, status = 'active') {
  const userId = backEnd.createId();
  return backEnd.setFields(`memberships/${getMembershipId(convention.id, userId)}`, {
    conventionId: convention.id,
    userId,
    role: 'attendee',
    status,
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
  await openMembers();
  await screen.findByText('Elena');

  fireEvent.changeText(screen.getByLabelText('Search members'), 'EMI');

  await waitFor(() => expect(screen.queryByText('Elena')).not.toBeOnTheScreen());
  expect(await screen.findByText('Zoe Émile')).toBeOnTheScreen();
});

test('loads the next page at the end of the list, without skipping a namesake', async () => {
  const PAGE_SIZE = 30;
  await Promise.all(times(PAGE_SIZE + 1, () => addMembership('Alex')));
  await openMembers();
  const [firstRow] = await screen.findAllByText('Alex');

  fireEvent(firstRow, 'endReached');

  await screen.findByText('Elena');
  expect(screen.getAllByText('Alex')).toHaveLength(PAGE_SIZE + 1);
});

test('shows the new role of a member who is made an organizer', async () => {
  await addMembership('Priya');
  await openMembers();

  await changeMember(/Priya/, 'Make organizer', 'Make them an organizer?');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Priya' })).toHaveTextContent(/Organizer/),
  );
});

test('no longer counts a removed member', async () => {
  await addMembership('Priya');
  await openMembers();

  await changeMember(/Priya/, 'Remove from convention', 'Remove this member?');

  expect(await screen.findByText('1 member at Harbor Con')).toBeOnTheScreen();
});

test('announces the outcome of a change', async () => {
  await addMembership('Priya');
  await openMembers();

  await changeMember(/Priya/, 'Remove from convention', 'Remove this member?');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Priya was removed');
});

test('takes a member who is allowed back off the list of removed members', async () => {
  await addMembership('Priya', 'removed');
  await openMembers();
  await pressButton('Removed');

  await changeMember(/Priya/, 'Allow back', 'Allow them back?');

  expect(await screen.findByText('Nobody is removed')).toBeOnTheScreen();
});
