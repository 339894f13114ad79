import {
  assertActiveMember,
  getMembershipReference,
  readRecord,
  requireOrganizer,
} from '../shared/access.js';
import { createRefusal } from '../shared/refusal.js';
import { runTransaction } from '../shared/transaction.js';
import { cleanUpMember } from './cleanUpMember.js';
import { deactivateMembership, writeMemberRole } from './memberships.js';

/** Returns the membership, in any status, that the organizer `callerId` wants to change. */
async function requireTargetMembership(firestore, transaction, callerId, { conventionId, userId }) {
  await requireOrganizer(firestore, transaction, conventionId, callerId);
  const reference = getMembershipReference(firestore, conventionId, userId);
  const membership = await readRecord(transaction, reference);
  if (!membership) {
    throw createRefusal(
      'not-found',
      'member-not-found',
      `userId ${userId} has no membership of convention ${conventionId}`,
    );
  }
  return membership;
}

async function assertNotLastOrganizer(firestore, transaction, { conventionId, userId, role }) {
  if (role !== 'organizer') return;
  const convention = await readRecord(transaction, firestore.doc(`conventions/${conventionId}`));
  if (convention.organizerIds.length === 1) {
    throw createRefusal(
      'failed-precondition',
      'last-organizer',
      `user ${userId} is the only organizer of convention ${conventionId}`,
    );
  }
}

export async function setMemberRole({ firestore }, callerId, { role, ...target }) {
  await runTransaction(firestore, async (transaction) => {
    const membership = await requireTargetMembership(firestore, transaction, callerId, target);
    if (membership.status !== 'active') {
      throw createRefusal(
        'failed-precondition',
        'member-not-found',
        `membership ${membership.id} must have status "active", found "${membership.status}"`,
      );
    }
    if (role === 'attendee') await assertNotLastOrganizer(firestore, transaction, membership);
    writeMemberRole(firestore, transaction, membership, role);
  });
}

export async function removeMember(dependencies, callerId, target) {
  const { firestore } = dependencies;
  await runTransaction(firestore, async (transaction) => {
    const membership = await requireTargetMembership(firestore, transaction, callerId, target);
    await assertNotLastOrganizer(firestore, transaction, membership);
    deactivateMembership(firestore, transaction, membership, 'removed');
  });
  await cleanUpMember(dependencies, { ...target, actorId: callerId });
}

/** Lets the join code admit a removed member again. Rejoining remains that person's choice. */
export async function allowMember({ firestore }, callerId, target) {
  await runTransaction(firestore, async (transaction) => {
    const membership = await requireTargetMembership(firestore, transaction, callerId, target);
    if (membership.status !== 'removed') return;
    transaction.update(getMembershipReference(firestore, target.conventionId, target.userId), {
      status: 'left',
    });
  });
}

export async function leaveConvention(dependencies, userId, { conventionId }) {
  const { firestore } = dependencies;
  await runTransaction(firestore, async (transaction) => {
    const reference = getMembershipReference(firestore, conventionId, userId);
    const membership = await readRecord(transaction, reference);
    if (membership?.status === 'left') return;
    assertActiveMember(membership, conventionId, userId);
    await assertNotLastOrganizer(firestore, transaction, membership);
    deactivateMembership(firestore, transaction, membership, 'left');
  });
  await cleanUpMember(dependencies, { conventionId, userId, actorId: userId });
}
