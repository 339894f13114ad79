import { z } from 'zod';
import { clientIdSchema, serverIdSchema } from './fields.js';

export const memberIdSchema = z.object({ conventionId: clientIdSchema, userId: serverIdSchema });

export const setMemberRoleSchema = memberIdSchema.extend({
  role: z.enum(['attendee', 'organizer'], { error: 'must be "attendee" or "organizer"' }),
});
