import { onSchedule } from 'firebase-functions/scheduler';
import { createPostSchema, postIdSchema, updatePostSchema } from '../../domain/schemas/post.js';
import { defineCallable } from '../shared/callable.js';
import { expirePosts } from './expirePosts.js';
import { closeLfgPost, createLfgPost, updateLfgPost } from './postCallables.js';

export function createPostFunctions(dependencies) {
  return {
    createLfgPost: defineCallable(dependencies, createPostSchema, createLfgPost),
    updateLfgPost: defineCallable(dependencies, updatePostSchema, updateLfgPost),
    closeLfgPost: defineCallable(dependencies, postIdSchema, closeLfgPost),
    expirePosts: onSchedule('every 5 minutes', () => expirePosts(dependencies)),
  };
}
