import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { clientIdSchema, createTextSchema } from './fields.js';

export const messageFieldsSchema = z.object({
  // Zod counts code points. The composer's counter and firestore.rules count UTF-16 code units.
  text: createTextSchema({ max: LIMITS.messageLength }).refine(
    (text) => text.length <= LIMITS.messageLength,
    { error: `must have at most ${LIMITS.messageLength} UTF-16 code units` },
  ),
});

export const messageIdSchema = z.object({ messageId: clientIdSchema });

export const announcementIdSchema = messageIdSchema.extend({ conventionId: clientIdSchema });

export const createAnnouncementSchema = announcementIdSchema.extend(messageFieldsSchema.shape);
