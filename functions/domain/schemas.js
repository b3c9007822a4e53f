import { string } from 'yup';
import { REGION_NAMES } from './regions.js';

/** A schema's message is a translation key, or this object when the text has parameters. */
function createMessage(key, values) {
  return { key, values };
}

const ID_PATTERN = /^[A-Za-z0-9][\w-]{0,127}$/;

export const idSchema = string().matches(ID_PATTERN, 'validation.invalid');

export function isValidId(value) {
  return typeof value === 'string' && ID_PATTERN.test(value);
}

export const regionSchema = string()
  .required('validation.required')
  .oneOf(REGION_NAMES, 'validation.required');

/** Trimmed text, required when `minLength` is above 0. */
export function createTextSchema({ minLength = 0, maxLength }) {
  const schema = string()
    .trim()
    .max(maxLength, createMessage('validation.tooLong', { count: maxLength }));
  return minLength === 0
    ? schema.defined()
    : schema
        .required('validation.required')
        .min(minLength, createMessage('validation.tooShort', { count: minLength }));
}
