/** Builds an accessible name from the parts that are not empty. */
export function joinLabels(...parts) {
  return parts.filter(Boolean).join(', ');
}
