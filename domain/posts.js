import sortBy from 'lodash/sortBy.js';
import {
  getConventionDay,
  getConventionInstant,
  getConventionInterval,
  HOUR_MS,
  listConventionDays,
} from './time.js';

const FIRST_MORNING_MINUTE = 10 * 60;
const QUARTER_HOUR_MS = HOUR_MS / 4;
const DEFAULT_WINDOW_MS = 2 * HOUR_MS;

/** A post whose window has passed is inactive before the scheduled function marks it expired. */
export function isPostActive(post, now) {
  return post.status === 'active' && post.toAt > now;
}

export function getPostTitle(post) {
  return post.gameTitle ?? 'Any game';
}

/** Returns the convention days on which a post can still start at `now`. */
export function listPostDays(convention, now) {
  const today = getConventionDay(now, convention.timezone);
  return listConventionDays(convention).filter((day) => day >= today);
}

/** Returns two hours from the last quarter hour or, before the convention, from its first morning. */
export function getDefaultPostWindow(convention, now) {
  const fromAt =
    now < getConventionInterval(convention).startAt
      ? getConventionInstant(convention.startDate, FIRST_MORNING_MINUTE, convention.timezone)
      : Math.floor(now / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  return { fromAt, toAt: fromAt + DEFAULT_WINDOW_MS };
}

/** Returns the posts to list: unsent ones, then those of `userId`, then the rest, soonest first. */
export function listVisiblePosts({ posts, outboxItems, userId, blockedUserIds, now }) {
  const deliveredIds = new Set(posts.map(({ id }) => id));
  const unsentPosts = outboxItems
    .filter(({ id }) => !deliveredIds.has(id))
    .map((outboxItem) => ({ ...outboxItem.payload, id: outboxItem.id, userId, outboxItem }));
  const activePosts = posts.filter(
    (post) => isPostActive(post, now) && !blockedUserIds.includes(post.userId),
  );
  return [
    ...unsentPosts,
    ...sortBy(activePosts, [(post) => post.userId !== userId, 'fromAt', 'toAt']),
  ];
}
