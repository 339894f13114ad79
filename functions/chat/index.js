import { onDocumentCreated } from 'firebase-functions/firestore';
import {
  announcementIdSchema,
  createAnnouncementSchema,
  messageIdSchema,
} from '../../domain/schemas/chat.js';
import { defineCallable } from '../shared/callable.js';
import { createAnnouncement, unpinAnnouncement } from './announcements.js';
import { deleteMessage } from './deleteMessage.js';
import { notifyThread } from './notifyThread.js';

export function createChatFunctions(dependencies) {
  return {
    deleteMessage: defineCallable(dependencies, messageIdSchema, deleteMessage),
    createAnnouncement: defineCallable(dependencies, createAnnouncementSchema, createAnnouncement),
    unpinAnnouncement: defineCallable(dependencies, announcementIdSchema, unpinAnnouncement),
    notifyThread: onDocumentCreated(
      { document: 'messages/{messageId}', retry: true },
      async ({ data, params }) => {
        if (data.get('threadId')) await notifyThread(dependencies, params.messageId);
      },
    ),
  };
}
