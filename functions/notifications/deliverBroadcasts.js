import partition from 'lodash/partition.js';
import reject from 'lodash/reject.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import pLimit from 'p-limit';
import { readRecord } from '../shared/access.js';
import { filterNewTableSubscribers, iterateMemberPages } from './broadcastAudience.js';
import { resolveBroadcasts } from './resolveBroadcasts.js';
import { isPushStale } from './staleness.js';

const MAX_CONCURRENT_SEND_COUNT = 10;

function mergeBroadcasts(broadcasts) {
  const [first] = broadcasts;
  if (broadcasts.length === 1 && (first.tableId || first.type === 'announcement')) return first;
  const gameTitles = uniq(broadcasts.map(({ params }) => params.gameTitle).filter(Boolean));
  return {
    tableId: null,
    params: { tableCount: sumBy(broadcasts, 'params.tableCount'), gameTitles },
  };
}

async function sendMerged(pushService, userIds, broadcasts, { conventionName, ...header }) {
  if (userIds.length === 0 || broadcasts.length === 0) return;
  const { tableId, params } = mergeBroadcasts(broadcasts);
  await pushService.sendToMany(userIds, {
    ...header,
    tableId,
    params: { ...params, conventionName },
  });
}

/** Pushes one payload to each of `userIds`. A sender's payload omits that sender's broadcasts. */
async function sendToPage(pushService, userIds, broadcasts, header) {
  const allSenderIds = new Set(broadcasts.map(({ senderId }) => senderId));
  const [senderIds, otherIds] = partition(userIds, (userId) => allSenderIds.has(userId));
  const limit = pLimit(MAX_CONCURRENT_SEND_COUNT);
  await sendMerged(pushService, otherIds, broadcasts, header);
  await Promise.all(
    senderIds.map((senderId) =>
      limit(sendMerged, pushService, [senderId], reject(broadcasts, { senderId }), header),
    ),
  );
}

async function sendToMembers({ firestore, pushService }, broadcasts) {
  const [first] = broadcasts;
  const { id, type, conventionId } = first;
  const convention = await readRecord(firestore, firestore.doc(`conventions/${conventionId}`));
  if (!convention) return;
  const currentBroadcasts = await resolveBroadcasts(firestore, convention, broadcasts);
  if (currentBroadcasts.length === 0) return;

  const header = { id, type, conventionId, conventionName: convention.name };
  for await (const page of iterateMemberPages(firestore, conventionId, first.cursor)) {
    const userIds =
      type === 'announcement'
        ? page.userIds
        : await filterNewTableSubscribers(firestore, page.userIds);
    await sendToPage(pushService, userIds, currentBroadcasts, header);
    await firestore.doc(`broadcasts/${id}`).update({ cursor: page.cursor });
  }
}

/**
 * Pushes `broadcasts`, which share a convention and a type, as one notification and deletes them.
 * The first one records the progress, so that a retry resumes at the page that failed.
 */
export async function deliverBroadcasts(dependencies, broadcasts) {
  const { firestore, getNow } = dependencies;
  const [{ dueAt, createdAt }] = broadcasts;
  if (!isPushStale(dueAt ?? createdAt, getNow())) await sendToMembers(dependencies, broadcasts);

  const batch = firestore.batch();
  for (const { id } of broadcasts) batch.delete(firestore.doc(`broadcasts/${id}`));
  await batch.commit();
}
