const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Returns the first letter of up to `maxCount` words of `name`. Emoji and symbols are skipped. */
export function getInitials(name, maxCount) {
  return name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap((word) => word.match(LETTER_OR_DIGIT) ?? [])
    .slice(0, maxCount)
    .join('')
    .toUpperCase();
}
