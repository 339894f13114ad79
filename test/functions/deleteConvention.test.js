import { WriteBatch } from 'firebase-admin/firestore';
import times from 'lodash/times.js';
import { getMembershipId } from '../../domain/ids.js';
import { backEnd, expectRefusal } from '../support/server.js';

const { firestore } = backEnd;

let convention;

beforeEach(async () => {
  convention = await backEnd.createConvention({ name: 'Maya’s Café Con' });
});

function deleteConvention(name = convention.name, user = convention.organizer) {
  return user.callFunction('deleteConvention', { conventionId: convention.id, name });
}

async function listDocumentPaths({ id }) {
  const collections = await firestore.listCollections();
  const results = await Promise.all(
    collections.map((collection) => collection.where('conventionId', '==', id).get()),
  );
  const snapshots = [
    await firestore.doc(`conventions/${id}`).get(),
    ...results.flatMap(({ docs }) => docs),
  ];
  return snapshots.filter((snapshot) => snapshot.exists).map((snapshot) => snapshot.ref.path);
}

/** Starts a deletion that fails at its first batch, after the transaction has committed. */
async function interruptDeletion() {
  const commitSpy = jest.spyOn(WriteBatch.prototype, 'commit');
  commitSpy.mockRejectedValue(new Error('interrupted'));
  try {
    await expect(deleteConvention()).rejects.toThrow('interrupted');
  } finally {
    commitSpy.mockRestore();
  }
}

test('deletes the convention’s documents in every collection', async () => {
  const players = await backEnd.createMembers(convention, 2);
  const table = await backEnd.createTable(convention, { players });
  await table.host.callFunction('cancelTable', { tableId: table.id });

  await deleteConvention();

  expect(await listDocumentPaths(convention)).toEqual([]);
});

test('deletes more documents than one page holds', async () => {
  const batch = firestore.batch();
  times(501, () =>
    batch.create(firestore.collection('messages').doc(), { conventionId: convention.id }),
  );
  await batch.commit();

  await deleteConvention();

  expect(await listDocumentPaths(convention)).toEqual([]);
});

test('keeps the documents of another convention', async () => {
  const otherConvention = await backEnd.createConvention({ organizer: convention.organizer });
  const pathsBefore = await listDocumentPaths(otherConvention);

  await deleteConvention();

  expect(await listDocumentPaths(otherConvention)).toEqual(pathsBefore);
});

test('accepts the name in another case, without accents and with a straight apostrophe', async () => {
  await deleteConvention("maya's cafe con");

  expect(await listDocumentPaths(convention)).toEqual([]);
});

test('refuses another name', async () => {
  await expectRefusal(deleteConvention('Maya’s Con'), 'convention-name-mismatch');
});

test('accepts a repeat', async () => {
  await deleteConvention();

  await expect(deleteConvention()).resolves.toBeUndefined();
});

test('refuses a repeat from another user', async () => {
  const member = await backEnd.createMember(convention);
  await deleteConvention();

  await expectRefusal(deleteConvention(convention.name, member), 'not-member');
});

test('refuses a repeat when the marker has no deleterId', async () => {
  await deleteConvention();
  await firestore.doc(`deletedConventions/${convention.id}`).set({ isPending: false });

  await expectRefusal(deleteConvention(), 'not-member');
});

test('never reuses the id', async () => {
  await deleteConvention();

  const call = backEnd.createConvention({
    organizer: convention.organizer,
    conventionId: convention.id,
  });

  await expectRefusal(call, 'id-taken');
});

test('admits nobody once the deletion has started', async () => {
  await interruptDeletion();

  await expectRefusal(backEnd.createMember(convention), 'join-code-unknown');
});

test('ends the caller’s membership before it deletes the data', async () => {
  const membershipId = getMembershipId(convention.id, convention.organizer.userId);

  await interruptDeletion();

  const paths = await listDocumentPaths(convention);
  expect(paths).toContain(`rooms/${convention.rooms[0].id}`);
  expect(paths).not.toContain(`memberships/${membershipId}`);
});

test('finishes an interrupted deletion on its schedule', async () => {
  await interruptDeletion();

  await backEnd.functions.resumeConventionDeletions.run();

  expect(await listDocumentPaths(convention)).toEqual([]);
});
