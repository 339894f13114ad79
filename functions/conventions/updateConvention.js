import isEmpty from 'lodash/isEmpty.js';
import pickBy from 'lodash/pickBy.js';
import { conventionSchema } from '../../domain/schemas/convention.js';
import { readRecord, requireOrganizer } from '../shared/access.js';
import { parseData } from '../shared/callable.js';
import { toDocument } from '../shared/records.js';
import { createRefusal } from '../shared/refusal.js';
import { runTransaction } from '../shared/transaction.js';
import { findConventionId, getJoinCodeReference, requireJoinCodeAttempt } from './joinCodes.js';
import { assertTablesFit } from './strandedTables.js';

/**
 * Gives `joinCode` to `convention` and returns true, or returns false when it is taken. Either
 * answer tells whether a code exists, so the attempt counts against the limit on guesses.
 */
async function replaceJoinCode(dependencies, transaction, { userId, convention, joinCode }) {
  const { firestore } = dependencies;
  const rateLimit = await requireJoinCodeAttempt(dependencies, transaction, userId);
  const isTaken = (await findConventionId(firestore, transaction, joinCode)) !== null;
  rateLimit.recordAttempt();
  if (isTaken) return false;

  transaction.delete(getJoinCodeReference(firestore, convention.joinCode));
  transaction.create(getJoinCodeReference(firestore, joinCode), { conventionId: convention.id });
  return true;
}

export async function updateConvention(dependencies, userId, { conventionId, ...fields }) {
  const { firestore } = dependencies;
  const isAccepted = await runTransaction(firestore, async (transaction) => {
    await requireOrganizer(firestore, transaction, conventionId, userId);
    const reference = firestore.doc(`conventions/${conventionId}`);
    const convention = await readRecord(transaction, reference);
    const changes = pickBy(
      fields,
      (value, key) => value !== undefined && value !== convention[key],
    );
    if (isEmpty(changes)) return true;

    const updated = parseData(conventionSchema, { ...convention, ...changes });
    await assertTablesFit(firestore, transaction, convention, updated);
    const { joinCode } = changes;
    if (
      joinCode &&
      !(await replaceJoinCode(dependencies, transaction, { userId, convention, joinCode }))
    ) {
      return false;
    }
    transaction.update(reference, toDocument(changes));
    return true;
  });

  if (!isAccepted) {
    throw createRefusal(
      'already-exists',
      'join-code-taken',
      `joinCode ${fields.joinCode} is taken`,
    );
  }
}
