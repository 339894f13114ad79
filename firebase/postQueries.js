import { collection, query, where } from 'firebase/firestore';
import { getConventionKey } from '../domain/cacheKeys';
import { defineCollectionQuery, defineDocumentQuery } from './liveQuery';

export function getActivePostsQuery(conventionId) {
  return defineCollectionQuery(getConventionKey(conventionId, 'activePosts'), (firestore) =>
    query(
      collection(firestore, 'lfgPosts'),
      where('conventionId', '==', conventionId),
      where('status', '==', 'active'),
    ),
  );
}

export function getPostQuery(conventionId, postId) {
  return defineDocumentQuery(
    getConventionKey(conventionId, `posts/${postId}`),
    `lfgPosts/${postId}`,
  );
}
