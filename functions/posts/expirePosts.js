import { Timestamp } from 'firebase-admin/firestore';
import { runTransaction } from '../shared/transaction.js';

const PAGE_SIZE = 200;

export async function expirePosts({ firestore, getNow }) {
  const query = firestore
    .collection('lfgPosts')
    .where('status', '==', 'active')
    .where('toAt', '<=', Timestamp.fromMillis(getNow()))
    .limit(PAGE_SIZE);

  let expiredCount;
  do {
    expiredCount = await runTransaction(firestore, async (transaction) => {
      const { docs } = await transaction.get(query);
      for (const { ref } of docs) transaction.update(ref, { status: 'expired' });
      return docs.length;
    });
  } while (expiredCount === PAGE_SIZE);
}
