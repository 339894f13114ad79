import { gateway, registerDevice } from '../support/pushGateway.js';
import { backEnd } from '../support/server.js';

async function createRecipient(profileFields) {
  const convention = await backEnd.createConvention();
  const member = await backEnd.createMember(convention, profileFields);
  return { convention, member, device: await registerDevice(member) };
}

/** Runs the trigger for a change of status. An undefined status is a missing document. */
function runTrigger({ convention, member }, statusBefore, statusAfter) {
  const [before, after] = [statusBefore, statusAfter].map((status) => ({
    data: () => status && { conventionId: convention.id, userId: member.userId, status },
  }));
  return backEnd.functions.sendReminderRefresh.run({ data: { before, after } });
}

test.each([
  ['whose convention is deleted', undefined],
  ['who is removed', 'removed'],
  ['who leaves on another phone', 'left'],
])('a member %s gets a silent push', async (_, statusAfter) => {
  const recipient = await createRecipient();

  await runTrigger(recipient, 'active', statusAfter);

  expect(await gateway.listPushes(recipient.device)).toEqual([
    { id: recipient.convention.id, data: expect.objectContaining({ type: 'membership-ended' }) },
  ]);
});

test('a member with reminders off gets no push', async () => {
  await runTrigger(await createRecipient({ remindersEnabled: false }), 'active', 'removed');

  expect(gateway.requests).toEqual([]);
});

test.each([
  ['a join', undefined, 'active'],
  ['a rename', 'active', 'active'],
  ['the deletion of a former membership', 'left', undefined],
])('%s causes no push', async (_, statusBefore, statusAfter) => {
  await runTrigger(await createRecipient(), statusBefore, statusAfter);

  expect(gateway.requests).toEqual([]);
});
