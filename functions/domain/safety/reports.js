import { object, string } from 'yup';
import { createTextSchema } from '../schemas.js';

export const MAX_REPORT_COMMENT_LENGTH = 500;
export const REPORT_REASONS = ['spam', 'harassment', 'inappropriate', 'misleading', 'other'];

/** By target type: its collection, the field that names it, and the field of its responsible user. */
export const REPORT_TARGETS = {
  post: { collection: 'posts', textField: 'caption', userField: 'uploaderId' },
  story: { collection: 'posts', textField: 'caption', userField: 'uploaderId' },
  user: { collection: 'users', textField: 'displayName', userField: 'id' },
  club: { collection: 'clubs', textField: 'name' },
  tournament: { collection: 'tournaments', textField: 'name', userField: 'organizerId' },
  liveSession: { collection: 'liveSessions', textField: 'venueText', userField: 'hostId' },
};

export const reportSchema = object({
  reason: string().required('validation.required').oneOf(REPORT_REASONS),
  comment: createTextSchema({ maxLength: MAX_REPORT_COMMENT_LENGTH }).when('reason', {
    is: 'other',
    then: (schema) => schema.required('safety.report.commentRequired'),
  }),
});
