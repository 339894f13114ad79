import groupBy from 'lodash/groupBy.js';
import { MINUTE_MS } from '../../domain/time.js';
import { addNotification } from '../notifications/addNotification.js';
import { readRecord, requireMember, requireOrganizer } from '../shared/access.js';
import { readRateLimit } from '../shared/rateLimit.js';
import { toDocument, toRecord, toRecords } from '../shared/records.js';
import { createRefusal } from '../shared/refusal.js';
import { runTransaction } from '../shared/transaction.js';
import { getTargetReference, summarizeTarget } from './reportTargets.js';

const MAX_REPORT_COUNT = 20;
const REPORT_WINDOW_MIN = 10;
const REPORT_PAGE_SIZE = 200;

function getReportsQuery(firestore, conventionId) {
  return firestore.collection('reports').where('conventionId', '==', conventionId);
}

function getTargetReportsQuery(firestore, { conventionId, targetId }) {
  return getReportsQuery(firestore, conventionId).where('targetId', '==', targetId);
}

/** Notifies the organizers other than `reporterId`, unless the target already has an open report. */
async function notifyOrganizers(firestore, transaction, report, reporterId) {
  const { conventionId, targetKind } = report;
  const openReports = await transaction.get(getTargetReportsQuery(firestore, report).limit(1));
  if (!openReports.empty) return;

  const convention = await readRecord(transaction, firestore.doc(`conventions/${conventionId}`));
  for (const userId of convention.organizerIds.filter((id) => id !== reporterId)) {
    addNotification(firestore, transaction, {
      userId,
      conventionId,
      type: 'report-received',
      params: { conventionName: convention.name, targetKind },
    });
  }
}

/** A report stores no copy of its target, so that deleting a message erases its text everywhere. */
export async function createReport({ firestore, getNow }, userId, report) {
  const { conventionId, targetKind, targetId } = report;
  const targetReference = getTargetReference(firestore, report);
  const reference = firestore.doc(`reports/${targetReference.id}_${userId}`);

  await runTransaction(firestore, async (transaction) => {
    await requireMember(firestore, transaction, conventionId, userId);
    const target = await readRecord(transaction, targetReference);
    if (target?.conventionId !== conventionId) {
      throw createRefusal(
        'not-found',
        'report-target-not-found',
        `${targetKind} ${targetId} does not exist in convention ${conventionId}`,
      );
    }
    if (await readRecord(transaction, reference)) return;

    const now = getNow();
    const rateLimit = await readRateLimit(firestore, transaction, {
      key: `reports_${userId}`,
      userId,
      maxCount: MAX_REPORT_COUNT,
      windowMs: REPORT_WINDOW_MIN * MINUTE_MS,
      now,
    });
    if (rateLimit.isExceeded) {
      throw createRefusal(
        'resource-exhausted',
        'report-limit-reached',
        `user ${userId} sent ${MAX_REPORT_COUNT} reports within ${REPORT_WINDOW_MIN} minutes`,
      );
    }

    await notifyOrganizers(firestore, transaction, report, userId);
    rateLimit.recordAttempt();
    transaction.create(reference, toDocument({ ...report, userId, createdAt: now }));
  });
}

/** Returns the oldest reports, grouped by target. The reporters stay anonymous. */
export async function listReports({ firestore, getNow }, userId, { conventionId }) {
  await requireOrganizer(firestore, firestore, conventionId, userId);
  const query = getReportsQuery(firestore, conventionId)
    .orderBy('createdAt')
    .limit(REPORT_PAGE_SIZE);
  const reports = toRecords(await query.get());
  if (reports.length === 0) return { reportGroups: [], hasMore: false };

  const groups = Object.values(groupBy(reports, 'targetId'));
  const targets = await firestore.getAll(
    ...groups.map(([report]) => getTargetReference(firestore, report)),
  );
  const reportGroups = groups.map((group, index) => {
    const [{ targetKind, targetId, createdAt }] = group;
    return {
      targetKind,
      targetId,
      createdAt,
      target: summarizeTarget(targetKind, toRecord(targets[index]), getNow()),
      reports: group.map(({ category, note }) => ({ category, note })),
    };
  });
  return { reportGroups, hasMore: reports.length === REPORT_PAGE_SIZE };
}

/** Deletes every report of one target. */
export async function dismissReports({ firestore }, userId, { conventionId, targetId }) {
  await runTransaction(firestore, async (transaction) => {
    await requireOrganizer(firestore, transaction, conventionId, userId);
    const query = getTargetReportsQuery(firestore, { conventionId, targetId });
    const { docs } = await transaction.get(query);
    for (const { ref } of docs) transaction.delete(ref);
  });
}
