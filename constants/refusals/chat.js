import { LIMITS } from '../../domain/limits';
import { formatCount } from '../../domain/text';

export const REFUSAL_MESSAGES = {
  'posting-paused': 'The organizers have paused posting.',
  'thread-not-found': 'This thread is no longer available.',
  'message-not-found': 'This message is no longer available.',
  'message-id-taken': 'This couldn’t be sent. Close the form and start again.',
  'not-author': 'Only the person who wrote this can change it.',
  'not-stored': 'Your phone couldn’t save this. Free up some storage and try again.',
  'post-not-found': 'This post is no longer available.',
  'post-id-taken': 'This post couldn’t be saved. Discard it and write a new one.',
  'post-inactive': 'This post has closed, so it can’t be changed.',
  'post-window-passed': 'That time has already passed. Choose a later one.',
  'post-limit-reached': `You can have up to ${LIMITS.activePostCount} open posts. Close one to post another.`,
  'report-target-not-found': 'This has already been removed.',
  'report-limit-reached': 'You’ve sent a lot of reports. Try again in a few minutes.',
};

export const FIELD_MESSAGES = {
  text: `Write a message of up to ${formatCount(LIMITS.messageLength, 'character')}.`,
  fromAt: 'Choose a start time.',
  toAt: 'The end must be after the start.',
  playersWanted: `Ask for ${LIMITS.playersWanted.min} to ${LIMITS.playersWanted.max} players.`,
  category: 'Choose a reason.',
};
