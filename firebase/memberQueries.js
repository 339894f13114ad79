import {
  collection,
  documentId,
  getCountFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import { toRecord } from './records';

const PAGE_SIZE = 30;

function queryMembers(firestore, conventionId, status, ...constraints) {
  return query(
    collection(firestore, 'memberships'),
    where('conventionId', '==', conventionId),
    where('status', '==', status),
    ...constraints,
  );
}

/**
 * Returns `{ members, nextCursor }`: one page, in name order, of the members whose
 * `searchPrefixes` contain `namePrefix`. `role` and `cursor` may be null; `nextCursor` is null on
 * the last page.
 */
export async function fetchMemberPage(
  firestore,
  { conventionId, status, role, namePrefix },
  cursor,
) {
  const constraints = [
    role && where('role', '==', role),
    where('searchPrefixes', 'array-contains', namePrefix),
    orderBy('searchName'),
    orderBy(documentId()),
    cursor && startAfter(cursor.searchName, cursor.id),
    limit(PAGE_SIZE),
  ].filter(Boolean);
  const snapshot = await getDocsFromServer(
    queryMembers(firestore, conventionId, status, ...constraints),
  );
  const members = snapshot.docs.map(toRecord);
  return { members, nextCursor: members.length === PAGE_SIZE ? members.at(-1) : null };
}

export async function fetchMemberCount(firestore, conventionId) {
  const snapshot = await getCountFromServer(queryMembers(firestore, conventionId, 'active'));
  return snapshot.data().count;
}
