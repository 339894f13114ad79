import uniqBy from 'lodash/uniqBy.js';
import { z } from 'zod';
import { normalizeJoinCode } from '../joinCode.js';
import { LIMITS } from '../limits.js';
import { foldText } from '../text.js';
import { getDayDifference, isTimezone } from '../time.js';
import { clientIdSchema, dateSchema, instantSchema, nameSchema } from './fields.js';

const JOIN_CODE_ERROR = `must be ${LIMITS.joinCodeLength} letters and digits`;
const TIMEZONE_ERROR = 'must be an IANA time zone name';
const ROOM_NAMES_ERROR = `must be an array of 1 to ${LIMITS.roomCount} distinct names`;

export const joinCodeSchema = z
  .string({ error: JOIN_CODE_ERROR })
  .overwrite(normalizeJoinCode)
  .regex(new RegExp(`^[A-Z0-9]{${LIMITS.joinCodeLength}}$`), { error: JOIN_CODE_ERROR });

/** The editable fields, without the checks that compare two of them. */
const conventionFieldsSchema = z.object({
  name: nameSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  timezone: z.string({ error: TIMEZONE_ERROR }).refine(isTimezone, { error: TIMEZONE_ERROR }),
  signupOpensAt: instantSchema,
  signupClosesAt: instantSchema,
});

function hasValidDayCount({ startDate, endDate }) {
  const dayCount = getDayDifference(startDate, endDate) + 1;
  return dayCount >= 1 && dayCount <= LIMITS.conventionDayCount;
}

/** The editable fields of a whole convention, with the checks that compare two of them. */
export const conventionSchema = conventionFieldsSchema
  .refine(hasValidDayCount, {
    path: ['endDate'],
    error: `must be 0 to ${LIMITS.conventionDayCount - 1} days after startDate`,
  })
  .refine(({ signupOpensAt, signupClosesAt }) => signupOpensAt < signupClosesAt, {
    path: ['signupClosesAt'],
    error: 'must be after signupOpensAt',
  });

export const newConventionSchema = conventionSchema.safeExtend({
  roomNames: z
    .array(nameSchema, { error: ROOM_NAMES_ERROR })
    .min(1, { error: ROOM_NAMES_ERROR })
    .max(LIMITS.roomCount, { error: ROOM_NAMES_ERROR })
    .refine((names) => uniqBy(names, foldText).length === names.length, {
      error: ROOM_NAMES_ERROR,
    }),
});

export const createConventionSchema = newConventionSchema.safeExtend({
  conventionId: clientIdSchema,
});

export const conventionDetailsSchema = conventionSchema.safeExtend({ joinCode: joinCodeSchema });

export const updateConventionSchema = conventionFieldsSchema
  .extend({ joinCode: joinCodeSchema })
  .partial()
  .extend({ conventionId: clientIdSchema });

export const joinConventionSchema = z.object({ joinCode: joinCodeSchema });

export const conventionIdSchema = z.object({ conventionId: clientIdSchema });

export const deleteConventionSchema = conventionIdSchema.extend({ name: nameSchema });
