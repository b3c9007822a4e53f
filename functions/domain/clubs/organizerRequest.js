import { object } from 'yup';
import { createTextSchema } from '../schemas.js';

export const MAX_ORGANIZATION_LENGTH = 60;
export const MAX_REQUEST_MESSAGE_LENGTH = 500;

export const organizerRequestSchema = object({
  organization: createTextSchema({ minLength: 2, maxLength: MAX_ORGANIZATION_LENGTH }),
  message: createTextSchema({ minLength: 10, maxLength: MAX_REQUEST_MESSAGE_LENGTH }),
});
