const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/**
 * Returns the first letter of the first word of `name` and, when `maxCount` is 2, of its last word,
 * which skips particles such as "de". Emoji and symbols are ignored.
 */
export function getInitials(name, maxCount) {
  const [firstLetter, ...otherLetters] = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap((word) => word.match(LETTER_OR_DIGIT) ?? []);
  return [firstLetter, otherLetters.at(-1)].slice(0, maxCount).join('').toUpperCase();
}
