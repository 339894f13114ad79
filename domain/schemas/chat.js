import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { clientIdSchema, createTextSchema } from './fields.js';

export const messageFieldsSchema = z.object({
  text: createTextSchema({ max: LIMITS.messageLength }),
});

export const messageIdSchema = z.object({ messageId: clientIdSchema });

export const announcementIdSchema = messageIdSchema.extend({ conventionId: clientIdSchema });

export const createAnnouncementSchema = announcementIdSchema.extend(messageFieldsSchema.shape);
