/** A post whose window has passed is inactive before the scheduled function marks it expired. */
export function isPostActive(post, now) {
  return post.status === 'active' && post.toAt > now;
}

export function getPostTitle(post) {
  return post.gameTitle ?? 'Any game';
}
