import { array, boolean, number, object, string } from 'yup';
import { createTextSchema, idSchema } from '../schemas.js';
import { DAY_MS } from '../time.js';
import { SLOT_INDEXES } from './lineup.js';

export const MAX_VENUE_LENGTH = 80;
export const MAX_DISPUTE_REASON_LENGTH = 200;
/** How far in the past or the future a match can be dated. */
export const MAX_SCHEDULE_OFFSET_MS = 365 * DAY_MS;

const hasNoDuplicates = (items) => new Set(items).size === items.length;

export const matchReferenceSchema = object({ matchId: idSchema.required() });

export const slotIndexSchema = number().required().oneOf(SLOT_INDEXES);

export const slotsSchema = array(
  string()
    .defined()
    .test('slot', 'validation.invalid', (id) => id === '' || idSchema.isValidSync(id)),
)
  .required()
  .length(SLOT_INDEXES.length)
  .test('distinct', 'validation.invalid', (slots) => hasNoDuplicates(slots?.filter(Boolean) ?? []));

export const matchDetailsSchema = object({
  scheduledAt: number().required('validation.required').integer(),
  venueText: createTextSchema({ minLength: 2, maxLength: MAX_VENUE_LENGTH }),
  clubId: idSchema.nullable().defined(),
  goldenPoint: boolean().required(),
  slots: slotsSchema,
  openSlotIndexes: array(slotIndexSchema)
    .required()
    .test(
      'empty',
      'validation.invalid',
      (indexes, { parent }) =>
        !indexes ||
        (hasNoDuplicates(indexes) && indexes.every((index) => parent.slots?.[index] === '')),
    ),
});

/** Checks types only: `assertValidSets` applies the rules of padel, and has its own error. */
export const scoreEntrySchema = matchReferenceSchema.shape({
  operationId: idSchema.required(),
  baseVersion: number().required().integer().min(0),
  sets: array(object({ a: number().required(), b: number().required() }).required().noUnknown())
    .required()
    .min(1),
  isFinal: boolean().required(),
});

export const disputeSchema = object({
  reason: createTextSchema({ minLength: 3, maxLength: MAX_DISPUTE_REASON_LENGTH }),
});
