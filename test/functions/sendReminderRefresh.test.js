import { getMembershipId } from '../../domain/ids.js';
import { gateway, registerDevice } from '../support/pushGateway.js';
import { backEnd } from '../support/server.js';

async function createRecipient(profileFields) {
  const convention = await backEnd.createConvention();
  const member = await backEnd.createMember(convention, profileFields);
  return { convention, member, device: await registerDevice(member) };
}

/** Runs the trigger with the stored membership as the deleted document. */
async function runTrigger({ convention, member }) {
  const path = `memberships/${getMembershipId(convention.id, member.userId)}`;
  const snapshot = await backEnd.firestore.doc(path).get();
  await backEnd.functions.sendReminderRefresh.run({ data: snapshot });
}

test('a member of a deleted convention gets a silent push', async () => {
  const recipient = await createRecipient();

  await runTrigger(recipient);

  expect(await gateway.listPushes(recipient.device)).toEqual([
    { id: recipient.convention.id, data: expect.objectContaining({ type: 'convention-deleted' }) },
  ]);
});

test('a member with reminders off gets no push', async () => {
  await runTrigger(await createRecipient({ remindersEnabled: false }));

  expect(gateway.requests).toEqual([]);
});

test('a former member gets no push', async () => {
  const { convention, member } = await createRecipient();
  await member.callFunction('leaveConvention', { conventionId: convention.id });

  await runTrigger({ convention, member });

  expect(gateway.requests).toEqual([]);
});
